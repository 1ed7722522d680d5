import type { Watch, WatchlistSummary } from '@/api/generated';
import { formatCount, formatDate, formatDay, formatElapsedTime } from '@/lib/format';

/** "Changed today", "Changed 18 Dec 2026" or "No changes since you followed" */
export function describeLastChange({ status, last_changed_at }: Watch, now: number): string {
  if (status === null) return 'Waiting for the first check';
  if (last_changed_at === null) return 'No changes since you followed';
  const day = formatDay(last_changed_at, now);
  const isRecent = day === 'Today' || day === 'Yesterday';
  return `Changed ${isRecent ? day.toLowerCase() : formatDate(last_changed_at)}`;
}

/** "5 changes at 3 companies" */
export function describeWeek(summary: WatchlistSummary): string {
  // "No changes" is a promise, which a delayed check cannot make.
  if (summary.week_change_count === 0) return summary.is_behind ? 'No changes yet' : 'No changes';
  const companies = formatCount(summary.week_company_count, 'company', 'companies');
  // A no-break space keeps the count with its noun when the headline wraps.
  return `${formatCount(summary.week_change_count, 'change')} at ${companies.replace(' ', '\u00a0')}`;
}

/** "Just now", "4 min ago" or "Not yet" */
export function describeLastCheck({ last_checked_at }: WatchlistSummary, now: number): string {
  if (last_checked_at === null) return 'Not yet';
  const isWithinMinute = now - Date.parse(last_checked_at) < 60_000;
  return isWithinMinute ? 'Just now' : `${formatElapsedTime(last_checked_at, now)} ago`;
}
