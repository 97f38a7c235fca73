import { z } from 'zod';

export const AUTO_LANGUAGE = 'auto';

/** The form of a BCP-47 tag. Whether the language is supported is checked separately. */
export const languageCodeSchema = z
  .string()
  .max(35)
  .regex(/^[A-Za-z]{2,3}(-[A-Za-z0-9]{2,8})*$/, 'must be a BCP-47 language tag');

export const languageChoiceSchema = z.union([z.literal(AUTO_LANGUAGE), languageCodeSchema]);
