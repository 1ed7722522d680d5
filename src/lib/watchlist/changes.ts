import type { Watch, Watchlist } from '@/api/generated';

export type WatchChange =
  /** `index` is the row's position until the server has sorted the list. */
  { action: 'follow'; watch: Watch; index: number } | { action: 'unfollow'; watch: Watch };

export function applyWatchChange(watchlist: Watchlist, change: WatchChange): Watchlist {
  const items = watchlist.items.filter(
    (watch) => watch.company_number !== change.watch.company_number,
  );
  if (change.action === 'unfollow') return { ...watchlist, items };
  if (items.length < watchlist.items.length) return watchlist;
  items.splice(change.index, 0, change.watch);
  return { ...watchlist, items };
}

/** Builds the row that stands for a follow until the server answers. */
export function buildPendingWatch(companyNumber: string, companyName: string): Watch {
  return {
    company_number: companyNumber,
    company_name: companyName,
    status: null,
    needs_attention: false,
    added_at: new Date().toISOString(),
    last_changed_at: null,
  };
}
