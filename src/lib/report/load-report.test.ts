import { QueryClient } from '@tanstack/react-query';
import {
  buildCompanyRoutes,
  buildFiling,
  buildFilingPage,
  COMPANY_NUMBER,
  COMPANY_ROUTE,
} from '@test/companies';
import { ErrorReply, installFakeApi, NO_CONNECTION, type FakeRequest } from '@test/fake-api';

import { setApiUrl } from '@/api/client';
import { defineFilings } from '@/api/companies';
import { loadLeadingPages } from '@/api/paged-resource';
import { loadReport } from '@/lib/report/load-report';

const FILINGS_ROUTE = `${COMPANY_ROUTE}/filings`;

function serveFilings(totalCount: number) {
  const filings = Array.from({ length: totalCount }, (_, index) =>
    buildFiling({ id: `tx-${index}` }),
  );
  return ({ query }: FakeRequest) => {
    const page = Number(query.page);
    return {
      ...buildFilingPage(filings.slice((page - 1) * 100, page * 100)),
      total_count: totalCount,
      next_page: page * 100 < totalCount ? page + 1 : null,
    };
  };
}

function createFixture(filingCount: number) {
  setApiUrl('https://api.duly.test');
  const api = installFakeApi({
    ...buildCompanyRoutes(),
    [FILINGS_ROUTE]: serveFilings(filingCount),
  });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  async function disconnect() {
    await queryClient.invalidateQueries();
    for (const route of Object.keys(api.routes)) api.routes[route] = NO_CONNECTION;
  }
  return { api, queryClient, disconnect };
}

it('loads the pages that were not scrolled to', async () => {
  const { queryClient } = createFixture(130);
  await loadLeadingPages(queryClient, defineFilings(COMPANY_NUMBER), 1);
  const { filings } = await loadReport(queryClient, COMPANY_NUMBER, ['filings']);
  expect(filings?.items).toHaveLength(130);
});

it('stops at 500 items', async () => {
  const { api, queryClient } = createFixture(8371);
  const { filings } = await loadReport(queryClient, COMPANY_NUMBER, ['filings']);
  expect(filings?.items).toHaveLength(500);
  expect(api.getRequests(FILINGS_ROUTE)).toHaveLength(5);
});

it('uses saved sections without a connection', async () => {
  const { queryClient, disconnect } = createFixture(130);
  const onlineData = await loadReport(queryClient, COMPANY_NUMBER, ['checks', 'filings']);
  await disconnect();
  expect(await loadReport(queryClient, COMPANY_NUMBER, ['checks', 'filings'])).toEqual(onlineData);
});

it('is blocked without a connection by a section that is only partly saved', async () => {
  const { queryClient, disconnect } = createFixture(130);
  await loadReport(queryClient, COMPANY_NUMBER, ['officers']);
  await loadLeadingPages(queryClient, defineFilings(COMPANY_NUMBER), 1);
  await disconnect();
  await expect(loadReport(queryClient, COMPANY_NUMBER, ['officers', 'filings'])).rejects.toThrow(
    'Not saved in full on this device: Filings.',
  );
});

it('is blocked by a section that the register fails to return', async () => {
  const { api, queryClient } = createFixture(1);
  api.routes[`${COMPANY_ROUTE}/charges`] = new ErrorReply(429, 'rate_limited', 'Busy, try again');
  await expect(loadReport(queryClient, COMPANY_NUMBER, ['charges'])).rejects.toThrow(
    "Couldn't load: Charges. Busy, try again",
  );
});

it('lists once a row that two pages both hold', async () => {
  const { api, queryClient } = createFixture(0);
  api.routes[FILINGS_ROUTE] = ({ query }) => ({
    ...buildFilingPage([buildFiling()]),
    next_page: query.page === '1' ? 2 : null,
  });
  const { filings } = await loadReport(queryClient, COMPANY_NUMBER, ['filings']);
  expect(filings?.items).toHaveLength(1);
});
