import type { FeedbackRequest } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AnnotatedStack } from "@/shared/annotations/annotated-stack/AnnotatedStack";
import { Stars } from "@/shared/reputation/stars/Stars";
import { Group } from "@/shared/ui/group/Group";
import { Text } from "@/shared/ui/text/Text";
import { RatingForm } from "../rating-form/RatingForm";

type DeliveredFeedbackProps = {
  request: FeedbackRequest;
  feedback: NonNullable<FeedbackRequest["feedback"]>;
};

export const DeliveredFeedback = ({ request, feedback }: DeliveredFeedbackProps): ReactElement => {
  const { t } = useTranslation();
  const { body, images, rating, review } = feedback;
  const canRate = request.role === "requester" && request.status === "delivered" && rating === null;
  return (
    <>
      <Group title={t("requests.feedback")} gap="lg">
        <Text selectable>{body}</Text>
        <AnnotatedStack images={images} />
      </Group>
      {canRate && <RatingForm requestId={request.id} />}
      {rating !== null && (
        <Group title={t(`requests.rating.given.${request.role}`)}>
          <Stars value={rating} />
          {review !== "" && <Text tone="soft">{t("requests.quote", { text: review })}</Text>}
        </Group>
      )}
    </>
  );
};
