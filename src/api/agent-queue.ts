import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/api/client';
import {
  listAgentOrders,
  type QueueCounts,
  type QueueEntry,
  type QueuePage,
} from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';

export type QueueSegment = keyof QueueCounts;

export interface AgentQueue {
  entries: QueueEntry[];
  counts: QueueCounts | undefined;
}

export const AGENT_QUEUE_KEY = [ACCOUNT_SCOPE, 'orders', 'agent-queue'] as const;

/** A resubmitted order moves to the end of the queue, so it can arrive on two pages. */
function mergePages({ pages }: InfiniteData<QueuePage>): AgentQueue {
  const entriesById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return { entries: [...entriesById.values()], counts: pages[0]?.counts };
}

/** While a segment loads, the previous one is the placeholder, which keeps the counts on screen. */
export function useAgentQueue(segment: QueueSegment): UseInfiniteQueryResult<AgentQueue> {
  return useInfiniteQuery({
    queryKey: [...AGENT_QUEUE_KEY, segment],
    queryFn: ({ pageParam, signal }) =>
      readData(listAgentOrders({ query: { segment, cursor: pageParam }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepPreviousData,
    select: mergePages,
  });
}
