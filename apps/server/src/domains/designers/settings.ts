import type { DesignerSettingsChanges } from "@dfc/rules/inputs/designer";
import { eq, sql } from "drizzle-orm";
import { lockPeople } from "#domains/people/follows";
import { termsColumns } from "#domains/people/present";
import { designerProfiles, users } from "#domains/people/tables";
import { openReputation } from "#domains/reputation/scoring";
import { type Track, trackColumns } from "#domains/reputation/summary";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import type { DesignerSettingsView } from "./views";

const DEFAULT_TERMS = { priceTierId: "tier_2", turnaroundDays: 3, accepting: true } as const;

export const getDesignerSettings = async (
  ctx: Context,
  viewer: Viewer,
): Promise<DesignerSettingsView> => {
  const { terms, ...own } = found(
    await ctx.db
      .select({
        isDesigner: users.isDesigner,
        payoutContact: users.payoutContact,
        terms: termsColumns,
      })
      .from(users)
      .leftJoin(designerProfiles, eq(designerProfiles.userId, users.id))
      .where(eq(users.id, viewer.id)),
  );
  const storeFeePercent = Math.max(
    0,
    ...Object.values(ctx.stores).map((store) => store.feePercent),
  );
  return { ...own, ...(terms ?? DEFAULT_TERMS), storeFeePercent };
};

export const setDesignerSettings = (
  ctx: Context,
  viewer: Viewer,
  changes: DesignerSettingsChanges,
): Promise<DesignerSettingsView> =>
  ctx.transaction(async () => {
    await lockPeople(ctx, [viewer.id]);
    const settings = { ...(await getDesignerSettings(ctx, viewer)), ...changes };
    const { isDesigner, payoutContact, priceTierId, turnaroundDays, accepting } = settings;
    const terms = { priceTierId, turnaroundDays, accepting };
    await ctx.db.update(users).set({ isDesigner, payoutContact }).where(eq(users.id, viewer.id));
    await ctx.db
      .insert(designerProfiles)
      .values({ ...terms, userId: viewer.id, createdAt: ctx.clock.now() })
      .onConflictDoUpdate({ target: designerProfiles.userId, set: terms });
    await openReputation(ctx, viewer.id);
    return settings;
  });

/** Adds to a designer's track record, in the transaction of the event that it counts. */
export const addToTrack = async (
  ctx: Context,
  designerId: string,
  gains: Partial<Track>,
): Promise<void> => {
  const sums = Object.entries(gains).map(([name, gain]) => [
    name,
    sql`${trackColumns[name as keyof Track]} + ${gain}`,
  ]);
  await ctx.db
    .update(designerProfiles)
    .set(Object.fromEntries(sums))
    .where(eq(designerProfiles.userId, designerId));
};
