import type { Order, OrderAddress, OrderPerson } from '@/api/generated';
import type { Tone } from '@/constants/theme';

export const UNITED_KINGDOM = 'United Kingdom';

export const PACKAGE_NAMES: Record<Order['package'], string> = { standard: 'Standard', pro: 'Pro' };

export const ORDER_STATE_BADGES: Record<Order['state'], { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  paid: { label: 'Paid', tone: 'accent' },
  identity_review: { label: 'In review', tone: 'accent' },
  changes_requested: { label: 'Needs changes', tone: 'warning' },
  awaiting_register: { label: 'Filed', tone: 'accent' },
  incorporated: { label: 'Incorporated', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const JURISDICTION_NAMES: Record<NonNullable<Order['jurisdiction']>, string> = {
  'england-wales': 'England and Wales',
  wales: 'Wales',
  scotland: 'Scotland',
  'northern-ireland': 'Northern Ireland',
};

export const ROLE_NAMES: Record<OrderPerson['roles'][number], string> = {
  director: 'Director',
  shareholder: 'Shareholder',
  psc: 'Significant control',
};

export function formatAddress({ line_1, line_2, town, postcode, country }: OrderAddress): string {
  const unbrokenPostcode = postcode.replace(' ', '\u00a0');
  return [line_1, line_2, town, unbrokenPostcode, country !== UNITED_KINGDOM && country]
    .filter(Boolean)
    .join(', ');
}

export function getPersonName(person: Pick<OrderPerson, 'full_name'>): string {
  return person.full_name || 'Unnamed person';
}

export function describeRoles(person: Pick<OrderPerson, 'roles'>): string {
  return person.roles.map((role) => ROLE_NAMES[role]).join(' · ');
}
