import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Button } from "@/shared/ui/button/Button";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/scales";
import { themed } from "@/theme/themed";

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export type NoticeProps = {
  message: string;
  tone?: keyof typeof ICONS;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
};

export const Notice = ({ message, tone = "info", icon, action }: NoticeProps): ReactElement => {
  const styles = useStyles();
  return (
    <Row
      gap="sm"
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={styles.notice}
    >
      <Icon icon={icon ?? ICONS[tone]} size="sm" tone={tone} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="bare" isCompact />}
    </Row>
  );
};

const useStyles = themed((colors) => ({
  notice: {
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.md,
    backgroundColor: colors.inset,
    borderRadius: RADIUS.sm,
  },
  message: { flex: 1, paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
}));
