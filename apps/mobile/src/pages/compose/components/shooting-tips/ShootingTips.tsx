import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Maximize from "lucide-react-native/icons/maximize";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group } from "@/shared/ui/group/Group";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

const TIPS = [
  ["wide", Maximize],
  ["light", Sun],
  ["location", MapPinOff],
] as const;

export const ShootingTips = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Group title={t("compose.media.tips.title")} gap="md">
      {TIPS.map(([tip, icon]) => (
        <Row key={tip} gap="md">
          <Icon icon={icon} tone="muted" />
          <Text tone="soft">{t(`compose.media.tips.${tip}`)}</Text>
        </Row>
      ))}
    </Group>
  );
};
