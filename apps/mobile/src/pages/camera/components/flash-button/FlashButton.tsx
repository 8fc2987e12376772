import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import type { Source } from "@/lib/uploads/attachment";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import type { Flash } from "../viewfinder/lens";

type FlashButtonProps = { kind: Source["kind"]; value: Flash; onChange: (flash: Flash) => void };

export const FlashButton = ({ kind, value, onChange }: FlashButtonProps): ReactElement => {
  const { t } = useTranslation();
  // Video, and a browser, have a torch, which is on or off.
  const hasAuto = kind === "photo" && Platform.OS !== "web";
  const following = ({ off: hasAuto ? "auto" : "on", auto: "on", on: "off" } as const)[value];
  const tone = value === "on" ? "accentFill" : "onScrim";
  return (
    <Tap label={t(`camera.flash.${value}`)} onPress={() => onChange(following)}>
      <Row justify="center">
        <Icon icon={value === "off" ? ZapOff : Zap} tone={tone} isFilled={value === "on"} />
        {value === "auto" && (
          <Text variant="label" tone={tone}>
            A
          </Text>
        )}
      </Row>
    </Tap>
  );
};
