import { itemsOf } from "@dfc/client/paging";
import type { Profile } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/lib/api/failure";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import { Notice } from "@/shared/ui/notice/Notice";
import { Panel } from "@/shared/ui/panel/Panel";
import { BestStyles } from "../best-styles/BestStyles";
import { LevelProgress } from "../level-progress/LevelProgress";
import { PortfolioCard } from "../portfolio-card/PortfolioCard";
import { ReviewCard } from "../review-card/ReviewCard";
import { TrackRecord } from "../track-record/TrackRecord";
import { usePortfolio, useReputation, useReviews } from "../useRecord";
import { DesignerInvitation } from "./DesignerInvitation";
import { Excerpt } from "./Excerpt";

const SHOWN = { pieces: 1, reviews: 2 } as const;

/** The part of a profile that says how good this person's advice has been. */
export const ProfileReputation = ({
  profile: { id },
}: {
  profile: Pick<Profile, "id">;
}): ReactElement | null => {
  const { t } = useTranslation();
  const { data: reputation, error, refetch } = useReputation(id);
  const pieces = itemsOf(usePortfolio(id).data).slice(0, SHOWN.pieces);
  const reviews = itemsOf(useReviews(id).data).slice(0, SHOWN.reviews);

  if (!reputation) {
    const action = { label: t("common.retry"), onPress: () => refetch() };
    return error ? (
      <Notice tone="warning" message={describeFailure(error)} action={action} />
    ) : null;
  }
  return (
    <Column gap="md">
      {reputation.isInvited && <DesignerInvitation />}
      <Excerpt
        title={t("reputation.title")}
        linkLabel={t("reputation.history.open")}
        href={paths.reputation(id)}
      >
        <Panel gap="lg">
          <LevelProgress reputation={reputation} />
          <BestStyles reputation={reputation} />
        </Panel>
        <TrackRecord reputation={reputation} />
      </Excerpt>
      {pieces.length > 0 && (
        <Excerpt
          title={t("reputation.views.portfolio")}
          linkLabel={t("reputation.portfolio.open")}
          href={`${paths.reputation(id)}?view=portfolio`}
        >
          {pieces.map((piece) => (
            <PortfolioCard key={piece.id} piece={piece} />
          ))}
        </Excerpt>
      )}
      {reviews.length > 0 && (
        <Excerpt
          title={t("reputation.views.reviews")}
          linkLabel={t("reputation.reviews.open")}
          href={`${paths.reputation(id)}?view=reviews`}
        >
          {reviews.map((review) => (
            <ReviewCard key={review.id} review={review} />
          ))}
        </Excerpt>
      )}
    </Column>
  );
};
