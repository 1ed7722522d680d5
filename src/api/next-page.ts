import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Loads the next page when a list reaches its end. A failed page waits for Retry. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage || query.isFetchNextPageError) return;
  // Starting the next page would cancel a refetch that is bringing new rows.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
