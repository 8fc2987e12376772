import { stageOf } from "@dfc/rules/dilemma-status";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { MEDIA_FACTS_JSON, type MediaFacts, presentMedia } from "#domains/media/present";
import type { ParentType } from "#domains/media/tables";
import type { MediaView } from "#domains/media/views";
import { personColumns, presentPerson } from "#domains/people/present";
import { users } from "#domains/people/tables";
import { POLL_FACTS, presentPoll } from "#domains/polls/present";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeDilemma } from "#shared/visibility";
import { audienceOf, IS_OPEN_TO_ALL } from "./access";
import { summaryColumns } from "./cards";
import { dilemmas } from "./tables";
import type { DilemmaView } from "./views";

type UpdateFacts = { id: string; body: string; createdAt: string; media: MediaFacts[] };

const mediaOf = (type: ParentType, parentId: SQL): SQL<MediaFacts[]> => sql`(
  select coalesce(json_agg(${MEDIA_FACTS_JSON} order by media_items.sort_index), '[]') from media_items
  where media_items.parent_id = ${parentId} and media_items.parent_type = ${type}
    and media_items.deleted_at is null)`;

const UPDATES: SQL<UpdateFacts[]> = sql`(
  select coalesce(json_agg(json_build_object('id', step.id, 'body', step.body,
    'createdAt', step.created_at, 'media', ${mediaOf("update", sql`step.id`)}) order by step.created_at), '[]')
  from progress_updates step where step.dilemma_id = dilemmas.id)`;

const HAS_FEEDBACK: SQL<boolean> = sql`(
  exists (select from comments where comments.dilemma_id = dilemmas.id
    and comments.author_id <> dilemmas.owner_id and comments.deleted_at is null and comments.hidden_at is null)
  or exists (select from votes where votes.user_id <> dilemmas.owner_id
    and votes.poll_id = (select id from polls where polls.dilemma_id = dilemmas.id)))`;

const selectDetail = statement((db) =>
  db
    .select({
      fields: {
        ...summaryColumns,
        description: dilemmas.description,
        space: dilemmas.space,
        brief: dilemmas.brief,
      },
      owner: personColumns,
      afterMediaId: dilemmas.afterMediaId,
      createdAt: dilemmas.createdAt,
      updatedAt: dilemmas.updatedAt,
      publishedAt: dilemmas.publishedAt,
      editedAt: dilemmas.editedAt,
      isOpenToAll: IS_OPEN_TO_ALL,
      hasFeedback: HAS_FEEDBACK,
      media: mediaOf("dilemma", sql`dilemmas.id`),
      poll: POLL_FACTS,
      updates: UPDATES,
    })
    .from(dilemmas)
    .innerJoin(users, eq(users.id, dilemmas.ownerId))
    .where(and(eq(dilemmas.id, param("id", "uuid")), canSeeDilemma())),
);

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
    createdAt: new Date(update.createdAt).toISOString(),
  }));
  return {
    ...row.fields,
    owner: presentPerson(row.owner),
    stage: stageOf(row.fields.status, row.hasFeedback),
    media: row.media.map(present),
    poll: row.poll && presentPoll(ctx, row.poll, audience),
    updates,
    after:
      updates.flatMap((update) => update.media).find((item) => item.id === row.afterMediaId) ??
      null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    publishedAt: row.publishedAt?.toISOString() ?? null,
    editedAt: row.editedAt?.toISOString() ?? null,
  };
};
