import { markPayoutPaidMutation } from "@dfc/client/queries";
import { exportPayout } from "@dfc/client/sdk";
import type { Payout } from "@dfc/client/types";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { formatTime } from "../../format";
import { Fault } from "../fault/Fault";
import { PayoutLines } from "../payout-lines/PayoutLines";

const download = async (id: string): Promise<void> => {
  const { data } = await exportPayout({ path: { id }, parseAs: "blob" });
  const href = URL.createObjectURL(data as Blob);
  Object.assign(document.createElement("a"), { href, download: `payout-${id}.csv` }).click();
  URL.revokeObjectURL(href);
};

export const PayoutBatch = ({
  payout: { id, createdAt, paidAt, lines },
}: {
  payout: Payout;
}): ReactElement => {
  const queryClient = useQueryClient();
  const exporting = useMutation({ mutationFn: download });
  const paying = useMutation({
    ...markPayoutPaidMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const markPaid = (): void => {
    if (confirm("Has everyone in this payout been sent their money? This can’t be undone."))
      paying.mutate({ path: { id } });
  };
  return (
    <article className="panel column">
      <p className="label">
        Made {formatTime(createdAt)} · {paidAt ? `paid ${formatTime(paidAt)}` : "not paid yet"}
      </p>
      <PayoutLines lines={lines} />
      <Fault error={exporting.error ?? paying.error} />
      <div className="row">
        <button type="button" onClick={() => exporting.mutate(id)}>
          Export CSV
        </button>
        {!paidAt && (
          <button type="button" className="primary" disabled={paying.isPending} onClick={markPaid}>
            Mark paid
          </button>
        )}
      </div>
    </article>
  );
};
