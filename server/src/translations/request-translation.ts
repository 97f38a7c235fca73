import { findLanguage, getTranscriptLanguage, isSameLanguage } from '@sayline/contracts';
import { and, eq } from 'drizzle-orm';
import { getFirstRow, runTransaction, type Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import { translations } from '../database/schema/translations';
import { ApiError } from '../http/api-error';
import type { RouteHandler } from '../http/route-handler';
import { admitModelRequest, assertTranscriptReady } from '../inference/model-admission';
import { enqueueJob } from '../jobs/job';
import { lockNote } from '../notes/note-access';
import { recordNoteChanges } from '../sync/record-changes';
import { translationJob } from './translation-job';
import { listTranslationsById } from './translation-view';

function resolveTargetLanguage(note: NoteRow, tag: string): string {
  const sourceLanguage = getTranscriptLanguage(note);
  if (sourceLanguage !== null && isSameLanguage(sourceLanguage, tag)) {
    throw new ApiError('same_language', `targetLanguage ${tag} is the language of the transcript`);
  }
  const language = findLanguage(tag);
  if (!language) {
    throw new ApiError('language_unsupported', `targetLanguage ${tag} is not supported`);
  }
  return language.code;
}

/** Creates the translation or restarts a failed one, and returns its id. */
async function startTranslation(
  transaction: Transaction,
  note: NoteRow,
  targetLanguage: string,
): Promise<string> {
  const [existing] = await transaction
    .select()
    .from(translations)
    .where(and(eq(translations.noteId, note.id), eq(translations.targetLanguage, targetLanguage)));
  if (existing && existing.status !== 'failed') {
    return existing.id;
  }

  await admitModelRequest(transaction, note.ownerId);
  const { id } = getFirstRow(
    await transaction
      .insert(translations)
      .values({ noteId: note.id, targetLanguage, transcriptRevision: note.transcriptRevision })
      .onConflictDoUpdate({
        target: [translations.noteId, translations.targetLanguage],
        set: { status: 'pending', errorCode: null },
      })
      .returning(),
  );
  await enqueueJob(transaction, translationJob, { noteId: note.id, translationId: id });
  await recordNoteChanges(transaction, note, { translationIds: [id] });
  return id;
}

export const requestTranslation: RouteHandler<'requestTranslation'> = (
  { database },
  { params, body },
) =>
  runTransaction(database, async transaction => {
    const note = await lockNote(transaction, params.noteId);
    assertTranscriptReady(note);
    const id = await startTranslation(
      transaction,
      note,
      resolveTargetLanguage(note, body.targetLanguage),
    );
    return { translation: getFirstRow(await listTranslationsById(transaction, [id])) };
  });
