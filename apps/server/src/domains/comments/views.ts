import { annotation } from "@dfc/rules/inputs/annotation";
import { photoPin } from "@dfc/rules/inputs/comment";
import * as z from "zod";
import { mediaView } from "#domains/media/views";
import { personView } from "#domains/people/views";
import { isoTime } from "#shared/routes";

export const annotatedImageView = z
  .object({ mediaId: z.string(), media: mediaView, annotations: z.array(annotation) })
  .meta({ id: "AnnotatedImage" });
export type AnnotatedImageView = z.output<typeof annotatedImageView>;

export const commentView = z
  .object({
    id: z.string(),
    dilemmaId: z.string(),
    authorId: z.string(),
    author: personView,
    /** A reply follows its parent in the list, unless the parent is gone. */
    parentId: z.string().nullable(),
    body: z.string(),
    pin: photoPin.nullable(),
    isDesignerFeedback: z.boolean(),
    /** The annotated photos of designer feedback. */
    images: z.array(annotatedImageView),
    helpfulCount: z.int(),
    isMarkedHelpful: z.boolean(),
    isCredited: z.boolean(),
    /** Only staff are sent a hidden comment. */
    hidden: z.boolean(),
    createdAt: isoTime,
  })
  .meta({ id: "Comment" });
export type CommentView = z.output<typeof commentView>;
