import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { SPACE } from "@/theme/scales";

export type KeyboardFrameProps = {
  isScroll: boolean;
  contentStyle: StyleProp<ViewStyle>;
  footer: ReactNode;
  /** The room already kept under the footer, which the keyboard covers first. */
  bottomInset: number;
  children: ReactNode;
};

/** Keeps the focused field and the footer above the keyboard. */
export const KeyboardFrame = ({
  isScroll,
  contentStyle,
  footer,
  bottomInset,
  children,
}: KeyboardFrameProps): ReactElement => {
  const [footerHeight, setFooterHeight] = useState(0);
  if (!isScroll) {
    return (
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        {children}
        {footer}
      </KeyboardAvoidingView>
    );
  }
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACE.xxl}
        extraKeyboardSpace={-bottomInset}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        style={styles.fill}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
