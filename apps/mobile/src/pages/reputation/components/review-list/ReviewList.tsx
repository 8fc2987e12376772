import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReviewCard } from "@/shared/reputation/review-card/ReviewCard";
import { TrackRecord } from "@/shared/reputation/track-record/TrackRecord";
import { useReputation, useReviews } from "@/shared/reputation/useRecord";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { ListCell } from "../list-cell/ListCell";

export const ReviewList = ({ personId }: { personId: string }): ReactElement => {
  const { t } = useTranslation();
  const { data: reputation, refetch } = useReputation(personId);
  return (
    <PagedList
      query={useReviews(personId)}
      onRefresh={refetch}
      header={
        reputation && (
          <ListCell>
            <TrackRecord reputation={reputation} />
          </ListCell>
        )
      }
      empty={{ icon: Star, message: t("reputation.reviews.empty") }}
      renderItem={(review) => (
        <ListCell>
          <ReviewCard review={review} />
        </ListCell>
      )}
    />
  );
};
