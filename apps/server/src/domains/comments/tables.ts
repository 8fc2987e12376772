import type { PhotoPin } from "@dfc/rules/inputs/comment";
import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { dilemmas } from "#domains/dilemmas/tables";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

export const THREAD_RANKS = { paid: 0, credited: 1, other: 2 } as const;

/** A comment and its replies make a thread. Threads sort by rank and then by age. */
export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    dilemmaId: uuid()
      .notNull()
      .references(() => dilemmas.id, { onDelete: "cascade" }),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    parentId: uuid(),
    parentSeq: bigint({ mode: "number" }),
    threadRank: smallint().notNull().default(THREAD_RANKS.other),
    body: text().notNull(),
    pin: jsonb().$type<PhotoPin>(),
    /** Set on paid designer feedback: the request that it delivers. */
    requestId: uuid(),
    helpfulCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    creditedAt: instant(),
    hiddenAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    index("comments_thread").on(
      table.dilemmaId,
      table.threadRank,
      sql`coalesce(parent_seq, seq)`,
      table.seq,
    ),
    index("comments_author").on(table.authorId, table.creditedAt, table.id),
    index("comments_feedback").on(table.createdAt, table.id).where(sql`request_id is not null`),
    index("comments_time").using("brin", table.createdAt),
    index("comments_deleted").on(table.deletedAt).where(sql`deleted_at is not null`),
    index("comments_request").on(table.requestId).where(sql`request_id is not null`),
  ],
);

export type CommentRow = typeof comments.$inferSelect;

export const helpfulMarks = pgTable(
  "helpful_marks",
  {
    commentId: uuid()
      .notNull()
      .references(() => comments.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.commentId, table.userId] }),
    index("helpful_marks_user").on(table.userId),
  ],
);
