import {
  buildCompanyRoutes,
  buildCompanySummary,
  buildSearchPage,
  COMPANY_NUMBER,
} from '@test/companies';
import { ErrorReply, NO_CONNECTION } from '@test/fake-api';
import { advanceTime, renderApp } from '@test/render-app';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

const SEARCH_ROUTE = 'GET /companies';
const ACME_RESULTS = buildSearchPage([buildCompanySummary()]);

async function typeText(text: string, waitMs = 400) {
  fireEvent.changeText(screen.getByLabelText('Search by name or company number'), text);
  await advanceTime(waitMs);
}

async function searchFor(text: string) {
  await typeText(text);
  await advanceTime(50);
}

async function renderWithRecentCompany() {
  await renderApp({ routes: buildCompanyRoutes() });
  act(() => router.push(`/company/${COMPANY_NUMBER}`));
  await advanceTime(50);
  act(() => router.back());
  await advanceTime(50);
}

it('prompts for a name or number while the field is empty', async () => {
  await renderApp();
  expect(await screen.findByText('Search by name or company number')).toBeOnTheScreen();
});

it('shows the name, number, date, town and status of a result', async () => {
  await renderApp({ routes: { [SEARCH_ROUTE]: ACME_RESULTS } });
  await searchFor('acme');
  for (const text of ['ACME JOINERY LIMITED', '08412207 · 21 Feb 2013', 'Leeds', 'Active']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('sends no request for one character', async () => {
  const { api } = await renderApp();
  await searchFor('a ');
  expect(api.getRequests(SEARCH_ROUTE)).toEqual([]);
});

it('sends one request, 400 ms after the last keystroke', async () => {
  const { api } = await renderApp({ routes: { [SEARCH_ROUTE]: ACME_RESULTS } });
  await typeText('ac', 399);
  await typeText('acme', 399);
  expect(api.getRequests(SEARCH_ROUTE)).toEqual([]);
  await advanceTime(1);
  await advanceTime(50);
  expect(api.getRequests(SEARCH_ROUTE).map(({ query }) => query.q)).toEqual(['acme']);
});

it.each(['Reed & Marsh', 'A+B', '24/7 Glass', 'No #1', '100% Oak'])(
  'sends %s unchanged',
  async (text) => {
    const { api } = await renderApp({ routes: { [SEARCH_ROUTE]: ACME_RESULTS } });
    await searchFor(text);
    expect(api.getRequests(SEARCH_ROUTE)[0]?.query.q).toBe(text);
  },
);

it('keeps the later results when an earlier reply arrives last', async () => {
  const ternResults = buildSearchPage([buildCompanySummary({ name: 'TERN BAKERY LTD' })]);
  await renderApp({
    routes: {
      [SEARCH_ROUTE]: ({ query }) =>
        query.q === 'tern'
          ? ternResults
          : new Promise((resolve) => setTimeout(resolve, 3000, ACME_RESULTS)),
    },
  });
  await searchFor('acme');
  await searchFor('tern');
  await advanceTime(3000);
  expect(screen.getByText('TERN BAKERY LTD')).toBeOnTheScreen();
  expect(screen.queryByText('ACME JOINERY LIMITED')).toBeNull();
});

it('says when no companies match', async () => {
  await renderApp({ routes: { [SEARCH_ROUTE]: buildSearchPage([]) } });
  await searchFor('zzz');
  expect(screen.getByText('No companies match')).toBeOnTheScreen();
});

it('keeps its rows and suggests a narrower search when the register serves no more', async () => {
  await renderApp({
    routes: { [SEARCH_ROUTE]: { ...ACME_RESULTS, total_count: 5000, is_truncated: true } },
  });
  await searchFor('acme');
  expect(screen.getByText('ACME JOINERY LIMITED')).toBeOnTheScreen();
  expect(screen.getByText(/narrow your search/)).toBeOnTheScreen();
});

it('shows results after Retry when the register was busy', async () => {
  const { api } = await renderApp({
    routes: { [SEARCH_ROUTE]: new ErrorReply(429, 'rate_limited', 'Busy, try again') },
  });
  await searchFor('acme');
  expect(screen.getByText('Busy, try again')).toBeOnTheScreen();
  api.routes[SEARCH_ROUTE] = ACME_RESULTS;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('ACME JOINERY LIMITED')).toBeOnTheScreen();
});

it('shows the last results under their own name when a new search has no connection', async () => {
  const { api } = await renderApp({ routes: { [SEARCH_ROUTE]: ACME_RESULTS } });
  await searchFor('acme');
  api.routes[SEARCH_ROUTE] = NO_CONNECTION;
  await searchFor('tern');
  expect(screen.getByText('ACME JOINERY LIMITED')).toBeOnTheScreen();
  expect(screen.getByText(/Showing results for “acme” saved/)).toBeOnTheScreen();
});

it('never says that no companies match a search that could not run', async () => {
  const { api } = await renderApp({ routes: { [SEARCH_ROUTE]: buildSearchPage([]) } });
  await searchFor('zzz');
  api.routes[SEARCH_ROUTE] = NO_CONNECTION;
  await searchFor('tern');
  expect(screen.getByText("Couldn't search the register")).toBeOnTheScreen();
});

it('lists a company that was viewed', async () => {
  await renderWithRecentCompany();
  expect(await screen.findByText('08412207 · Leeds')).toBeOnTheScreen();
});

it('restores the recently viewed companies on Undo', async () => {
  await renderWithRecentCompany();
  fireEvent.press(await screen.findByRole('button', { name: 'Clear recently viewed' }));
  await advanceTime(50);
  expect(screen.queryByText('08412207 · Leeds')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(await screen.findByText('08412207 · Leeds')).toBeOnTheScreen();
});
