import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isFailure } from "@/lib/api/failure";
import { QueryFallback } from "@/shared/ui/query-boundary/QueryFallback";
import { Screen } from "@/shared/ui/screen/Screen";
import { DilemmaActions } from "../components/dilemma-actions/DilemmaActions";
import { DilemmaBody } from "../components/dilemma-body/DilemmaBody";
import { DilemmaPreview } from "../components/dilemma-preview/DilemmaPreview";
import { findCard } from "../data/dilemma-cache";
import { useDilemma } from "../hooks/useDilemma";

export const DilemmaScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { id, comment } = useLocalSearchParams<{ id: string; comment?: string }>();
  const query = useDilemma(id);
  const isGone = isFailure(query.error, "not_found");
  const dilemma = isGone ? undefined : query.data;
  const card = isGone || dilemma ? undefined : findCard(id);
  const fallback = <QueryFallback query={query} />;

  return (
    <Screen
      title={t("dilemma.title")}
      width="wide"
      actions={dilemma && <DilemmaActions dilemma={dilemma} />}
    >
      {dilemma && (
        <DilemmaBody key={`${id} ${comment}`} dilemma={dilemma} linkedCommentId={comment} />
      )}
      {card && <DilemmaPreview card={card}>{fallback}</DilemmaPreview>}
      {!dilemma && !card && fallback}
    </Screen>
  );
};
