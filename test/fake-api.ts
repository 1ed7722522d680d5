import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/api/client';

export const API_URL = 'https://api.duly.test';

export interface FakeRequest {
  /** The method and path, as in `GET /watches`. */
  route: string;
  query: Record<string, string>;
  body: any;
  headers: InternalAxiosRequestConfig['headers'];
}

/** JSON to answer with, or a function that returns it. */
export type FakeRoutes = Record<string, object | null | ((request: FakeRequest) => unknown)>;

export class ErrorReply {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly message: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {}
}

/** The reply of a request that never reaches the server. A route that is not listed gets it. */
export const NO_CONNECTION = {};

/** Answers the app's HTTP requests from `routes`, which a test may change at any time. */
export function installFakeApi(routes: FakeRoutes) {
  const requests: FakeRequest[] = [];

  httpClient.defaults.adapter = async (config) => {
    const url = new URL(config.url!, API_URL);
    const request = {
      route: `${config.method!.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
    };
    requests.push(request);

    const handler = request.route in routes ? routes[request.route] : NO_CONNECTION;
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    if (reply === NO_CONNECTION) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const response = { config, headers: {}, statusText: '', status: 200, data: reply };
    if (!(reply instanceof ErrorReply)) return response;
    const data = { code: reply.code, message: reply.message, field_errors: reply.fieldErrors };
    throw new AxiosError('Refused', undefined, config, null, {
      ...response,
      status: reply.status,
      data,
    });
  };

  return {
    routes,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
