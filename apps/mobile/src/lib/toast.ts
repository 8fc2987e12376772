import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastKind = "success" | "error" | "info";
export type ToastAction = { label: string; onPress: () => void };

export const showToast = (
  message: string,
  kind: ToastKind = "info",
  action?: ToastAction,
): void => {
  Toast.show({ type: kind, text1: message, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
};
