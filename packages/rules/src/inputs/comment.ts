import * as z from "zod";
import { TEXT_LIMITS } from "../limits";
import { fraction, text, uuid } from "./fields";

export const photoPin = z.object({ mediaId: uuid, x: fraction, y: fraction });
export type PhotoPin = z.output<typeof photoPin>;

export const commentInput = z.object({
  id: uuid.optional(),
  body: text(TEXT_LIMITS.comment),
  pin: photoPin.nullish(),
  parentId: uuid.nullish(),
});
export type CommentInput = z.output<typeof commentInput>;
