import { randomUUID } from "node:crypto";
import type { StyleId } from "@dfc/rules/catalog";
import { LEVELS } from "@dfc/rules/levels";
import {
  addPoints,
  type EventKind,
  GIVER_CAP,
  HELPING_KINDS,
  levelOf,
  MEMBERS_CAP,
  scoreOf,
  type Totals,
} from "@dfc/rules/reputation";
import { addMs } from "@dfc/rules/time";
import { and, eq, gt, ne, type SQL, sql } from "drizzle-orm";
import { notify } from "#domains/notifications/notify";
import { users } from "#domains/people/tables";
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

type Change = { points: number; styles: StyleId[] };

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

const updateTotals = async (ctx: Context, userId: string, changes: Change[]): Promise<void> => {
  if (changes.length === 0) return;
  const before = await openReputation(ctx, userId);
  const totals = changes.reduce<Totals>(
    (sum, change) => addPoints(sum, change.points, change.styles),
    before,
  );
  const peopleHelped = sql`(select count(distinct giver_id) from reputation_events
    where user_id = ${userId} and not is_withdrawn and kind in ${HELPING_KINDS})`;
  const level = levelOf(
    found(
      await ctx.db
        .update(reputations)
        .set({ ...totals, peopleHelped })
        .where(eq(reputations.userId, userId))
        .returning(),
    ),
  );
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
  await updateTotals(
    ctx,
    userId,
    changed.map((event) => ({ ...event, points: isWithdrawn ? -event.points : event.points })),
  );
};

const isSameCause = ({ kind, giverId }: Award): SQL =>
  sql`kind = ${kind} and giver_id is not distinct from ${giverId}`;

export const withdraw = (ctx: Context, cause: Award): Promise<void> =>
  setWithdrawn(ctx, cause, true, isSameCause(cause));

/** Scores a cause once. If it was scored and withdrawn, that score returns. */
export const award = async (ctx: Context, cause: Award): Promise<void> => {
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
  await ctx.db.insert(reputationEvents).values(event);
  await updateTotals(ctx, cause.userId, [event]);
};
