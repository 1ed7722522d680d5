import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

import { CACHE_MAX_BYTES, createPersistOptions, serializeCache } from '@/api/device-cache';

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: false } } });
}

function storeQuery(client: QueryClient, name: string, data: unknown, updatedAt = Date.now()) {
  client.setQueryDefaults([name], { meta: { persist: true } });
  client.setQueryData([name], data, { updatedAt });
}

function serializeClient(client: QueryClient) {
  const clientState = dehydrate(client, createPersistOptions().dehydrateOptions);
  return serializeCache({ buster: '', timestamp: 0, clientState });
}

function restartClient(client: QueryClient) {
  const restored = createClient();
  hydrate(restored, JSON.parse(serializeClient(client)).clientState);
  return restored;
}

function createOverfilledClient() {
  const client = createClient();
  for (let index = 1; index <= 30; index++) {
    storeQuery(client, `company-${index}`, '€'.repeat(50_000), index);
  }
  return client;
}

it('stays within the byte limit with multi-byte text', () => {
  const byteCount = Buffer.byteLength(serializeClient(createOverfilledClient()));

  expect(byteCount).toBeLessThanOrEqual(CACHE_MAX_BYTES);
});

it('evicts the oldest queries first', () => {
  const restored = restartClient(createOverfilledClient());

  expect(restored.getQueryData(['company-30'])).toBeDefined();
  expect(restored.getQueryData(['company-1'])).toBeUndefined();
});

it('omits a query that does not ask to be stored', () => {
  const client = createClient();
  client.setQueryData(['order'], { name: 'Sam Okafor' });

  expect(serializeClient(client)).not.toContain('Okafor');
});

it('keeps the leading pages of a long list', () => {
  const client = createClient();
  const pageParams = [1, 2, 3, 4, 5];
  storeQuery(client, 'filings', { pages: pageParams.map(() => 'x'.repeat(120_000)), pageParams });

  expect(restartClient(client).getQueryData(['filings'])).toMatchObject({ pageParams: [1, 2] });
});

it('keeps the last good data after a failed refetch', async () => {
  const client = createClient();
  storeQuery(client, 'profile', 'saved');

  await client.prefetchQuery({ queryKey: ['profile'], queryFn: () => Promise.reject(new Error()) });

  expect(restartClient(client).getQueryState(['profile'])).toMatchObject({
    data: 'saved',
    status: 'success',
  });
});
