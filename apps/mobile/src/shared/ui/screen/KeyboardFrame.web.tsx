import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import type { KeyboardFrameProps } from "./KeyboardFrame";

/** A browser moves the page clear of the keyboard by itself. */
export const KeyboardFrame = ({
  isScroll,
  contentStyle,
  footer,
  children,
}: KeyboardFrameProps): ReactElement => (
  <>
    {isScroll ? <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView> : children}
    {footer}
  </>
);
