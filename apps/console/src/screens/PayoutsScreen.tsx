import { BY_CURSOR } from "@dfc/client/paging";
import {
  createPayoutMutation,
  listPayableOptions,
  listPayoutsInfiniteOptions,
} from "@dfc/client/queries";
import { PAYABLE_AFTER_DAYS } from "@dfc/rules/money";
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Fault } from "../components/fault/Fault";
import { Pages } from "../components/pages/Pages";
import { PayoutBatch } from "../components/payout-batch/PayoutBatch";
import { PayoutLines } from "../components/payout-lines/PayoutLines";

export const PayoutsScreen = (): ReactElement => {
  const queryClient = useQueryClient();
  const payable = useQuery(listPayableOptions());
  const batches = useInfiniteQuery({ ...listPayoutsInfiniteOptions(), ...BY_CURSOR });
  const batching = useMutation({
    ...createPayoutMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const lines = payable.data?.items ?? [];

  return (
    <div className="column">
      <h2>Payable now</h2>
      {lines.length > 0 ? (
        <PayoutLines lines={lines} />
      ) : (
        <p>Nothing is payable. Earnings become payable {PAYABLE_AFTER_DAYS} days after delivery.</p>
      )}
      <Fault error={payable.error ?? batching.error} />
      {lines.length > 0 && (
        <div className="row">
          <button
            type="button"
            className="primary"
            disabled={batching.isPending}
            onClick={() => batching.mutate({ body: {} })}
          >
            Make a payout
          </button>
          <p>This makes a list to export. It sends no money.</p>
        </div>
      )}
      <h2>Payouts</h2>
      <Pages query={batches} empty="No payout has been made.">
        {(items) => items.map((payout) => <PayoutBatch key={payout.id} payout={payout} />)}
      </Pages>
    </div>
  );
};
