import { REPORTS_TO_HIDE, type ReportInput, type ReportTarget } from "@dfc/rules/inputs/safety";
import { and, eq, not, type SQL } from "drizzle-orm";
import { getComment } from "#domains/comments/reading";
import { hideComment, lockComment } from "#domains/comments/standing";
import { getDilemma } from "#domains/dilemmas/detail";
import { dilemmas } from "#domains/dilemmas/tables";
import { requirePerson } from "#domains/people/profiles";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { reports } from "./tables";

export const isOpenReportOn = ({ targetType, targetId }: ReportTarget): SQL | undefined =>
  and(eq(reports.targetId, targetId), eq(reports.targetType, targetType), not(reports.isDecided));

/** A 404 unless the viewer may see the target. */
const locate = async (
  ctx: Context,
  viewer: Viewer,
  { targetType, targetId }: ReportTarget,
): Promise<{ authorId: string; dilemmaId?: string }> => {
  switch (targetType) {
    case "comment":
      return getComment(ctx, viewer, targetId);
    case "dilemma":
      return { authorId: (await getDilemma(ctx, viewer, targetId)).ownerId, dilemmaId: targetId };
    case "user":
      await requirePerson(ctx, viewer, targetId);
      return { authorId: targetId };
  }
};

export const report = (ctx: Context, viewer: Viewer, input: ReportInput): Promise<void> =>
  ctx.transaction(async () => {
    const { authorId, dilemmaId } = await locate(ctx, viewer, input);
    if (authorId === viewer.id) throw new Refusal("not_yourself");
    const locked = input.targetType === "comment" ? await lockComment(ctx, input.targetId) : null;
    await ctx.db
      .insert(reports)
      .values({ ...input, reporterId: viewer.id, createdAt: ctx.clock.now() })
      .onConflictDoNothing();
    if (dilemmaId)
      await ctx.db.update(dilemmas).set({ wasReported: true }).where(eq(dilemmas.id, dilemmaId));
    if (locked && (await ctx.db.$count(reports, isOpenReportOn(input))) >= REPORTS_TO_HIDE)
      await hideComment(ctx, locked, "reports");
  });
