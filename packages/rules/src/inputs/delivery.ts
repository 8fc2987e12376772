import * as z from "zod";
import { COUNT_LIMITS, TEXT_LIMITS } from "../limits";
import { annotation } from "./annotation";
import { listOf, text, uuid, wholeNumber } from "./fields";

export const deliveryInput = z.object({
  body: text(TEXT_LIMITS.feedback),
  images: listOf(
    z.object({
      mediaId: uuid,
      annotations: listOf(annotation, COUNT_LIMITS.annotations).default([]),
    }),
    COUNT_LIMITS.feedbackImages,
  ).default([]),
});
export type DeliveryInput = z.output<typeof deliveryInput>;

export const ratingInput = z.object({
  rating: wholeNumber(COUNT_LIMITS.rating),
  review: text(TEXT_LIMITS.review).default(""),
});
export type RatingInput = z.output<typeof ratingInput>;
