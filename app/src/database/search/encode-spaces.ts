const SPACE_CODE_COUNT = 16;

/**
 * Replaces each space of a folded text with a control character that its two neighbours determine.
 * Folding removes control characters, so a query without outer spaces has the same matches at the
 * same offsets when both sides are encoded.
 *
 * A phrase lookup reads every position of each of its trigrams. Encoding divides the most frequent
 * ones, such as " th" and "he ", into SPACE_CODE_COUNT trigrams, of which the lookup reads one.
 * Search documents are stored encoded, so a change here needs a migration that queues them again.
 */
export function encodeSpaces(foldedText: string): string {
  return foldedText.replace(/ /g, (_space, offset: number) => {
    const previous = foldedText.codePointAt(offset - 1) ?? 0;
    const next = foldedText.codePointAt(offset + 1) ?? 0;
    return String.fromCharCode(1 + ((previous + next) % SPACE_CODE_COUNT));
  });
}
