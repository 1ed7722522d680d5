import { buildAlert } from '@test/monitoring';

import { applyReadRequest, buildFeedRows } from '@/lib/alerts/feed';

const ALERTS = [
  buildAlert({ id: 'newest', detected_at: '2027-03-10T08:15:00' }),
  buildAlert({ id: 'middle', detected_at: '2027-03-10T00:01:00' }),
  buildAlert({ id: 'oldest', detected_at: '2027-03-09T23:59:00' }),
];

it('groups alerts by calendar day', () => {
  expect(buildFeedRows(ALERTS, Date.parse('2027-03-10T12:00:00'))).toMatchObject([
    { type: 'day', label: 'Today' },
    { key: 'newest', isFirst: true, isLast: false },
    { key: 'middle', isFirst: false, isLast: true },
    { type: 'day', label: 'Yesterday' },
    { key: 'oldest', isFirst: true, isLast: true },
  ]);
});

it('counts an alert once when two requests read it', () => {
  const requests = [{ ids: ['middle'] }, { ids: ['middle'] }];

  const feed = requests.reduce(applyReadRequest, { alerts: ALERTS, unreadCount: 40 });

  expect(feed.unreadCount).toBe(39);
});

it('leaves only the alerts newer than `until` unread', () => {
  const feed = applyReadRequest(
    { alerts: ALERTS, unreadCount: 40 },
    { until: '2027-03-10T00:01:00' },
  );

  expect(feed.alerts.filter((alert) => alert.read_at === null)).toMatchObject([{ id: 'newest' }]);
  expect(feed.unreadCount).toBe(1);
});
