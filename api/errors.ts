import type { ErrorCode, ErrorResponse } from '@/types/api';

/** The server answered with one of its error codes. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, { code, detail }: ErrorResponse) {
    super(`${status} ${code}: ${detail}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

/** No response came from the API: the request failed, or a proxy or captive portal answered. */
export class ServerUnreachableError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ServerUnreachableError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** An id with a slash matches no route of the API, which answers `not_found`. */
export function isCaseNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'case_not_found', 'not_found');
}

/** Whether the same request can succeed when it is repeated at once. */
export function isTransientError(error: unknown): boolean {
  // After `session_expired` the request is repeated without the token.
  return !(error instanceof ApiError) || error.status >= 500 || error.code === 'session_expired';
}
