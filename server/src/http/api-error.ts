import type { ErrorCode } from '@sayline/contracts';

/** A refusal that the client receives as `{ code, message }`, with the status of its code. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { byteCount?: number } = {},
  ) {
    super(message);
  }
}
