import {
  MAX_VOCABULARY_TERM_COUNT,
  normalizeText,
  removeDuplicateNames,
  vocabularyTermSchema,
} from '@sayline/contracts';

// Latin, Arabic and CJK commas, semicolons, tabs and line breaks.
const TERM_SEPARATOR = /[,;\t\n\r\u2028،，、；]/;

type AddTermsError = 'tooLong' | 'tooMany' | 'duplicate';

/** Returns `vocabulary` followed by the terms in `text` that it does not have yet. */
export function addTerms(
  vocabulary: string[],
  text: string,
): { vocabulary: string[] } | { error: AddTermsError } {
  const typedTerms = text.split(TERM_SEPARATOR).map(normalizeText).filter(Boolean);
  if (typedTerms.some(term => !vocabularyTermSchema.safeParse(term).success)) {
    return { error: 'tooLong' };
  }
  const terms = removeDuplicateNames([...vocabulary, ...typedTerms]);
  if (terms.length > MAX_VOCABULARY_TERM_COUNT) {
    return { error: 'tooMany' };
  }
  if (typedTerms.length > 0 && terms.length === vocabulary.length) {
    return { error: 'duplicate' };
  }
  return { vocabulary: terms };
}
