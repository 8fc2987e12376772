import { STYLE_IDS, type StyleId, TIER_IDS, TIER_PRICES } from "@dfc/rules/catalog";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import { bestStyles } from "@dfc/rules/reputation";
import { addMs, DAY_MS } from "@dfc/rules/time";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import * as z from "zod";
import { MEDIA_FACTS_JSON, type MediaFacts, presentMedia } from "#domains/media/present";
import { IS_FOLLOWED, personColumns, presentPerson, termsColumns } from "#domains/people/present";
import { designerProfiles, users } from "#domains/people/tables";
import { presentTrack, trackColumns } from "#domains/reputation/summary";
import { reputations } from "#domains/reputation/tables";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { mapPage, PAGE_FETCH, type Page, readCursor, toPage } from "#shared/paging";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canDiscoverDilemma, canSeePerson, VIEWER } from "#shared/visibility";
import type { DesignerView, DirectoryQuery } from "./views";

const NEW_FOR_MS = 60 * DAY_MS;
const RISING_COUNT = 6;
const SHORTLIST = 3 * PAGE_FETCH;
const RESULT_COUNT = 3;
const WANTED_SLOTS = Array.from(
  { length: COUNT_LIMITS.interestStyles.max },
  (_, slot) => `wanted${slot}`,
);

/** Position 0 is an unused slot. Skipping it spares unpacking each designer's array again. */
const pointsIn = (position: SQL): SQL =>
  sql`case when ${position} = 0 then 0 else coalesce(designer_profiles.style_points[${position}], 0) end`;
const WANTED_POINTS = sql.join(
  WANTED_SLOTS.map((name) => pointsIn(param(name, "int"))),
  sql` + `,
);

const SCORE = sql<number>`(1000 * (standing + ln((1 + greatest(0, ${WANTED_POINTS}))::float8)))::int`;

const RESULTS = sql<MediaFacts[] | null>`(
  select json_agg(${MEDIA_FACTS_JSON} order by latest.credited_at desc) from (
    select after_media_id, credited_at from comments join dilemmas on dilemmas.id = comments.dilemma_id
    where author_id = users.id and credited_at is not null and comments.hidden_at is null
      and after_media_id is not null and ${canDiscoverDilemma()}
      and not exists (select from comments later where later.dilemma_id = dilemmas.id
        and later.author_id = users.id and later.seq > comments.seq
        and later.credited_at is not null and later.hidden_at is null)
    order by credited_at desc limit ${sql.raw(String(RESULT_COUNT))}) latest
  join media_items on media_items.id = latest.after_media_id)`;

/** Null on a first page, where each score is then worked out only once. */
const SCORE_BEFORE = param("score", "int");

const designersBy = (score: SQL<number>, condition: SQL, personCondition: SQL = sql`true`) =>
  statement((db) => {
    // Ranking reads one narrow table. People are then looked up only until the page is full.
    const ranked = db
      .select({ userId: designerProfiles.userId, score: score.as("score") })
      .from(designerProfiles)
      .where(
        and(
          condition,
          sql`(${SCORE_BEFORE} is null or (${score}, ${designerProfiles.userId}) < (${SCORE_BEFORE}, ${param("beforeId", "uuid")}))`,
        ),
      )
      .orderBy(sql`score desc`, desc(designerProfiles.userId))
      .limit(sql.placeholder("shortlist"))
      .as("ranked");
    return db
      .select({
        score: ranked.score,
        person: personColumns,
        track: trackColumns,
        stylePoints: reputations.stylePoints,
        results: RESULTS,
        facts: {
          ...termsColumns,
          bio: users.bio,
          styles: users.styles,
          points: reputations.points,
          peopleHelped: reputations.peopleHelped,
          isFollowing: IS_FOLLOWED,
        },
      })
      .from(ranked)
      .innerJoin(users, eq(users.id, ranked.userId))
      .innerJoin(designerProfiles, eq(designerProfiles.userId, ranked.userId))
      .innerJoin(reputations, eq(reputations.userId, ranked.userId))
      .where(and(users.isDesigner, canSeePerson(users.id), personCondition))
      .orderBy(sql`score desc`, desc(ranked.userId))
      .limit(PAGE_FETCH);
  });

/** Sorting out a shortlist is much quicker than sorting everyone, and nearly always fills a page. */
const selectRanked = async (
  ctx: Context,
  select: typeof selectRising,
  values: Record<string, unknown>,
): ReturnType<typeof selectRising> => {
  const rows = await select(ctx, { ...values, shortlist: SHORTLIST });
  return rows.length === PAGE_FETCH ? rows : select(ctx, { ...values, shortlist: null });
};

const STYLE = param("style", "text");
const TIERS = param("tiers", "text[]");

const selectDirectory = designersBy(
  SCORE,
  sql`(${TIERS} is null or price_tier_id = any(${TIERS})) and turnaround_days <= ${param("maxDays", "int")}
    and (accepting or not ${param("onlyAccepting", "boolean")})`,
  sql`(${STYLE} is null or ${STYLE} = any(users.styles) or ${pointsIn(param("wanted0", "int"))} > 0)`,
);

const selectRising = designersBy(
  sql`points + 0`,
  sql`designer_profiles.created_at > ${param("since", "timestamptz")} and points > 0`,
);

const selectStyles = statement((db) =>
  db.select({ styles: users.styles }).from(users).where(eq(users.id, VIEWER.id)),
);

const presentDesigner = (
  ctx: Context,
  row: Awaited<ReturnType<typeof selectRising>>[number],
): DesignerView => ({
  ...presentPerson(row.person),
  ...presentTrack(row.track),
  ...row.facts,
  bestStyles: bestStyles(row.stylePoints),
  results: (row.results ?? []).map((photo) => presentMedia(ctx, photo, "public")),
});

const rankKey = z.tuple([z.int32(), z.guid()]);

export const listDesigners = async (
  ctx: Context,
  viewer: Viewer,
  query: DirectoryQuery,
): Promise<Page<DesignerView>> => {
  const { style, maxTier, maxDays = COUNT_LIMITS.turnaroundDays.max } = query;
  const [score, beforeId] = readCursor<[number, string] | [null, null]>(query.cursor, rankKey, [
    null,
    null,
  ]);
  const wanted = style
    ? [style]
    : (query.forStyles ?? found(await selectStyles(ctx, asViewer(viewer))).styles);
  const rows = await selectRanked(ctx, selectDirectory, {
    ...Object.fromEntries(
      WANTED_SLOTS.map((name, slot) => [name, STYLE_IDS.indexOf(wanted[slot] as StyleId) + 1]),
    ),
    tiers: maxTier ? TIER_IDS.filter((id) => TIER_PRICES[id] <= TIER_PRICES[maxTier]) : null,
    onlyAccepting: query.accepting === "true",
    style: style ?? null,
    maxDays,
    score,
    beforeId,
    ...asViewer(viewer),
  });
  return mapPage(
    toPage(rows, (row) => [row.score, row.person.id]),
    (row) => presentDesigner(ctx, row),
  );
};

/** Those who turned designer mode on lately, by their points. */
export const listRising = async (ctx: Context, viewer: Viewer): Promise<Page<DesignerView>> => {
  const since = addMs(ctx.clock.now(), -NEW_FOR_MS);
  const rows = await selectRanked(ctx, selectRising, {
    since,
    score: null,
    beforeId: null,
    ...asViewer(viewer),
  });
  return {
    items: rows.slice(0, RISING_COUNT).map((row) => presentDesigner(ctx, row)),
    nextCursor: null,
  };
};
