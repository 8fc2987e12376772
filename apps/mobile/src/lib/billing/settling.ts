import { getRequestQueryKey } from "@dfc/client/queries";
import { confirmOrder } from "@dfc/client/sdk";
import type { FeedbackRequest } from "@dfc/client/types";
import { invalidate } from "@/lib/api/cache";
import { CallFailure, type FailureCode, isFailure } from "@/lib/api/failure";
import { queryClient } from "@/lib/api/query-client";
import { useSession } from "@/lib/auth/session";
import type { Billing, Purchase } from "./billing";
import { type Checkout, changeCheckouts, dropCheckout, setCheckoutStep } from "./checkouts";

/** One account at one store. */
export type Till = { userId: string; billing: Billing };

type Step = Checkout["step"];

/** The server's last word on a purchase. Left unfinished, it stays the store's to refund. */
const FINAL_REFUSALS: FailureCode[] = ["purchase_invalid", "purchase_mismatch", "purchase_used"];

const listeners = new Set<(request: FeedbackRequest) => void>();
const announced = new Set<string>();
const settling = new Map<string, Promise<Step | undefined>>();

const isSignedIn = (userId: string): boolean => {
  const { token, user } = useSession.getState();
  return Boolean(token) && user?.id === userId;
};

/** Hears of each request that a payment makes, once, however late that happens. */
export const onRequestMade = (handle: (request: FeedbackRequest) => void): (() => void) => {
  listeners.add(handle);
  return () => listeners.delete(handle);
};

export const announceRequest = (request: FeedbackRequest): void => {
  if (!isSignedIn(request.requesterId) || announced.has(request.id)) return;
  announced.add(request.id);
  queryClient.setQueryData(getRequestQueryKey({ path: { id: request.id } }), request);
  invalidate("listRequests", "getBilling");
  for (const listener of listeners) listener(request);
};

const stepAfter = (error: unknown): Step => {
  if (isFailure(error, "purchase_pending")) return "pending";
  return error instanceof CallFailure && FINAL_REFUSALS.includes(error.code) ? "refused" : "paid";
};

/** Returns the step at which the purchase is held up, if it is. */
const confirmThenFinish = async (
  billing: Billing,
  purchase: Purchase,
): Promise<Step | undefined> => {
  const { orderId, ...body } = purchase;
  try {
    const { data } = await confirmOrder({ path: { id: orderId }, body, throwOnError: true });
    announceRequest(data);
  } catch (error) {
    // Another account's order. Its purchase stays unfinished until that account signs in.
    if (isFailure(error, "not_found")) return undefined;
    if (!isFailure(error, "purchase_cancelled")) return stepAfter(error);
  }
  // If this fails the store offers the purchase again, and the server knows it already.
  await billing.finish(purchase).catch(() => undefined);
  return undefined;
};

/**
 * Tells the server of a purchase, and only then lets the store forget it. Returns the step at which
 * it is held up, if it is, and never rejects.
 */
export const settlePurchase = async (
  { userId, billing }: Till,
  purchase: Purchase,
): Promise<Step | undefined> => {
  const key = `${userId}:${purchase.storeTransactionId}`;
  const work =
    settling.get(key) ?? confirmThenFinish(billing, purchase).finally(() => settling.delete(key));
  settling.set(key, work);
  const step = await work;
  const { orderId } = purchase;
  await (step ? setCheckoutStep(userId, orderId, step) : dropCheckout(userId, orderId));
  return step;
};

/** Settles whatever the store still holds, and returns the steps at which payments are held up. */
export const replayPurchases = async (till: Till): Promise<Step[]> => {
  const { userId, billing } = till;
  const known = await changeCheckouts(userId, (all) => all);
  const unfinished = await billing.listUnfinished().catch(() => undefined);
  if (!unfinished || !isSignedIn(userId)) return known.map(({ step }) => step);

  // Never charged, refunded by the store, or consumed by the server. A pending one isn't listed.
  const gone = known.filter(
    ({ orderId, step }) => step !== "pending" && !unfinished.some((one) => one.orderId === orderId),
  );
  if (gone.length > 0) invalidate("listRequests");
  await changeCheckouts(userId, (all) => all.filter((one) => !gone.includes(one)));
  // The store's list also has what this device has no note of, as after a reinstall.
  const steps = await Promise.all(unfinished.map((purchase) => settlePurchase(till, purchase)));
  const left = await changeCheckouts(userId, (all) => all);
  return [...steps, ...left.map(({ step }) => step)].filter((step) => step !== undefined);
};
