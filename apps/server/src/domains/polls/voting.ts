import { and, eq, gt, sql } from "drizzle-orm";
import { audienceOf, IS_OPEN_TO_ALL } from "#domains/dilemmas/access";
import { announce, raiseVoteNotification } from "#domains/notifications/notify";
import { batchedStatement } from "#lib/database/batched";
import { NOW, param, rawStatement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeDilemma, VIEWER } from "#shared/visibility";
import { POLL_FACTS, type PollFacts, presentPoll } from "./present";
import { polls } from "./tables";
import type { PollView } from "./views";

const POLL_ID = param("pollId", "uuid");
const OPTION_ID = param("optionId", "uuid");

const selectPoll = batchedStatement<{ poll: PollFacts; ownerId: string; isOpenToAll: boolean }>(sql`
  select ${POLL_FACTS} as poll, owner_id as "ownerId", ${IS_OPEN_TO_ALL} as "isOpenToAll" from dilemmas
  where id = (select dilemma_id from polls where id = ${POLL_ID}) and ${canSeeDilemma()}`);

const loadPoll = async (
  ctx: Context,
  viewer: Viewer,
  pollId: string,
): Promise<{ poll: PollView; ownerId: string }> => {
  const row = found(await selectPoll(ctx, { pollId, ...asViewer(viewer) }));
  return { poll: presentPoll(ctx, row.poll, audienceOf(row, viewer)), ownerId: row.ownerId };
};

// One statement, so that the poll's row is locked for the shortest time. The lock keeps a vote
// from crossing an edit or an early close.
const recordVote = rawStatement<{ notificationId: string | null }>(sql`
  with target as (
    select polls.id as poll_id, dilemmas.id as dilemma_id, dilemmas.owner_id
    from polls join dilemmas on dilemmas.id = polls.dilemma_id
    where polls.id = ${POLL_ID} and polls.closes_at > ${NOW} and ${canSeeDilemma()}
      and exists (select from poll_options where id = ${OPTION_ID} and poll_id = polls.id)
    for no key update of polls),
  vote as (
    insert into votes (poll_id, user_id, option_id, created_at, updated_at)
    select poll_id, ${VIEWER.id}, ${OPTION_ID}, ${NOW}, ${NOW} from target
    on conflict (poll_id, user_id) do update
    set option_id = excluded.option_id, updated_at = excluded.updated_at
    where votes.option_id <> excluded.option_id
    returning xmax = 0 as is_first),
  notification as (${raiseVoteNotification(sql`select target.* from target, vote where is_first and owner_id <> ${VIEWER.id}`, NOW)})
  select (select id from notification) as "notificationId" from target`);

export const vote = async (
  ctx: Context,
  viewer: Viewer,
  pollId: string,
  optionId: string,
): Promise<PollView> => {
  const [recorded] = await recordVote(ctx, {
    pollId,
    optionId,
    now: ctx.clock.now(),
    ...asViewer(viewer),
  });
  const { poll, ownerId } = await loadPoll(ctx, viewer, pollId);
  if (!recorded) {
    if (poll.closesAt === null) throw new Refusal("not_published");
    throw poll.isClosed ? new Refusal("poll_closed") : new Refusal("option_not_found", "optionId");
  }
  ctx.signals.send({ kind: "vote", pollId, dilemmaId: poll.dilemmaId, ownerId });
  if (recorded.notificationId) announce(ctx, { id: recorded.notificationId, userId: ownerId });
  return poll;
};

export const closePoll = async (
  ctx: Context,
  viewer: Viewer,
  pollId: string,
): Promise<PollView> => {
  const { poll, ownerId } = await loadPoll(ctx, viewer, pollId);
  if (ownerId !== viewer.id) throw new Refusal("not_owner");
  if (poll.closesAt === null) throw new Refusal("not_published");
  const now = ctx.clock.now();
  await ctx.db
    .update(polls)
    .set({ closesAt: now })
    .where(and(eq(polls.id, pollId), gt(polls.closesAt, now)));
  ctx.signals.send({ kind: "dilemma", dilemmaId: poll.dilemmaId, ownerId });
  return (await loadPoll(ctx, viewer, pollId)).poll;
};
