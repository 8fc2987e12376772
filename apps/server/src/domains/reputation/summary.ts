import { bestStyles } from "@dfc/rules/reputation";
import { and, eq, sql } from "drizzle-orm";
import { designerProfiles, users } from "#domains/people/tables";
import { NOW, param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeePerson } from "#shared/visibility";
import { reputations } from "./tables";
import type { ReputationView, TrackRecordView } from "./views";

const CHART_WEEKS = 12;

export const trackColumns = {
  deliveredCount: designerProfiles.deliveredCount,
  missedCount: designerProfiles.missedCount,
  turnaroundMs: designerProfiles.turnaroundMs,
  ratingCount: designerProfiles.ratingCount,
  ratingSum: designerProfiles.ratingSum,
};
export type Track = Record<keyof typeof trackColumns, number>;

const NO_TRACK: Track = {
  deliveredCount: 0,
  missedCount: 0,
  turnaroundMs: 0,
  ratingCount: 0,
  ratingSum: 0,
};
const ratio = (part: number, whole: number): number | null => (whole > 0 ? part / whole : null);

export const presentTrack = (track: Track): TrackRecordView => ({
  deliveredCount: track.deliveredCount,
  ratingCount: track.ratingCount,
  ratingAvg: ratio(track.ratingSum, track.ratingCount),
  onTimeRate: ratio(track.deliveredCount, track.deliveredCount + track.missedCount),
  averageTurnaroundMs: ratio(track.turnaroundMs, track.deliveredCount),
});

const selectSummary = statement((db) =>
  db
    .select({
      level: users.level,
      isDesigner: users.isDesigner,
      totals: reputations,
      track: trackColumns,
      pointsByWeeksAgo: sql<Record<
        number,
        number
      > | null>`(select json_object_agg(weeks_ago, points) from (
      select greatest(0, extract(day from ${NOW} - created_at)::int / 7) as weeks_ago, sum(points) as points
      from reputation_events where user_id = users.id and not is_withdrawn
        and created_at > ${NOW} - make_interval(weeks => ${CHART_WEEKS})
      group by 1) week)`,
    })
    .from(users)
    .leftJoin(reputations, eq(reputations.userId, users.id))
    .leftJoin(designerProfiles, eq(designerProfiles.userId, users.id))
    .where(and(eq(users.id, param("id", "uuid")), canSeePerson(users.id))),
);

export const getReputation = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<ReputationView> => {
  const { level, isDesigner, totals, track, pointsByWeeksAgo } = found(
    await selectSummary(ctx, { id, now: ctx.clock.now(), ...asViewer(viewer) }),
  );
  const points = totals?.points ?? 0;
  const weeklyTotals: number[] = [];
  for (let weeksAgo = 0, total = points; weeksAgo < CHART_WEEKS; weeksAgo++) {
    weeklyTotals.unshift(total);
    total -= pointsByWeeksAgo?.[weeksAgo] ?? 0;
  }
  return {
    ...presentTrack(track ?? NO_TRACK),
    points,
    level,
    weeklyTotals,
    peopleHelped: totals?.peopleHelped ?? 0,
    styles: bestStyles(totals?.stylePoints ?? []),
    isInvited:
      id === viewer.id &&
      level !== "newcomer" &&
      !isDesigner &&
      !track &&
      !totals?.hasSeenInvitation,
  };
};

export const answerInvitation = async (ctx: Context, viewer: Viewer): Promise<void> => {
  await ctx.db
    .update(reputations)
    .set({ hasSeenInvitation: true })
    .where(eq(reputations.userId, viewer.id));
};
