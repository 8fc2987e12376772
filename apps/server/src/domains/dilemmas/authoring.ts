import { randomUUID } from "node:crypto";
import { ROOMS, STORE_NAMES, STYLE_NAMES } from "@dfc/rules/catalog";
import { FRENCH_ROOM_NAMES, FRENCH_STYLE_NAMES } from "@dfc/rules/catalog-french";
import { FIELD_FAULTS } from "@dfc/rules/field-faults";
import {
  type AttachmentInput,
  type DilemmaChanges,
  type DilemmaInput,
  isRoomInSpace,
} from "@dfc/rules/inputs/dilemma";
import { indexedWordsOf } from "@dfc/rules/search";
import { and, eq, gt, isNull } from "drizzle-orm";
import { type Attachment, setAttachments, softDeleteMediaOf } from "#domains/media/attach";
import { setPoll, startPollClock } from "#domains/polls/editing";
import { feedbackRequests } from "#domains/requests/tables";
import { digestOf } from "#lib/digest";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { lockOwnDilemma } from "./access";
import { getDilemma } from "./detail";
import { type DilemmaRow, dilemmas } from "./tables";
import type { DilemmaView } from "./views";

export const asAttachments = (media: AttachmentInput[]): Attachment[] =>
  media.map((item, index) => ({ ...item, field: `media.${index}.id` }));

/** Stores changed columns, and tells whoever has the dilemma on screen. */
export const saveDilemma = async (
  ctx: Context,
  dilemma: DilemmaRow,
  columns: Partial<DilemmaRow>,
): Promise<void> => {
  await ctx.db
    .update(dilemmas)
    .set({ ...columns, updatedAt: ctx.clock.now() })
    .where(eq(dilemmas.id, dilemma.id));
  if (dilemma.publishedAt)
    ctx.signals.send({ kind: "dilemma", dilemmaId: dilemma.id, ownerId: dilemma.ownerId });
};

const searchTextOf = ({ title, description, roomType, styles, stores }: DilemmaRow): string =>
  indexedWordsOf(
    [
      title,
      description,
      ROOMS[roomType].name,
      FRENCH_ROOM_NAMES[roomType],
      ...styles.flatMap((id) => [STYLE_NAMES[id], FRENCH_STYLE_NAMES[id]]),
      ...stores.map((id) => STORE_NAMES[id]),
    ].join(" "),
  ).join(" ");

const applyChanges = async (
  ctx: Context,
  dilemma: DilemmaRow,
  { media, poll, ...columns }: DilemmaChanges & Partial<DilemmaRow>,
): Promise<void> => {
  const changed = { ...dilemma, ...columns };
  if (!isRoomInSpace(changed))
    throw new Refusal("invalid_input", { roomType: FIELD_FAULTS.roomSpace });
  if (media) {
    const parent = { type: "dilemma", id: dilemma.id, dilemmaId: dilemma.id } as const;
    await setAttachments(ctx, dilemma.ownerId, parent, asAttachments(media));
    columns.coverMediaId = media[0]?.id ?? null;
  }
  if (poll !== undefined) await setPoll(ctx, dilemma, poll);
  await saveDilemma(ctx, dilemma, { ...columns, searchText: searchTextOf(changed) });
};

/** Makes a draft. The same id again updates a draft, and repeats the answer once it is published. */
export const createDilemma = (
  ctx: Context,
  viewer: Viewer,
  { id = randomUUID(), ...input }: DilemmaInput,
): Promise<DilemmaView> =>
  ctx.transaction(async () => {
    const inputDigest = digestOf(JSON.stringify(input));
    const now = ctx.clock.now();
    await ctx.db
      .insert(dilemmas)
      .values({
        ...input,
        id,
        ownerId: viewer.id,
        status: "draft",
        inputDigest,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing();
    const dilemma = found(
      await ctx.db.select().from(dilemmas).where(eq(dilemmas.id, id)).for("no key update"),
    );
    const isDifferent = dilemma.publishedAt && dilemma.inputDigest !== inputDigest;
    if (dilemma.ownerId !== viewer.id || isDifferent) throw new Refusal("id_taken", "id");
    if (!dilemma.publishedAt) await applyChanges(ctx, dilemma, { ...input, inputDigest });
    return getDilemma(ctx, viewer, id);
  });

export const publishDilemma = (ctx: Context, viewer: Viewer, id: string): Promise<DilemmaView> =>
  ctx.transaction(async () => {
    const dilemma = await lockOwnDilemma(ctx, viewer, id);
    if (!dilemma.publishedAt) {
      await saveDilemma(ctx, dilemma, { status: "open", publishedAt: ctx.clock.now() });
      await startPollClock(ctx, id);
    }
    return getDilemma(ctx, viewer, id);
  });

export const editDilemma = (
  ctx: Context,
  viewer: Viewer,
  id: string,
  changes: DilemmaChanges,
): Promise<DilemmaView> =>
  ctx.transaction(async () => {
    const dilemma = await lockOwnDilemma(ctx, viewer, id);
    await applyChanges(ctx, dilemma, {
      ...changes,
      brief: { ...dilemma.brief, ...changes.brief },
      editedAt: dilemma.publishedAt && ctx.clock.now(),
    });
    return getDilemma(ctx, viewer, id);
  });

/**
 * Its owner may delete it also while a moderator hides it. Confirming a payment locks the same row,
 * so a request can't open while this runs.
 */
export const deleteDilemma = (ctx: Context, viewer: Viewer, id: string): Promise<void> =>
  ctx.transaction(async () => {
    const [own] = await ctx.db
      .select()
      .from(dilemmas)
      .where(and(eq(dilemmas.id, id), eq(dilemmas.ownerId, viewer.id), isNull(dilemmas.deletedAt)))
      .for("no key update");
    const dilemma = own ?? (await lockOwnDilemma(ctx, viewer, id));
    const openRequests = await ctx.db.$count(
      feedbackRequests,
      and(eq(feedbackRequests.dilemmaId, id), gt(feedbackRequests.deadline, ctx.clock.now())),
    );
    if (openRequests > 0) throw new Refusal("dilemma_has_open_request");
    await saveDilemma(ctx, dilemma, { deletedAt: ctx.clock.now() });
    await softDeleteMediaOf(ctx, id);
  });
