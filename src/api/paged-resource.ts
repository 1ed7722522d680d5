import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { ApiError } from '@/api/errors';
import { loadNextPage } from '@/api/next-page';

/** How long the device reuses register data without asking the server. */
export const REGISTER_STALE_TIME_MS = 15 * 60 * 1000;

export interface Retrieved {
  retrieved_at: string;
  is_stale: boolean;
}

export interface Page<Item = unknown> extends Retrieved {
  items: Item[];
  total_count: number;
  next_page: number | null;
}

export type PageItem<PageType extends Page> = PageType['items'][number];

/** A paged list of register data. */
export interface PagedResource<PageType extends Page> {
  queryKey: QueryKey;
  fetchPage: (request: {
    query: { page: number; refresh?: boolean };
    signal: AbortSignal;
  }) => Promise<{ data: PageType }>;
  getItemId: (item: PageItem<PageType>) => string;
}

export interface PagedList<PageType extends Page> {
  /** Undefined until the first page has loaded. */
  pages: PageType[] | undefined;
  items: PageItem<PageType>[];
  /** The failure to load or update the list. A failed next page sets `hasNextPageFailed`. */
  error: ApiError | null;
  isLoadingNextPage: boolean;
  hasNextPageFailed: boolean;
  /** Does nothing after a failure, because a list calls it again whenever it renders. */
  loadNextPage: () => void;
  retryNextPage: () => Promise<unknown>;
  retry: () => Promise<unknown>;
  /** Replaces the list with a first page that the server fetches from the register. */
  refresh: () => Promise<void>;
}

/** A row can move between pages that were fetched at different times, so it can arrive twice. */
export function collectItems<PageType extends Page>(
  resource: PagedResource<PageType>,
  pages: PageType[],
): PageItem<PageType>[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [resource.getItemId(item), item])).values()];
}

function buildOptions<PageType extends Page>(
  resource: PagedResource<PageType>,
  refresh?: true,
): UseInfiniteQueryOptions<PageType, ApiError, InfiniteData<PageType>, QueryKey, number> {
  return {
    queryKey: resource.queryKey,
    queryFn: ({ pageParam, signal }) =>
      readData(resource.fetchPage({ query: { page: pageParam, refresh }, signal })),
    initialPageParam: 1,
    getNextPageParam: (page) => page.next_page,
    staleTime: ({ state }) =>
      state.data?.pages.some((page) => page.is_stale) ? 0 : REGISTER_STALE_TIME_MS,
    meta: { persist: true },
  };
}

export function usePagedResource<PageType extends Page>(
  resource: PagedResource<PageType>,
  isEnabled = true,
): PagedList<PageType> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({ ...buildOptions(resource), enabled: isEnabled });
  const pages = query.data?.pages;
  return {
    pages,
    items: collectItems(resource, pages ?? []),
    error: query.isFetchNextPageError ? null : query.error,
    isLoadingNextPage: query.isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    loadNextPage: () => void loadNextPage(query),
    retryNextPage: () => query.fetchNextPage(),
    retry: query.refetch,
    refresh: async () => {
      await queryClient.cancelQueries({ queryKey: resource.queryKey });
      await queryClient.prefetchInfiniteQuery({
        ...buildOptions(resource, true),
        pages: 1,
        staleTime: 0,
      });
    },
  };
}

/** Returns the first `pageCount` pages, from the device if they cannot be fetched. */
export async function loadLeadingPages<PageType extends Page>(
  queryClient: QueryClient,
  resource: PagedResource<PageType>,
  pageCount: number,
): Promise<PageType[]> {
  const options = buildOptions(resource);
  const savedPages =
    queryClient.getQueryData<InfiniteData<PageType>>(options.queryKey)?.pages.slice(0, pageCount) ??
    [];
  const isComplete = savedPages.length === pageCount || savedPages.at(-1)?.next_page === null;
  // A fetch in progress would be joined, and it returns only the pages that it was started for.
  await queryClient.cancelQueries({ queryKey: resource.queryKey });
  try {
    const data = await queryClient.fetchInfiniteQuery({
      ...options,
      pages: pageCount,
      staleTime: isComplete ? options.staleTime : 0,
    });
    return data.pages.slice(0, pageCount);
  } catch (error) {
    if (isComplete) return savedPages;
    throw error;
  }
}
