import type { AxiosError } from 'axios';

import type { ErrorResponse } from './types';

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly invalidFields: readonly string[] = []
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** The code of a response without an `ErrorResponse` body, such as a proxy's error page. */
const UNKNOWN_CODE = 'unknown';

export function toApiError({ response, message }: AxiosError<Partial<ErrorResponse>>): ApiError {
  if (!response) return new ApiError(null, 'unreachable', message);
  const { status, data } = response;
  const invalidFields = Object.keys(data?.fields ?? {});
  return new ApiError(status, data?.code ?? UNKNOWN_CODE, data?.message ?? message, invalidFields);
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** True when the server refused the request's content, so that repeating it cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? (error.status ?? 0) : 0;
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

export function isProxyError({ code }: ApiError): boolean {
  return code === UNKNOWN_CODE;
}
