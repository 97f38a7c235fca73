import { AUTO_LANGUAGE } from '@sayline/contracts';
import { eq, sql } from 'drizzle-orm';
import { requestTitle } from '../answers/title-job';
import { deletePartsIfUnused } from '../audio/join-audio-job';
import type { Transaction } from '../database/database';
import { definePreparedStatement } from '../database/prepared-query';
import { segments, type NoteRow } from '../database/schema/notes';
import type { RunRow } from '../database/schema/transcription';
import type { TimedText } from '../inference/speech-recognizer';
import { updateNote } from '../notes/update-note';
import { refreshTranslations } from '../translations/refresh-translations';
import { countChunks } from './chunk-layout';
import { listRecognizedChunks } from './chunks';
import { deleteRun, updateRun } from './runs';
import { appendChunks, finishAssembly, INITIAL_ASSEMBLY_STATE } from './transcript-assembly';
import { countWords } from './word-count';

type TranscriptCounts = Pick<NoteRow, 'segmentCount' | 'wordCount'>;

/**
 * Merges the recognized chunks that directly follow the merged ones, publishes the segments that
 * are final, and completes the note after its last chunk.
 */
export async function publishChunks(
  transaction: Transaction,
  note: NoteRow,
  previousRun: RunRow,
  modelVersion: string,
): Promise<void> {
  const chunks = await listRecognizedChunks(transaction, previousRun, previousRun.mergedChunkCount);
  // Until the language is decided, a chunk with words may have to be recognized again.
  const firstSpeechIndex = chunks.findIndex(chunk => chunk.words.length > 0);
  const isUndecided =
    previousRun.languageRequested === AUTO_LANGUAGE && previousRun.languageDecided === null;
  const finalCount = isUndecided && firstSpeechIndex >= 0 ? firstSpeechIndex : chunks.length;

  const step = appendChunks(previousRun.assembly, chunks.slice(0, finalCount));
  const values = {
    mergedChunkCount: previousRun.mergedChunkCount + finalCount,
    assembly: step.state,
  };
  if (previousRun.isFullyScheduled && values.mergedChunkCount === previousRun.scheduledChunkCount) {
    const lastSegments = [...step.segments, ...finishAssembly(step.state)];
    await finishRun(transaction, note, previousRun, lastSegments, modelVersion);
    return;
  }
  if (chunks.length === 0) {
    return;
  }

  const run = await updateRun(transaction, previousRun, values);
  const progress = note.isAudioComplete
    ? Math.min(1, run.mergedChunkCount / countChunks(note.durationMs))
    : 0;
  if (run.isRetranscription) {
    const retranscription = note.retranscription && { ...note.retranscription, progress };
    await updateNote(transaction, note.id, { retranscription });
    return;
  }
  const counts = await insertSegments(transaction, note.id, note, step.segments);
  await updateNote(
    transaction,
    note.id,
    { ...counts, progress, languageDetected: getDetectedLanguage(run) },
    { segmentRange: { start: note.segmentCount, end: counts.segmentCount } },
  );
}

function getDetectedLanguage({ languageDecided }: RunRow): string | null {
  return languageDecided === AUTO_LANGUAGE ? null : languageDecided;
}

const insertSegmentRows = definePreparedStatement(
  'insert_segments',
  sql`
    insert into ${segments} (note_id, index, start_ms, end_ms, text)
    select ${sql.placeholder('noteId')}, index, "startMs", "endMs", text
    from json_to_recordset(${sql.placeholder('rows')}::json)
      as segment(index int, "startMs" int, "endMs" int, text text)`,
);

/** Appends `newSegments` to a transcript of `counts`, and returns its new counts. */
async function insertSegments(
  transaction: Transaction,
  noteId: string,
  counts: TranscriptCounts,
  newSegments: TimedText[],
): Promise<TranscriptCounts> {
  const rows = newSegments.map((segment, offset) => ({
    ...segment,
    index: counts.segmentCount + offset,
  }));
  await insertSegmentRows(transaction, { noteId, rows: JSON.stringify(rows) });
  return {
    segmentCount: counts.segmentCount + rows.length,
    wordCount: rows.reduce((sum, row) => sum + countWords(row.text), counts.wordCount),
  };
}

/** Swaps the old transcript for that of the retranscription `run`, whose chunks are all final. */
async function replaceTranscript(
  transaction: Transaction,
  note: NoteRow,
  run: RunRow,
): Promise<TranscriptCounts & Partial<NoteRow>> {
  const step = appendChunks(
    INITIAL_ASSEMBLY_STATE,
    await listRecognizedChunks(transaction, run, 0),
  );
  const newSegments = [...step.segments, ...finishAssembly(step.state)];
  await transaction.delete(segments).where(eq(segments.noteId, note.id));
  return {
    ...(await insertSegments(transaction, note.id, { segmentCount: 0, wordCount: 0 }, newSegments)),
    languageRequested: run.languageRequested,
    transcriptRevision: note.transcriptRevision + 1,
    retranscription: null,
    hasFreeRetranscription: false,
  };
}

async function finishRun(
  transaction: Transaction,
  note: NoteRow,
  run: RunRow,
  lastSegments: TimedText[],
  modelVersion: string,
): Promise<void> {
  const transcript = run.isRetranscription
    ? await replaceTranscript(transaction, note, run)
    : await insertSegments(transaction, note.id, note, lastSegments);
  await deleteRun(transaction, run);

  const segmentRange = {
    start: run.isRetranscription ? 0 : note.segmentCount,
    end: Math.max(note.segmentCount, transcript.segmentCount),
  };
  const doneNote = await updateNote(
    transaction,
    note.id,
    {
      ...transcript,
      status: 'done',
      errorCode: null,
      errorMessage: null,
      progress: 1,
      languageDetected: getDetectedLanguage(run),
      modelVersion,
    },
    { segmentRange },
  );
  if (run.isRetranscription) {
    await refreshTranslations(transaction, note.id);
  } else {
    await deletePartsIfUnused(transaction, doneNote);
  }
  await requestTitle(transaction, note.id);
}
