import { itemsOf } from "@dfc/client/paging";
import type { RequestSummary } from "@dfc/client/types";
import { isRequestOpen } from "@dfc/rules/request-life";
import { useRequestList } from "@/shared/requests/useRequestList";

/** The owner's paid requests on a dilemma that still await their designer. */
export const useOpenRequests = (dilemmaId: string): RequestSummary[] =>
  itemsOf(useRequestList("sent").data).filter(
    (request) => request.dilemmaId === dilemmaId && isRequestOpen(request.status),
  );
