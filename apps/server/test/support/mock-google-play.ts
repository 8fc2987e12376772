import { generateKeyPairSync, randomUUID } from "node:crypto";
import type { PurchaseInput } from "@dfc/rules/inputs/request";
import Fastify from "fastify";
import { jwtVerify } from "jose";
import type { GooglePlaySettings } from "#lib/stores/google-play";
import type { OrderTerms } from "#lib/stores/store";

const PACKAGE_NAME = "org.example.designfeedback";
const API = `/androidpublisher/v3/applications/${PACKAGE_NAME}`;
const ACCOUNT = "billing@example.invalid";

const TOKEN_FAULTS = {
  400: "invalidValue",
  404: "purchaseTokenNotFound",
  410: "purchaseTokenNoLongerValid",
} as const;

type GoogleMoney = { currencyCode: string; units?: string; nanos?: number };

/** One sale: the fields of Google's ProductPurchase and Order together. */
type MockSale = {
  orderId?: string;
  purchaseToken: string;
  productId: string;
  obfuscatedExternalProfileId: string;
  purchaseState: number;
  consumptionState: number;
  purchaseType?: number;
  quantity?: number;
  state: string;
  total: GoogleMoney;
  tax?: GoogleMoney;
  refundCalls: number;
  /** The status with which Google now turns its token down. */
  tokenFault?: keyof typeof TOKEN_FAULTS;
};

type MockGooglePlay = {
  settings: GooglePlaySettings;
  /**
   * `reads` fails everything, `writes` only changes; `replies` makes a change and then fails.
   * `package` is an app that Google doesn't know.
   */
  outage: "none" | "reads" | "writes" | "replies" | "package";
  buy: (order: OrderTerms, fields?: Partial<MockSale>) => { claim: PurchaseInput; sale: MockSale };
  /** A refund or chargeback that Google makes by itself. */
  voidSale: (sale: MockSale) => void;
  /** Google refunds whatever is paid for and not yet consumed. */
  passThreeDays: () => void;
  close: () => Promise<void>;
};

/** The Developer API as Google documents it. It has never been compared with the live one. */
export const startMockGooglePlay = async (): Promise<MockGooglePlay> => {
  const keys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const accessToken = randomUUID();
  const sales: MockSale[] = [];
  const voided: MockSale[] = [];
  const http = Fastify();

  http.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    (_request, body, done) => done(null, new URLSearchParams(String(body))),
  );
  http.post<{ Body: URLSearchParams }>("/token", async ({ body }, reply) => {
    const audience = mock.settings.serviceAccount.token_uri;
    const grant = await jwtVerify(body.get("assertion") ?? "", keys.publicKey, {
      issuer: ACCOUNT,
      audience,
    }).catch(() => null);
    const isGranted =
      body.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      grant?.payload.scope === "https://www.googleapis.com/auth/androidpublisher";
    if (!isGranted) return reply.code(400).send({ error: "invalid_grant" });
    return { access_token: accessToken, expires_in: 3600, token_type: "Bearer" };
  });

  type Call = { Params: { "*": string }; Querystring: { token?: string; revoke?: string } };
  http.all<Call>(`${API}/*`, async ({ method, headers, params, query }, reply) => {
    if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
    if (mock.outage === "reads" || (mock.outage === "writes" && method === "POST")) {
      return reply.code(503).send();
    }
    const refuse = (code: number, reason: string): unknown =>
      reply.code(code).send({ error: { code, errors: [{ reason }] } });
    if (mock.outage === "package") return refuse(404, "applicationNotFound");

    const [path, action] = params["*"].split(":");
    if (path === "purchases/voidedpurchases") {
      // One to a page, so that paging is always exercised.
      const at = Number(query.token ?? 0);
      if (voided.length === 0) return {};
      const tokenPagination = at + 1 < voided.length ? { nextPageToken: `${at + 1}` } : undefined;
      return { voidedPurchases: voided.slice(at, at + 1), tokenPagination };
    }

    const sale = sales.find(
      ({ orderId, productId, purchaseToken }) =>
        path === `orders/${orderId}` ||
        path === `purchases/products/${productId}/tokens/${purchaseToken}`,
    );
    if (!sale) return refuse(400, TOKEN_FAULTS[400]);
    if (sale.tokenFault && path?.startsWith("purchases/")) {
      return refuse(sale.tokenFault, TOKEN_FAULTS[sale.tokenFault]);
    }
    if (method === "GET") return sale;

    if (action === "consume") {
      if (sale.consumptionState === 1) return refuse(400, "productNotOwnedByUser");
      sale.consumptionState = 1;
    }
    if (action === "refund") {
      sale.refundCalls += 1;
      sale.state = "REFUNDED";
      if (query.revoke === "true") mock.voidSale(sale);
    }
    return reply.code(mock.outage === "replies" ? 503 : 204).send();
  });

  const apiUrl = await http.listen({ host: "127.0.0.1", port: 0 });
  const mock: MockGooglePlay = {
    outage: "none",
    settings: {
      apiUrl,
      packageName: PACKAGE_NAME,
      feePercent: 30,
      serviceAccount: {
        client_email: ACCOUNT,
        private_key: String(keys.privateKey.export({ type: "pkcs8", format: "pem" })),
        token_uri: `${apiUrl}/token`,
      },
    },
    buy: ({ id, priceTierId, amountMinor, currency }, fields) => {
      const sale: MockSale = {
        orderId: `GPA.${randomUUID()}`,
        purchaseToken: randomUUID(),
        productId: priceTierId,
        obfuscatedExternalProfileId: id,
        purchaseState: 0,
        consumptionState: 0,
        state: "PROCESSED",
        total: {
          currencyCode: currency,
          units: `${Math.floor(amountMinor / 100)}`,
          nanos: (amountMinor % 100) * 1e7,
        },
        refundCalls: 0,
        ...fields,
      };
      sales.push(sale);
      const { purchaseToken, orderId = purchaseToken } = sale;
      return { sale, claim: { store: "google_play", storeTransactionId: orderId, purchaseToken } };
    },
    voidSale: (sale) => {
      Object.assign(sale, { state: "REFUNDED", purchaseState: 1 });
      voided.push(sale);
    },
    passThreeDays: () => {
      for (const sale of sales) {
        if (sale.purchaseState === 0 && sale.consumptionState === 0) mock.voidSale(sale);
      }
    },
    close: () => http.close(),
  };
  return mock;
};
