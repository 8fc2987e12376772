import { randomUUID } from "node:crypto";
import type { StyleId } from "@dfc/rules/catalog";
import { LEVELS } from "@dfc/rules/levels";
import {
  type EventKind,
  GIVER_CAP,
  type Line,
  levelOf,
  MEMBERS_CAP,
  scoreOf,
  totalsAfter,
} from "@dfc/rules/reputation";
import { addMs } from "@dfc/rules/time";
import { and, eq, gt, isNotNull, ne, type SQL, sql } from "drizzle-orm";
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

/** Withdraws or restores the events of one comment or request that meet a condition. */
export const setWithdrawn = async (
  ctx: Context,
  { userId, sourceId }: Pick<Award, "userId" | "sourceId">,
  isWithdrawn: boolean,
  condition?: SQL,
): Promise<void> => {
  const changed = await ctx.db
    .update(reputationEvents)
    .set({ isWithdrawn })
    .where(
      and(
        eq(reputationEvents.sourceId, sourceId),
        ne(reputationEvents.isWithdrawn, isWithdrawn),
        condition,
      ),
    )
    .returning();
  if (changed.length > 0) await updateTotals(ctx, userId, changed);
};

const isSameCause = ({ kind, giverId }: Award): SQL =>
  sql`kind = ${kind} and giver_id is not distinct from ${giverId}`;

export const withdraw = (ctx: Context, cause: Award): Promise<void> =>
  setWithdrawn(ctx, cause, true, isSameCause(cause));

/** Scores a cause once. If it was scored and withdrawn, that score returns. */
export const award = async (ctx: Context, cause: Award): Promise<void> => {
  // A delivery can still be rated after its designer has left.
  if (await ctx.db.$count(users, and(eq(users.id, cause.userId), isNotNull(users.deletedAt))))
    return;
  const isKnown = await ctx.db.$count(
    reputationEvents,
    and(eq(reputationEvents.sourceId, cause.sourceId), isSameCause(cause)),
  );
  if (isKnown) return setWithdrawn(ctx, cause, false, isSameCause(cause));

  const createdAt = ctx.clock.now();
  const history = await ctx.db
    .select()
    .from(reputationEvents)
    .where(
      and(
        eq(reputationEvents.userId, cause.userId),
        gt(reputationEvents.createdAt, addMs(createdAt, -GIVER_CAP.windowMs)),
        sql`(giver_id = ${cause.giverId} or created_at > ${addMs(createdAt, -MEMBERS_CAP.windowMs)}) and points > 0`,
      ),
    );
  const event = {
    ...cause,
    id: randomUUID(),
    createdAt,
    points: scoreOf({ ...cause, createdAt }, history),
  };
  const added = await ctx.db.insert(reputationEvents).values(event).returning();
  await updateTotals(ctx, cause.userId, added);
};
