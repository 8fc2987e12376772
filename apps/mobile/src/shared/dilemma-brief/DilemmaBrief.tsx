import type { Dilemma } from "@dfc/client/types";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Tag } from "@/shared/ui/tag/Tag";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

export const BRIEF_FIELDS = ["budget", "measurements", "mustKeep"] as const;

type DilemmaBriefProps = { dilemma: Pick<Dilemma, "brief" | "styles" | "stores"> };

/** What advice has to work with: the owner's limits, styles and stores. */
export const DilemmaBrief = ({ dilemma }: DilemmaBriefProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { styleName, storeName } = useCatalogNames();
  const fields = BRIEF_FIELDS.filter((field) => dilemma.brief[field] !== "");
  return (
    <Column gap="md">
      {fields.length > 0 && (
        <Column role="group" aria-label={t("dilemma.brief.title")} style={styles.table}>
          {fields.map((field) => (
            <Row key={field} gap="md" align="baseline" style={styles.line}>
              <Text variant="label" tone="muted" style={styles.name}>
                {t(`dilemma.brief.${field}`)}
              </Text>
              <Text selectable style={styles.value}>
                {dilemma.brief[field]}
              </Text>
            </Row>
          ))}
        </Column>
      )}
      <Row gap="sm" canWrap>
        {dilemma.styles.map((id) => (
          <Tag key={id} label={styleName(id)} />
        ))}
        {dilemma.stores.map((id) => (
          <Tag key={id} label={storeName(id)} icon={Store} />
        ))}
      </Row>
    </Column>
  );
};

const useStyles = themed((colors) => ({
  table: { borderTopWidth: 1, borderColor: colors.softRule },
  line: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: colors.softRule },
  name: { flex: 1 },
  value: { flex: 2 },
}));
