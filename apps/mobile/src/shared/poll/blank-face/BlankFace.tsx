import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { themed } from "@/theme/themed";

/** Fills the face of a poll option with no picture or colour, which would else pass for paint. */
export const BlankFace = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center" justify="center" isFill style={useStyles().face}>
      <Icon icon={ImageOff} tone="muted" />
      <Text variant="small" tone="muted" align="center">
        {t("poll.noPicture")}
      </Text>
    </Column>
  );
};

const useStyles = themed((colors) => ({
  face: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.softRule },
}));
