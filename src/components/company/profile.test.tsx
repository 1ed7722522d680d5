import {
  buildCharge,
  buildChargePage,
  buildCompanyRoutes,
  buildControllingPerson,
  buildControlPage,
  buildFiling,
  buildFilingPage,
  buildInsolvencyCase,
  buildOfficer,
  buildOfficerPage,
  buildPage,
  buildProfile,
  COMPANY_NUMBER,
  COMPANY_ROUTE,
} from '@test/companies';
import { ErrorReply, NO_CONNECTION, type FakeRoutes } from '@test/fake-api';
import { advanceTime, renderApp } from '@test/render-app';
import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { PullToRefresh } from '@/components/ui/pull-to-refresh';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const UNAVAILABLE = new ErrorReply(503, 'register_unavailable', "The register isn't answering.");

async function renderProfile(section: string, routes: FakeRoutes = {}) {
  const result = await renderApp({
    url: `/company/${COMPANY_NUMBER}?section=${section}`,
    routes: { ...buildCompanyRoutes(), ...routes },
  });
  await advanceTime(50);
  return result;
}

async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(PullToRefresh).props.onRefresh());
  await advanceTime(50);
}

function expectTexts(texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('header', () => {
  it('appears without waiting for the checks', async () => {
    await renderProfile('overview', {
      [`${COMPANY_ROUTE}/risk-indicators`]: () => new Promise(() => undefined),
    });
    expectTexts([
      'ACME JOINERY LIMITED',
      '08412207',
      'Active',
      'Private limited company · Incorporated 21 Feb 2013',
      '14 Foundry Lane, Leeds, LS9 6RG',
      '43320 Joinery installation',
    ]);
  });

  it("does not call an overseas entity's registration its incorporation", async () => {
    const type = { key: 'registered-overseas-entity', label: 'Overseas entity' };
    await renderProfile('overview', { [COMPANY_ROUTE]: buildProfile({ type }) });
    expectTexts(['Overseas entity · Registered in the UK 21 Feb 2013']);
  });

  it('copies the company number', async () => {
    await renderProfile('overview');
    fireEvent.press(screen.getByRole('button', { name: /Copy company number/ }));
    await advanceTime(50);
    expect(setStringAsync).toHaveBeenCalledWith(COMPANY_NUMBER);
  });

  it('is replaced by "Company not found" for an unissued number', async () => {
    await renderProfile('overview', {
      [COMPANY_ROUTE]: new ErrorReply(404, 'company_not_found', 'Company not found'),
    });
    expectTexts(['Company not found']);
  });

  it("dates the server's saved copy when the register is not answering", async () => {
    await renderProfile('overview', {
      [COMPANY_ROUTE]: buildProfile({ is_stale: true, retrieved_at: '2026-12-01T08:30:00' }),
    });
    expectTexts([/Showing details saved on 1 Dec 2026 at 08:30/]);
  });
});

describe('overview', () => {
  it('opens for a link to an unknown section', async () => {
    await renderProfile('unknown');
    expectTexts(['Accounts are overdue']);
  });

  it("opens a check's evidence", async () => {
    const { api } = await renderProfile('overview');
    fireEvent.press(screen.getByText('Accounts are overdue'));
    expect(await screen.findByText('Small company accounts to 28 Feb 2025')).toBeOnTheScreen();
    expect(api.getRequests(`${COMPANY_ROUTE}/filings`).map(({ query }) => query.category)).toEqual([
      'accounts',
    ]);
  });

  it('says "Not checked" when the checks fail to load', async () => {
    await renderProfile('overview', { [`${COMPANY_ROUTE}/risk-indicators`]: UNAVAILABLE });
    expectTexts([/^Not checked/]);
  });

  it('opens the profile of a UK corporate owner', async () => {
    const owner = buildControllingPerson({
      name: 'Acme Holdings Limited',
      company_number: '00431207',
    });
    await renderProfile('overview', {
      [`${COMPANY_ROUTE}/persons-with-significant-control`]: buildControlPage([owner]),
    });
    fireEvent.press(screen.getByText('Acme Holdings Limited'));
    await advanceTime(50);
    expect(screen).toHavePathname('/company/00431207');
  });
});

describe('sections', () => {
  it('lists officers with their role and dates', async () => {
    const officer = buildOfficer({ is_current: false, resigned_on: '2024-05-02' });
    await renderProfile('officers', { [`${COMPANY_ROUTE}/officers`]: buildOfficerPage([officer]) });
    expectTexts([
      '1 former',
      'Priya Nair',
      'Director',
      'Appointed 21 Feb 2013 Resigned 2 May 2024',
    ]);
  });

  it("does not list a dissolved company's last director as current", async () => {
    await renderProfile('officers', {
      [`${COMPANY_ROUTE}/officers`]: buildOfficerPage([buildOfficer({ is_current: false })]),
    });
    expectTexts(['1 former', /Served until the company closed/]);
  });

  it('groups filings by year', async () => {
    const filings = ['2026-02-24', '2025-11-27', '2025-03-06'].map((date) =>
      buildFiling({ id: date, date }),
    );
    await renderProfile('filings', { [`${COMPANY_ROUTE}/filings`]: buildFilingPage(filings) });
    expect(screen.getAllByText(/^\d{4}$/).map((label) => label.props.children)).toEqual([
      '2026',
      '2025',
    ]);
  });

  it('lists charges with their status, date and persons entitled', async () => {
    await renderProfile('charges');
    expectTexts(['Outstanding', 'Created 3 Mar 2025', 'Pennine Mutual Bank PLC']);
  });

  it("shows a charge's particulars only once it is pressed", async () => {
    const particulars = 'A fixed charge over all deposits.';
    await renderProfile('charges', {
      [`${COMPANY_ROUTE}/charges`]: buildChargePage([buildCharge({ particulars })]),
    });
    expect(screen.queryByText(particulars)).toBeNull();
    fireEvent.press(screen.getByText('Show what it covers'));
    expectTexts([particulars]);
  });

  it.each([
    { has_insolvency_history: true },
    { status: { key: 'liquidation', label: 'Liquidation', tone: 'error' as const } },
  ])('does not say "None on record" under Insolvency for a profile with %j', async (facts) => {
    await renderProfile('insolvency', { [COMPANY_ROUTE]: buildProfile(facts) });
    expectTexts(['Insolvency recorded, without case details']);
  });

  it('lists insolvency cases with their type, dates and practitioners', async () => {
    await renderProfile('insolvency', {
      [`${COMPANY_ROUTE}/insolvency`]: buildPage([buildInsolvencyCase()]),
    });
    expectTexts(['Administration', '23 Nov 2026', 'Imogen Hartley']);
  });

  it('offers Retry, and never says "None on record", when a section fails', async () => {
    await renderProfile('charges', { [`${COMPANY_ROUTE}/charges`]: UNAVAILABLE });
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('None on record')).toBeNull();
  });

  it('does not say "None on record" when the register serves no filing history', async () => {
    await renderProfile('filings', {
      [`${COMPANY_ROUTE}/filings`]: { ...buildFilingPage([]), is_history_available: false },
    });
    expectTexts(['Not held by the register']);
  });
});

describe('pull to refresh', () => {
  it('forces a fetch of the profile and the section', async () => {
    const { api } = await renderProfile('officers');
    await pullToRefresh();
    for (const route of [COMPANY_ROUTE, `${COMPANY_ROUTE}/officers`]) {
      expect(api.getRequests(route).map(({ query }) => query.refresh)).toEqual([undefined, 'true']);
    }
  });

  it('keeps the rows and says so when it fails', async () => {
    const { api } = await renderProfile('officers');
    api.routes[`${COMPANY_ROUTE}/officers`] = NO_CONNECTION;
    await pullToRefresh();
    expectTexts(['Priya Nair', /Couldn't update/]);
  });
});
