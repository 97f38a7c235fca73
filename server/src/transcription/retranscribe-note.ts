import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import type { RunRow } from '../database/schema/transcription';
import { ApiError } from '../http/api-error';
import type { RouteHandler } from '../http/route-handler';
import { lockNote } from '../notes/note-access';
import { getNoteForReader } from '../notes/note-view';
import { resolveTranscriptionLanguage } from '../notes/transcription-languages';
import { updateNote } from '../notes/update-note';
import { advanceRun, resumeRun } from './chunk-job';
import { enqueueDecoding } from './decode-job';
import { refundRun, reserveDuration } from './run-charges';
import { createRun, deleteRun, findRun } from './runs';
import { createUsageLimitError } from './stop-run';

export const retranscribeNote: RouteHandler<'retranscribeNote'> = async (context, call) => {
  const { noteId } = call.params;
  const language = resolveTranscriptionLanguage(context.config, call.body.language);

  await runTransaction(context.database, async transaction => {
    const note = await lockNote(transaction, noteId);
    if (note.status !== 'done') {
      throw new ApiError('transcript_not_ready', `Note ${noteId} is ${note.status}, not done`);
    }
    if (!isRepeatedRequest(note, language)) {
      await startRetranscription(context, transaction, note, language);
    }
  });
  return { note: await getNoteForReader(context, call.user.id, noteId) };
};

/** A client that lost the response asks again, while the work runs or after it has finished. */
function isRepeatedRequest(note: NoteRow, language: string): boolean {
  const { retranscription } = note;
  return retranscription
    ? retranscription.status === 'pending' && retranscription.language === language
    : !note.hasFreeRetranscription && note.languageRequested === language;
}

async function startRetranscription(
  context: ServerContext,
  transaction: Transaction,
  note: NoteRow,
  language: string,
): Promise<void> {
  const preparedRun = await prepareRun(transaction, note, language);
  if (!(await reserveDuration(transaction, note, preparedRun, note.durationMs))) {
    throw createUsageLimitError();
  }
  const run = await resumeRun(transaction, preparedRun);
  await enqueueDecoding(transaction, note, run);
  const pendingNote = await updateNote(transaction, note.id, {
    retranscription: { language, status: 'pending', progress: 0 },
  });
  await advanceRun(context, transaction, pendingNote, run);
}

/** Keeps a failed run in `language`, so that its retry repeats only what failed. */
async function prepareRun(
  transaction: Transaction,
  note: NoteRow,
  language: string,
): Promise<RunRow> {
  const run = await findRun(transaction, note.id);
  if (run?.languageRequested === language) {
    return run;
  }
  if (run) {
    await refundRun(transaction, run);
    await deleteRun(transaction, run);
  }
  return createRun(transaction, {
    noteId: note.id,
    isRetranscription: true,
    languageRequested: language,
    chargeId: note.hasFreeRetranscription ? null : randomUUID(),
  });
}
