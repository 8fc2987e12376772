import { BY_CURSOR } from "@dfc/client/paging";
import { listQueueInfiniteOptions } from "@dfc/client/queries";
import type { ModerationCase } from "@dfc/client/types";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { CaseBrowser } from "../components/case-browser/CaseBrowser";
import { Pages } from "../components/pages/Pages";

const describe = (item: ModerationCase): string =>
  `${item.targetType} · ${item.reportCount} ${item.reportCount === 1 ? "report" : "reports"} · ${item.reasons.join(", ")}`;

export const QueueScreen = (): ReactElement => (
  <Pages
    query={useInfiniteQuery({ ...listQueueInfiniteOptions(), ...BY_CURSOR })}
    empty="No reports are waiting."
  >
    {(items) => (
      <CaseBrowser items={items} keyOf={(item) => item.targetId} describe={describe} isOpen />
    )}
  </Pages>
);
