import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Notice, type NoticeProps } from "@/shared/ui/notice/Notice";
import { BAR_HEIGHT, BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

const VISIBLE_MS = 4000;

export const ToastHost = (): ReactElement => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toastIn =
    (tone: NoticeProps["tone"]): ToastConfig[string] =>
    ({ text1, isVisible }) =>
      isVisible && text1 ? (
        <View style={styles.toast}>
          <Notice message={text1} tone={tone} />
        </View>
      ) : null;
  const config = { success: toastIn("success"), error: toastIn("danger"), info: toastIn("info") };
  // Below the header, so that it never covers Back.
  return <Toast config={config} topOffset={top + BAR_HEIGHT} visibilityTime={VISIBLE_MS} />;
};

const useStyles = themed((colors) => ({
  toast: {
    width: "92%",
    maxWidth: 480,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.inset,
    borderWidth: BORDER,
    borderColor: colors.muted,
    borderRadius: RADIUS.sm,
  },
}));
