import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { WindowInsetsContext } from "@/shared/ui/kit-provider/window-insets";
import { Overlay } from "@/shared/ui/overlay/Overlay";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { ToastHost } from "@/shared/ui/toast-host/ToastHost";
import { BAR_HEIGHT, CONTENT_WIDTH, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

type FullScreenProps = {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** Covers the app while it is mounted. Android's Back, and Escape on the web, close it. */
export const FullScreen = ({
  title,
  onClose,
  actions,
  footer,
  children,
}: FullScreenProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = use(WindowInsetsContext);
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Overlay aria-label={title} animationType="fade" onRequestClose={onClose}>
      {/* On Android a modal is a window of its own, which gestures don't otherwise reach. */}
      <GestureHandlerRootView style={[styles.page, safeArea]}>
        <Row gap="xs" style={styles.bar}>
          <IconButton icon={X} label={t("common.close")} onPress={() => onClose()} />
          <Text variant="heading" role="heading" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {actions}
        </Row>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <Column gap="md" padding="lg" style={styles.footer}>
            {footer}
          </Column>
        )}
      </GestureHandlerRootView>
      {/* The app's own is behind this window. The one mounted last shows a toast. */}
      <ToastHost />
    </Overlay>
  );
};

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { minHeight: BAR_HEIGHT, paddingHorizontal: SPACE.xs },
  fill: { flex: 1 },
  footer: { width: "100%", maxWidth: CONTENT_WIDTH.narrow, alignSelf: "center" },
}));
