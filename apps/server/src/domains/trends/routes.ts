import type { StoreId, StyleId } from "@dfc/rules/catalog";
import { storeId, styleId } from "@dfc/rules/inputs/fields";
import { desc } from "drizzle-orm";
import * as z from "zod";
import { statement } from "#lib/database/statements";
import type { Routes } from "#shared/routes";
import { trendSnapshots } from "./tables";

const TRENDS_PER_KIND = 10;

const trendsView = z
  .object({
    styles: z.array(z.object({ value: styleId, score: z.int() })),
    stores: z.array(z.object({ value: storeId, score: z.int() })),
  })
  .meta({ id: "Trends" });

const selectTrends = statement((db) =>
  db.select().from(trendSnapshots).orderBy(desc(trendSnapshots.score), trendSnapshots.value),
);

export const trendRoutes: Routes = (api, ctx) => {
  api.get(
    "/trending",
    { schema: { operationId: "getTrending", response: { 200: trendsView } } },
    async () => {
      const trends = await selectTrends(ctx);
      const top = <Id>(kind: "style" | "store"): Array<{ value: Id; score: number }> =>
        trends
          .filter((trend) => trend.kind === kind)
          .slice(0, TRENDS_PER_KIND)
          .map(({ value, score }) => ({ value: value as Id, score }));
      return { styles: top<StyleId>("style"), stores: top<StoreId>("store") };
    },
  );
};
