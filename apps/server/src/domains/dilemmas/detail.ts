import { stageOf } from "@dfc/rules/dilemma-status";
import { type SQL, sql } from "drizzle-orm";
import { MEDIA_FACTS_JSON, type MediaFacts, presentMedia } from "#domains/media/present";
import type { ParentType } from "#domains/media/tables";
import type { MediaView } from "#domains/media/views";
import { POLL_FACTS, type PollFacts, presentPoll } from "#domains/polls/present";
import { batchedStatement, isoText } from "#lib/database/batched";
import { param } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeDilemma } from "#shared/visibility";
import { audienceOf } from "./access";
import { presentSummary, SUMMARY_COLUMNS, type SummaryFacts } from "./cards";
import type { DilemmaView } from "./views";

type UpdateFacts = { id: string; body: string; createdAt: string; media: MediaFacts[] };

const mediaOf = (type: ParentType, parentId: SQL): SQL<MediaFacts[]> => sql`(
  select coalesce(json_agg(${MEDIA_FACTS_JSON} order by media_items.sort_index), '[]') from media_items
  where media_items.parent_id = ${parentId} and media_items.parent_type = ${sql.raw(`'${type}'`)}
    and media_items.deleted_at is null)`;

const UPDATES: SQL<UpdateFacts[]> = sql`(
  select coalesce(json_agg(json_build_object('id', step.id, 'body', step.body,
    'createdAt', ${isoText(sql`step.created_at`)}, 'media', ${mediaOf("update", sql`step.id`)}) order by step.created_at), '[]')
  from progress_updates step where step.dilemma_id = dilemmas.id)`;

const HAS_FEEDBACK: SQL<boolean> = sql`(
  exists (select from comments where comments.dilemma_id = dilemmas.id
    and comments.author_id <> dilemmas.owner_id and comments.deleted_at is null and comments.hidden_at is null)
  or exists (select from votes where votes.user_id <> dilemmas.owner_id
    and votes.poll_id = (select id from polls where polls.dilemma_id = dilemmas.id)))`;

type DetailFacts = SummaryFacts &
  Pick<DilemmaView, "description" | "brief" | "updatedAt" | "publishedAt" | "editedAt"> & {
    afterMediaId: string | null;
    hasFeedback: boolean;
    media: MediaFacts[];
    poll: PollFacts | null;
    updates: UpdateFacts[];
  };

const selectDetail = batchedStatement<DetailFacts>(sql`
  select ${SUMMARY_COLUMNS}, description, brief, after_media_id as "afterMediaId",
    ${isoText(sql`updated_at`)} as "updatedAt",
    ${isoText(sql`published_at`)} as "publishedAt", ${isoText(sql`edited_at`)} as "editedAt",
    ${HAS_FEEDBACK} as "hasFeedback", ${mediaOf("dilemma", sql`dilemmas.id`)} as media,
    ${POLL_FACTS} as poll, ${UPDATES} as updates
  from dilemmas join users on users.id = dilemmas.owner_id
  where dilemmas.id = ${param("id", "uuid")} and ${canSeeDilemma()}`);

export const getDilemma = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<DilemmaView> => {
  const row = found(await selectDetail(ctx, { id, ...asViewer(viewer) }));
  const audience = audienceOf(row, viewer);
  const present = (item: MediaFacts): MediaView => presentMedia(ctx, item, audience);
  const updates = row.updates.map((update) => ({
    ...update,
    dilemmaId: id,
    media: update.media.map(present),
  }));
  return Object.assign(presentSummary(row), {
    description: row.description,
    brief: row.brief,
    stage: stageOf(row.status, row.hasFeedback),
    media: row.media.map(present),
    poll: row.poll && presentPoll(ctx, row.poll, audience),
    updates,
    after:
      updates.flatMap((update) => update.media).find((item) => item.id === row.afterMediaId) ??
      null,
    updatedAt: row.updatedAt,
    publishedAt: row.publishedAt,
    editedAt: row.editedAt,
  });
};
