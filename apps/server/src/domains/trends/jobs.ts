import { addMs, DAY_MS } from "@dfc/rules/time";
import { sql } from "drizzle-orm";
import { param, rawStatement } from "#lib/database/statements";
import type { Job } from "#shared/job";
import { asViewer, canDiscoverDilemma, canSeeComment, canSeePerson } from "#shared/visibility";
import { trendSnapshots } from "./tables";

const WINDOW_MS = 7 * DAY_MS;
const SINCE = param("since", "timestamptz");

const insertScores = rawStatement(sql`
  insert into trend_snapshots (kind, value, score, window_end)
  select tag.kind, tag.value, sum(activity.count), ${param("now", "timestamptz")}
  from (
    select dilemma_id, count(*) from (
      select id as dilemma_id from dilemmas where published_at > ${SINCE}
      union all select polls.dilemma_id from votes join polls on polls.id = votes.poll_id
        where votes.created_at > ${SINCE} and ${canSeePerson(sql`votes.user_id`)}
      union all select dilemma_id from comments where created_at > ${SINCE} and ${canSeeComment()}
    ) event group by dilemma_id) activity
  join dilemmas on dilemmas.id = activity.dilemma_id and ${canDiscoverDilemma()},
  lateral (select 'style', unnest(styles) union all select 'store', unnest(stores)) tag (kind, value)
  group by tag.kind, tag.value`);

export const trendJobs: Job[] = [
  {
    name: "recompute trends",
    schedule: "0 * * * *",
    run: (ctx) =>
      ctx.transaction(async () => {
        // Instances take turns. Readers are not held up, and see the old scores until the commit.
        await ctx.db.execute(sql`lock table trend_snapshots in exclusive mode`);
        await ctx.db.delete(trendSnapshots);
        const now = ctx.clock.now();
        await insertScores(ctx, { now, since: addMs(now, -WINDOW_MS), ...asViewer(null) });
      }),
  },
];
