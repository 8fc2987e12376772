import { createRemoteJWKSet, errors, type JWTVerifyGetKey, jwtVerify } from "jose";
import * as z from "zod";

export type OidcSettings = { issuer: string; clientId: string };
export type Identity = { subject: string; nonce: string };

/** Resolves to null for a token that fails a check, and rejects if the provider can't be reached. */
export type VerifyIdToken = (idToken: string, now: Date) => Promise<Identity | null>;

const PROVIDER_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;

const discovery = z.object({ jwks_uri: z.url() });
const claims = z.object({ sub: z.string().min(1), nonce: z.string().regex(/^[\w-]+$/) });

const discoverKeys = async (issuer: string): Promise<JWTVerifyGetKey> => {
  const response = await fetch(`${issuer.replace(/\/$/, "")}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  return createRemoteJWKSet(new URL(discovery.parse(await response.json()).jwks_uri));
};

/** jose uses its base class for a key set that answers with an error. */
const isTokenAtFault = (error: unknown): boolean =>
  error instanceof errors.JOSEError &&
  error.code !== errors.JOSEError.code &&
  error.code !== errors.JWKSTimeout.code;

export const createIdTokenVerifier = ({ issuer, clientId }: OidcSettings): VerifyIdToken => {
  let keys: JWTVerifyGetKey | undefined;
  return async (idToken, now) => {
    keys ??= await discoverKeys(issuer);
    try {
      const { payload } = await jwtVerify(idToken, keys, {
        issuer,
        audience: clientId,
        requiredClaims: ["exp"],
        currentDate: now,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      const { data } = claims.safeParse(payload);
      return data ? { subject: data.sub, nonce: data.nonce } : null;
    } catch (error) {
      if (isTokenAtFault(error)) return null;
      throw error;
    }
  };
};
