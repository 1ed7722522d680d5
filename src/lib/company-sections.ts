import type { RiskIndicator } from '@/api/generated';

export type CompanySection = RiskIndicator['section'];
export type FilingCategory = NonNullable<RiskIndicator['filing_category']>;

export const COMPANY_SECTIONS: { value: CompanySection; label: string }[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'officers', label: 'Officers' },
  { value: 'filings', label: 'Filings' },
  { value: 'charges', label: 'Charges' },
  { value: 'insolvency', label: 'Insolvency' },
];

export const FILING_CATEGORIES: { value: FilingCategory; label: string }[] = [
  { value: 'accounts', label: 'Accounts' },
  { value: 'officers', label: 'Officers' },
  { value: 'charges', label: 'Charges' },
  { value: 'address', label: 'Address' },
  { value: 'confirmation', label: 'Confirmation' },
  { value: 'control', label: 'Control' },
  { value: 'shares', label: 'Shares' },
  { value: 'insolvency', label: 'Insolvency' },
];

/** Returns the section that a link names, or the overview for any other value. */
export function parseCompanySection(value: string | undefined): CompanySection {
  return COMPANY_SECTIONS.find((section) => section.value === value)?.value ?? 'overview';
}
