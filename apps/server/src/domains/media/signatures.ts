import { createHmac, timingSafeEqual } from "node:crypto";
import { HOUR_MS } from "@dfc/rules/time";
import * as z from "zod";
import type { Context } from "#shared/context";

/** A right to one item that an address can carry, so that it works with no header. */
export type Grant = { purpose: "read" | "upload"; mediaId: string };

export const signedQuery = z.object({
  viewer: z.string().optional(),
  expires: z.string().optional(),
  signature: z.string().optional(),
});
export type SignedQuery = z.output<typeof signedQuery>;

/** An address stays the same for this long, so that it caches, and works for up to twice as long. */
const STEP_MS = 12 * HOUR_MS;

const sign = (ctx: Context, grant: Grant, viewerId: string, expires: number): string =>
  createHmac("sha256", ctx.signingKey)
    .update(`${grant.purpose} ${grant.mediaId} ${viewerId} ${expires}`)
    .digest("base64url");

export const queryGranting = (ctx: Context, grant: Grant, viewerId: string): string => {
  const expires = (Math.floor(ctx.clock.now().getTime() / STEP_MS) + 2) * STEP_MS;
  return `?viewer=${viewerId}&expires=${expires}&signature=${sign(ctx, grant, viewerId, expires)}`;
};

/** The person that an address was signed for. Null if it is unsigned, altered or expired. */
export const granteeOf = (
  ctx: Context,
  grant: Grant,
  { viewer, expires, signature }: SignedQuery,
): string | null => {
  if (!viewer || !signature || !(Number(expires) > ctx.clock.now().getTime())) return null;
  const given = Buffer.from(signature);
  const expected = Buffer.from(sign(ctx, grant, viewer, Number(expires)));
  return given.length === expected.length && timingSafeEqual(given, expected) ? viewer : null;
};
