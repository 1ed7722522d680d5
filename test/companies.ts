import type {
  Charge,
  CompanyProfile,
  CompanySummary,
  ControllingPerson,
  Filing,
  InsolvencyCase,
  Officer,
  RiskIndicator,
  RiskReport,
} from '@/api/generated';

import type { FakeRoutes } from './fake-api';

export const COMPANY_NUMBER = '08412207';
export const COMPANY_ROUTE = `GET /companies/${COMPANY_NUMBER}`;
export const RETRIEVED = { retrieved_at: '2027-01-10T09:41:00', is_stale: false };

const ACTIVE = { key: 'active', label: 'Active', tone: 'success' } as const;

export function buildCompanySummary(overrides: Partial<CompanySummary> = {}): CompanySummary {
  return {
    number: COMPANY_NUMBER,
    name: 'ACME JOINERY LIMITED',
    status: ACTIVE,
    incorporated_on: '2013-02-21',
    town: 'Leeds',
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<CompanyProfile> = {}): CompanyProfile {
  return {
    ...RETRIEVED,
    number: COMPANY_NUMBER,
    name: 'ACME JOINERY LIMITED',
    status: ACTIVE,
    status_key: 'active',
    status_detail_key: '',
    type: { key: 'ltd', label: 'Private limited company' },
    incorporated_on: '2013-02-21',
    ceased_on: null,
    registered_office: {
      address: '14 Foundry Lane, Leeds, LS9 6RG',
      town: 'Leeds',
      is_default: false,
      is_disputed: false,
      is_undeliverable: false,
    },
    sic_codes: [{ code: '43320', title: 'Joinery installation' }],
    previous_names: [],
    has_insolvency_history: false,
    accounts_deadline: null,
    confirmation_statement_deadline: null,
    last_accounts: null,
    has_partial_data: false,
    ...overrides,
  };
}

export function buildOfficer(overrides: Partial<Officer> = {}): Officer {
  return {
    appointment_id: 'appointment-1',
    officer_id: 'officer-1',
    name: 'Priya Nair',
    role: { key: 'director', label: 'Director' },
    is_corporate: false,
    is_current: true,
    appointed_on: '2013-02-21',
    appointed_before: null,
    resigned_on: null,
    nationality: null,
    occupation: null,
    ...overrides,
  };
}

export function buildFiling(overrides: Partial<Filing> = {}): Filing {
  return {
    id: 'tx-1',
    date: '2025-11-27',
    description: 'Small company accounts to 28 Feb 2025',
    details: [],
    category: { key: 'accounts', label: 'Accounts' },
    form_type: 'AA',
    page_count: 11,
    document_id: 'doc-9',
    is_serious: false,
    ...overrides,
  };
}

export function buildCharge(overrides: Partial<Charge> = {}): Charge {
  return {
    id: 'charge-1',
    title: 'A registered charge',
    status: { key: 'outstanding', label: 'Outstanding', tone: 'warning' },
    created_on: '2025-03-03',
    delivered_on: '2025-03-06',
    satisfied_on: null,
    persons_entitled: ['Pennine Mutual Bank PLC'],
    particulars: null,
    ...overrides,
  };
}

export function buildInsolvencyCase(overrides: Partial<InsolvencyCase> = {}): InsolvencyCase {
  return {
    id: '1',
    type: { key: 'in-administration', label: 'Administration' },
    is_solvent: false,
    dates: [
      { key: 'administration-started-on', label: 'Administration started', date: '2026-11-23' },
    ],
    practitioners: [
      {
        name: 'Imogen Hartley',
        role: 'Practitioner',
        address: null,
        appointed_on: null,
        ceased_on: null,
      },
    ],
    ...overrides,
  };
}

export function buildControllingPerson(
  overrides: Partial<ControllingPerson> = {},
): ControllingPerson {
  return {
    id: 'person-1',
    name: 'Mrs Priya Nair',
    is_corporate: false,
    natures_of_control: ['Owns 75% or more of the shares'],
    notified_on: '2016-04-06',
    ceased_on: null,
    is_current: true,
    is_sanctioned: false,
    company_number: null,
    ...overrides,
  };
}

export function buildRiskIndicator(overrides: Partial<RiskIndicator> = {}): RiskIndicator {
  return {
    key: 'accounts_overdue',
    severity: 'critical',
    title: 'Accounts are overdue',
    detail: 'Due 30 Nov 2026, 41 days ago',
    date: '2026-11-30',
    section: 'filings',
    filing_category: 'accounts',
    ...overrides,
  };
}

export function buildRiskReport(overrides: Partial<RiskReport> = {}): RiskReport {
  return {
    ...RETRIEVED,
    items: [buildRiskIndicator()],
    summary: null,
    coverage_note: 'Court judgments and credit history are not covered.',
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[]) {
  return { ...RETRIEVED, items, total_count: items.length, next_page: null as number | null };
}

export function buildSearchPage(items: CompanySummary[]) {
  return { ...buildPage(items), is_truncated: false };
}

export function buildOfficerPage(items: Officer[]) {
  const currentCount = items.filter((officer) => officer.is_current).length;
  return {
    ...buildPage(items),
    current_count: currentCount,
    resigned_count: items.length - currentCount,
  };
}

export function buildFilingPage(items: Filing[]) {
  return { ...buildPage(items), is_history_available: true };
}

export function buildChargePage(items: Charge[]) {
  return { ...buildPage(items), outstanding_count: items.length, satisfied_count: 0 };
}

export function buildControlPage(items: ControllingPerson[]) {
  return { ...buildPage(items), statements: [], has_exemptions: false };
}

/** Answers every request of the profile screen, for a company with charges and no insolvency. */
export function buildCompanyRoutes(): FakeRoutes {
  return {
    [COMPANY_ROUTE]: buildProfile(),
    [`${COMPANY_ROUTE}/risk-indicators`]: buildRiskReport(),
    [`${COMPANY_ROUTE}/persons-with-significant-control`]: buildControlPage([
      buildControllingPerson(),
    ]),
    [`${COMPANY_ROUTE}/officers`]: buildOfficerPage([buildOfficer()]),
    [`${COMPANY_ROUTE}/filings`]: buildFilingPage([buildFiling()]),
    [`${COMPANY_ROUTE}/charges`]: buildChargePage([buildCharge()]),
    [`${COMPANY_ROUTE}/insolvency`]: buildPage([]),
  };
}
