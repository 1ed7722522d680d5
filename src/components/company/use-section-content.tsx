import type { ReactElement } from 'react';

import {
  defineCharges,
  defineControllingPersons,
  defineFilings,
  defineInsolvencyCases,
  defineOfficers,
  defineRiskReport,
} from '@/api/companies';
import type { ApiError } from '@/api/errors';
import type { CompanyProfile } from '@/api/generated';
import { usePagedResource, type Page, type PagedList, type Retrieved } from '@/api/paged-resource';
import { useSingleResource } from '@/api/single-resource';
import { Overview } from '@/components/company/overview';
import { SectionPlaceholder } from '@/components/company/section-placeholder';
import {
  buildCaseRows,
  buildChargeRows,
  buildFilingRows,
  buildOfficerRows,
  type SectionRow,
} from '@/components/company/section-rows';
import type { SectionSelection } from '@/components/company/section-tabs';
import {
  getEmptyFilingsReason,
  getEmptyInsolvencyReason,
  getEmptyReason,
} from '@/lib/empty-section';

export interface SectionContent {
  rows: SectionRow[];
  /** Shown while there are no rows. The overview never has any. */
  body: ReactElement;
  list?: PagedList<Page>;
  /** The responses on screen, and the failure to update them. */
  responses: Retrieved[];
  updateError: ApiError | null;
  refresh: () => Promise<unknown>;
}

/** Loads the selected section of a company's profile. */
export function useSectionContent(
  profile: CompanyProfile,
  { section, category }: SectionSelection,
  onSelect: (selection: SectionSelection) => void,
  onScrollTo: (y: number) => void,
): SectionContent {
  const { number } = profile;
  const isOverview = section === 'overview';
  const riskReport = useSingleResource(defineRiskReport(number), isOverview);
  const controllingPersons = usePagedResource(defineControllingPersons(number), isOverview);
  // The checks leave these sections in the server's cache, so saving them for offline use is free.
  const canPrefetch =
    isOverview && riskReport.data?.items.every((item) => item.severity !== 'not_checked') === true;
  const officers = usePagedResource(defineOfficers(number), section === 'officers' || canPrefetch);
  const charges = usePagedResource(defineCharges(number), section === 'charges' || canPrefetch);
  const cases = usePagedResource(
    defineInsolvencyCases(number),
    section === 'insolvency' || canPrefetch,
  );
  const filings = usePagedResource(defineFilings(number, category), section === 'filings');

  async function refreshOverview(): Promise<unknown> {
    // Refreshing the checks renews the server's copy of every section that they read.
    await riskReport.refresh();
    return Promise.all([controllingPersons, officers, charges, cases].map((list) => list.retry()));
  }

  if (isOverview) {
    return {
      rows: [],
      body: (
        <Overview
          profile={profile}
          riskReport={riskReport}
          controllingPersons={controllingPersons}
          onSelect={onSelect}
          onScrollTo={onScrollTo}
        />
      ),
      responses: [
        ...(riskReport.data ? [riskReport.data] : []),
        ...(controllingPersons.pages ?? []),
      ],
      updateError: riskReport.data ? riskReport.error : null,
      refresh: refreshOverview,
    };
  }

  const { list, buildRows } = {
    officers: { list: officers, buildRows: () => buildOfficerRows(officers) },
    filings: { list: filings, buildRows: () => buildFilingRows(filings) },
    charges: { list: charges, buildRows: () => buildChargeRows(charges) },
    insolvency: { list: cases, buildRows: () => buildCaseRows(cases) },
  }[section];
  const emptyReason = {
    officers: getEmptyReason(profile),
    filings: getEmptyFilingsReason(profile, filings.pages?.[0]),
    charges: getEmptyReason(profile),
    insolvency: getEmptyInsolvencyReason(profile),
  }[section];
  return {
    rows: buildRows(),
    body: (
      <SectionPlaceholder
        section={section}
        list={list}
        isFiltered={section === 'filings' && category !== undefined}
        emptyReason={emptyReason}
      />
    ),
    list,
    responses: list.pages ?? [],
    updateError: list.pages ? list.error : null,
    refresh: async () => {
      await list.refresh();
      // The checks rest on this section, so they must not contradict it.
      if (riskReport.data) await riskReport.retry();
    },
  };
}
