import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import {
  type PersistedClient,
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { accountKey } from "@/lib/storage/account-storage";
import { isFailure } from "./failure";
import { CACHE_LIFE_MS, queryClient } from "./query-client";

// Android gives AsyncStorage 6 MB in all and 2 MB a row; the rest is left for drafts.
const MAX_CHARACTERS = 600_000;
const MAX_PAGES = 3;

type SavedQuery = PersistedClient["clientState"]["queries"][number];

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pageParams" in data;

/** The last good data, without a failure that came after it, and only a list's first pages. */
const slim = ({ state, ...query }: SavedQuery): SavedQuery => {
  const data = isPaged(state.data)
    ? {
        pages: state.data.pages.slice(0, MAX_PAGES),
        pageParams: state.data.pageParams.slice(0, MAX_PAGES),
      }
    : state.data;
  return {
    ...query,
    state: {
      ...state,
      data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
};

/** Keeps the most recently fetched queries that fit. */
export const serializeWithinBudget = (client: PersistedClient): string => {
  let size = 0;
  const queries = client.clientState.queries
    .map(slim)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      // One that could never fit, such as a crowded delivery, must not push out all the rest.
      if (length > MAX_CHARACTERS) return false;
      size += length;
      return size <= MAX_CHARACTERS;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};

/** Restores an account's cache and keeps saving it. The result stops that, and erases it. */
export const openSavedCache = async (userId: string): Promise<() => Promise<void>> => {
  const key = accountKey(userId, "cache");
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key,
    serialize: serializeWithinBudget,
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Writes are throttled, so one may come due after sign-out.
      setItem: async (name, value) => isOpen && AsyncStorage.setItem(name, value),
    },
  });
  const options: PersistQueryClientOptions = {
    queryClient,
    persister,
    maxAge: CACHE_LIFE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && !isFailure(state.error, "not_found"),
    },
  };
  // The library discards a damaged cache before it throws, which is all that is needed.
  await persistQueryClientRestore(options).catch(() => undefined);
  const stopSaving = persistQueryClientSubscribe(options);

  return async () => {
    isOpen = false;
    stopSaving();
    queryClient.clear();
    await AsyncStorage.removeItem(key);
  };
};
