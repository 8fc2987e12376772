import type { ReactElement } from "react";
import { View } from "react-native";
import type { ToastConfigParams } from "react-native-toast-message";
import type { ToastAction, ToastKind } from "@/lib/toast";
import { Notice } from "@/shared/ui/notice/Notice";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

const TONES = { success: "success", error: "danger", info: "info" } as const;

export type ToastCardProps = ToastConfigParams<{ action?: ToastAction }>;

export const ToastCard = ({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastCardProps): ReactElement | null => {
  const styles = useStyles();
  if (!isVisible || !text1) return null;
  const act = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <View style={styles.toast}>
      <Notice
        message={text1}
        tone={TONES[type as ToastKind]}
        action={action && { label: action.label, onPress: act }}
      />
    </View>
  );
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
