import { toMinorUnits } from "@dfc/rules/money";
import { SECOND_MS } from "@dfc/rules/time";
import * as z from "zod";
import { GoogleFailure, openGoogleApi, type ServiceAccountKey } from "./google-api";
import type { PurchaseRef, Store } from "./store";

export type GooglePlaySettings = {
  apiUrl: string;
  packageName: string;
  serviceAccount: ServiceAccountKey;
  feePercent: number;
};

const PURCHASE_STATE = { purchased: 0, pending: 2 } as const;
const TEST_PURCHASE = 0;
const CONSUMED = 1;
const NANO_DIGITS = 9;
/** What Google answers for a token that is malformed, unknown or no longer valid. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A page holds up to 1,000 purchases, and nobody waits for it. */
const VOIDED_TIMEOUT_MS = 30 * SECOND_MS;

const purchaseShape = z.object({
  purchaseState: z.int(),
  consumptionState: z.int().optional(),
  purchaseType: z.int().optional(),
  orderId: z.string().optional(),
  productId: z.string().optional(),
  quantity: z.int().default(1),
  obfuscatedExternalProfileId: z.string().optional(),
});
type GooglePurchase = z.output<typeof purchaseShape>;

// Google leaves out a field whose value is zero.
const moneyShape = z
  .object({ currencyCode: z.string(), units: z.string().default("0"), nanos: z.int().default(0) })
  .transform(({ currencyCode: currency, units, nanos }) => {
    const amount = BigInt(units) * 10n ** BigInt(NANO_DIGITS) + BigInt(nanos);
    return { amountMinor: toMinorUnits(amount, NANO_DIGITS, currency), currency };
  });

const orderShape = z.object({ state: z.string(), total: moneyShape, tax: moneyShape.optional() });
type GoogleOrder = z.output<typeof orderShape>;

const voidedShape = z.object({
  voidedPurchases: z.array(z.object({ orderId: z.string().optional() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const isGivenBack = ({ state }: GoogleOrder): boolean =>
  ["CANCELED", "PENDING_REFUND", "REFUNDED"].includes(state);

/** A wrong or unpublished package name is a 404 too, but that is ours to fix, not the buyer's. */
const isUnknownToken = (error: unknown): boolean =>
  error instanceof GoogleFailure &&
  UNKNOWN_TOKEN_STATUSES.includes(error.status) &&
  !error.message.includes("applicationNotFound");

const purchasePath = (tier: string, token: string | null | undefined): string =>
  `/purchases/products/${tier}/tokens/${encodeURIComponent(token ?? "")}`;

const orderPath = (orderId: string): string => `/orders/${encodeURIComponent(orderId)}`;

export const openGooglePlay = (settings: GooglePlaySettings): Store => {
  const call = openGoogleApi(
    `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}`,
    settings.serviceAccount,
  );
  const findPurchase = (path: string): Promise<GooglePurchase | null> =>
    call("GET", path).then(purchaseShape.parse, (error: unknown) => {
      if (isUnknownToken(error)) return null;
      throw error;
    });
  const getOrder = async (orderId: string): Promise<GoogleOrder> =>
    orderShape.parse(await call("GET", orderPath(orderId)));

  return {
    feePercent: settings.feePercent,

    verify: async ({ purchaseToken }, { id, priceTierId }) => {
      if (!purchaseToken) return "purchase_invalid";
      const purchase = await findPurchase(purchasePath(priceTierId, purchaseToken));
      if (!purchase) return "purchase_invalid";

      const { purchaseState, orderId, productId = priceTierId, quantity } = purchase;
      const isForOrder = purchase.obfuscatedExternalProfileId === id && productId === priceTierId;
      if (!isForOrder || quantity !== 1) return "purchase_mismatch";
      if (purchaseState === PURCHASE_STATE.pending) return "purchase_pending";
      if (purchaseState !== PURCHASE_STATE.purchased) return "purchase_cancelled";
      // A promo code makes no order, and pays the designer nothing.
      if (!orderId) return "purchase_invalid";

      const order = await getOrder(orderId);
      if (isGivenBack(order)) return "purchase_cancelled";
      return {
        ...order.total,
        storeTransactionId: orderId,
        priceTierId,
        purchaseToken,
        taxMinor: order.tax?.amountMinor ?? 0,
        isTest: purchase.purchaseType === TEST_PURCHASE,
      };
    },

    // Each of these two looks before it acts, since an earlier try may have lost only its reply.
    refund: async ({ storeTransactionId }: PurchaseRef) => {
      if (isGivenBack(await getOrder(storeTransactionId))) return;
      await call("POST", `${orderPath(storeTransactionId)}:refund?revoke=true`);
    },

    // A consumable is acknowledged by consuming it, which also lets its tier be bought again.
    acknowledge: async ({ priceTierId, purchaseToken }: PurchaseRef) => {
      const path = purchasePath(priceTierId, purchaseToken);
      const purchase = await findPurchase(path);
      const isOwned =
        purchase?.purchaseState === PURCHASE_STATE.purchased &&
        purchase.consumptionState !== CONSUMED;
      if (isOwned) await call("POST", `${path}:consume`);
    },

    // With no start time Google lists the last 30 days, which is as far back as it goes.
    listRefunded: async () => {
      const orderIds: string[] = [];
      let pageToken: string | undefined;
      do {
        const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : "";
        const page = voidedShape.parse(
          await call("GET", `/purchases/voidedpurchases${query}`, VOIDED_TIMEOUT_MS),
        );
        orderIds.push(...page.voidedPurchases.flatMap(({ orderId }) => orderId ?? []));
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return orderIds;
    },
  };
};
