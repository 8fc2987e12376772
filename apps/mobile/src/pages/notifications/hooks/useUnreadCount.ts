import { countUnreadOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";

export const useUnreadCount = (): number => useQuery(countUnreadOptions()).data?.count ?? 0;
