import {
  buildCompanyRoutes,
  buildFiling,
  buildFilingPage,
  COMPANY_NUMBER,
  COMPANY_ROUTE,
} from '@test/companies';
import { NO_CONNECTION, type FakeRequest } from '@test/fake-api';
import { pressButton } from '@test/press-button';
import { advanceTime, renderApp } from '@test/render-app';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { REGISTER_STALE_TIME_MS } from '@/api/paged-resource';

const FILINGS_ROUTE = `${COMPANY_ROUTE}/filings`;
const FILINGS_URL = `/company/${COMPANY_NUMBER}?section=filings` as const;

/** Serves two pages of one filing each, after 100 ms. A null description fails the request. */
function serveFilings(descriptions: (string | null)[]) {
  return async ({ query }: FakeRequest) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    const description = descriptions[Number(query.page) - 1];
    if (!description) return NO_CONNECTION;
    return {
      ...buildFilingPage([buildFiling({ id: description, description })]),
      next_page: query.page === '1' ? 2 : null,
    };
  };
}

async function settleRequests() {
  for (let step = 0; step < 12; step++) await advanceTime(60);
}

async function renderWithFailedSecondPage() {
  const { api } = await renderApp({
    routes: { ...buildCompanyRoutes(), [FILINGS_ROUTE]: serveFilings(['First', null]) },
  });
  act(() => router.push(FILINGS_URL));
  await settleRequests();
  return api;
}

it('does not repeat the request for a page that failed', async () => {
  const api = await renderWithFailedSecondPage();
  expect(api.getRequests(FILINGS_ROUTE).map(({ query }) => query.page)).toEqual(['1', '2']);
});

it('loads a page that failed on Retry', async () => {
  const api = await renderWithFailedSecondPage();
  api.routes[FILINGS_ROUTE] = serveFilings(['First', 'Second']);
  await pressButton('Retry');
  await settleRequests();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('updates a stale first page before it appends the next', async () => {
  const api = await renderWithFailedSecondPage();
  act(() => router.back());
  await advanceTime(REGISTER_STALE_TIME_MS);
  api.routes[FILINGS_ROUTE] = serveFilings(['Newly filed', 'First']);
  act(() => router.push(FILINGS_URL));
  await settleRequests();
  expect(screen.getByText('Newly filed')).toBeOnTheScreen();
});
