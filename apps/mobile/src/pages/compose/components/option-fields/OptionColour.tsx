import PaintRoller from "lucide-react-native/icons/paint-roller";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Icon } from "@/shared/ui/icon/Icon";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Swatch } from "@/shared/ui/swatch/Swatch";
import { SwatchPicker } from "@/shared/ui/swatch-picker/SwatchPicker";
import { Tap } from "@/shared/ui/tap/Tap";
import { ICON_SIZE } from "@/theme/scales";

type OptionColourProps = {
  label: string;
  value: string | null;
  onChange: (colour: string | null) => void;
};

export const OptionColour = ({ label, value, onChange }: OptionColourProps): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Tap
        label={label}
        accessibilityHint={value ?? undefined}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        {value ? (
          <Swatch color={value} size={ICON_SIZE.lg} />
        ) : (
          <Icon icon={PaintRoller} tone="soft" />
        )}
      </Tap>
      <Sheet title={label} isOpen={isOpen} onClose={close}>
        <SwatchPicker
          label={t("compose.poll.paint")}
          value={value}
          onChange={(colour) => onChange(colour ?? null)}
        />
        <Button label={t("common.done")} onPress={close} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({ button: { alignItems: "center" } });
