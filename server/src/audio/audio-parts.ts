import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import { pMapIterable } from 'p-map';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import type { NoteRow } from '../database/schema/notes';
import { audioParts, type AudioPartRow } from '../database/schema/transcription';
import { getNotePrefix } from '../notes/note-objects';
import type { ByteRange, ObjectStorage } from '../storage/object-storage';
import { withTemporaryDirectory } from './temporary-directory';

const READ_AHEAD_COUNT = 4;

export function getPartsPrefix(noteId: string): string {
  return `${getNotePrefix(noteId)}parts/`;
}

export const insertPart = definePreparedQuery('insert_part', database =>
  database.insert(audioParts).values({
    noteId: sql.placeholder('noteId'),
    byteOffset: sql.placeholder('byteOffset'),
    byteCount: sql.placeholder('byteCount'),
    objectKey: sql.placeholder('objectKey'),
    adtsByteCount: sql.placeholder('adtsByteCount'),
    adtsDurationMs: sql.placeholder('adtsDurationMs'),
  }),
);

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
  yield* readParts(storage, await selectPartsInRange(database, { noteId, ...range }), range);
}

/** Yields `range` of the uploaded bytes from consecutive `parts`, which must cover it. */
export async function* readParts(
  storage: ObjectStorage,
  parts: AudioPartRow[],
  range: ByteRange,
): AsyncGenerator<Buffer> {
  const touchedParts = parts.filter(
    ({ byteOffset, byteCount }) => byteOffset <= range.end && byteOffset + byteCount > range.start,
  );
  const readPart = async ({ objectKey, byteOffset }: AudioPartRow): Promise<Buffer> =>
    (await storage.readObjectBytes(objectKey)).subarray(
      Math.max(0, range.start - byteOffset),
      range.end + 1 - byteOffset,
    );

  let position = range.start;
  for await (const bytes of pMapIterable(touchedParts, readPart, {
    concurrency: READ_AHEAD_COUNT,
  })) {
    position += bytes.length;
    yield bytes;
  }
  if (position !== range.end + 1) {
    throw new Error(`The uploaded parts end at byte ${position}, not ${range.end + 1}`);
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
