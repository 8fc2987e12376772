import { randomUUID } from "node:crypto";
import { canMoveStatus, type PublishedStatus } from "@dfc/rules/dilemma-status";
import type { ProgressUpdateInput } from "@dfc/rules/inputs/dilemma";
import { eq, sql } from "drizzle-orm";
import { setAttachments } from "#domains/media/attach";
import { notify } from "#domains/notifications/notify";
import { param, rawStatement } from "#lib/database/statements";
import { digestOf } from "#lib/digest";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { canSeeDilemma } from "#shared/visibility";
import { lockOwnDilemma } from "./access";
import { asAttachments, saveDilemma } from "./authoring";
import { getDilemma } from "./detail";
import { type DilemmaRow, progressUpdates } from "./tables";
import type { DilemmaView, ProgressUpdateView } from "./views";

/** Updates come with the dilemma, unpaged, so their number is bounded. */
const UPDATE_LIMIT = 50;

const selectParticipants = rawStatement<{ id: string }>(sql`
  select participant.id from dilemmas, lateral (
    select author_id as id from comments where dilemma_id = dilemmas.id and deleted_at is null
    union select user_id from votes join polls on polls.id = poll_id where dilemma_id = dilemmas.id
  ) participant
  where dilemmas.id = ${param("id", "uuid")} and ${canSeeDilemma({ id: sql`participant.id`, isStaff: sql`false` })}`);

export const setStatus = (
  ctx: Context,
  viewer: Viewer,
  id: string,
  status: PublishedStatus,
): Promise<DilemmaView> =>
  ctx.transaction(async () => {
    const dilemma = await lockOwnDilemma(ctx, viewer, id);
    if (!dilemma.publishedAt) throw new Refusal("not_published");
    if (dilemma.status !== status) {
      if (!canMoveStatus(dilemma.status, status)) throw new Refusal("status_step", "status");
      await saveDilemma(ctx, dilemma, { status });
      const participants = (await selectParticipants(ctx, { id })).map((person) => person.id);
      // One notification per status, so that moving back and forth pesters nobody.
      await notify(ctx, participants, {
        type: "status",
        targetId: id,
        dilemmaId: id,
        actorId: viewer.id,
        detail: status,
        groupKey: `status ${id} ${status}`,
      });
    }
    return getDilemma(ctx, viewer, id);
  });

const insertUpdate = async (
  ctx: Context,
  dilemma: DilemmaRow,
  {
    id,
    body,
    media,
    isResult,
    inputDigest,
  }: Required<ProgressUpdateInput> & { inputDigest: string },
): Promise<void> => {
  const count = await ctx.db.$count(progressUpdates, eq(progressUpdates.dilemmaId, dilemma.id));
  if (count >= UPDATE_LIMIT) throw new Refusal("too_many_updates");
  await ctx.db
    .insert(progressUpdates)
    .values({ id, dilemmaId: dilemma.id, body, inputDigest, createdAt: ctx.clock.now() });
  const attached = await setAttachments(
    ctx,
    dilemma.ownerId,
    { type: "update", id, dilemmaId: dilemma.id },
    asAttachments(media),
  );
  const showsResult = isResult || dilemma.status === "done";
  const after = showsResult ? attached.find((item) => item.kind === "photo") : undefined;
  await saveDilemma(ctx, dilemma, { afterMediaId: after?.id });
};

export const addUpdate = (
  ctx: Context,
  viewer: Viewer,
  dilemmaId: string,
  { id = randomUUID(), ...input }: ProgressUpdateInput,
): Promise<ProgressUpdateView> =>
  ctx.transaction(async () => {
    const dilemma = await lockOwnDilemma(ctx, viewer, dilemmaId);
    if (!dilemma.publishedAt) throw new Refusal("not_published");
    const inputDigest = digestOf(JSON.stringify([dilemmaId, input]));
    const [earlier] = await ctx.db.select().from(progressUpdates).where(eq(progressUpdates.id, id));
    if (!earlier) await insertUpdate(ctx, dilemma, { ...input, id, inputDigest });
    else if (earlier.inputDigest !== inputDigest) throw new Refusal("id_taken", "id");
    const { updates } = await getDilemma(ctx, viewer, dilemmaId);
    return found(updates.filter((update) => update.id === id));
  });
