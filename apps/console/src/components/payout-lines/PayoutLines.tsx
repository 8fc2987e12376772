import type { PayoutLine } from "@dfc/client/types";
import type { Money } from "@dfc/rules/money";
import type { ReactElement } from "react";
import { formatMoney } from "../../format";

const totalsOf = (lines: Money[]): Money[] => {
  const sums = new Map<string, number>();
  for (const { currency, amountMinor } of lines)
    sums.set(currency, (sums.get(currency) ?? 0) + amountMinor);
  return [...sums].map(([currency, amountMinor]) => ({ currency, amountMinor }));
};

export const PayoutLines = ({ lines }: { lines: PayoutLine[] }): ReactElement => (
  <table>
    <thead>
      <tr>
        <th>Person and contact</th>
        <th className="figure">Amount</th>
      </tr>
    </thead>
    <tbody>
      {lines.map((line) => (
        <tr key={line.personId + line.currency}>
          <td>
            {line.handle ? `@${line.handle}` : "Deleted account"}
            <small>{line.contact || "No contact"}</small>
          </td>
          <td className="figure">
            {formatMoney(line)}
            <small>
              {line.entryCount} {line.entryCount === 1 ? "entry" : "entries"}
            </small>
          </td>
        </tr>
      ))}
    </tbody>
    <tfoot>
      {totalsOf(lines).map((total) => (
        <tr key={total.currency}>
          <th scope="row">Total in {total.currency}</th>
          <td className="figure">{formatMoney(total)}</td>
        </tr>
      ))}
    </tfoot>
  </table>
);
