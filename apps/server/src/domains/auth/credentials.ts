import { randomBytes } from "node:crypto";
import { cleanHandle } from "@dfc/rules/text";
import { addMs, MINUTE_MS } from "@dfc/rules/time";
import { and, eq, gt } from "drizzle-orm";
import type { VerifyIdToken } from "#lib/identity";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import { nonces } from "./tables";

const NONCE_LIFE_MS = 15 * MINUTE_MS;
const STAND_IN = /^local(:.{1,100})?$/u;

export const issueNonce = async (ctx: Context): Promise<string> => {
  const value = randomBytes(24).toString("base64url");
  await ctx.db.insert(nonces).values({ value, expiresAt: addMs(ctx.clock.now(), NONCE_LIFE_MS) });
  return value;
};

const spendNonce = async (ctx: Context, value: string): Promise<boolean> => {
  const spent = await ctx.db
    .delete(nonces)
    .where(and(eq(nonces.value, value), gt(nonces.expiresAt, ctx.clock.now())))
    .returning();
  return spent.length > 0;
};

/** Who a credential proves its holder to be: an ID token's subject, or a stand-in's name. */
export const subjectOf = async (
  ctx: Context,
  credential: string,
  verify: VerifyIdToken | undefined,
): Promise<string> => {
  if (ctx.settings.MODE === "local" && STAND_IN.test(credential)) return cleanHandle(credential);
  const identity = await verify?.(credential, ctx.clock.now()).catch((cause) => {
    throw new Refusal("unavailable", undefined, { cause });
  });
  if (!identity || !(await spendNonce(ctx, identity.nonce)))
    throw new Refusal("invalid_credential");
  return identity.subject;
};
