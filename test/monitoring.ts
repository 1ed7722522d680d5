import type { Alert, AlertPage, Watch, Watchlist, WatchlistSummary } from '@/api/generated';

export function buildWatch(overrides: Partial<Watch> = {}): Watch {
  return {
    company_number: '08412207',
    company_name: 'ACME JOINERY LIMITED',
    status: { key: 'active', label: 'Active', tone: 'success' },
    needs_attention: false,
    added_at: '2026-06-01T09:00:00Z',
    last_changed_at: null,
    ...overrides,
  };
}

export function buildWatchlist(items: Watch[], summary: Partial<WatchlistSummary> = {}): Watchlist {
  return {
    items,
    follow_limit: 200,
    summary: {
      week_change_count: 0,
      week_company_count: 0,
      attention_count: 0,
      last_checked_at: new Date().toISOString(),
      is_behind: false,
      ...summary,
    },
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    company_number: '08412207',
    company_name: 'ACME JOINERY LIMITED',
    kind: 'officer_appointed',
    severity: 'info',
    section: 'officers',
    summary: 'Tom Ashby appointed as director',
    occurred_at: '2026-12-18T00:00:00Z',
    detected_at: '2026-12-18T11:47:00Z',
    read_at: null,
    push_status: 'sent',
    ...overrides,
  };
}

export function buildAlertPage(items: Alert[], overrides: Partial<AlertPage> = {}): AlertPage {
  const unreadCount = items.filter((alert) => alert.read_at === null).length;
  return { items, next_cursor: null, unread_count: unreadCount, ...overrides };
}

/** A route handler whose request stays in flight until the test calls `reply`. */
export function createHeldRoute() {
  let reply!: (body: unknown) => void;
  const response = new Promise((resolve) => (reply = resolve));
  return { handler: () => response, reply };
}
