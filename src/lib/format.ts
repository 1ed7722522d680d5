import dayjs from 'dayjs';

/** An ISO date, an ISO timestamp or epoch milliseconds. A date alone is never shifted by time zone. */
type DateInput = string | number;

const numberFormat = new Intl.NumberFormat('en-GB');

/** "21 Feb 2013" */
export function formatDate(value: DateInput): string {
  return dayjs(value).format('D MMM YYYY');
}

/** "09:05" */
export function formatTime(value: DateInput): string {
  return dayjs(value).format('HH:mm');
}

/** "10 Jan 2027, 09:05" */
export function formatDateTime(value: DateInput): string {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** "Today", "Yesterday", "18 Dec" within this year, or "18 Dec 2026" */
export function formatDay(value: DateInput, now = Date.now()): string {
  const date = dayjs(value);
  const today = dayjs(now);
  if (date.isSame(today, 'day')) return 'Today';
  if (date.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.isSame(today, 'year') ? date.format('D MMM') : formatDate(value);
}

/** "at 09:12" today, or "on 9 Jan 2027 at 09:12" */
export function formatSavedTime(value: DateInput): string {
  const time = `at ${formatTime(value)}`;
  return dayjs(value).isSame(dayjs(), 'day') ? time : `on ${formatDate(value)} ${time}`;
}

/** The time since `value`: "under 1 min", "25 min", "5 h" or "3 days" */
export function formatElapsedTime(value: DateInput, now = Date.now()): string {
  const minuteCount = dayjs(now).diff(value, 'minute');
  if (minuteCount < 1) return 'under 1 min';
  if (minuteCount < 60) return `${minuteCount} min`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h`;
  return formatCount(Math.floor(minuteCount / (24 * 60)), 'day');
}

/** "8,371" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 filing" or "8,371 filings" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "£118" or "£1,000.50" */
export function formatPence(amountPence: number): string {
  const pounds = `£${formatNumber(Math.floor(amountPence / 100))}`;
  const pence = amountPence % 100;
  return pence === 0 ? pounds : `${pounds}.${String(pence).padStart(2, '0')}`;
}

/** Joins the parts that are present: "08412207 · Leeds" */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first characters of the first two words: "AJ" for "ACME JOINERY LIMITED" */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}'’.]*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
