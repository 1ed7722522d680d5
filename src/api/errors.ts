import { isAxiosError } from 'axios';
import * as v from 'valibot';

import type { ErrorBody } from '@/api/generated';

const errorBodySchema = v.object({
  code: v.string(),
  message: v.string(),
  field_errors: v.record(v.string(), v.string()),
}) satisfies v.GenericSchema<ErrorBody>;

const OFFLINE_ERROR: ErrorBody = {
  code: 'offline',
  message: "Can't reach Duly. Check your connection and try again.",
  field_errors: {},
};
const UNEXPECTED_ERROR: ErrorBody = {
  code: 'unexpected',
  message: 'Something went wrong. Try again.',
  field_errors: {},
};

/** A failed request. `message` is fit for users, and `status` is null when no reply arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  readonly status: number | null;

  constructor(body: ErrorBody, status: number | null) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = body.field_errors;
    this.status = status;
  }

  get isOffline(): boolean {
    return this.code === OFFLINE_ERROR.code;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(OFFLINE_ERROR, null);
}

/** Builds the error for a reply. A body of another shape, such as a proxy's page, is not shown. */
export function parseApiError(body: unknown, status: number): ApiError {
  return new ApiError(v.is(errorBodySchema, body) ? body : UNEXPECTED_ERROR, status);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError(UNEXPECTED_ERROR, null);
  if (!error.response) return createOfflineError();
  return parseApiError(error.response.data, error.response.status);
}
