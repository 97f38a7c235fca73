import type { Segment } from '@sayline/contracts';
import { type Database, runTransaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import { lockNoteIfExists } from '../notes/note-access';
import { listSegments } from '../notes/segments';

interface TranscriptSnapshot {
  note: NoteRow;
  segments: Segment[];
}

/** Reads a note with the segments of its `transcriptRevision`, or undefined for a deleted note. */
export function readTranscriptSnapshot(
  database: Database,
  noteId: string,
): Promise<TranscriptSnapshot | undefined> {
  return runTransaction(database, async transaction => {
    const note = await lockNoteIfExists(transaction, noteId);
    return note && { note, segments: await listSegments(transaction, noteId) };
  });
}
