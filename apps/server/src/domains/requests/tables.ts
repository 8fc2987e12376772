import type { TierId } from "@dfc/rules/catalog";
import type { Annotation } from "@dfc/rules/inputs/annotation";
import { BILLING_STORES } from "@dfc/rules/money";
import { REFUND_REASONS, REFUND_STATES } from "@dfc/rules/request-life";
import { REQUEST_STATUSES } from "@dfc/rules/request-status";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { mediaItems } from "#domains/media/tables";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

/** The terms of a request, frozen before the store charges. */
export const orders = pgTable(
  "orders",
  {
    id: uuid().primaryKey(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    designerId: uuid()
      .notNull()
      .references(() => users.id),
    dilemmaId: uuid().notNull(),
    dilemmaTitle: text().notNull(),
    note: text().notNull(),
    keepPrivate: boolean().notNull(),
    priceTierId: text().$type<TierId>().notNull(),
    turnaroundDays: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index("orders_requester").on(table.requesterId)],
);

export type OrderRow = typeof orders.$inferSelect;

/** One store transaction. */
export const purchases = pgTable(
  "purchases",
  {
    id: uuid().primaryKey(),
    store: text({ enum: BILLING_STORES }).notNull(),
    storeTransactionId: text().notNull(),
    purchaseToken: text(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    priceTierId: text().$type<TierId>().notNull(),
    amountMinor: bigint({ mode: "number" }).notNull(),
    /** The amount less tax and the store's fee. */
    grossMinor: bigint({ mode: "number" }).notNull(),
    currency: text().notNull(),
    isTest: boolean().notNull(),
    needsAcknowledging: boolean().notNull(),
    /** Given back as a credit, which no order has used yet. */
    isCredit: boolean().notNull().default(false),
    refundedByStoreAt: instant(),
  },
  (table) => [
    uniqueIndex("purchases_transaction").on(table.store, table.storeTransactionId),
    index("purchases_credit").on(table.buyerId).where(sql`is_credit`),
    index("purchases_unacknowledged").on(table.id).where(sql`needs_acknowledging`),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;

/** Every refund that a store has reported, since one can arrive before its purchase does. */
export const storeRefunds = pgTable(
  "store_refunds",
  {
    store: text({ enum: BILLING_STORES }).notNull(),
    storeTransactionId: text().notNull(),
    reportedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.storeTransactionId] })],
);

export const feedbackRequests = pgTable(
  "feedback_requests",
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    purchaseId: uuid()
      .notNull()
      .references(() => purchases.id),
    /** Not a foreign key: a delivery outlives its dilemma. */
    dilemmaId: uuid().notNull(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    designerId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    /** False if it was refunded as it was paid. The designer then never hears of it. */
    hasStood: boolean().notNull().default(true),
    acceptBy: instant().notNull(),
    dueAt: instant().notNull(),
    /** Whichever of the two comes next. Null once the request has ended. */
    deadline: instant(),
    refundState: text({ enum: REFUND_STATES }),
    refundReason: text({ enum: REFUND_REASONS }),
    /** When that reason arose. The money may follow later. */
    calledOffAt: instant(),
    declineReason: text().notNull().default(""),
    feedbackBody: text(),
    deliveredAt: instant(),
    rating: integer(),
    review: text().notNull().default(""),
    ratedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("requests_order").on(table.orderId, table.purchaseId),
    index("requests_purchase").on(table.purchaseId),
    index("requests_dilemma").on(table.dilemmaId, table.designerId),
    index("requests_requester").on(table.requesterId),
    index("requests_designer").on(table.designerId, table.ratedAt, table.id),
    index("requests_open").on(table.deadline).where(sql`deadline is not null`),
    index("requests_refund_due").on(table.id).where(sql`refund_state = 'due'`),
  ],
);

export type RequestRow = typeof feedbackRequests.$inferSelect;

/** A delivery's photos: the dilemma's own, or ones that the designer uploaded. */
export const feedbackImages = pgTable(
  "feedback_images",
  {
    requestId: uuid()
      .notNull()
      .references(() => feedbackRequests.id, { onDelete: "cascade" }),
    sortIndex: integer().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => mediaItems.id),
    annotations: jsonb().$type<Annotation[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.sortIndex] }),
    index("feedback_images_media").on(table.mediaId),
  ],
);

export const requestMessages = pgTable(
  "request_messages",
  {
    id: uuid().primaryKey(),
    requestId: uuid()
      .notNull()
      .references(() => feedbackRequests.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("messages_request").on(table.requestId, table.createdAt, table.id),
    index("messages_author").on(table.authorId),
  ],
);
