import { sql } from "drizzle-orm";
import { param, rawStatement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import { staffSubjects } from "#shared/viewer";
import { canSeeComment, canSeeDilemma, canSeePerson } from "#shared/visibility";

/** Null for a public address, and for someone who has since been hidden or has left. */
const READER = {
  id: sql`reader.id`,
  isStaff: sql`coalesce(reader.auth_subject = any(${param("staff", "text[]")}), false)`,
};

const isVisibleInPlace = sql`(media_items.deleted_at is null and case
  when media_items.parent_type is null then media_items.owner_id = reader.id
  when media_items.parent_type = 'feedback' then false
  when media_items.parent_type = 'avatar'
    then ${READER.isStaff} or ${canSeePerson(sql`media_items.owner_id`, READER)}
  else exists (select from dilemmas
    where dilemmas.id = media_items.dilemma_id and ${canSeeDilemma(READER)}) end)`;

/**
 * The requester keeps a delivery's photos for good. Everyone else needs to see its dilemma, and a
 * photo that the owner has removed stays between the two.
 */
const isVisibleInDelivery = sql`(reader.id is not null and exists (
  select from feedback_images image join feedback_requests request on request.id = image.request_id
  where image.media_id = media_items.id and (
    reader.id = request.requester_id
    or exists (select from dilemmas where dilemmas.id = request.dilemma_id and ${canSeeDilemma(READER)}
      and (reader.id = request.designer_id or media_items.deleted_at is null and exists (select from comments
        where comments.request_id = request.id and ${canSeeComment(READER)}))))))`;

const selectFile = rawStatement<{ byteSize: number }>(sql`
  select (media_items.files ->> ${param("name", "text")})::int as "byteSize"
  from media_items left join users reader on reader.id = ${param("readerId", "uuid")}
    and reader.hidden_at is null and reader.deleted_at is null
  where media_items.id = ${param("id", "uuid")} and media_items.upload_state = 'ready'
    and media_items.files ? ${param("name", "text")}
    and (${isVisibleInPlace} or ${isVisibleInDelivery})`);

/** The length of one of an item's files, or a 404 unless the reader may see it right now. */
export const byteSizeIfVisible = async (
  ctx: Context,
  readerId: string | null,
  id: string,
  name: string,
): Promise<number> =>
  found(await selectFile(ctx, { id, name, readerId, staff: staffSubjects(ctx.settings) })).byteSize;
