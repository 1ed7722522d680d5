import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { ApiError } from '@/api/errors';
import {
  listAlerts,
  markAlertsRead,
  type ReadAlertsRequest,
  type UnreadCount,
} from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { useAuth } from '@/context/auth';
import { usePendingVariables } from '@/hooks/use-pending-variables';
import { applyReadRequest, type AlertFeed } from '@/lib/alerts/feed';

export const ALERTS_KEY = [ACCOUNT_SCOPE, 'alerts'];

/** Returns the feed, with the read requests that are still in flight applied. */
export function useAlertFeed(): UseInfiniteQueryResult<AlertFeed> {
  const { user } = useAuth();
  const readRequests = usePendingVariables<ReadAlertsRequest>(ALERTS_KEY);
  return useInfiniteQuery({
    queryKey: ALERTS_KEY,
    queryFn: ({ pageParam, signal }) =>
      readData(listAlerts({ query: { cursor: pageParam ?? undefined }, signal })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) =>
      readRequests.reduce(applyReadRequest, {
        alerts: pages.flatMap((page) => page.items),
        unreadCount: pages[0]?.unread_count ?? 0,
      }),
    enabled: user !== null,
    meta: { persist: true },
  });
}

export function useUnreadAlertCount(): number {
  return useAlertFeed().data?.unreadCount ?? 0;
}

export function useMarkAlertsRead(): UseMutationResult<UnreadCount, ApiError, ReadAlertsRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: ALERTS_KEY,
    mutationFn: (body: ReadAlertsRequest) => readData(markAlertsRead({ body })),
    onSuccess: async () => {
      // Invalidating alone would reuse a first fetch that began before the request.
      await queryClient.cancelQueries({ queryKey: ALERTS_KEY });
      await queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
    },
  });
}
