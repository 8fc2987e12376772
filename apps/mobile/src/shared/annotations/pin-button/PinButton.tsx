import type { NumberedPin } from "@dfc/rules/drawing/pins";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Tap } from "@/shared/ui/tap/Tap";
import { ZoomAnchor } from "@/shared/zoom/zoom-anchor/ZoomAnchor";
import { PinDisc } from "../pin-disc/PinDisc";

type PinButtonProps = { pin: NumberedPin; isSelected: boolean; onPress: () => void };

export const PinButton = ({ pin, isSelected, onPress }: PinButtonProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <ZoomAnchor at={pin}>
      <Tap
        label={t("annotate.pin", { number: pin.number })}
        aria-current={isSelected}
        style={styles.target}
        onPress={() => onPress()}
      >
        <PinDisc pin={pin} isSelected={isSelected} />
      </Tap>
    </ZoomAnchor>
  );
};

const styles = StyleSheet.create({ target: { alignItems: "center" } });
