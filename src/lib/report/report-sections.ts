import type {
  ChargePage,
  CompanyProfile,
  ControlPage,
  FilingPage,
  InsolvencyPage,
  OfficerPage,
  RiskIndicator,
  RiskReport,
} from '@/api/generated';
import type { Page } from '@/api/paged-resource';
import {
  describeControlPeriod,
  describeDeadline,
  describeLastPeriod,
  describeNamePeriod,
  describePersonsEntitled,
  describePractitioner,
  describeSicCode,
  getCreationLabel,
  listChargeDates,
  listControlNotes,
  listTenureDates,
  NO_ADDRESS,
  SEVERITY_TONES,
  SOLVENT_CASE_NOTE,
  summarizeCharges,
  summarizeFilings,
  summarizeOfficers,
} from '@/lib/company-text';
import { EMPTY_SECTION_TITLES, type EmptyReason } from '@/lib/empty-section';
import { formatCount, formatDate, joinDetails } from '@/lib/format';
import { sortCurrentFirst } from '@/lib/grouped-rows';
import { html, type Markup } from '@/lib/report/html';
import {
  buildBadge,
  buildNote,
  buildRow,
  buildSection,
  describeTruncation,
} from '@/lib/report/report-blocks';
import { REPORT_SECTION_TITLES as TITLES } from '@/lib/report/report-data';

const SEVERITY_LABELS: Record<RiskIndicator['severity'], string> = {
  critical: 'Serious',
  warning: 'Warning',
  not_checked: 'Not checked',
  notice: 'Note',
  clear: 'Nothing found',
};

interface ListSection {
  title: string;
  page: Page;
  summary: string;
  rows: Markup[];
  emptyReason: EmptyReason;
}

function buildListSection({ title, page, summary, rows, emptyReason }: ListSection): Markup {
  if (rows.length === 0)
    return buildSection(title, '', [buildNote(EMPTY_SECTION_TITLES[emptyReason])]);
  return buildSection(title, joinDetails([summary, describeTruncation(page)]), rows);
}

export function buildProfileSection(profile: CompanyProfile): Markup {
  const { accounts_deadline: accounts, confirmation_statement_deadline: statement } = profile;
  return buildSection('Profile', '', [
    buildRow('Registered office', profile.registered_office?.address ?? NO_ADDRESS),
    profile.incorporated_on &&
      buildRow(getCreationLabel(profile), formatDate(profile.incorporated_on)),
    profile.ceased_on && buildRow('Closed', formatDate(profile.ceased_on)),
    profile.sic_codes.map((sicCode) => buildRow('Nature of business', describeSicCode(sicCode))),
    accounts &&
      buildRow('Next accounts', describeDeadline(accounts), [describeLastPeriod(accounts)]),
    statement &&
      buildRow('Confirmation statement', describeDeadline(statement), [
        describeLastPeriod(statement),
      ]),
    profile.previous_names.map((previous) =>
      buildRow('Previous name', previous.name, [describeNamePeriod(previous)]),
    ),
  ]);
}

export function buildChecksSection(report: RiskReport): Markup {
  const rows = report.items.map(({ severity, title, detail }) =>
    buildRow(buildBadge(SEVERITY_LABELS[severity], SEVERITY_TONES[severity]), title, [detail]),
  );
  const note = [report.summary, report.coverage_note].filter(Boolean).join(' ');
  return buildSection(TITLES.checks, '', [...rows, buildNote(note)]);
}

export function buildControlSection(page: ControlPage, emptyReason: EmptyReason): Markup {
  const personRows = sortCurrentFirst(page.items).map((person) =>
    buildRow(
      describeControlPeriod(person),
      html`${person.name} ${person.is_sanctioned && buildBadge('Sanctioned', 'error')}`,
      [
        person.company_number && `Company number ${person.company_number}`,
        ...person.natures_of_control,
      ],
    ),
  );
  const rows = [...personRows, ...listControlNotes(page).map(buildNote)];
  return buildListSection({ title: TITLES.control, page, summary: '', rows, emptyReason });
}

export function buildOfficersSection(page: OfficerPage, emptyReason: EmptyReason): Markup {
  const rows = sortCurrentFirst(page.items).map((officer) =>
    buildRow(
      buildBadge(
        officer.is_current ? 'Current' : 'Former',
        officer.is_current ? 'accent' : 'neutral',
      ),
      officer.name,
      [joinDetails([officer.role.label, ...listTenureDates(officer)])],
    ),
  );
  return buildListSection({
    title: TITLES.officers,
    page,
    summary: summarizeOfficers(page),
    rows,
    emptyReason,
  });
}

export function buildChargesSection(page: ChargePage, emptyReason: EmptyReason): Markup {
  const rows = page.items.map((charge) =>
    buildRow(buildBadge(charge.status.label, charge.status.tone), describePersonsEntitled(charge), [
      joinDetails([charge.title, ...listChargeDates(charge)]),
      charge.particulars,
    ]),
  );
  return buildListSection({
    title: TITLES.charges,
    page,
    summary: summarizeCharges(page),
    rows,
    emptyReason,
  });
}

export function buildInsolvencySection(page: InsolvencyPage, emptyReason: EmptyReason): Markup {
  const rows = page.items.flatMap(
    ({ type, is_solvent: isSolvent, dates, practitioners }, index) => [
      buildRow(buildBadge(`Case ${index + 1}`, isSolvent ? 'accent' : 'error'), type.label, [
        isSolvent && SOLVENT_CASE_NOTE,
        ...dates.map(({ label, date }) => `${label}: ${formatDate(date)}`),
      ]),
      ...practitioners.map((practitioner) =>
        buildRow(`Named in case ${index + 1}`, practitioner.name, [
          describePractitioner(practitioner),
          practitioner.address,
        ]),
      ),
    ],
  );
  return buildListSection({
    title: TITLES.insolvency,
    page,
    summary: formatCount(page.total_count, 'case'),
    rows,
    emptyReason,
  });
}

export function buildFilingsSection(page: FilingPage, emptyReason: EmptyReason): Markup {
  const rows = page.items.map((filing) =>
    buildRow(formatDate(filing.date), filing.description, [
      joinDetails([filing.category.label, filing.form_type]),
      ...filing.details,
    ]),
  );
  return buildListSection({
    title: TITLES.filings,
    page,
    summary: summarizeFilings(page),
    rows,
    emptyReason,
  });
}
