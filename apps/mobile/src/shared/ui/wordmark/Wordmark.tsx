import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useColors } from "@/theme/appearance";
import { ICON_SIZE } from "@/theme/scales";

/** A house that is also a speech bubble, as on the app's icon. */
const MARK = "M50 6 92 40v38H42L22 96V78H8V40zM50 39a12 12 0 1 0 0 24 12 12 0 0 0 0-24z";

export const Wordmark = (): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="sm">
      <Svg width={ICON_SIZE.lg} height={ICON_SIZE.lg} viewBox="0 0 100 100" aria-hidden>
        <Path d={MARK} fill={colors.accentFill} fillRule="evenodd" />
      </Svg>
      <Text variant="heading">{t("common.appName")}</Text>
    </Row>
  );
};
