import { create, isAxiosError, isCancel } from 'axios';

import { toApiError } from '@/api/errors';
import { client } from '@/api/generated/client.gen';

const REQUEST_TIMEOUT_MS = 20_000;

interface ApiSession {
  token: string;
  onUnauthorized: () => void;
}

let apiUrl = '';
let session: ApiSession | null = null;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.request.use((request) => {
  if (session) request.headers.setAuthorization(`Bearer ${session.token}`);
  return request;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error)) throw error;
  if (session && isAxiosError(error) && error.response?.status === 401) {
    // A late reply to an earlier session's request must not end the current session.
    const isCurrentToken = error.config?.headers.Authorization === `Bearer ${session.token}`;
    if (isCurrentToken) session.onUnauthorized();
  }
  throw toApiError(error);
});

export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/$/, '');
  client.setConfig({ axios: httpClient, baseURL: apiUrl });
}

export function setApiSession(nextSession: ApiSession | null): void {
  session = nextSession;
}

/** Returns the absolute URL of `path`, for connections that do not go through axios. */
export function buildApiUrl(path: string): string {
  return `${apiUrl}${path}`;
}

export async function readData<Data>(response: Promise<{ data: Data }>): Promise<Data> {
  return (await response).data;
}
