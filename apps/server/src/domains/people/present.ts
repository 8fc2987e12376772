import { type SQL, sql } from "drizzle-orm";
import { avatarUrlOf } from "#domains/media/present";
import { VIEWER } from "#shared/visibility";
import { designerProfiles, users } from "./tables";
import type { PersonView } from "./views";

/** What to select from a join on `users` for `presentPerson`. */
export const personColumns = {
  id: users.id,
  handle: users.handle,
  avatarMediaId: users.avatarMediaId,
  isDesigner: users.isDesigner,
  level: users.level,
};

/** The same as one JSON value. */
export const PERSON_FACTS: SQL = sql`(select row_to_json(person) from (select users.id, users.handle,
  users.avatar_media_id as "avatarMediaId", users.is_designer as "isDesigner", users.level) person)`;

export const termsColumns = {
  priceTierId: designerProfiles.priceTierId,
  turnaroundDays: designerProfiles.turnaroundDays,
  accepting: designerProfiles.accepting,
};

/** Whether the viewer follows the `users` row in scope. */
export const IS_FOLLOWED = sql<boolean>`exists (select from follows where follower_id = ${VIEWER.id} and followee_id = users.id)`;

export type PersonRow = Pick<typeof users.$inferSelect, keyof typeof personColumns>;

export const presentPerson = (row: PersonRow): PersonView => ({
  id: row.id,
  handle: row.handle,
  avatarUrl: avatarUrlOf(row.avatarMediaId),
  isDesigner: row.isDesigner,
  level: row.level,
});
