import * as z from "zod";
import { TEXT_LIMITS } from "../limits";
import { BILLING_STORES } from "../money";
import { text, uuid } from "./fields";

export const orderInput = z.object({
  id: uuid.optional(),
  dilemmaId: uuid,
  designerId: uuid,
  note: text(TEXT_LIMITS.requestNote).default(""),
  keepPrivate: z.boolean().default(false),
});
export type OrderInput = z.output<typeof orderInput>;

export const purchaseInput = z.object({
  store: z.enum(BILLING_STORES),
  storeTransactionId: text(TEXT_LIMITS.storeTransactionId),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  purchaseToken: text(TEXT_LIMITS.storeToken).optional(),
});
export type PurchaseInput = z.output<typeof purchaseInput>;

export const declineInput = z.object({ reason: text(TEXT_LIMITS.declineReason).default("") });

export const messageInput = z.object({ id: uuid.optional(), body: text(TEXT_LIMITS.message) });
export type MessageInput = z.output<typeof messageInput>;
