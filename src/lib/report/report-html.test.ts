import {
  buildCharge,
  buildChargePage,
  buildControllingPerson,
  buildControlPage,
  buildFiling,
  buildFilingPage,
  buildInsolvencyCase,
  buildOfficer,
  buildOfficerPage,
  buildPage,
  buildProfile,
  buildRiskIndicator,
  buildRiskReport,
} from '@test/companies';

import { buildReportHtml } from '@/lib/report/report-html';

const MARKUP = '"><B>OAK</B> & ASH LTD';

it('holds the profile and only the given sections', () => {
  const html = buildReportHtml({
    profile: buildProfile(),
    officers: buildOfficerPage([buildOfficer()]),
  });
  expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual(['Profile', 'Officers']);
});

it('is dated by its oldest data', () => {
  const officers = { ...buildOfficerPage([]), retrieved_at: '2027-01-09T18:05:00' };
  expect(buildReportHtml({ profile: buildProfile(), officers })).toContain(
    'Data from the UK companies register, retrieved 9 Jan 2027, 18:05',
  );
});

it('escapes the text of every section', () => {
  const html = buildReportHtml({
    profile: buildProfile({
      name: MARKUP,
      previous_names: [{ name: MARKUP, effective_from: null, ceased_on: null }],
    }),
    checks: buildRiskReport({ items: [buildRiskIndicator({ detail: MARKUP })] }),
    control: buildControlPage([buildControllingPerson({ name: MARKUP })]),
    officers: buildOfficerPage([buildOfficer({ name: MARKUP })]),
    filings: buildFilingPage([buildFiling({ description: MARKUP })]),
    charges: buildChargePage([buildCharge({ persons_entitled: [MARKUP] })]),
    insolvency: buildPage([buildInsolvencyCase({ type: { key: 'other', label: MARKUP } })]),
  });
  expect(html).not.toContain('<B>');
  expect(html.split('&quot;&gt;&lt;B&gt;OAK&lt;/B&gt; &amp; ASH LTD')).toHaveLength(10);
});

it('says when a section is cut short', () => {
  const filings = { ...buildFilingPage(Array(500).fill(buildFiling())), total_count: 8371 };
  expect(buildReportHtml({ profile: buildProfile(), filings })).toContain('500 of 8,371');
});

it('says "None on record" for an empty section', () => {
  expect(buildReportHtml({ profile: buildProfile(), insolvency: buildPage([]) })).toContain(
    'None on record',
  );
});

it('does not say "None on record" when another registrar keeps the records', () => {
  const html = buildReportHtml({
    profile: buildProfile({ has_partial_data: true }),
    charges: buildChargePage([]),
  });
  expect(html).toContain('Not held by the register');
  expect(html).not.toContain('None on record');
});

it('does not say "None on record" for an insolvency whose cases are missing', () => {
  const profile = buildProfile({ has_insolvency_history: true });
  expect(buildReportHtml({ profile, insolvency: buildPage([]) })).toContain(
    'Insolvency recorded, without case details',
  );
});
