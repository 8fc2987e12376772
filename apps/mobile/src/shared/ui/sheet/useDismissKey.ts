import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Android's Back, or Escape on the web, closes what is open in place of leaving the screen. */
export const useDismissKey = (isOpen: boolean, onClose: () => void): void => {
  useEffect(() => {
    if (!isOpen) return;
    if (Platform.OS === "web") {
      const closeOnEscape = ({ key }: KeyboardEvent): void => {
        if (key === "Escape") onClose();
      };
      document.addEventListener("keyup", closeOnEscape);
      return () => document.removeEventListener("keyup", closeOnEscape);
    }
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [isOpen, onClose]);
};
