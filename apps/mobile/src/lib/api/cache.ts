import type * as sdk from "@dfc/client/sdk";
import type { QueryKey } from "@tanstack/react-query";
import { queryClient } from "./query-client";

/** An operation's id names all its cached queries; a generated key names just one. */
type Target = keyof typeof sdk | QueryKey;
type Rollback = () => void;

const filterOf = (target: Target): { queryKey: QueryKey } => ({
  queryKey: typeof target === "string" ? [{ _id: target }] : target,
});

/** Marks queries stale, and refetches those on screen. */
export const invalidate = async (...targets: Target[]): Promise<void> => {
  await Promise.all(targets.map((target) => queryClient.invalidateQueries(filterOf(target))));
};

/**
 * For changes that reach everywhere, such as a block: nothing cached before may show again.
 * What is on screen is replaced and not emptied first, which would lose a half-typed form.
 */
export const forgetQueries = async (): Promise<void> => {
  const shown = queryClient.getQueryCache().findAll({ type: "active" });
  const updatesBefore = new Map(shown.map((query) => [query, query.state.dataUpdateCount]));
  queryClient.resetQueries({ type: "inactive" });
  await queryClient.refetchQueries({ type: "active" });
  await queryClient.resetQueries({
    predicate: (query) => updatesBefore.get(query) === query.state.dataUpdateCount,
  });
};

/** Changes cached data at once, and returns the way back. */
export const patchCache = <Data>(target: Target, change: (data: Data) => Data): Rollback => {
  const before = queryClient
    .getQueriesData<Data>(filterOf(target))
    .filter((entry): entry is [QueryKey, Data] => entry[1] !== undefined);
  for (const [queryKey, data] of before) {
    // A reply already on its way would undo the change.
    queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, change(data));
  }
  return () => {
    for (const [queryKey, data] of before) {
      // Not if the cache was emptied meanwhile, by a sign-out.
      queryClient.setQueryData<Data>(queryKey, (current) =>
        current === undefined ? undefined : data,
      );
    }
  };
};

type Optimistic<Variables> = {
  onMutate: (variables: Variables) => Rollback[];
  onError: (error: unknown, variables: Variables, rollbacks: Rollback[] | undefined) => void;
};

/** Spread into `useMutation`: applies the patches on the tap, and undoes them if it fails. */
export const optimistic = <Variables>(
  apply: (variables: Variables) => Rollback | Rollback[],
): Optimistic<Variables> => ({
  onMutate: (variables) => [apply(variables)].flat().reverse(),
  onError: (_error, _variables, rollbacks = []) => {
    for (const rollback of rollbacks) rollback();
  },
});
