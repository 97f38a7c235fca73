import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import type { NoteRow } from '../database/schema/notes';
import { audioParts, type AudioPartRow } from '../database/schema/transcription';
import { getNotePrefix } from '../notes/note-objects';
import type { ByteRange } from '../storage/object-storage';
import { withTemporaryDirectory } from './temporary-directory';

export function getPartsPrefix(noteId: string): string {
  return `${getNotePrefix(noteId)}parts/`;
}

const selectLastPart = definePreparedQuery('select_last_part', database =>
  database
    .select()
    .from(audioParts)
    .where(eq(audioParts.noteId, sql.placeholder('noteId')))
    .orderBy(desc(audioParts.byteOffset))
    .limit(1),
);

export async function findLastPart(
  database: Queryable,
  noteId: string,
): Promise<AudioPartRow | undefined> {
  const [part] = await selectLastPart(database, { noteId });
  return part;
}

const selectPartsInRange = definePreparedQuery('select_parts_in_range', database => {
  const isOfNote = eq(audioParts.noteId, sql.placeholder('noteId'));
  const firstOffset = sql`(select max(${audioParts.byteOffset}) from ${audioParts}
    where ${isOfNote} and ${audioParts.byteOffset} <= ${sql.placeholder('start')})`;
  return database
    .select()
    .from(audioParts)
    .where(
      and(
        isOfNote,
        gte(audioParts.byteOffset, firstOffset),
        lte(audioParts.byteOffset, sql.placeholder('end')),
      ),
    )
    .orderBy(audioParts.byteOffset);
});

/** Yields `range` of the uploaded bytes. Reads only the parts that the range touches. */
export async function* readUploadedBytes(
  { database, storage }: ServerContext,
  noteId: string,
  range: ByteRange,
): AsyncGenerator<Buffer> {
  const parts = await selectPartsInRange(database, { noteId, ...range });

  let position = range.start;
  for (const { objectKey, byteOffset, byteCount } of parts) {
    const partRange = {
      start: position - byteOffset,
      end: Math.min(byteCount - 1, range.end - byteOffset),
    };
    for await (const bytes of await storage.readObject(objectKey, partRange)) {
      position += bytes.length;
      yield bytes;
    }
  }
  if (position !== range.end + 1) {
    throw new Error(`The parts of note ${noteId} end at byte ${position}, not ${range.end + 1}`);
  }
}

/**
 * Calls `action` with the path of a temporary copy of the note's audio: ffmpeg must seek to read
 * an M4A. The source is the uploaded bytes, or for a transcribed note its playback audio.
 */
export function withAudioFile<Result>(
  context: ServerContext,
  note: NoteRow,
  action: (filePath: string, directory: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryDirectory(async directory => {
    // Without an extension, only the content identifies the format.
    const filePath = join(directory, 'input');
    const source =
      note.status === 'done' && note.remoteAudioKey !== null
        ? await context.storage.readObject(note.remoteAudioKey)
        : readUploadedBytes(context, note.id, { start: 0, end: note.audioByteCount - 1 });
    await pipeline(source, createWriteStream(filePath, { highWaterMark: 1024 * 1024 }));
    return action(filePath, directory);
  });
}
