import type { ComplianceCheck, Order, Person, QueueEntry } from '@/api/generated';
import type { Tone } from '@/constants/theme';
import { formatCount, formatElapsedTime, formatPence, joinDetails } from '@/lib/format';
import { ORDER_STATE_BADGES, PACKAGE_NAMES } from '@/lib/formation/labels';

export const ID_STATUS_BADGES: Record<Person['id_status'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  verified: { label: 'Verified', tone: 'success' },
  failed: { label: 'Not accepted', tone: 'error' },
};

export const PACKAGE_TONES: Record<Order['package'], Tone> = { standard: 'neutral', pro: 'accent' };

export function getCompanyName({ proposed_name }: Pick<Order, 'proposed_name'>): string {
  return proposed_name || 'Unnamed company';
}

export function isUnderReview({ state }: Pick<Order, 'state'>): boolean {
  return state === 'paid' || state === 'identity_review';
}

export function isClosed({ state }: Pick<Order, 'state'>): boolean {
  return state === 'incorporated' || state === 'rejected' || state === 'cancelled';
}

/** "Pro · £148 paid" */
export function describePurchase(order: Pick<Order, 'package' | 'payment'>): string {
  const { payment } = order;
  const outcome = payment?.refund?.status === 'succeeded' ? 'refunded' : 'paid';
  return joinDetails([
    PACKAGE_NAMES[order.package],
    payment?.status === 'succeeded' && `${formatPence(payment.amount_pence)} ${outcome}`,
  ]);
}

/** "1 of 2 verified" */
export function describeVerification(people: Person[]): string {
  const verifiedCount = people.filter(({ id_status }) => id_status === 'verified').length;
  return `${verifiedCount} of ${people.length} verified`;
}

/** "Resubmitted · 2 directors · waiting 25 min" */
export function describeQueueEntry(entry: QueueEntry, now: number): string {
  return joinDetails([
    entry.is_resubmitted && 'Resubmitted',
    entry.has_sensitive_word && 'Sensitive word',
    isUnderReview(entry)
      ? formatCount(entry.director_count, 'director')
      : ORDER_STATE_BADGES[entry.state].label,
    `waiting ${formatElapsedTime(entry.waiting_since, now)}`,
  ]);
}

/** Merges the warnings that share a title, such as a missing code for each of two directors. */
export function mergeWarnings(warnings: ComplianceCheck[]): { title: string; detail: string }[] {
  const detailsByTitle = new Map<string, string[]>();
  for (const { title, detail } of warnings) {
    detailsByTitle.set(title, [...(detailsByTitle.get(title) ?? []), detail]);
  }
  return [...detailsByTitle].map(([title, details]) => ({ title, detail: details.join(', ') }));
}
