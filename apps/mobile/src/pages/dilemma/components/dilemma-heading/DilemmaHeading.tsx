import type { Dilemma, DilemmaSummary } from "@dfc/client/types";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { useFormat } from "@/lib/i18n/useFormat";
import { useNow } from "@/shared/hooks/useNow";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

const STATUS_TONES = {
  draft: "muted",
  open: "accent",
  in_progress: "warning",
  done: "success",
} as const;

export const DilemmaHeading = ({
  dilemma,
}: {
  dilemma: Dilemma | DilemmaSummary;
}): ReactElement => {
  const { t } = useTranslation();
  const { ago } = useFormat();
  const { roomName } = useCatalogNames();
  const now = useNow();
  const { status, publishedAt } = dilemma;
  const statusName = status === "draft" ? t("dilemma.draft") : t(`catalog.stages.${status}`);
  const isEdited = "editedAt" in dilemma && dilemma.editedAt !== null;
  const history = [publishedAt && ago(publishedAt, now), isEdited && t("dilemma.edited")];

  return (
    <Column gap="sm">
      <Row gap="sm" canWrap>
        <View accessible role="status" aria-label={t("dilemma.status", { status: statusName })}>
          <Badge label={statusName} tone={STATUS_TONES[status]} />
        </View>
        {dilemma.visibility === "followers" && (
          <Badge icon={Lock} label={t("dilemma.followersOnly")} />
        )}
        <Text variant="label" tone="muted">
          {roomName(dilemma.roomType)}
        </Text>
      </Row>
      <Text variant="title" role="heading" selectable>
        {dilemma.title}
      </Text>
      <PersonLine person={dilemma.owner} detail={history.filter(Boolean).join(" · ")} />
    </Column>
  );
};
