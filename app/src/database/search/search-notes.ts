import { sql } from 'drizzle-orm';
import { selectValues, type LocalDatabase, type SqlDatabase } from '../local-database';
import type { NoteReader } from '../note-reader';
import type { NoteFilter, SearchResult } from '../types';
import { encodeSpaces } from './encode-spaces';
import { findRanges, foldText } from './fold-text';
import { TITLE_SOURCE, TRANSCRIPT_SOURCE } from './search-queue';
import { findPartIndex } from './part-offsets';
import { loadSnippets, TRAILING_CONTEXT_LENGTH, type SnippetLocation } from './snippets';
import { getSqlLength, updateSearchIndex } from './update-search-index';

/** In UTF-16 units, like a text field's `maxLength`. A longer query finds nothing. */
export const MAX_SEARCH_QUERY_LENGTH = 500;
const TRIGRAM_LENGTH = 3;
const MAX_SNIPPETS_PER_NOTE = 2;

interface SearchRequest extends NoteFilter {
  query: string;
  limit: number;
}

export interface SearchPage {
  results: SearchResult[];
  hasMore: boolean;
}

interface NoteMatches {
  matchCount: number;
  locations: SnippetLocation[];
}

/** Newest first. Both queries read documents in id order and stop at `limit` notes. */
async function findNoteIds(
  db: SqlDatabase,
  noteReader: NoteReader,
  request: SearchRequest,
  encodedQuery: string,
): Promise<string[]> {
  const filter = noteReader.getFilterCondition(request);
  const phrase = `"${encodedQuery.replace(/"/g, '""')}"`;
  const rows = await db.values<[string]>(
    getSqlLength(encodedQuery) >= TRIGRAM_LENGTH
      ? sql`
          SELECT DISTINCT documents.note_id FROM search_index
          CROSS JOIN search_documents AS documents ON documents.id = search_index.rowid
          CROSS JOIN notes ON notes.id = documents.note_id
          WHERE search_index MATCH ${phrase} AND ${filter}
          ORDER BY search_index.rowid LIMIT ${request.limit + 1}`
      : sql`
          SELECT DISTINCT documents.note_id FROM search_documents AS documents
          CROSS JOIN notes ON notes.id = documents.note_id
          WHERE ${filter} AND instr(documents.text, ${encodedQuery})
          ORDER BY documents.id LIMIT ${request.limit + 1}`,
  );
  return rows.map(([noteId]) => noteId);
}

/** Counts and locates the matches inside SQLite, so that no transcript is copied to JavaScript. */
async function findMatches(
  db: SqlDatabase,
  noteIds: readonly string[],
  encodedQuery: string,
): Promise<Map<string, NoteMatches>> {
  const snippetLength = getSqlLength(encodedQuery) + TRAILING_CONTEXT_LENGTH;
  const rows = await db.values<[string, string, string, number, number, number]>(sql`
    WITH matches AS MATERIALIZED (
      SELECT id, instr(text, ${encodedQuery}) AS position,
        (octet_length(text) - octet_length(replace(text, ${encodedQuery}, '')))
          / octet_length(${encodedQuery}) AS match_count
      FROM search_documents WHERE note_id IN ${selectValues(noteIds)}
    )
    SELECT note_id, source, segment_offsets, position,
      iif(match_count > 1, instr(substr(text, position + ${snippetLength}), ${encodedQuery}), 0),
      match_count
    FROM matches CROSS JOIN search_documents USING (id)
    WHERE position > 0
    ORDER BY source != ${TRANSCRIPT_SOURCE}, source
  `);

  const matchesByNote = new Map<string, NoteMatches>();
  for (const [noteId, source, offsetsJson, position, nextPosition, matchCount] of rows) {
    const matches = matchesByNote.get(noteId) ?? { matchCount: 0, locations: [] };
    matchesByNote.set(noteId, matches);
    matches.matchCount += matchCount;
    if (source === TITLE_SOURCE || matches.locations.length >= MAX_SNIPPETS_PER_NOTE) {
      continue;
    }
    const segmentOffsets = JSON.parse(offsetsJson) as number[];
    // SQLite counts positions from 1. `nextPosition` counts from the end of the first snippet.
    const firstOffset = position - 1;
    const nextOffsets = nextPosition > 0 ? [firstOffset + snippetLength + nextPosition - 1] : [];
    for (const offset of [firstOffset, ...nextOffsets]) {
      const firstIndex = findPartIndex(segmentOffsets, offset);
      const lastIndex = findPartIndex(segmentOffsets, offset + snippetLength);
      const isRepeat = matches.locations.some(location => location.firstIndex === firstIndex);
      if (!isRepeat && matches.locations.length < MAX_SNIPPETS_PER_NOTE) {
        matches.locations.push({ noteId, source, firstIndex, lastIndex });
      }
    }
  }
  return matchesByNote;
}

/** Finds `query` as a literal substring of titles, transcripts and translations. */
export async function searchNotes(
  { database, noteReader }: { database: LocalDatabase; noteReader: NoteReader },
  request: SearchRequest,
): Promise<SearchPage> {
  const { query, limit } = request;
  const encodedQuery =
    query.length > MAX_SEARCH_QUERY_LENGTH ? '' : encodeSpaces(foldText(query).trim());
  if (encodedQuery === '') {
    return { results: [], hasMore: false };
  }
  await updateSearchIndex(database, 'all');
  return database.read(async db => {
    const foundIds = await findNoteIds(db, noteReader, request, encodedQuery);
    const noteIds = foundIds.slice(0, limit);
    const matches = await findMatches(db, noteIds, encodedQuery);
    const locations = [...matches.values()].flatMap(noteMatches => noteMatches.locations);
    const snippets = await loadSnippets(db, locations, query);
    const notes = await noteReader.getNotes(db, noteIds);
    return {
      // Document ids order notes only to the second.
      results: notes
        .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
        .map(note => ({
          note,
          titleRanges: findRanges(note.title, query),
          snippets: snippets.get(note.id) ?? [],
          matchCount: matches.get(note.id)?.matchCount ?? 0,
        })),
      hasMore: foundIds.length > limit,
    };
  });
}
