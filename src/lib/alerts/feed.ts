import type { Alert, ReadAlertsRequest } from '@/api/generated';
import { formatDay } from '@/lib/format';

export interface AlertFeed {
  /** The loaded alerts, newest first. */
  alerts: Alert[];
  /** Includes the unread alerts of pages that are not loaded. */
  unreadCount: number;
}

export type FeedRow =
  | { type: 'day'; key: string; label: string }
  | { type: 'alert'; key: string; alert: Alert; isFirst: boolean; isLast: boolean };

function isCoveredBy(alert: Alert, { ids, until }: ReadAlertsRequest): boolean {
  if (until !== undefined) return Date.parse(alert.detected_at) <= Date.parse(until);
  return ids?.includes(alert.id) ?? false;
}

function countUnread(alerts: Alert[]): number {
  return alerts.filter((alert) => alert.read_at === null).length;
}

/** Returns `feed` as it will be once the server has handled `request`. */
export function applyReadRequest(feed: AlertFeed, request: ReadAlertsRequest): AlertFeed {
  const readAt = new Date().toISOString();
  const alerts = feed.alerts.map((alert) =>
    alert.read_at === null && isCoveredBy(alert, request) ? { ...alert, read_at: readAt } : alert,
  );
  // `until` also covers every older page.
  const unloadedUnreadCount =
    request.until === undefined ? feed.unreadCount - countUnread(feed.alerts) : 0;
  return { alerts, unreadCount: countUnread(alerts) + unloadedUnreadCount };
}

/** Groups `alerts` by the device's calendar day, with a label row before each group. */
export function buildFeedRows(alerts: Alert[], now: number): FeedRow[] {
  const labels = alerts.map((alert) => formatDay(alert.detected_at, now));
  return alerts.flatMap((alert, index): FeedRow[] => {
    const label = labels[index]!;
    const isFirst = label !== labels[index - 1];
    const isLast = label !== labels[index + 1];
    const row = { type: 'alert', key: alert.id, alert, isFirst, isLast } as const;
    return isFirst ? [{ type: 'day', key: label, label }, row] : [row];
  });
}
