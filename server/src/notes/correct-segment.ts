import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../database/database';
import { segments } from '../database/schema/notes';
import { ApiError } from '../http/api-error';
import type { RouteHandler } from '../http/route-handler';
import { claimFieldEdit } from '../sync/field-edits';
import { countWords } from '../transcription/word-count';
import { refreshTranslations } from '../translations/refresh-translations';
import { lockNote } from './note-access';
import { updateNote } from './update-note';

export const correctSegment: RouteHandler<'correctSegment'> = (
  { database },
  { user, params: { noteId, segmentIndex }, body: { text, transcriptRevision, editedAt } },
) =>
  runTransaction(database, async transaction => {
    const note = await lockNote(transaction, noteId);
    if (note.transcriptRevision !== transcriptRevision) {
      throw new ApiError(
        'transcript_revision_mismatch',
        `transcriptRevision is ${transcriptRevision}, but the note is at ${note.transcriptRevision}`,
      );
    }
    const isTargetSegment = and(eq(segments.noteId, noteId), eq(segments.index, segmentIndex));
    const [segment] = await transaction.select().from(segments).where(isTargetSegment);
    if (!segment) {
      throw new ApiError('not_found', `Note ${noteId} has no segment ${segmentIndex}`);
    }

    let { wordCount } = note;
    const scope = { userId: user.id, noteId, editedAt };
    const isLatestEdit = await claimFieldEdit(transaction, scope, `segment/${segment.id}`);
    if (isLatestEdit && text !== segment.text) {
      await transaction.update(segments).set({ text, isCorrected: true }).where(isTargetSegment);
      wordCount += countWords(text) - countWords(segment.text);
      await refreshTranslations(transaction, noteId);
    }
    const segmentRange = { start: segmentIndex, end: segmentIndex + 1 };
    await updateNote(transaction, noteId, { wordCount }, { segmentRange });
  });
