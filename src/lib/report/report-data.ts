import type {
  ChargePage,
  CompanyProfile,
  ControlPage,
  FilingPage,
  InsolvencyPage,
  OfficerPage,
  RiskReport,
} from '@/api/generated';
import type { Retrieved } from '@/api/paged-resource';
import { findOldestTimestamp } from '@/lib/company-text';

export const REPORT_ITEM_LIMIT = 500;

/** A list is one page that holds the items of all its pages, up to `REPORT_ITEM_LIMIT`. */
export interface ReportSections {
  checks: RiskReport;
  control: ControlPage;
  officers: OfficerPage;
  filings: FilingPage;
  charges: ChargePage;
  insolvency: InsolvencyPage;
}

export type ReportSection = keyof ReportSections;
export type ReportData = { profile: CompanyProfile } & Partial<ReportSections>;

export const REPORT_SECTION_TITLES: Record<ReportSection, string> = {
  checks: 'Checks',
  control: 'Who controls it',
  officers: 'Officers',
  filings: 'Filings',
  charges: 'Charges',
  insolvency: 'Insolvency',
};

/** Returns when the oldest of the report's data was retrieved from the register. */
export function getRetrievalTime(data: ReportData): string {
  return findOldestTimestamp(Object.values<Retrieved>(data).map((part) => part.retrieved_at));
}
