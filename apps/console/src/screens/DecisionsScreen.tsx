import { listDecisionsInfiniteOptions } from "@dfc/client/queries";
import type { Decision } from "@dfc/client/types";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { CaseBrowser } from "../components/case-browser/CaseBrowser";
import { Pages } from "../components/pages/Pages";
import { BY_CURSOR, formatTime } from "../format";

const describe = (item: Decision): string =>
  `${item.action} · @${item.moderator} · ${formatTime(item.createdAt)}`;

export const DecisionsScreen = (): ReactElement => (
  <Pages
    query={useInfiniteQuery({ ...listDecisionsInfiniteOptions(), ...BY_CURSOR })}
    empty="No decisions have been made."
  >
    {(items) => <CaseBrowser items={items} keyOf={(item) => item.id} describe={describe} />}
  </Pages>
);
