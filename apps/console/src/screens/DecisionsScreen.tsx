import { BY_CURSOR } from "@dfc/client/paging";
import { listDecisionsInfiniteOptions } from "@dfc/client/queries";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { CaseBrowser } from "../components/case-browser/CaseBrowser";
import { Pages } from "../components/pages/Pages";
import { formatDecision } from "../format";

export const DecisionsScreen = (): ReactElement => (
  <Pages
    query={useInfiniteQuery({ ...listDecisionsInfiniteOptions(), ...BY_CURSOR })}
    empty="No decisions have been made."
  >
    {(items) => (
      <CaseBrowser
        items={items}
        keyOf={(item) => item.id}
        describe={formatDecision}
        isOpen={false}
      />
    )}
  </Pages>
);
