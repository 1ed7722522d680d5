import type { Order, Person } from '@/api/generated';
import { formatDate, formatNumber, formatPence } from '@/lib/format';
import { describeRoles, formatAddress, JURISDICTION_NAMES } from '@/lib/formation/labels';

export interface SummaryEntry {
  label: string;
  value: string;
}

/** Builds entries from labels and values, leaving out each empty value. */
export function buildEntries(values: Record<string, string | false | null>): SummaryEntry[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));
}

export function listOfficeEntries(
  order: Pick<Order, 'office' | 'jurisdiction' | 'registered_email'>,
): SummaryEntry[] {
  return buildEntries({
    Address: formatAddress(order.office),
    'Registered in': order.jurisdiction && JURISDICTION_NAMES[order.jurisdiction],
    Email: order.registered_email,
  });
}

export function listShareEntries(order: Pick<Order, 'share_capital'>): SummaryEntry[] {
  const { shares, nominal_pence, total_text } = order.share_capital;
  return buildEntries({
    'Ordinary shares':
      nominal_pence !== null && `${formatNumber(shares)} × ${formatPence(nominal_pence)}`,
    'Share capital': total_text,
  });
}

export function listActivityEntries(order: Pick<Order, 'sic_codes'>): SummaryEntry[] {
  return order.sic_codes.map(({ code, title }) => ({ label: code, value: title }));
}

export function listPersonEntries(person: Person): SummaryEntry[] {
  const hasPersonalDetails = person.roles.includes('director') || person.roles.includes('psc');
  return buildEntries({
    Roles: describeRoles(person),
    'Former names': person.former_names,
    ...(hasPersonalDetails && {
      Born: person.dob && formatDate(person.dob),
      Nationality: person.nationality,
      'Lives in': person.country_of_residence,
      Home: formatAddress(person.home_address),
    }),
    'Service address': formatAddress(person.resolved_service_address),
    Shares:
      person.shares_held > 0 && `${formatNumber(person.shares_held)} (${person.share_percent}%)`,
    Control: person.control_descriptions.join('\n'),
  });
}
