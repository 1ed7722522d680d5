import { QueryClient } from '@tanstack/react-query';

import type { ApiError } from '@/api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** `persist` stores the query unencrypted on the device: never orders, people or chat. */
    queryMeta: { persist?: boolean };
  }
}

/** The first element of every query key that holds the signed-in user's data. */
export const ACCOUNT_SCOPE = 'account';

export const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests fail at once while offline instead of pausing, so that screens can say so.
      // The server has already retried the register, and every error view offers Retry.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        gcTime: CACHE_MAX_AGE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
