import { z } from 'zod';

const MAX_INT32 = 2 ** 31 - 1;

export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true }).refine(
  timestamp => {
    const year = new Date(timestamp).getUTCFullYear();
    return year >= 1970 && year <= 9999;
  },
  { message: 'year must be between 1970 and 9999' },
);

export const countSchema = z.int().min(0).max(MAX_INT32);

/** A non-negative integer in a path or query string. */
export const countParameterSchema = z.coerce.number<number>().int().min(0).max(MAX_INT32);

export const fractionSchema = z.number().min(0).max(1);

/**
 * When the user made an edit; the time of arrival when omitted. Of two edits to one field, the
 * later one wins whichever arrives first.
 */
export const editedAtSchema = timestampSchema.optional();
