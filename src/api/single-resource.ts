import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { ApiError } from '@/api/errors';
import { REGISTER_STALE_TIME_MS, type Retrieved } from '@/api/paged-resource';

/** Register data that arrives in one response. */
export interface SingleResource<Data extends Retrieved> {
  queryKey: QueryKey;
  fetchData: (request: {
    query: { refresh?: boolean };
    signal: AbortSignal;
  }) => Promise<{ data: Data }>;
  /** Marks a response that is fetched again at the next opportunity. */
  isIncomplete?: (data: Data) => boolean;
}

export interface LoadedResource<Data> {
  data: Data | undefined;
  error: ApiError | null;
  retry: () => Promise<unknown>;
  /** Makes the server fetch the data from the register. */
  refresh: () => Promise<void>;
}

function buildOptions<Data extends Retrieved>(
  resource: SingleResource<Data>,
  refresh?: true,
): UseQueryOptions<Data> {
  return {
    queryKey: resource.queryKey,
    queryFn: ({ signal }) => readData(resource.fetchData({ query: { refresh }, signal })),
    staleTime: ({ state: { data } }) =>
      data && (data.is_stale || resource.isIncomplete?.(data)) ? 0 : REGISTER_STALE_TIME_MS,
    meta: { persist: true },
  };
}

export function useSingleResource<Data extends Retrieved>(
  resource: SingleResource<Data>,
  isEnabled = true,
): LoadedResource<Data> {
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({ ...buildOptions(resource), enabled: isEnabled });
  async function refresh(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: resource.queryKey });
    await queryClient.prefetchQuery({ ...buildOptions(resource, true), staleTime: 0 });
  }
  return { data, error, retry: refetch, refresh };
}

/** Returns the resource's data, from the device if it cannot be fetched. */
export async function loadSingleResource<Data extends Retrieved>(
  queryClient: QueryClient,
  resource: SingleResource<Data>,
): Promise<Data> {
  try {
    return await queryClient.fetchQuery(buildOptions(resource));
  } catch (error) {
    const savedData = queryClient.getQueryData<Data>(resource.queryKey);
    if (savedData) return savedData;
    throw error;
  }
}
