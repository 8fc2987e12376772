import type { Range } from "@dfc/rules/limits";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

type StepperProps = {
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
  /** The value in words, such as "3 days". */
  valueText?: string;
};

export const Stepper = ({
  label,
  value,
  range,
  onChange,
  valueText,
}: StepperProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        icon={Minus}
        variant="inset"
        label={t("common.decrease", { label })}
        isDisabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {valueText ?? value}
      </Text>
      <IconButton
        icon={Plus}
        variant="inset"
        label={t("common.increase", { label })}
        isDisabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ value: { minWidth: 64 } });
