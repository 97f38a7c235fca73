import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_id_token: 401,
  usage_limit_exceeded: 402,
  plan_required: 402,
  forbidden: 403,
  not_found: 404,
  byte_count_mismatch: 409,
  audio_already_complete: 409,
  audio_not_ready: 409,
  transcript_not_ready: 409,
  transcript_revision_mismatch: 409,
  count_limit_exceeded: 409,
  seat_limit_reached: 409,
  already_team_member: 409,
  receipt_bound_to_other_account: 409,
  note_deleted: 410,
  request_too_large: 413,
  audio_too_large: 413,
  untranscribed_audio_limit_exceeded: 413,
  unsupported_media_type: 415,
  audio_empty: 422,
  audio_unsupported: 422,
  audio_damaged: 422,
  audio_too_long: 422,
  transcript_empty: 422,
  language_unsupported: 422,
  same_language: 422,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  recognizer_unavailable: 503,
  model_unavailable: 503,
  store_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]);

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  /** With `byte_count_mismatch`: the number of audio bytes that the server has. */
  byteCount: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
