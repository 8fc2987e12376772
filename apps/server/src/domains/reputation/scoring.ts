import { randomUUID } from "node:crypto";
import type { StyleId } from "@dfc/rules/catalog";
import { LEVELS } from "@dfc/rules/levels";
import {
  EVENT_POINTS,
  type EventKind,
  GIVER_CAP,
  type Line,
  levelOf,
  MEMBERS_CAP,
  scoreOf,
  totalsAfter,
} from "@dfc/rules/reputation";
import { addMs } from "@dfc/rules/time";
import { and, between, eq, isNotNull, not, type SQL, sql } from "drizzle-orm";
import { notify } from "#domains/notifications/notify";
import { users } from "#domains/people/tables";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import { reputationEvents, reputations } from "./tables";

// Every function here needs a transaction that has locked the receiver with `lockPeople`.

export type Award = {
  userId: string;
  kind: EventKind;
  giverId: string | null;
  sourceId: string;
  dilemmaId: string | null;
  styles: StyleId[];
};

export const openReputation = async (
  ctx: Context,
  userId: string,
): Promise<typeof reputations.$inferSelect> =>
  found(
    await ctx.db
      .insert(reputations)
      .values({ userId })
      .onConflictDoUpdate({ target: reputations.userId, set: { userId } })
      .returning(),
  );

const selectOtherLines = statement((db) =>
  db
    .select({
      kind: reputationEvents.kind,
      giverId: reputationEvents.giverId,
      points: reputationEvents.points,
      styles: reputationEvents.styles,
      isWithdrawn: reputationEvents.isWithdrawn,
    })
    .from(reputationEvents)
    .where(
      and(
        eq(reputationEvents.userId, param("userId", "uuid")),
        sql`${reputationEvents.giverId} = any(${param("giverIds", "uuid[]")})`,
        sql`${reputationEvents.id} <> all(${param("ids", "uuid[]")})`,
      ),
    ),
);

/** Reads only what the same givers gave before, so the cost does not grow with the history. */
const updateTotals = async (
  ctx: Context,
  userId: string,
  changed: Array<Line & { id: string }>,
): Promise<void> => {
  const before = await openReputation(ctx, userId);
  const others = await selectOtherLines(ctx, {
    userId,
    giverIds: changed.map((line) => line.giverId),
    ids: changed.map((line) => line.id),
  });
  const totals = totalsAfter(before, changed, others);
  await ctx.db.update(reputations).set(totals).where(eq(reputations.userId, userId));
  const level = levelOf(totals);
  if (level === levelOf(before)) return;
  await ctx.db.update(users).set({ level }).where(eq(users.id, userId));
  if (LEVELS.indexOf(level) < LEVELS.indexOf(levelOf(before))) return;
  await notify(ctx, [userId], {
    type: "level",
    targetId: userId,
    detail: level,
    groupKey: `level ${level}`,
  });
};

type EventRow = typeof reputationEvents.$inferSelect;
type Source = Pick<Award, "userId" | "sourceId">;

/** What the caps leave of an event that is not standing yet. */
const scoreUnderCaps = async (
  ctx: Context,
  event: Pick<EventRow, "userId" | "kind" | "giverId" | "points" | "createdAt">,
): Promise<number> => {
  const isWithin = ({ windowMs }: { windowMs: number }): SQL =>
    between(
      reputationEvents.createdAt,
      addMs(event.createdAt, -windowMs),
      addMs(event.createdAt, windowMs),
    );
  const standing = await ctx.db
    .select()
    .from(reputationEvents)
    .where(
      and(
        eq(reputationEvents.userId, event.userId),
        isWithin(GIVER_CAP),
        sql`(giver_id = ${event.giverId} or ${isWithin(MEMBERS_CAP)}) and points > 0 and not is_withdrawn`,
      ),
    );
  return scoreOf(event, standing);
};

/** Withdraws the events of one comment or request that meet a condition. */
export const withdrawWhere = async (
  ctx: Context,
  { userId, sourceId }: Source,
  condition: SQL,
): Promise<void> => {
  const changed = await ctx.db
    .update(reputationEvents)
    .set({ isWithdrawn: true })
    .where(
      and(eq(reputationEvents.sourceId, sourceId), not(reputationEvents.isWithdrawn), condition),
    )
    .returning();
  if (changed.length > 0) await updateTotals(ctx, userId, changed);
};

/** Brings them back, less whatever room under the caps has gone to others meanwhile. */
export const restoreWhere = async (
  ctx: Context,
  { userId, sourceId }: Source,
  condition: SQL,
): Promise<void> => {
  const withdrawn = await ctx.db
    .select()
    .from(reputationEvents)
    .where(and(eq(reputationEvents.sourceId, sourceId), reputationEvents.isWithdrawn, condition))
    .orderBy(reputationEvents.createdAt);
  const changed: EventRow[] = [];
  for (const event of withdrawn) {
    const restored = { points: await scoreUnderCaps(ctx, event), isWithdrawn: false };
    await ctx.db.update(reputationEvents).set(restored).where(eq(reputationEvents.id, event.id));
    changed.push({ ...event, ...restored });
  }
  if (changed.length > 0) await updateTotals(ctx, userId, changed);
};

const isSameCause = ({ kind, giverId }: Award): SQL =>
  sql`kind = ${kind} and giver_id is not distinct from ${giverId}`;

export const withdraw = (ctx: Context, cause: Award): Promise<void> =>
  withdrawWhere(ctx, cause, isSameCause(cause));

/** Scores a cause once. If it was scored and withdrawn, it is restored. */
export const award = async (ctx: Context, cause: Award): Promise<void> => {
  // A delivery can still be rated after its designer has left.
  if (await ctx.db.$count(users, and(eq(users.id, cause.userId), isNotNull(users.deletedAt))))
    return;
  const isKnown = await ctx.db.$count(
    reputationEvents,
    and(eq(reputationEvents.sourceId, cause.sourceId), isSameCause(cause)),
  );
  if (isKnown) return restoreWhere(ctx, cause, isSameCause(cause));

  const event = { ...cause, points: EVENT_POINTS[cause.kind], createdAt: ctx.clock.now() };
  const added = await ctx.db
    .insert(reputationEvents)
    .values({ ...event, id: randomUUID(), points: await scoreUnderCaps(ctx, event) })
    .returning();
  await updateTotals(ctx, cause.userId, added);
};
