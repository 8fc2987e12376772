import { addMs, DAY_MS } from "@dfc/rules/time";
import { and, isNull, lte, or } from "drizzle-orm";
import { comments } from "#domains/comments/tables";
import { dilemmas } from "#domains/dilemmas/tables";
import { softDeleteMediaOf } from "#domains/media/attach";
import type { Context } from "#shared/context";
import type { Job } from "#shared/job";
import { finishErasures } from "./accounts";

const KEPT_AFTER_DELETION_MS = 30 * DAY_MS;

/** A server-side draft that was never published is dropped too. The app keeps its own copy. */
const purgeDeleted = async (ctx: Context): Promise<void> => {
  const cutOff = addMs(ctx.clock.now(), -KEPT_AFTER_DELETION_MS);
  await ctx.transaction(async () => {
    const purged = await ctx.db
      .delete(dilemmas)
      .where(
        or(
          lte(dilemmas.deletedAt, cutOff),
          and(isNull(dilemmas.publishedAt), lte(dilemmas.updatedAt, cutOff)),
        ),
      )
      .returning({ id: dilemmas.id });
    for (const { id } of purged) await softDeleteMediaOf(ctx, id);
  });
  await ctx.db.delete(comments).where(lte(comments.deletedAt, cutOff));
};

export const erasureJobs: Job[] = [
  { name: "purge deleted content", schedule: "41 * * * *", run: purgeDeleted },
  { name: "finish deleting accounts", schedule: "43 * * * *", run: finishErasures },
];
