import type { ReactNode } from "react";
import { isFailure } from "@/lib/api/failure";
import { QueryFallback, type QueryProgress } from "./QueryFallback";

type QueryBoundaryProps<Data> = {
  query: QueryProgress & { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Cached data outlives a failed refresh, unless the server says that it is gone. */
export const QueryBoundary = <Data,>({ query, children }: QueryBoundaryProps<Data>): ReactNode =>
  query.data === undefined || isFailure(query.error, "not_found") ? (
    <QueryFallback query={query} />
  ) : (
    children(query.data)
  );
