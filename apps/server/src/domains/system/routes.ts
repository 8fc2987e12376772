import {
  ROOM_IDS,
  ROOMS,
  SPACES,
  STORE_IDS,
  STORE_NAMES,
  STYLE_IDS,
  STYLE_NAMES,
  TIER_CURRENCY,
  TIER_IDS,
  TIER_PRICES,
} from "@dfc/rules/catalog";
import { roomId, storeId, styleId, tierId } from "@dfc/rules/inputs/fields";
import * as z from "zod";
import { isoTime, OK, okView, type Routes } from "#shared/routes";

const catalogView = z.object({
  styles: z.array(z.object({ id: styleId, name: z.string() })),
  stores: z.array(z.object({ id: storeId, name: z.string() })),
  rooms: z.array(z.object({ id: roomId, name: z.string(), space: z.enum(SPACES) })),
  tiers: z.array(z.object({ id: tierId, amountMinor: z.int(), currency: z.string() })),
});

const CATALOG: z.output<typeof catalogView> = {
  styles: STYLE_IDS.map((id) => ({ id, name: STYLE_NAMES[id] })),
  stores: STORE_IDS.map((id) => ({ id, name: STORE_NAMES[id] })),
  rooms: ROOM_IDS.map((id) => ({ id, ...ROOMS[id] })),
  tiers: TIER_IDS.map((id) => ({ id, amountMinor: TIER_PRICES[id], currency: TIER_CURRENCY })),
};

const configView = z
  .object({
    hasStandIn: z.boolean(),
    oidc: z.object({ issuer: z.string(), clientId: z.string() }).nullable(),
    contact: z.string().nullable(),
    /** The server's clock, which every deadline is measured against. */
    now: isoTime,
  })
  .meta({ id: "ServerConfig" });

export const systemRoutes: Routes = (api, ctx) => {
  const config = { access: "public" } as const;
  const { MODE, OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId, OPERATOR_CONTACT } = ctx.settings;

  api.get(
    "/health",
    { config, schema: { operationId: "getHealth", response: { 200: okView } } },
    async () => {
      await ctx.query({ text: "select 1" });
      return OK;
    },
  );

  api.get(
    "/catalog",
    { config, schema: { operationId: "getCatalog", response: { 200: catalogView } } },
    () => CATALOG,
  );

  api.get(
    "/config",
    { config, schema: { operationId: "getConfig", response: { 200: configView } } },
    () => ({
      hasStandIn: MODE === "local",
      oidc: issuer && clientId ? { issuer, clientId } : null,
      contact: OPERATOR_CONTACT ?? null,
      now: ctx.clock.now().toISOString(),
    }),
  );
};
