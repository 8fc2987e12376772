import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

const EFFECTS = {
  select: selectionAsync,
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} as const;

/** Marks an outcome on a phone. A device that can't vibrate is no error. */
export const haptic = (effect: keyof typeof EFFECTS): void => {
  if (Platform.OS !== "web") EFFECTS[effect]().catch(() => undefined);
};
