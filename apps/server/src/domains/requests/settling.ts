import { and, eq, isNotNull, lte, or, type SQL } from "drizzle-orm";
import type { Context } from "#shared/context";
import { asViewer } from "#shared/visibility";
import { IS_CUT_OFF, withRequest } from "./life";
import { feedbackRequests } from "./tables";

const involves = (personId?: string): SQL | undefined =>
  personId
    ? or(eq(feedbackRequests.requesterId, personId), eq(feedbackRequests.designerId, personId))
    : undefined;

/**
 * Ends the open requests that have lapsed or been cut off: one person's, or everyone's. Reads call
 * it too, so that a deadline holds to the second. It never waits for a store.
 */
export const settleRequests = async (ctx: Context, personId?: string): Promise<void> => {
  const stranded = await ctx.db
    .select({ id: feedbackRequests.id })
    .from(feedbackRequests)
    .where(
      and(
        isNotNull(feedbackRequests.deadline),
        involves(personId),
        or(lte(feedbackRequests.deadline, ctx.clock.now()), IS_CUT_OFF),
      ),
    )
    .execute(asViewer(null));
  for (const { id } of stranded) await withRequest(ctx, id, async () => {});
};
