import type { PayoutLine } from "@dfc/client/types";
import type { ReactElement } from "react";
import { formatMoney } from "../../format";

export const PayoutLines = ({ lines }: { lines: PayoutLine[] }): ReactElement => (
  <table>
    <thead>
      <tr>
        <th>Person</th>
        <th>Contact</th>
        <th>Entries</th>
        <th>Amount</th>
      </tr>
    </thead>
    <tbody>
      {lines.map((line) => (
        <tr key={line.personId + line.currency}>
          <td>{line.handle ? `@${line.handle}` : "Deleted account"}</td>
          <td>{line.contact || "None"}</td>
          <td>{line.entryCount}</td>
          <td>{formatMoney(line)}</td>
        </tr>
      ))}
    </tbody>
  </table>
);
