import { tierId } from "@dfc/rules/inputs/fields";
import { BILLING_STORES } from "@dfc/rules/money";
import { REFUND_REASONS, REFUND_STATES, REQUEST_ROLES } from "@dfc/rules/request-life";
import { REQUEST_STATUSES } from "@dfc/rules/request-status";
import * as z from "zod";
import { annotatedImageView } from "#domains/comments/views";
import { mediaView } from "#domains/media/views";
import { personView } from "#domains/people/views";
import { isoTime } from "#shared/routes";

export const orderView = z
  .object({ id: z.string(), priceTierId: tierId, amountMinor: z.int(), currency: z.string() })
  .meta({ id: "Order" });
export type OrderView = z.output<typeof orderView>;

export const billingView = z
  .object({
    stores: z.array(z.enum(BILLING_STORES)),
    credits: z.array(orderView.omit({ id: true })),
  })
  .meta({ id: "BillingState" });
export type BillingView = z.output<typeof billingView>;

export const requestSummaryView = orderView
  .extend({
    role: z.enum(REQUEST_ROLES),
    status: z.enum(REQUEST_STATUSES),
    dilemmaId: z.string(),
    requesterId: z.string(),
    designerId: z.string(),
    /** The other person. Null after a block or once their account is gone. */
    other: personView.nullable(),
    /** Null for a designer who may no longer see the dilemma. */
    title: z.string().nullable(),
    cover: mediaView.nullable(),
    note: z.string(),
    keepPrivate: z.boolean(),
    turnaroundDays: z.int(),
    /** The designer's share. Null for the requester. */
    earningMinor: z.int().nullable(),
    storeTransactionId: z.string().nullable(),
    createdAt: isoTime,
    dueAt: isoTime,
    /** When the designer must next have acted. Null once the request has ended. */
    deadline: isoTime.nullable(),
    refund: z.object({ state: z.enum(REFUND_STATES), reason: z.enum(REFUND_REASONS) }).nullable(),
    /** When the refund's reason arose. */
    calledOffAt: isoTime.nullable(),
    declineReason: z.string(),
  })
  .meta({ id: "RequestSummary" });
export type RequestSummaryView = z.output<typeof requestSummaryView>;

export const requestView = requestSummaryView
  .extend({
    feedback: z
      .object({
        body: z.string(),
        images: z.array(annotatedImageView),
        deliveredAt: isoTime,
        rating: z.int().nullable(),
        review: z.string(),
      })
      .nullable(),
  })
  .meta({ id: "FeedbackRequest" });
export type RequestView = z.output<typeof requestView>;

export const messageView = z
  .object({ id: z.string(), authorId: z.string(), body: z.string(), createdAt: isoTime })
  .meta({ id: "Message" });
export type MessageView = z.output<typeof messageView>;
