import { X509Certificate } from "node:crypto";
import { toMinorUnits } from "@dfc/rules/money";
import * as z from "zod";
import { readAppleSigned } from "./apple-signature";
import type { Store } from "./store";

export type AppStoreSettings = {
  bundleId: string;
  /** Apple Root CA - G3, in DER or PEM. */
  rootCertificate: Buffer;
  feePercent: number;
};

/** Apple gives prices in thousandths of the currency's unit. */
const PRICE_DIGITS = 3;

export const openAppStore = ({
  bundleId,
  rootCertificate,
  feePercent,
}: AppStoreSettings): Store => {
  const root = new X509Certificate(rootCertificate);

  // App Review and TestFlight buy in Apple's sandbox from the production server.
  const transactionShape = z.object({
    bundleId: z.literal(bundleId),
    environment: z.enum(["Production", "Sandbox"]),
    transactionId: z.string(),
    productId: z.string(),
    appAccountToken: z.string().toLowerCase().optional(),
    quantity: z.int(),
    price: z.int().nonnegative(),
    currency: z.string().length(3),
    revocationDate: z.number().optional(),
  });
  const noticeShape = z.object({
    notificationType: z.string(),
    data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
  });

  const read = async <Shape extends z.ZodType>(
    shape: Shape,
    jws = "",
  ): Promise<z.output<Shape> | undefined> => shape.safeParse(await readAppleSigned(jws, root)).data;

  return {
    feePercent,

    verify: async ({ purchaseToken }, order) => {
      const transaction = await read(transactionShape, purchaseToken);
      if (!transaction) return "purchase_invalid";
      const { productId, appAccountToken, quantity, price, currency } = transaction;
      if (productId !== order.priceTierId || appAccountToken !== order.id || quantity !== 1) {
        return "purchase_mismatch";
      }
      if (transaction.revocationDate !== undefined) return "purchase_cancelled";
      return {
        storeTransactionId: transaction.transactionId,
        priceTierId: order.priceTierId,
        purchaseToken: null,
        amountMinor: toMinorUnits(BigInt(price), PRICE_DIGITS, currency),
        currency,
        taxMinor: 0,
        isTest: transaction.environment === "Sandbox",
      };
    },

    readNotice: async (signedPayload) => {
      const notice = await read(noticeShape, signedPayload);
      if (!notice) return null;
      if (notice.notificationType !== "REFUND") return [];
      const refunded = await read(
        transactionShape.pick({ bundleId: true, transactionId: true }),
        notice.data?.signedTransactionInfo,
      );
      return refunded ? [refunded.transactionId] : null;
    },
  };
};
