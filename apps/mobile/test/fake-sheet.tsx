import { useImperativeHandle, useState } from "react";
import { ScrollView, TextInput } from "react-native";

/** Unlike the library's own mock, this shows its content only while it is presented. */
export const BottomSheetModal = ({ ref, children, onDismiss }) => {
  const [isShown, setIsShown] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsShown(true),
    dismiss: () => {
      setIsShown(false);
      Promise.resolve().then(onDismiss);
    },
  }));
  return isShown ? children : null;
};

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetBackdrop = () => null;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
