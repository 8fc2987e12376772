import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

/** What gestures, the keyboard and sheets need around the screens. */
export const Stage = ({ children }: { children: ReactNode }): ReactElement => (
  <GestureHandlerRootView>
    <KeyboardProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </KeyboardProvider>
  </GestureHandlerRootView>
);
