import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { buildApiUrl } from '@/api/client';
import {
  getCompanyProfile,
  getRiskIndicators,
  listCompanyCharges,
  listCompanyFilings,
  listCompanyInsolvencyCases,
  listCompanyOfficers,
  listOfficerAppointments,
  listPersonsWithSignificantControl,
  searchCompanies,
  type Appointment,
  type AppointmentPage,
  type ChargePage,
  type CompanyProfile,
  type ControlPage,
  type Filing,
  type FilingPage,
  type InsolvencyPage,
  type OfficerPage,
  type RiskReport,
  type SearchPage,
} from '@/api/generated';
import type { PagedResource } from '@/api/paged-resource';
import type { SingleResource } from '@/api/single-resource';
import type { FilingCategory } from '@/lib/company-sections';

const SEARCH_SCOPE = 'company-search';

/** The prefix of every query about a company. Invalidate it when the company has changed. */
export function getCompanyKey(number: string, ...parts: string[]): QueryKey {
  return ['companies', number, ...parts];
}

export function defineProfile(number: string): SingleResource<CompanyProfile> {
  return {
    queryKey: getCompanyKey(number, 'profile'),
    fetchData: (request) => getCompanyProfile({ ...request, path: { number } }),
  };
}

export function defineRiskReport(number: string): SingleResource<RiskReport> {
  return {
    queryKey: getCompanyKey(number, 'risk-indicators'),
    fetchData: (request) => getRiskIndicators({ ...request, path: { number } }),
    isIncomplete: (report) => report.items.some((item) => item.severity === 'not_checked'),
  };
}

export function defineOfficers(number: string): PagedResource<OfficerPage> {
  return {
    queryKey: getCompanyKey(number, 'officers'),
    fetchPage: (request) => listCompanyOfficers({ ...request, path: { number } }),
    getItemId: (officer) => officer.appointment_id,
  };
}

export function defineFilings(
  number: string,
  category?: FilingCategory,
): PagedResource<FilingPage> {
  return {
    queryKey: getCompanyKey(number, 'filings', category ?? 'all'),
    fetchPage: ({ query, signal }) =>
      listCompanyFilings({ path: { number }, query: { ...query, category }, signal }),
    getItemId: (filing) => filing.id,
  };
}

export function defineCharges(number: string): PagedResource<ChargePage> {
  return {
    queryKey: getCompanyKey(number, 'charges'),
    fetchPage: (request) => listCompanyCharges({ ...request, path: { number } }),
    getItemId: (charge) => charge.id,
  };
}

export function defineInsolvencyCases(number: string): PagedResource<InsolvencyPage> {
  return {
    queryKey: getCompanyKey(number, 'insolvency'),
    fetchPage: (request) => listCompanyInsolvencyCases({ ...request, path: { number } }),
    getItemId: (insolvencyCase) => insolvencyCase.id,
  };
}

export function defineControllingPersons(number: string): PagedResource<ControlPage> {
  return {
    queryKey: getCompanyKey(number, 'control'),
    fetchPage: (request) => listPersonsWithSignificantControl({ ...request, path: { number } }),
    getItemId: (person) => person.id,
  };
}

/** The register gives an officer's appointments no IDs. */
export function getAppointmentKey(appointment: Appointment): string {
  return [
    appointment.company_number,
    appointment.role.key,
    appointment.appointed_on,
    appointment.resigned_on,
  ].join();
}

export function defineAppointments(officerId: string): PagedResource<AppointmentPage> {
  return {
    queryKey: ['officers', officerId],
    fetchPage: (request) =>
      listOfficerAppointments({ ...request, path: { officer_id: officerId } }),
    getItemId: getAppointmentKey,
  };
}

export function defineSearch(text: string): PagedResource<SearchPage> {
  return {
    queryKey: [SEARCH_SCOPE, text],
    fetchPage: ({ query, signal }) => searchCompanies({ query: { ...query, q: text }, signal }),
    getItemId: (company) => company.number,
  };
}

function hasResults({ state }: Query): boolean {
  const data = state.data as InfiniteData<SearchPage> | undefined;
  return data?.pages.some((page) => page.items.length > 0) ?? false;
}

/** Returns the text of the most recent search that has results on the device. */
export function findLastSavedSearch(queryClient: QueryClient): string | undefined {
  const [latest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: [SEARCH_SCOPE], predicate: hasResults })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return latest && String(latest.queryKey[1]);
}

export function findSavedFiling(
  queryClient: QueryClient,
  number: string,
  filingId: string,
): Filing | undefined {
  return queryClient
    .getQueriesData<InfiniteData<FilingPage>>({ queryKey: getCompanyKey(number, 'filings') })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((filing) => filing.id === filingId);
}

export function buildFilingDocumentUrl(number: string, filingId: string): string {
  return buildApiUrl(
    `/companies/${encodeURIComponent(number)}/filings/${encodeURIComponent(filingId)}/document`,
  );
}

export function findSavedProfile(
  queryClient: QueryClient,
  number: string,
): CompanyProfile | undefined {
  return queryClient.getQueryData(defineProfile(number).queryKey);
}
