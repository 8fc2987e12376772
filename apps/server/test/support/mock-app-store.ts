import { randomInt } from "node:crypto";
import type { PurchaseInput } from "@dfc/rules/inputs/request";
import { decodeJwt, SignJWT } from "jose";
import type { AppStoreSettings } from "#lib/stores/app-store";
import type { OrderTerms } from "#lib/stores/store";
import { type CertificateTraits, type Certified, certify } from "./certificates";

const BUNDLE_ID = "org.example.designfeedback";

type MockAppStore = {
  root: Certified;
  settings: AppStoreSettings;
  /** A purchase as the app would send it. `fields` overrides what Apple signs. */
  buy: (order: OrderTerms, fields?: object) => Promise<PurchaseInput>;
  /** The body of a version 2 server notification about a purchase. */
  notice: (type: string, purchase: PurchaseInput) => Promise<{ signedPayload: string }>;
};

type ChainChanges = {
  root?: Certified;
  intermediate?: CertificateTraits;
  leaf?: CertificateTraits;
};

/** Signs as Apple documents, with a chain of its own. It has never been compared with Apple's. */
export const mockAppStore = (changes: ChainChanges = {}): MockAppStore => {
  const root = changes.root ?? certify("Mock root", null, { isAuthority: true });
  const intermediate = certify("Mock intermediate", root, {
    isAuthority: true,
    marker: "1.2.840.113635.100.6.2.1",
    ...changes.intermediate,
  });
  const leaf = certify("Mock signer", intermediate, {
    marker: "1.2.840.113635.100.6.11.1",
    ...changes.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));
  const sign = (payload: object): Promise<string> =>
    new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: "ES256", x5c })
      .sign(leaf.privateKey);

  return {
    root,
    settings: { bundleId: BUNDLE_ID, rootCertificate: root.der, feePercent: 30 },

    buy: async (order, fields) => {
      const transactionId = `2000${randomInt(1e12)}`;
      const purchaseToken = await sign({
        transactionId,
        bundleId: BUNDLE_ID,
        environment: "Production",
        type: "Consumable",
        productId: order.priceTierId,
        appAccountToken: order.id,
        quantity: 1,
        price: order.amountMinor * 10,
        currency: order.currency,
        ...fields,
      });
      return { store: "app_store", storeTransactionId: transactionId, purchaseToken };
    },

    notice: async (notificationType, { purchaseToken = "" }) => {
      const signedTransactionInfo = await sign(decodeJwt(purchaseToken));
      const data = { bundleId: BUNDLE_ID, environment: "Production", signedTransactionInfo };
      return { signedPayload: await sign({ notificationType, version: "2.0", data }) };
    },
  };
};
