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
  describeEmptySection,
  describeLastPeriod,
  describeNamePeriod,
  describePersonsEntitled,
  describePractitioner,
  describeSicCode,
  listChargeDates,
  listControlNotes,
  listTenureDates,
  SEVERITY_TONES,
  SOLVENT_CASE_NOTE,
  summarizeCharges,
  summarizeFilings,
  summarizeOfficers,
} from '@/lib/company-text';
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
  isHeldElsewhere: boolean;
}

function buildListSection({ title, page, summary, rows, isHeldElsewhere }: ListSection): Markup {
  if (rows.length === 0)
    return buildSection(title, '', [buildNote(describeEmptySection(isHeldElsewhere))]);
  return buildSection(title, joinDetails([summary, describeTruncation(page)]), rows);
}

export function buildProfileSection(profile: CompanyProfile): Markup {
  const { accounts_deadline: accounts, confirmation_statement_deadline: statement } = profile;
  return buildSection('Profile', '', [
    buildRow(
      'Registered office',
      profile.registered_office?.address ?? 'No address on the register',
    ),
    profile.incorporated_on && buildRow('Incorporated', formatDate(profile.incorporated_on)),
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

export function buildControlSection(page: ControlPage, isHeldElsewhere: boolean): Markup {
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
  return buildListSection({ title: TITLES.control, page, summary: '', rows, isHeldElsewhere });
}

export function buildOfficersSection(page: OfficerPage, isHeldElsewhere: boolean): Markup {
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
    isHeldElsewhere,
  });
}

export function buildChargesSection(page: ChargePage, isHeldElsewhere: boolean): Markup {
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
    isHeldElsewhere,
  });
}

export function buildInsolvencySection(page: InsolvencyPage, isHeldElsewhere: boolean): Markup {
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
    isHeldElsewhere,
  });
}

export function buildFilingsSection(page: FilingPage, isHeldElsewhere: boolean): Markup {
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
    isHeldElsewhere: isHeldElsewhere || !page.is_history_available,
  });
}
