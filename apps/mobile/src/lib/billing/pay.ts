import { createOrder, payWithCredit } from "@dfc/client/sdk";
import type { TierId } from "@dfc/rules/catalog";
import type { OrderInput } from "@dfc/rules/inputs/request";
import { newId } from "@/lib/new-id";
import { dropCheckout, putCheckout } from "./checkouts";
import { announceRequest, settlePurchase, type Till } from "./settling";

export type Payment = {
  order: Omit<OrderInput, "id">;
  designerHandle: string;
  /** The tier whose price the person saw. */
  tierId: TierId;
  source: Till | "credit";
};

/** What follows `underway` is told by `onRequestMade`, or until then by the checkout. */
export type PaymentResult = "underway" | "cancelled" | "failed" | "price_changed";

/** Order, charge, confirm, finish. It rejects only before any money has moved. */
export const pay = async ({
  order: asked,
  designerHandle,
  tierId,
  source,
}: Payment): Promise<PaymentResult> => {
  // A new order for each try, so that a late approval can never meet an order already paid.
  const { data: order } = await createOrder({
    body: { ...asked, id: newId() },
    throwOnError: true,
  });
  if (order.priceTierId !== tierId) return "price_changed";

  if (source === "credit") {
    announceRequest((await payWithCredit({ path: { id: order.id }, throwOnError: true })).data);
    return "underway";
  }

  const { userId, billing } = source;
  const { designerId, dilemmaId } = asked;
  const checkout = { orderId: order.id, designerId, dilemmaId, designerHandle };
  // Noted first, because the app may be closed while the store's sheet is up.
  await putCheckout(userId, { ...checkout, step: "buying" });
  const outcome = await billing.purchase(tierId, order.id);
  if (outcome.status === "cancelled" || outcome.status === "failed") {
    await dropCheckout(userId, order.id);
    return outcome.status;
  }
  await putCheckout(userId, {
    ...checkout,
    step: outcome.status === "pending" ? "pending" : "paid",
  });
  if (outcome.status === "purchased") await settlePurchase(source, outcome.purchase);
  return "underway";
};
