import { sql } from 'drizzle-orm';
import type { SqlDatabase } from '../local-database';
import type { SearchSnippet, TextRange } from '../types';
import { findRanges } from './fold-text';
import { TRANSCRIPT_SOURCE } from './search-queue';

/** Characters of context around the first match of a snippet. */
const LEADING_CONTEXT_LENGTH = 30;
export const TRAILING_CONTEXT_LENGTH = 70;
const ELLIPSIS = '…';
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

/** The segments that hold a match and its trailing context. */
export interface SnippetLocation {
  noteId: string;
  source: string;
  firstIndex: number;
  lastIndex: number;
}

function avoidSplittingCharacter(text: string, offset: number): number {
  return LOW_SURROGATE.test(text.charAt(offset)) ? offset + 1 : offset;
}

/** The range of `text` to show around `match`. It ends at spaces where the text has them. */
function getVisibleRange(text: string, match: TextRange): TextRange {
  let start = Math.max(0, match.start - LEADING_CONTEXT_LENGTH);
  let end = Math.min(text.length, match.end + TRAILING_CONTEXT_LENGTH);
  const firstSpace = text.indexOf(' ', start);
  if (start > 0 && firstSpace !== -1 && firstSpace < match.start) {
    start = firstSpace + 1;
  }
  const lastSpace = text.lastIndexOf(' ', end);
  if (end < text.length && lastSpace >= match.end) {
    end = lastSpace;
  }
  return { start: avoidSplittingCharacter(text, start), end: avoidSplittingCharacter(text, end) };
}

function cutSnippet(text: string, query: string): Pick<SearchSnippet, 'text' | 'ranges'> {
  const ranges = findRanges(text, query);
  const { start, end } = getVisibleRange(text, ranges[0] ?? { start: 0, end: 0 });
  const prefix = start > 0 ? ELLIPSIS : '';
  const shift = prefix.length - start;
  return {
    text: prefix + text.slice(start, end) + (end < text.length ? ELLIPSIS : ''),
    ranges: ranges
      .filter(range => range.start < end)
      .map(range => ({ start: range.start + shift, end: Math.min(range.end, end) + shift })),
  };
}

/** Returns the snippets of each note, in the order of `locations`. */
export async function loadSnippets(
  db: SqlDatabase,
  locations: readonly SnippetLocation[],
  query: string,
): Promise<Map<string, SearchSnippet[]>> {
  const rows = await db.values<[string, number, number, string | null, string]>(sql`
    WITH locations AS (
      SELECT key, value ->> 'noteId' AS note_id, value ->> 'source' AS source,
        value ->> 'firstIndex' AS first_index, value ->> 'lastIndex' AS last_index
      FROM json_each(${JSON.stringify(locations)})
    )
    SELECT locations.note_id, first_index, first_segment.start_ms,
      (SELECT summary ->> 'targetLanguage' FROM translations WHERE id = source),
      CASE source WHEN ${TRANSCRIPT_SOURCE} THEN (
        SELECT group_concat(text, ' ' ORDER BY segment_index) FROM segments
        WHERE note_id = locations.note_id AND segment_index BETWEEN first_index AND last_index
      ) ELSE (
        SELECT group_concat(text, ' ' ORDER BY segment_index) FROM translated_segments
        WHERE translation_id = source AND segment_index BETWEEN first_index AND last_index
      ) END
    FROM locations CROSS JOIN segments AS first_segment
      ON first_segment.note_id = locations.note_id AND first_segment.segment_index = first_index
    ORDER BY key
  `);
  const snippets = new Map<string, SearchSnippet[]>();
  for (const [noteId, segmentIndex, startMs, language, text] of rows) {
    const snippet = { ...cutSnippet(text ?? '', query), segmentIndex, startMs, language };
    snippets.set(noteId, [...(snippets.get(noteId) ?? []), snippet]);
  }
  return snippets;
}
