import { getBilling, getDesignerSettings, listLedger, listRequests } from "@dfc/client/sdk";
import { isRequestOpen } from "@dfc/rules/request-life";
import { type FetchQueryOptions, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMe } from "@/lib/auth/session";
import { replayPurchases } from "@/lib/billing/settling";
import { openTill } from "@/lib/billing/useTill";

/** A refused purchase is left out: it will never be recorded, and only its store can refund it. */
const UNRECORDED_STEPS = ["paid", "pending"] as const;

type Sum = { kind: "payable" | "pending" | "credit"; amountMinor: number; currency: string };

export type MoneyAtStake = {
  sums: Sum[];
  /** Also true with a request of their own still open, since its refund may be ours to pay. */
  needsContact: boolean;
  payoutContact: string;
  /** Where a purchase is held up. The server doesn't know of it, so it could not refund it. */
  unrecorded: (typeof UNRECORDED_STEPS)[number] | undefined;
};

const readMoneyAtStake = async (userId: string): Promise<MoneyAtStake> => {
  // First, because a purchase that goes through changes what is owed.
  const till = openTill(userId, (await getBilling()).data.stores);
  const heldUp = till ? await replayPurchases(till) : [];
  const [ledger, billing, sent, settings] = await Promise.all([
    listLedger(),
    getBilling(),
    // Open requests come first, so one page tells.
    listRequests({ query: { role: "sent" } }),
    getDesignerSettings(),
  ]);
  const credits = new Map<string, number>();
  for (const { currency, amountMinor } of billing.data.credits) {
    credits.set(currency, (credits.get(currency) ?? 0) + amountMinor);
  }
  const sums = [
    ...ledger.data.totals.flatMap(({ currency, payable, pending }): Sum[] => [
      { kind: "payable", amountMinor: payable, currency },
      { kind: "pending", amountMinor: pending, currency },
    ]),
    ...[...credits].map(
      ([currency, amountMinor]): Sum => ({ kind: "credit", amountMinor, currency }),
    ),
  ].filter(({ amountMinor }) => amountMinor !== 0);
  return {
    sums,
    needsContact: sums.length > 0 || sent.data.items.some(({ status }) => isRequestOpen(status)),
    payoutContact: settings.data.payoutContact,
    unrecorded: UNRECORDED_STEPS.find((step) => heldUp.includes(step)),
  };
};

/** What the person is still owed. Never cached: it is read just before a step that is final. */
export const moneyAtStakeQuery = (userId: string): FetchQueryOptions<MoneyAtStake> => ({
  queryKey: ["money-at-stake"],
  queryFn: () => readMoneyAtStake(userId),
  gcTime: 0,
  staleTime: 0,
});

export const useMoneyAtStake = (): UseQueryResult<MoneyAtStake> =>
  useQuery(moneyAtStakeQuery(useMe().id));
