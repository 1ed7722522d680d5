import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/api/client';
import type { ApiError } from '@/api/errors';
import { followCompany, listWatches, unfollowCompany, type Watchlist } from '@/api/generated';
import { ACCOUNT_SCOPE } from '@/api/query-client';
import { useAuth } from '@/context/auth';
import { usePendingVariables } from '@/hooks/use-pending-variables';
import { applyWatchChange, type WatchChange } from '@/lib/watchlist/changes';

export const WATCHES_KEY = [ACCOUNT_SCOPE, 'watches'];

/** Returns the watchlist, with the follows and removals that are still in flight applied. */
export function useWatchlist(): UseQueryResult<Watchlist> {
  const { user } = useAuth();
  const changes = usePendingVariables<WatchChange>(WATCHES_KEY);
  return useQuery({
    queryKey: WATCHES_KEY,
    queryFn: ({ signal }) => readData(listWatches({ signal })),
    select: (watchlist) => changes.reduce(applyWatchChange, watchlist),
    enabled: user !== null,
    meta: { persist: true },
  });
}

export function useIsFollowing(companyNumber: string): boolean {
  const { data: watchlist } = useWatchlist();
  // The watchlist may not have loaded yet, as just after signing in.
  const lastChange = usePendingVariables<WatchChange>(WATCHES_KEY).findLast(
    ({ watch }) => watch.company_number === companyNumber,
  );
  if (lastChange) return lastChange.action === 'follow';
  return watchlist?.items.some((watch) => watch.company_number === companyNumber) ?? false;
}

/** Sends `change`, and returns it with the row that the server stored. */
async function saveWatchChange(change: WatchChange): Promise<WatchChange> {
  const path = { number: change.watch.company_number };
  if (change.action === 'follow') {
    return { ...change, watch: await readData(followCompany({ path })) };
  }
  await unfollowCompany({ path });
  return change;
}

export function useChangeWatch(
  onFailed: (error: ApiError, change: WatchChange) => void,
): (change: WatchChange) => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: WATCHES_KEY,
    // Changes run one at a time, so that an Undo never overtakes its removal.
    scope: { id: 'watches' },
    mutationFn: saveWatchChange,
    onSuccess: async (change) => {
      // A fetch that began before the change would bring the old list back.
      await queryClient.cancelQueries({ queryKey: WATCHES_KEY });
      queryClient.setQueryData<Watchlist>(
        WATCHES_KEY,
        (watchlist) => watchlist && applyWatchChange(watchlist, change),
      );
      await queryClient.invalidateQueries({ queryKey: WATCHES_KEY });
    },
    onError: (error, change) => {
      onFailed(error, change);
      // A request that timed out may still have been stored.
      void queryClient.invalidateQueries({ queryKey: WATCHES_KEY });
    },
  });
  return mutate;
}
