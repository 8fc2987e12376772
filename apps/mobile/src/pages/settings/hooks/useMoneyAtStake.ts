import { getBilling, getDesignerSettings, listLedger, listRequests } from "@dfc/client/sdk";
import { isRequestOpen } from "@dfc/rules/request-life";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";

type Sum = { kind: "payable" | "pending" | "credit"; amountMinor: number; currency: string };

export type MoneyAtStake = {
  sums: Sum[];
  /** Also true with a request of their own still open, since its refund may be ours to pay. */
  needsContact: boolean;
  payoutContact: string;
};

const readMoneyAtStake = async (): Promise<MoneyAtStake> => {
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
  };
};

/** What the person is still owed. Never cached: it is read just before a step that is final. */
export const useMoneyAtStake = (): UseQueryResult<MoneyAtStake> =>
  useQuery({ queryKey: ["money-at-stake"], queryFn: readMoneyAtStake, gcTime: 0, staleTime: 0 });
