import { getFullText, type Note, type Segment, type Transcript } from '@sayline/contracts';
import { listAnswers } from '../answers/answer-view';
import { runTransaction } from '../database/database';
import type { RouteHandlers } from '../http/route-handler';
import { selectWinningEdits } from '../sync/field-edits';
import { changeLanguage } from '../transcription/change-language';
import { getProvisionalText } from '../transcription/provisional-text';
import { watchLiveTranscript } from '../transcription/watch-live-transcript';
import { listTranslations } from '../translations/translation-view';
import { createNote } from './create-note';
import { deleteNote } from './delete-note';
import { lockNote } from './note-access';
import { getNoteForReader } from './note-view';
import { listSegments } from './segments';
import { resolveTranscriptionLanguage } from './transcription-languages';
import { updateNote } from './update-note';

function buildTranscript(note: Note, segments: Segment[]): Transcript | null {
  if (note.status !== 'done') {
    return null;
  }
  return {
    noteId: note.id,
    fullText: getFullText(segments),
    wordCount: note.wordCount,
    modelVersion: note.modelVersion ?? '',
  };
}

export const noteHandlers: RouteHandlers<'createNote' | 'getNote' | 'updateNote' | 'deleteNote'> = {
  createNote,

  async getNote(context, { user, note: row }) {
    const { id } = row;
    const liveState = row.ownerId === user.id ? await watchLiveTranscript(context, row) : undefined;
    const note = await getNoteForReader(context, user.id, id);
    const segments = await listSegments(context.database, id);
    return {
      note,
      segments,
      transcript: buildTranscript(note, segments),
      translations: await listTranslations(context.database, id),
      answers: await listAnswers(context.database, id),
      provisionalText: liveState ? await getProvisionalText(context.database, liveState.run) : null,
    };
  },

  async updateNote(context, { user, params: { noteId }, body }) {
    const language =
      body.languageRequested &&
      resolveTranscriptionLanguage(context.config, body.languageRequested);
    await runTransaction(context.database, async transaction => {
      const note = await lockNote(transaction, noteId);
      const { languageRequested, ...edits } = await selectWinningEdits(
        transaction,
        { userId: user.id, noteId, editedAt: body.editedAt },
        { title: body.title, mode: body.mode, languageRequested: language },
      );
      if (languageRequested) {
        await changeLanguage(context, transaction, note, languageRequested);
      }
      // Also when every edit lost, so that its phone pulls the winning value again.
      await updateNote(transaction, noteId, {
        ...edits,
        ...(edits.title && { hasCustomTitle: true }),
      });
    });
    return { note: await getNoteForReader(context, user.id, noteId) };
  },

  deleteNote: ({ database }, { params }) =>
    runTransaction(database, async transaction => {
      await deleteNote(transaction, await lockNote(transaction, params.noteId));
    }),
};
