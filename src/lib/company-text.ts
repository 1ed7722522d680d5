// Wording that the profile and the report share.
import type {
  Appointment,
  Charge,
  ChargePage,
  CompanyProfile,
  CompanySicCode,
  ControllingPerson,
  ControlPage,
  Deadline,
  Filing,
  FilingPage,
  Officer,
  OfficerPage,
  Practitioner,
  PreviousName,
  RiskIndicator,
} from '@/api/generated';
import type { Tone } from '@/constants/theme';
import { formatCount, formatDate, formatDateTime, formatNumber, joinDetails } from '@/lib/format';

export const NO_ADDRESS = 'No address on the register';
export const SOLVENT_CASE_NOTE =
  'A solvent procedure: the directors declared that all debts can be paid.';

export const SEVERITY_TONES: Record<RiskIndicator['severity'], Tone> = {
  critical: 'error',
  warning: 'warning',
  not_checked: 'neutral',
  notice: 'accent',
  clear: 'success',
};

/** For these types the register's creation date is the UK registration of an existing body. */
const OVERSEAS_TYPE_KEYS = ['oversea-company', 'registered-overseas-entity', 'uk-establishment'];

function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** "3 Mar 2025", which a line never breaks in the middle of */
export function formatUnbrokenDate(date: string): string {
  return preventWrapping(formatDate(date));
}

/** "Created 3 Mar 2025", or null without a date */
export function labelDate(label: string, date: string | null): string | null {
  return date && `${label} ${formatUnbrokenDate(date)}`;
}

export function getCreationLabel({ type }: CompanyProfile): string {
  return OVERSEAS_TYPE_KEYS.includes(type.key) ? 'Registered in the UK' : 'Incorporated';
}

export function describeSource(retrievedAt: string): string {
  return `Data from the UK companies register, retrieved ${formatDateTime(retrievedAt)}`;
}

export function findOldestTimestamp(timestamps: string[]): string {
  return timestamps.reduce((oldest, next) =>
    Date.parse(next) < Date.parse(oldest) ? next : oldest,
  );
}

export function describeSicCode({ code, title }: CompanySicCode): string {
  return title ? `${code} ${title}` : code;
}

export function listTenureDates(tenure: Officer | Appointment): string[] {
  return [
    labelDate('Appointed', tenure.appointed_on) ??
      labelDate('Appointed before', tenure.appointed_before),
    labelDate('Resigned', tenure.resigned_on),
    !tenure.is_current && !tenure.resigned_on && 'Served until the company closed',
  ].filter((line) => typeof line === 'string');
}

export function describeFiling(filing: Filing): string {
  return joinDetails([
    formatDate(filing.date),
    filing.category.label,
    filing.page_count ? preventWrapping(formatCount(filing.page_count, 'page')) : null,
  ]);
}

export function listChargeDates(charge: Charge): string[] {
  return [
    labelDate('Created', charge.created_on) ?? labelDate('Registered', charge.delivered_on),
    labelDate('Satisfied', charge.satisfied_on),
  ].filter((line) => line !== null);
}

export function describePersonsEntitled(charge: Charge): string {
  return charge.persons_entitled.join('; ') || 'Lender not named';
}

export function describePractitioner(practitioner: Practitioner): string {
  return joinDetails([
    practitioner.role,
    labelDate('Appointed', practitioner.appointed_on),
    labelDate('Ceased', practitioner.ceased_on),
  ]);
}

export function describeControlPeriod(person: ControllingPerson): string {
  return labelDate('Ceased', person.ceased_on) ?? labelDate('Since', person.notified_on) ?? '';
}

/** Returns what the company has declared in place of, or beside, named owners. */
export function listControlNotes(page: ControlPage): string[] {
  const statements = page.statements
    .filter((statement) => !statement.ceased_on)
    .map((statement) => statement.text);
  const exemption = 'It has claimed an exemption from naming its owners, as listed companies do.';
  return [...new Set(statements), ...(page.has_exemptions ? [exemption] : [])];
}

export function describeDeadline({ due_on, is_overdue }: Deadline): string {
  return `${is_overdue ? 'Overdue since' : 'Due'} ${formatUnbrokenDate(due_on)}`;
}

export function describeLastPeriod(deadline: Deadline): string | null {
  return labelDate('Last made up to', deadline.last_made_up_to);
}

export function describeNamePeriod({ effective_from, ceased_on }: PreviousName): string {
  if (effective_from && ceased_on)
    return `${formatDate(effective_from)} to ${formatDate(ceased_on)}`;
  return labelDate('Until', ceased_on) ?? labelDate('From', effective_from) ?? '';
}

/** "3 current, 2 former", without the labels whose count is zero */
function joinCounts(countsByLabel: Record<string, number>): string {
  return Object.entries(countsByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatNumber(count)} ${label}`)
    .join(', ');
}

export function summarizeOfficers({ total_count, current_count }: OfficerPage): string {
  return joinCounts({ current: current_count, former: total_count - current_count });
}

export function summarizeFilings({ total_count }: FilingPage): string {
  return formatCount(total_count, 'filing');
}

export function summarizeCharges({ outstanding_count, satisfied_count }: ChargePage): string {
  return joinCounts({ outstanding: outstanding_count, satisfied: satisfied_count });
}
