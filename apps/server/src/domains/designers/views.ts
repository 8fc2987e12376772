import { listOf, styleId, tierId } from "@dfc/rules/inputs/fields";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import * as z from "zod";
import { annotatedImageView } from "#domains/comments/views";
import { mediaView } from "#domains/media/views";
import { personView } from "#domains/people/views";
import { stylePointsView, trackRecordView } from "#domains/reputation/views";
import { pageQuery } from "#shared/paging";
import { filter, isoTime } from "#shared/routes";

export const designerSettingsView = z
  .object({
    isDesigner: z.boolean(),
    priceTierId: tierId,
    turnaroundDays: z.int(),
    accepting: z.boolean(),
    payoutContact: z.string(),
    /** The highest fee of the stores in use, for working out take-home pay. */
    storeFeePercent: z.int(),
  })
  .meta({ id: "DesignerSettings" });
export type DesignerSettingsView = z.output<typeof designerSettingsView>;

export const designerView = personView
  .extend(trackRecordView.shape)
  .extend({
    bio: z.string(),
    styles: z.array(styleId),
    priceTierId: tierId,
    turnaroundDays: z.int(),
    accepting: z.boolean(),
    isFollowing: z.boolean(),
    points: z.int(),
    peopleHelped: z.int(),
    /** Where their points were earned, best first. */
    bestStyles: stylePointsView,
    /** After photos of public rooms where their advice was used, newest first. */
    results: z.array(mediaView),
  })
  .meta({ id: "Designer" });
export type DesignerView = z.output<typeof designerView>;

export const feedbackCardView = z
  .object({
    id: z.string(),
    dilemmaId: z.string(),
    authorId: z.string(),
    author: personView,
    body: z.string(),
    image: annotatedImageView.nullable(),
    dilemma: z.object({ id: z.string(), title: z.string(), styles: z.array(styleId) }),
    createdAt: isoTime,
  })
  .meta({ id: "PublicFeedback" });
export type FeedbackCardView = z.output<typeof feedbackCardView>;

/** Without `style`, designers are ranked for the viewer's styles. `forStyles` ranks without filtering. */
export const directoryQuery = pageQuery.extend({
  style: filter(styleId),
  forStyles: z
    .preprocess((value) => [value].flat(), listOf(styleId, COUNT_LIMITS.interestStyles))
    .optional(),
  maxTier: filter(tierId),
  maxDays: filter(
    z.coerce
      .number()
      .int()
      .min(COUNT_LIMITS.turnaroundDays.min)
      .max(COUNT_LIMITS.turnaroundDays.max),
  ),
  accepting: filter(z.enum(["true", "false"])),
});
export type DirectoryQuery = z.output<typeof directoryQuery>;
