// One user's server data: in memory, and on the phone for use without signal.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';

/** Raise it to discard saved data whose shape has changed. */
const CACHE_VERSION = '1';
const KEPT_FOR_MS = 45 * DAY_MS;

export interface UserCache extends Pick<
  PersistQueryClientProviderProps,
  'client' | 'persistOptions'
> {
  erase(): void;
}

export const isKeptOffline = ({ meta, state }: Query): boolean =>
  meta?.keptOffline === true && Date.now() - state.dataUpdatedAt < KEPT_FOR_MS;

/** A failed refresh keeps its last good data, and the failure isn't saved. */
function serialize(saved: PersistedClient): string {
  const queries = saved.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

// By default react-query holds calls back while offline and sends them later.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 5 * SECOND_MS,
        refetchInterval: MINUTE_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export function createUserCache(userId: string): UserCache {
  const key = `cache:${userId}`;
  let erased = false;
  const client = createQueryClient();

  const persister = createAsyncStoragePersister({
    key,
    serialize,
    throttleTime: 250,
    storage: {
      getItem: name => AsyncStorage.getItem(name),
      removeItem: name => AsyncStorage.removeItem(name),
      // A throttled save can come due after sign-out.
      setItem: (name, value) => erased || AsyncStorage.setItem(name, value),
    },
  });

  return {
    client,
    persistOptions: {
      persister,
      buster: CACHE_VERSION,
      maxAge: KEPT_FOR_MS,
      dehydrateOptions: { shouldDehydrateQuery: isKeptOffline },
    },
    erase() {
      erased = true;
      client.clear();
      void persister.removeClient();
    },
  };
}
