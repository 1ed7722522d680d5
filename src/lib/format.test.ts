import {
  formatCount,
  formatDate,
  formatDay,
  formatElapsedTime,
  formatPence,
  getInitials,
} from '@/lib/format';

const NOW = new Date(2027, 5, 15, 12).getTime();
const MINUTE_MS = 60_000;

it('formats a date without a leading zero', () => {
  expect(formatDate('2024-07-01')).toBe('1 Jul 2024');
});

it.each([
  ['2027-06-15', 'Today'],
  ['2027-06-14', 'Yesterday'],
  ['2027-01-09', '9 Jan'],
  ['2026-12-18', '18 Dec 2026'],
])('names the day %s "%s"', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

it.each([
  [0, 'under 1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [24 * 60, '1 day'],
])('describes %i elapsed minutes as "%s"', (minuteCount, expected) => {
  expect(formatElapsedTime(NOW - minuteCount * MINUTE_MS, NOW)).toBe(expected);
});

it.each([
  [11_800, '£118'],
  [1, '£0.01'],
  [100_050, '£1,000.50'],
])('formats %i pence as %s', (amountPence, expected) => {
  expect(formatPence(amountPence)).toBe(expected);
});

it('groups the digits of a count', () => {
  expect(formatCount(8371, 'filing')).toBe('8,371 filings');
});

it.each([
  ['ACME JOINERY LIMITED', 'AJ'],
  ['REED & MARSH LTD', 'RM'],
  ['Éva O’Neill', 'ÉO'],
])('takes the initials of %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
