import type { QueryClient } from '@tanstack/react-query';

import {
  defineCharges,
  defineControllingPersons,
  defineFilings,
  defineInsolvencyCases,
  defineOfficers,
  defineProfile,
  defineRiskReport,
} from '@/api/companies';
import { toApiError } from '@/api/errors';
import {
  collectItems,
  loadLeadingPages,
  type Page,
  type PagedResource,
} from '@/api/paged-resource';
import { loadSingleResource } from '@/api/single-resource';
import { findOldestTimestamp } from '@/lib/company-text';
import {
  REPORT_ITEM_LIMIT,
  REPORT_SECTION_TITLES,
  type ReportData,
  type ReportSection,
  type ReportSections,
} from '@/lib/report/report-data';

const SECTION_PAGE_SIZE = 100;

/** A chosen section is neither available nor saved in full. `message` is fit for users. */
export class ReportBlockedError extends Error {
  constructor(sections: ReportSection[], cause: unknown) {
    const titles = sections.map((section) => REPORT_SECTION_TITLES[section]).join(', ');
    const { isOffline, message } = toApiError(cause);
    const pronoun = sections.length === 1 ? 'it' : 'them';
    super(
      isOffline
        ? `Not saved in full on this device: ${titles}. Connect to the internet, or leave ${pronoun} out.`
        : `Couldn't load: ${titles}. ${message}`,
      { cause },
    );
    this.name = 'ReportBlockedError';
  }
}

async function loadList<PageType extends Page>(
  queryClient: QueryClient,
  resource: PagedResource<PageType>,
): Promise<PageType> {
  const pages = await loadLeadingPages(
    queryClient,
    resource,
    REPORT_ITEM_LIMIT / SECTION_PAGE_SIZE,
  );
  return {
    ...pages[0]!,
    items: collectItems(resource, pages).slice(0, REPORT_ITEM_LIMIT),
    retrieved_at: findOldestTimestamp(pages.map((page) => page.retrieved_at)),
  };
}

const SECTION_LOADERS: {
  [Section in ReportSection]: (
    queryClient: QueryClient,
    number: string,
  ) => Promise<ReportSections[Section]>;
} = {
  checks: (queryClient, number) => loadSingleResource(queryClient, defineRiskReport(number)),
  control: (queryClient, number) => loadList(queryClient, defineControllingPersons(number)),
  officers: (queryClient, number) => loadList(queryClient, defineOfficers(number)),
  filings: (queryClient, number) => loadList(queryClient, defineFilings(number)),
  charges: (queryClient, number) => loadList(queryClient, defineCharges(number)),
  insolvency: (queryClient, number) => loadList(queryClient, defineInsolvencyCases(number)),
};

/** Loads the profile and the whole of each section, or throws `ReportBlockedError`. */
export async function loadReport(
  queryClient: QueryClient,
  number: string,
  sections: ReportSection[],
): Promise<ReportData> {
  const data: ReportData = {
    profile: await loadSingleResource(queryClient, defineProfile(number)),
  };
  const results = await Promise.allSettled(
    sections.map(async (section) =>
      Object.assign(data, { [section]: await SECTION_LOADERS[section](queryClient, number) }),
    ),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure)
    throw new ReportBlockedError(
      sections.filter((section) => !data[section]),
      failure.reason,
    );
  return data;
}
