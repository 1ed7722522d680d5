import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import { listAgentOrders, type QueueCounts, type QueuePage } from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';

export type QueueSegment = keyof QueueCounts;

export const AGENT_QUEUE_KEY = [ACCOUNT_SCOPE, 'orders', 'agent-queue'] as const;

export function useAgentQueue(
  segment: QueueSegment,
): UseInfiniteQueryResult<InfiniteData<QueuePage>> {
  return useInfiniteQuery({
    queryKey: [...AGENT_QUEUE_KEY, segment],
    queryFn: ({ pageParam, signal }) =>
      readData(listAgentOrders({ query: { segment, cursor: pageParam }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
  });
}
