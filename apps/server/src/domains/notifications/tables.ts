import type { NotificationType } from "@dfc/rules/notifications";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<NotificationType>().notNull(),
    targetId: uuid().notNull(),
    /** The notification shows only while the reader may see this person, and this comment. */
    actorId: uuid(),
    commentId: uuid(),
    /** The dilemma whose title it shows, while the reader may see that. */
    dilemmaId: uuid(),
    /** The new status or level, or the reason for a refund. */
    detail: text(),
    /** A person has one notification per key. */
    groupKey: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("notifications_user").on(table.userId, table.createdAt, table.id),
    index("notifications_unread").on(table.userId).where(sql`not read`),
    uniqueIndex("notifications_group")
      .on(table.userId, table.groupKey)
      .where(sql`group_key is not null`),
  ],
);
