import { avatarUrlOf } from "#domains/media/present";
import { users } from "./tables";
import type { PersonView } from "./views";

/** What to select from a join on `users` for `presentPerson`. */
export const personColumns = {
  id: users.id,
  handle: users.handle,
  avatarMediaId: users.avatarMediaId,
  isDesigner: users.isDesigner,
  level: users.level,
};

export type PersonRow = Pick<typeof users.$inferSelect, keyof typeof personColumns>;

export const presentPerson = (row: PersonRow): PersonView => ({
  id: row.id,
  handle: row.handle,
  avatarUrl: avatarUrlOf(row.avatarMediaId),
  isDesigner: row.isDesigner,
  level: row.level,
});
