import type pg from "pg";
import type { Backend } from "./backend";
import { DatabaseUnreachable } from "./failures";

type Lend = <Result>(work: (client: pg.PoolClient) => Promise<Result>) => Promise<Result>;

type Lender = {
  /** For a transaction, which must have its connection to itself. */
  lendAlone: Lend;
  /** For one query, which may be pipelined behind others. */
  lendShared: Lend;
};

type Loan = { client: Promise<pg.PoolClient>; borrowers: number };

/** Not `pool.query`, which throws its connection away after any SQL error. */
export const createLender = ({ pool, queriesPerConnection }: Backend): Lender => {
  let shared: Loan | undefined;

  const openLoan = (): Loan => ({
    borrowers: 0,
    client: pool.connect().catch((cause) => {
      throw new DatabaseUnreachable("No database connection", { cause });
    }),
  });

  const lend =
    (loan: Loan): Lend =>
    async (work) => {
      loan.borrowers += 1;
      let client: pg.PoolClient | undefined;
      try {
        client = await loan.client;
        return await work(client);
      } finally {
        loan.borrowers -= 1;
        if (loan.borrowers === 0) client?.release();
      }
    };

  return {
    lendAlone: (work) => {
      // Later queries queue behind it, so that a steady stream of them can't keep it waiting.
      shared = undefined;
      return lend(openLoan())(work);
    },
    lendShared: (work) => {
      if (!shared?.borrowers || shared.borrowers >= queriesPerConnection) shared = openLoan();
      return lend(shared)(work);
    },
  };
};
