import { sql } from "drizzle-orm";
import { param, rawStatement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { type CommentRow, THREAD_RANKS } from "./tables";

const isInThread = sql`dilemma_id = ${param("dilemmaId", "uuid")}
  and coalesce(parent_id, id) = ${param("threadId", "uuid")}`;

const updateRank = rawStatement(sql`
  update comments set thread_rank = thread.rank
  from (
    select case when bool_or(credited_at is not null and deleted_at is null)
      then ${THREAD_RANKS.credited}::smallint else ${THREAD_RANKS.other}::smallint end as rank
    from comments where ${isInThread}) thread
  where ${isInThread} and thread_rank not in (${THREAD_RANKS.paid}::smallint, thread.rank)`);

/** A thread with credited advice anywhere in it sorts straight after paid feedback. */
export const rankThread = async (
  ctx: Context,
  { id, parentId, dilemmaId }: Pick<CommentRow, "id" | "parentId" | "dilemmaId">,
): Promise<void> => {
  await updateRank(ctx, { dilemmaId, threadId: parentId ?? id });
};
