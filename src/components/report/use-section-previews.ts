import {
  defineCharges,
  defineControllingPersons,
  defineFilings,
  defineInsolvencyCases,
  defineOfficers,
  defineRiskReport,
} from '@/api/companies';
import type { ApiError } from '@/api/errors';
import type { CompanyProfile, RiskReport } from '@/api/generated';
import { usePagedResource, type Page, type PagedList } from '@/api/paged-resource';
import { useSingleResource } from '@/api/single-resource';
import {
  listControlNotes,
  summarizeCharges,
  summarizeFilings,
  summarizeOfficers,
} from '@/lib/company-text';
import {
  EMPTY_SECTION_TITLES,
  getEmptyFilingsReason,
  getEmptyInsolvencyReason,
  getEmptyReason,
} from '@/lib/empty-section';
import { formatCount, formatNumber } from '@/lib/format';
import { REPORT_ITEM_LIMIT, type ReportSection } from '@/lib/report/report-data';

export interface SectionPreview {
  summary: string;
  /** Undefined until the section has loaded. */
  retrievedAt?: string;
}

function previewMissingSection(error: ApiError | null): SectionPreview {
  if (!error) return { summary: 'Loading…' };
  return { summary: error.isOffline ? 'Not saved on this device' : "Couldn't load" };
}

function summarizeChecks({ items }: RiskReport): string {
  const uncheckedCount = items.filter((item) => item.severity === 'not_checked').length;
  const findingCount = items.filter((item) => item.severity !== 'clear').length - uncheckedCount;
  if (uncheckedCount > 0)
    return `${formatCount(findingCount, 'finding')}, ${uncheckedCount} not checked`;
  return findingCount > 0 ? formatCount(findingCount, 'finding') : 'Nothing found';
}

/** Says what each section of a report would hold. */
export function useSectionPreviews(
  profile: CompanyProfile,
  isEnabled: boolean,
): Record<ReportSection, SectionPreview> {
  const { number } = profile;
  const checks = useSingleResource(defineRiskReport(number), isEnabled);
  const control = usePagedResource(defineControllingPersons(number), isEnabled);
  const officers = usePagedResource(defineOfficers(number), isEnabled);
  const filings = usePagedResource(defineFilings(number), isEnabled);
  const charges = usePagedResource(defineCharges(number), isEnabled);
  const cases = usePagedResource(defineInsolvencyCases(number), isEnabled);
  const emptyText = EMPTY_SECTION_TITLES[getEmptyReason(profile)];

  function previewList<PageType extends Page>(
    list: PagedList<PageType>,
    summarize: (page: PageType) => string,
    describeEmpty: (page: PageType) => string = () => emptyText,
  ): SectionPreview {
    const page = list.pages?.[0];
    if (!page) return previewMissingSection(list.error);
    const retrievedAt = page.retrieved_at;
    if (page.total_count === 0) return { summary: describeEmpty(page), retrievedAt };
    if (page.total_count <= REPORT_ITEM_LIMIT) return { summary: summarize(page), retrievedAt };
    return {
      summary: `The first ${REPORT_ITEM_LIMIT} of ${formatNumber(page.total_count)}`,
      retrievedAt,
    };
  }

  return {
    checks: checks.data
      ? { summary: summarizeChecks(checks.data), retrievedAt: checks.data.retrieved_at }
      : previewMissingSection(checks.error),
    control: previewList(
      control,
      (page) => `${formatNumber(page.total_count)} named`,
      (page) => (listControlNotes(page).length > 0 ? 'No one named' : emptyText),
    ),
    officers: previewList(officers, summarizeOfficers),
    filings: previewList(
      filings,
      summarizeFilings,
      (page) => EMPTY_SECTION_TITLES[getEmptyFilingsReason(profile, page)],
    ),
    charges: previewList(charges, summarizeCharges),
    insolvency: previewList(
      cases,
      (page) => formatCount(page.total_count, 'case'),
      () => EMPTY_SECTION_TITLES[getEmptyInsolvencyReason(profile)],
    ),
  };
}
