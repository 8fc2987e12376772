import type { PressableProps } from "react-native";

type OnPress = PressableProps["onPress"];

export type Leaving = { isLeaving: boolean; leave: OnPress };

/** A phone draws the press on its own thread, however long the next screen takes. */
export const useLeaving = (onPress: OnPress): Leaving => ({ isLeaving: false, leave: onPress });
