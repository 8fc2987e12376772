import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement, ReactNode } from "react";
import { haptic } from "@/shared/hooks/haptics";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { BORDER, RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

type RadioCardProps = {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** One of several choices that each need more than a word. */
export const RadioCard = ({
  isChecked,
  onPress,
  children,
  ...tap
}: RadioCardProps): ReactElement => {
  const styles = useStyles();
  const choose = (): void => {
    haptic("select");
    onPress();
  };
  return (
    <Tap
      {...tap}
      role="radio"
      aria-checked={isChecked}
      onPress={choose}
      style={[styles.card, isChecked && styles.checked]}
    >
      <Row gap="md" padding="md">
        {children}
        <Icon icon={isChecked ? CircleCheck : Circle} tone={isChecked ? "accent" : "muted"} />
      </Row>
    </Tap>
  );
};

const useStyles = themed((colors) => ({
  card: {
    borderWidth: BORDER,
    borderRadius: RADIUS.sm,
    borderColor: colors.softRule,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
