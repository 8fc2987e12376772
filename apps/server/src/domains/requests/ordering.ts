import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { TIER_CURRENCY, TIER_PRICES } from "@dfc/rules/catalog";
import type { RefusalCode } from "@dfc/rules/errors";
import type { OrderInput } from "@dfc/rules/inputs/request";
import { BILLING_STORES } from "@dfc/rules/money";
import { and, eq, gt } from "drizzle-orm";
import { dilemmas } from "#domains/dilemmas/tables";
import { termsColumns } from "#domains/people/present";
import { designerProfiles, users } from "#domains/people/tables";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeDilemma, canSeePerson } from "#shared/visibility";
import { feedbackRequests, type OrderRow, orders, purchases } from "./tables";
import type { BillingView, OrderView } from "./views";

type Parties = Pick<OrderRow, "requesterId" | "designerId" | "dilemmaId">;
type Terms = Pick<OrderRow, "dilemmaTitle" | "priceTierId" | "turnaroundDays">;

export const presentOrder = ({ id, priceTierId }: OrderRow): OrderView => ({
  id,
  priceTierId,
  amountMinor: TIER_PRICES[priceTierId],
  currency: TIER_CURRENCY,
});

/** Today's terms if a request is allowed, or else why not. It locks the dilemma against deletion. */
export const termsFor = async (
  ctx: Context,
  { requesterId, designerId, dilemmaId }: Parties,
): Promise<Terms | RefusalCode> => {
  const values = { ...asViewer({ id: requesterId, isStaff: false }), now: ctx.clock.now() };
  const [dilemma] = await ctx.db
    .select()
    .from(dilemmas)
    .where(and(eq(dilemmas.id, dilemmaId), canSeeDilemma()))
    .for("no key update")
    .execute(values);
  const [designer] = await ctx.db
    .select({ terms: termsColumns })
    .from(users)
    .leftJoin(designerProfiles, and(eq(designerProfiles.userId, users.id), users.isDesigner))
    .where(and(eq(users.id, designerId), canSeePerson(users.id)))
    .execute(values);
  if (!dilemma || !designer) return "not_found";
  if (dilemma.ownerId !== requesterId) return "not_owner";
  if (designerId === requesterId) return "not_yourself";
  if (dilemma.status === "draft") return "not_published";
  if (dilemma.status === "done") return "dilemma_done";
  if (!designer.terms?.accepting) return "designer_not_accepting";
  const open = await ctx.db.$count(
    feedbackRequests,
    and(
      eq(feedbackRequests.dilemmaId, dilemmaId),
      eq(feedbackRequests.designerId, designerId),
      gt(feedbackRequests.deadline, ctx.clock.now()),
    ),
  );
  if (open > 0) return "request_already_open";
  return {
    dilemmaTitle: dilemma.title,
    priceTierId: designer.terms.priceTierId,
    turnaroundDays: designer.terms.turnaroundDays,
  };
};

export const createOrder = async (
  ctx: Context,
  viewer: Viewer,
  { id = randomUUID(), ...input }: OrderInput,
): Promise<OrderView> => {
  const asked = { ...input, id, requesterId: viewer.id };
  const stored = (): Promise<OrderRow[]> => ctx.db.select().from(orders).where(eq(orders.id, id));
  if ((await stored()).length === 0) {
    const terms = await termsFor(ctx, asked);
    if (typeof terms === "string") throw new Refusal(terms);
    await ctx.db
      .insert(orders)
      .values({ ...asked, ...terms, createdAt: ctx.clock.now() })
      .onConflictDoNothing();
  }
  const order = found(await stored());
  if (!isDeepStrictEqual(order, { ...order, ...asked })) throw new Refusal("id_taken", "id");
  return presentOrder(order);
};

export const getBilling = async (ctx: Context, viewer: Viewer): Promise<BillingView> => ({
  stores: BILLING_STORES.filter((name) => ctx.stores[name]),
  credits: await ctx.db
    .select({
      priceTierId: purchases.priceTierId,
      amountMinor: purchases.amountMinor,
      currency: purchases.currency,
    })
    .from(purchases)
    .where(and(eq(purchases.buyerId, viewer.id), purchases.isCredit)),
});
