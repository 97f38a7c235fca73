import { ERROR_STATUS_CODES, type ErrorCode } from '@sayline/contracts';
import { ZodError } from 'zod';

export type ApiErrorCode =
  ErrorCode | 'offline' | 'timeout' | 'invalid_response' | 'recording_in_progress';

/** A failed request, or an action that the app refuses before it makes the request. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** With `byte_count_mismatch`: the number of audio bytes that the server has. */
  readonly byteCount: number | undefined;

  constructor(code: ApiErrorCode, byteCount?: number) {
    super(`Request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.byteCount = byteCount;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  if (error instanceof ApiError) {
    return error.code;
  }
  return error instanceof ZodError ? 'invalid_request' : 'internal_error';
}

function isServerErrorCode(code: ApiErrorCode): code is ErrorCode {
  return code in ERROR_STATUS_CODES;
}

/** The code of a response that the same request would get again; null when a retry can succeed. */
export function getRefusalCode(error: unknown): ErrorCode | null {
  if (!(error instanceof ApiError) || !isServerErrorCode(error.code)) {
    return null;
  }
  const statusCode = ERROR_STATUS_CODES[error.code];
  return statusCode === 401 || statusCode === 429 || statusCode >= 500 ? null : error.code;
}
