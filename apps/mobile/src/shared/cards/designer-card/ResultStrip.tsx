import type { Media } from "@dfc/client/types";
import Sofa from "lucide-react-native/icons/sofa";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Picture } from "@/shared/ui/picture/Picture";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { themed } from "@/theme/themed";

const HEIGHT = 132;

/** Finished rooms, side by side across the top of a card. */
export const ResultStrip = ({ photos }: { photos: Media[] }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (photos.length === 0) {
    return (
      <Column gap="sm" align="center" justify="center" style={styles.blank}>
        <Icon icon={Sofa} size="lg" tone="muted" />
        <Text variant="mono" tone="soft">
          {t("designers.noResults")}
        </Text>
      </Column>
    );
  }
  return (
    <Row style={styles.strip}>
      {photos.map((photo) => (
        <Picture key={photo.id} media={photo} style={styles.photo} />
      ))}
    </Row>
  );
};

const useStyles = themed((colors) => ({
  strip: { gap: 2 },
  photo: { flex: 1, height: HEIGHT },
  blank: { height: HEIGHT, backgroundColor: colors.inset },
}));
