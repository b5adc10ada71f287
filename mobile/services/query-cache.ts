import { ApiError, MINUTE_MS, RANKED_FOR_MS } from '@eighth-mile/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { UnreachableError } from './api-client';
import { STORAGE_KEYS } from './device-store';

/** Change this when a reply's shape changes: older caches are then dropped. */
const CACHE_VERSION = '1';
/** Android can't read back a value much over 2 MB. */
export const MAX_CACHE_CHARACTERS = 900_000;
const SAVED_PAGES = 3;
const RETRY_REFUSED_MS = 20_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

const mayPass = (error: unknown): boolean =>
  error instanceof ApiError && ['rate_limited', 'internal', 'stale_cursor'].includes(error.code);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5 * MINUTE_MS,
        gcTime: RANKED_FOR_MS,
        // An unanswered request takes the app offline, and its retry waits there until the server is back.
        retry: (_failures, error) => error instanceof UnreachableError,
        retryDelay: 1000,
        refetchInterval: ({ state }) => (mayPass(state.error) ? RETRY_REFUSED_MS : false),
      },
    },
  });
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** The last good reply alone: a failure since then is not worth keeping, nor is the far end of a long list. */
function lastGoodReply(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
    : data;
  const state = { ...query.state, data: kept, error: null, fetchFailureReason: null, fetchFailureCount: 0 };
  return { ...query, promise: undefined, state: { ...state, status: 'success', fetchStatus: 'idle' } };
}

function serializeNewest(client: PersistedClient): string {
  let room =
    MAX_CACHE_CHARACTERS - JSON.stringify({ ...client, clientState: { mutations: [], queries: [] } }).length;
  const queries = client.clientState.queries
    .map(lastGoodReply)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const length = JSON.stringify(query).length + 1;
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** The persister's own `maxAge` counts from the last save, which any new reply renews for all the old ones. */
function deserializeRecent(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  const queries = client.clientState.queries.filter(
    ({ state }) => Date.now() - state.dataUpdatedAt < RANKED_FOR_MS,
  );
  return { ...client, clientState: { mutations: [], queries } };
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    buster: CACHE_VERSION,
    maxAge: RANKED_FOR_MS,
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEYS.cache,
      serialize: serializeNewest,
      deserialize: deserializeRecent,
    }),
  };
}

export function dropSavedCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEYS.cache);
}
