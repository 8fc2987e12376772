import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Source } from "@/lib/uploads/attachment";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/row/Row";
import type { Order } from "../../hooks/useOrder";

type ShotChoicesProps = { shot: Source; order: Order; onClear: () => void };

export const ShotChoices = ({ shot, order, onClear }: ShotChoicesProps): ReactElement => {
  const { t } = useTranslation();
  // The buttons outlive a tap while the screen slides away, and a second must not add it again.
  const isDecided = useRef(false);
  const decide = (choice: () => void): void => {
    if (isDecided.current) return;
    isDecided.current = true;
    choice();
  };
  const keepAndGoOn = (): void => {
    order.keep([shot]);
    onClear();
  };

  return (
    <>
      <Row gap="md" canWrap>
        <Button
          variant="inset"
          icon={RotateCcw}
          label={t("camera.retake")}
          style={styles.half}
          onPress={() => decide(onClear)}
        />
        {order.limit > 1 && (
          <Button
            variant="inset"
            icon={Plus}
            label={t("camera.takeAnother")}
            style={styles.half}
            onPress={() => decide(keepAndGoOn)}
          />
        )}
      </Row>
      <Button
        label={t(`camera.use.${shot.kind}`)}
        onPress={() => decide(() => order.finish([shot]))}
      />
    </>
  );
};

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 136 } });
