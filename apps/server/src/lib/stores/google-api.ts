import { createPrivateKey } from "node:crypto";
import { SECOND_MS } from "@dfc/rules/time";
import { SignJWT } from "jose";
import * as z from "zod";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
/** Verifying takes up to three calls, which together must fit in the app's ten seconds. */
const TIMEOUT_MS = 3 * SECOND_MS;
/** A token is renewed this long before it expires, so that none expires in flight. */
const RENEWAL_MARGIN_SECONDS = 60;
const UNAUTHORISED = 401;

/** The fields that we use from a service account's JSON key file. */
export const serviceAccountKey = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccountKey = z.output<typeof serviceAccountKey>;

const grant = z.object({ access_token: z.string(), expires_in: z.number() });

export class GoogleFailure extends Error {
  readonly status: number;

  constructor(status: number, body: string) {
    super(`Google answered ${status}: ${body}`);
    this.status = status;
  }
}

export type GoogleApi = (
  method: "GET" | "POST",
  path: string,
  timeoutMs?: number,
) => Promise<unknown>;

const send = async (url: string, init: RequestInit, timeoutMs = TIMEOUT_MS): Promise<unknown> => {
  const reply = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
  const body = await reply.text();
  if (!reply.ok) throw new GoogleFailure(reply.status, body);
  return body === "" ? null : JSON.parse(body);
};

/** Calls a Google API as a service account. Tokens follow real time, as Google's clock does. */
export const openGoogleApi = (baseUrl: string, key: ServiceAccountKey): GoogleApi => {
  const privateKey = createPrivateKey(key.private_key);
  let token = { value: "", renewAtMs: 0 };

  const renewToken = async (): Promise<void> => {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(key.client_email)
      .setAudience(key.token_uri)
      .setIssuedAt()
      .setExpirationTime("1h")
      .sign(privateKey);
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const reply = await send(key.token_uri, { method: "POST", body }).catch((cause: unknown) => {
      // Not a GoogleFailure: a 400 here is about our key, and says nothing of a purchase.
      throw new Error("Google did not accept the service account", { cause });
    });
    const { access_token, expires_in } = grant.parse(reply);
    const lifeMs = (expires_in - RENEWAL_MARGIN_SECONDS) * SECOND_MS;
    token = { value: access_token, renewAtMs: Date.now() + lifeMs };
  };

  return async (method, path, timeoutMs) => {
    if (Date.now() >= token.renewAtMs) await renewToken();
    const headers = { authorization: `Bearer ${token.value}` };
    return send(baseUrl + path, { method, headers }, timeoutMs).catch((error: unknown) => {
      if (error instanceof GoogleFailure && error.status === UNAUTHORISED) token.renewAtMs = 0;
      throw error;
    });
  };
};
