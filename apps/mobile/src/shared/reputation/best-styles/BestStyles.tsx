import type { Reputation } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { Group } from "@/shared/ui/group/Group";
import { Row } from "@/shared/ui/row/Row";
import { Tag } from "@/shared/ui/tag/Tag";

const STYLE_COUNT = 3;

export const BestStyles = ({ reputation }: { reputation: Reputation }): ReactElement | null => {
  const { t } = useTranslation();
  const { styleName } = useCatalogNames();
  if (reputation.styles.length === 0) return null;
  return (
    <Group title={t("reputation.bestAt")}>
      <Row gap="sm" canWrap>
        {reputation.styles.slice(0, STYLE_COUNT).map(({ style, points }, index) => (
          <Tag
            key={style}
            label={t("reputation.stylePoints", { style: styleName(style), count: points })}
            isSelected={index === 0}
          />
        ))}
      </Row>
    </Group>
  );
};
