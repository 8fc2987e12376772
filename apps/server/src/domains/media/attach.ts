import { and, eq, inArray, isNull, notInArray } from "drizzle-orm";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import { type MediaRow, mediaItems, type ParentType } from "./tables";

type Parent = { type: ParentType; id: string; dilemmaId?: string };

/** `field` is where the item stood in the input, for naming it in a refusal. */
export type Attachment = { id: string; caption?: string; field: string };

const checkUsable = (row: MediaRow | undefined, parent: Parent, field: string): MediaRow => {
  const isHere = row?.parentType === parent.type && row.parentId === parent.id;
  if (!row || (row.deletedAt && !isHere)) throw new Refusal("media_not_found", field);
  if (row.uploadState !== "ready") throw new Refusal("media_not_ready", field);
  if (row.parentId && !isHere) throw new Refusal("media_in_use", field);
  const needsPhoto = parent.type === "avatar" || parent.type === "feedback";
  if (needsPhoto && row.kind !== "photo") throw new Refusal("media_not_photo", field);
  return row;
};

/** Makes `items` the parent's media, in that order, and soft-deletes the rest. Needs a transaction. */
export const setAttachments = async (
  ctx: Context,
  ownerId: string,
  parent: Parent,
  items: Attachment[],
): Promise<MediaRow[]> => {
  const ids = items.map((item) => item.id);
  const owned = await ctx.db
    .select()
    .from(mediaItems)
    .where(and(inArray(mediaItems.id, ids), eq(mediaItems.ownerId, ownerId)))
    .orderBy(mediaItems.id)
    .for("no key update");

  const attached: MediaRow[] = [];
  for (const [sortIndex, { id, caption, field }] of items.entries()) {
    const row = checkUsable(
      owned.find((item) => item.id === id),
      parent,
      field,
    );
    const place = {
      parentType: parent.type,
      parentId: parent.id,
      dilemmaId: parent.dilemmaId ?? null,
      sortIndex,
      caption: caption ?? row.caption,
      deletedAt: null,
    };
    await ctx.db.update(mediaItems).set(place).where(eq(mediaItems.id, id));
    attached.push({ ...row, ...place });
  }

  await ctx.db
    .update(mediaItems)
    .set({ deletedAt: ctx.clock.now() })
    .where(
      and(
        eq(mediaItems.parentId, parent.id),
        eq(mediaItems.parentType, parent.type),
        notInArray(mediaItems.id, ids),
        isNull(mediaItems.deletedAt),
      ),
    );
  return attached;
};

export const softDeleteMediaOf = async (ctx: Context, dilemmaId: string): Promise<void> => {
  await ctx.db
    .update(mediaItems)
    .set({ deletedAt: ctx.clock.now() })
    .where(and(eq(mediaItems.dilemmaId, dilemmaId), isNull(mediaItems.deletedAt)));
};
