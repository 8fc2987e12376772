import { designerShareOf } from "@dfc/rules/money";
import { expect } from "vitest";

const FATES = `
  select purchase.store_transaction_id as id, purchase.gross_minor::int as gross,
    (select count(*)::int from feedback_requests where purchase_id = purchase.id
      and status = 'delivered' and refund_state is null) as earned,
    (select count(*)::int from feedback_requests where purchase_id = purchase.id
      and deadline is not null and refund_state is null) as open,
    exists (select from feedback_requests where purchase_id = purchase.id
      and refund_state = 'refunded')::int as refunded,
    purchase.is_credit::int as credited,
    count(*) filter (where kind = 'credit' and state <> 'reversed' and refunded_by_store_at is null)::int as owed,
    coalesce(sum(designer_share_minor) filter (where state <> 'reversed'), 0)::int as balance,
    purchase.amount_minor::int as amount
  from purchases purchase
  left join feedback_requests request on request.purchase_id = purchase.id
  left join ledger_entries on request_id = request.id
  where purchase.store_transaction_id = any($1)
  group by purchase.id`;

/**
 * Checks that each payment is recorded and has exactly one fate, and that the ledger holds just
 * what that fate owes. Returns the fates, by transaction id.
 */
export const auditPayments = async (community, transactionIds) => {
  const rows = await community.sql(FATES, [transactionIds]);
  expect(rows.map((row) => row.id).sort()).toEqual([...transactionIds].sort());
  return Object.fromEntries(
    rows.map(({ id, gross, amount, balance, ...counts }) => {
      const fates = Object.entries(counts).flatMap(([fate, count]) => Array(count).fill(fate));
      expect(fates, id).toHaveLength(1);
      const share = designerShareOf(gross);
      expect(balance, id).toBe({ earned: share, open: share, owed: amount }[fates[0]] ?? 0);
      return [id, fates[0]];
    }),
  );
};
