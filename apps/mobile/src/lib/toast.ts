import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";

export type ToastKind = "success" | "error" | "info";
export type ToastAction = { label: string; onPress: () => void };

export const showToast = (
  message: string,
  kind: ToastKind = "info",
  action?: ToastAction,
): void => {
  // The library makes room for the keyboard only on iOS.
  const position = Keyboard.isVisible() ? "top" : "bottom";
  Toast.show({ type: kind, text1: message, position, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
};
