import type { NotificationType } from "@dfc/rules/notifications";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { param, rawStatement, type Values } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { asViewer, canSeeDilemma } from "#shared/visibility";
import { notifications } from "./tables";

/** See the `notifications` table for what each optional field does. */
export type Notice = {
  type: NotificationType;
  targetId: string;
  actorId?: string;
  dilemmaId?: string;
  commentId?: string;
  detail?: string;
  groupKey?: string;
};

type SentNotification = { id: string; userId: string };

const INSERT_NOTIFICATIONS = sql`
  insert into notifications
    (id, user_id, type, target_id, actor_id, dilemma_id, comment_id, detail, group_key, created_at)
  select gen_random_uuid(), reader, ${param("type", "text")}, ${param("targetId", "uuid")},
    ${param("actorId", "uuid")}, ${param("dilemmaId", "uuid")}, ${param("commentId", "uuid")},
    ${param("detail", "text")}, ${param("groupKey", "text")}, ${param("now", "timestamptz")}
  from unnest(${param("readers", "uuid[]")}) reader
  on conflict do nothing
  returning id, user_id as "userId"`;

export const announce = (ctx: Context, { id, userId }: SentNotification): void =>
  ctx.signals.send({ kind: "person", userId, event: { type: "notification", notificationId: id } });

type Notifier = (ctx: Context, userIds: string[], notice: Notice, values?: Values) => Promise<void>;

const UNSET = { actorId: null, dilemmaId: null, commentId: null, detail: null, groupKey: null };

const notifierOf = (query: SQL): Notifier => {
  const run = rawStatement<SentNotification>(query);
  return async (ctx, userIds, notice, values) => {
    const readers = [...new Set(userIds)].filter((id) => id !== notice.actorId);
    for (const sent of await run(ctx, { ...values, ...UNSET, ...notice, readers }))
      announce(ctx, sent);
  };
};

/** Tells each person once. The actor is never told, nor is anyone who already has the `groupKey`. */
export const notify: Notifier = notifierOf(INSERT_NOTIFICATIONS);

/** The same in one statement with a frequent write, which takes `values`. That spares a transaction. */
export const writeAndNotify = (write: SQL): Notifier =>
  notifierOf(sql`with written as (${write}) ${INSERT_NOTIFICATIONS}`);

const selectIfOpenable = rawStatement(
  sql`select from dilemmas where id = ${param("dilemmaId", "uuid")} and ${canSeeDilemma()}`,
);

/** Tells a commenter, unless they can no longer open the dilemma. */
export const notifyCommenter = async (
  ctx: Context,
  id: string,
  notice: Notice & { dilemmaId: string },
): Promise<void> => {
  const rows = await selectIfOpenable(ctx, { ...notice, ...asViewer({ id, isStaff: false }) });
  if (rows.length > 0) await notify(ctx, [id], notice);
};

/** Takes back a notification that is no longer true. The signal refreshes the list and the badge. */
export const retract = async (ctx: Context, userId: string, groupKey: string): Promise<void> => {
  const gone = await ctx.db
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.groupKey, groupKey)))
    .returning({ id: notifications.id });
  for (const { id } of gone) announce(ctx, { id, userId });
};

/**
 * Raises a poll's one vote notification again, from within the statement that records a vote.
 * `polls` yields `poll_id`, `dilemma_id` and `owner_id`.
 */
export const raiseVoteNotification = (polls: SQL, now: SQL): SQL => sql`
  insert into notifications (id, user_id, type, target_id, dilemma_id, group_key, created_at)
  select gen_random_uuid(), owner_id, 'vote', dilemma_id, dilemma_id, 'vote ' || poll_id, ${now}
  from (${polls}) voted
  on conflict (user_id, group_key) where group_key is not null
  do update set read = false, created_at = excluded.created_at
  returning id`;
