import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { CACHE_MAX_AGE_MS } from '@/api/query-client';

/** Android cannot read an AsyncStorage row above about 2 MB. */
export const CACHE_MAX_BYTES = 1_500_000;
const QUERY_MAX_BYTES = 300_000;
/** Increment when a persisted response changes shape: copies of another version are refetched. */
const CACHE_VERSION = '1';

type StoredQuery = DehydratedState['queries'][number];

function measureBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the leading pages that fit in `QUERY_MAX_BYTES`, and always the first. */
function trimPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  let byteCount = 0;
  const overflowIndex = pages.findIndex((page) => {
    byteCount += measureBytes(page);
    return byteCount > QUERY_MAX_BYTES;
  });
  const pageCount = overflowIndex === -1 ? pages.length : Math.max(overflowIndex, 1);
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

/** Stores the last good data only: a failed refetch must not outlive the process. */
function prepareQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data) ? trimPages(data) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the most recently fetched queries that fit in `CACHE_MAX_BYTES`. */
export function serializeCache(cache: PersistedClient): string {
  const queries: StoredQuery[] = [];
  const boundedCache = { ...cache, clientState: { mutations: [], queries } };
  const newestFirst = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  let byteCount = measureBytes(boundedCache);
  for (const query of newestFirst.map(prepareQuery)) {
    byteCount += measureBytes(query) + ','.length;
    if (byteCount > CACHE_MAX_BYTES) break;
    queries.push(query);
  }
  return JSON.stringify(boundedCache);
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'query-cache',
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  };
}
