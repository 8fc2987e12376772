import { isAbove, levelOf } from "@dfc/rules/levels";
import { CAPS, type History, revisedTotals, type Totals, tally } from "@dfc/rules/reputation";
import { and, eq, isNull, sql } from "drizzle-orm";
import { notify } from "#domains/notifications/notify";
import { setLevel } from "#domains/people/profiles";
import { users } from "#domains/people/tables";
import { param, rawStatement, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { reputations } from "./tables";

const USER_ID = param("userId", "uuid");
const GIVER_ID = param("giverId", "uuid");
const NOW = param("now", "timestamptz");
const MEMBERS_PERIOD = sql.raw(`interval '${CAPS.fromMembers.days * 24} hours'`);

const lockPerson = statement((db) =>
  db
    .select({ level: users.level })
    .from(users)
    .where(and(eq(users.id, USER_ID), isNull(users.deletedAt)))
    .for("no key update"),
);

const selectTotals = statement((db) =>
  db.select().from(reputations).where(eq(reputations.userId, USER_ID)),
);

// The events at stake, and all that the caps and "people helped" need to know beside them.
const selectContext = rawStatement<History[number]>(sql`
  with at_stake as (
    select * from reputation_events where source_id = ${param("sourceId", "uuid")}
    and (${GIVER_ID} is null or giver_id = ${GIVER_ID}))
  select kind, source_id as "sourceId", giver_id as "giverId", score, state, styles,
    earned_at as "earnedAt"
  from (
    select * from at_stake
    union select * from reputation_events where user_id = ${USER_ID}
      and giver_id = any(array(select giver_id from at_stake) || ${GIVER_ID})
    union select * from reputation_events where user_id = ${USER_ID}
      and kind = 'member_helpful' and score > 0 and earned_at
      between (select coalesce(min(earned_at), ${NOW}) from at_stake) - ${MEMBERS_PERIOD}
      and (select coalesce(max(earned_at), ${NOW}) from at_stake) + ${MEMBERS_PERIOD}) known
  order by id`);

const saveChanges = rawStatement(sql`
  with saved as (
    insert into reputation_events
      (user_id, dilemma_id, kind, source_id, giver_id, score, state, styles, earned_at)
    select ${USER_ID}, ${param("dilemmaId", "uuid")}, event.*
    from jsonb_to_recordset(${param("events", "jsonb")}) event(kind text, "sourceId" uuid,
      "giverId" uuid, score int, state text, styles text[], "earnedAt" timestamptz)
    on conflict on constraint reputation_cause
    do update set score = excluded.score, state = excluded.state)
  insert into reputations (user_id, points, people_helped, style_points, first_earned_at)
  values (${USER_ID}, ${param("points", "int")}, ${param("peopleHelped", "int")},
    ${param("stylePoints", "int[]")}, ${NOW})
  on conflict (user_id) do update set points = excluded.points,
    people_helped = excluded.people_helped, style_points = excluded.style_points`);

const NO_TOTALS: Totals = tally([]);

/** What a change may touch: one source's events, or with `giverId`, only that giver's. */
export type Scope = { userId: string; dilemmaId: string; sourceId: string; giverId: string | null };

/**
 * The only writer of events and totals. Changes to one person take turns on that person's row,
 * which is what makes the caps hold when marks arrive together.
 */
export const reviseHistory = (
  ctx: Context,
  scope: Scope,
  revise: (history: History, now: Date) => History,
): Promise<void> =>
  ctx.transaction(async () => {
    const { userId } = scope;
    const [person] = await lockPerson(ctx, { userId });
    if (!person) return;
    const now = ctx.clock.now();
    const before = await selectContext(ctx, { ...scope, now });
    const after = revise(before, now);
    const changed = after.filter((event, index) => event !== before[index]);
    if (changed.length === 0) return;

    const [stored = NO_TOTALS] = await selectTotals(ctx, { userId });
    const totals = revisedTotals(stored, before, after);
    await saveChanges(ctx, { ...scope, ...totals, events: JSON.stringify(changed), now });

    const level = levelOf(totals);
    if (level !== person.level) await setLevel(ctx, userId, level);
    if (isAbove(level, person.level)) {
      const groupKey = `level ${level}`;
      await notify(ctx, [userId], { type: "level", targetId: userId, detail: level, groupKey });
    }
  });
