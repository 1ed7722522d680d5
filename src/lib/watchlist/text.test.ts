import { buildWatch, buildWatchlist } from '@test/monitoring';

import { describeLastChange, describeLastCheck, describeWeek } from '@/lib/watchlist/text';

const NOW = Date.parse('2027-03-10T12:00:00');

it.each([
  [{ last_changed_at: '2027-03-10T00:05:00' }, 'Changed today'],
  [{ last_changed_at: '2027-03-09T23:55:00' }, 'Changed yesterday'],
  [{ last_changed_at: '2027-01-04T09:00:00' }, 'Changed 4 Jan 2027'],
  [{ last_changed_at: null }, 'No changes since you followed'],
  [{ status: null }, 'Waiting for the first check'],
])('describes the last change of %j', (fields, expected) => {
  expect(describeLastChange(buildWatch(fields), NOW)).toBe(expected);
});

it.each([
  [{ week_change_count: 5, week_company_count: 3 }, '5 changes at 3\u00a0companies'],
  [{ week_change_count: 1, week_company_count: 1 }, '1 change at 1\u00a0company'],
  [{}, 'No changes'],
  [{ is_behind: true }, 'No changes yet'],
])('describes the week of %j', (fields, expected) => {
  expect(describeWeek(buildWatchlist([], fields).summary)).toBe(expected);
});

it.each([
  [null, 'Not yet'],
  ['2027-03-10T12:00:20', 'Just now'],
  ['2027-03-10T11:56:00', '4 min ago'],
])('describes a last check at %s', (last_checked_at, expected) => {
  expect(describeLastCheck(buildWatchlist([], { last_checked_at }).summary, NOW)).toBe(expected);
});
