import { getTranscriptLanguage } from '@sayline/contracts';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Database, runTransaction, type Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import {
  translatedSegments,
  type TranslationRow,
  translations,
} from '../database/schema/translations';
import type { IndexedText, LanguageModel } from '../inference/language-model';
import { defineModelJob } from '../inference/model-job';
import { mapBatches, type ModelSession } from '../inference/model-session';
import { lockNoteIfExists } from '../notes/note-access';
import { listSegments } from '../notes/segments';
import { recordNoteChanges } from '../sync/record-changes';
import { planBatches, translateBatch, type TranslationTask } from './translate-batch';

interface TranslationPayload {
  noteId: string;
  translationId: string;
}

interface RemainingWork {
  task: TranslationTask;
  /** The segments without a translation of their current text. */
  lines: IndexedText[];
}

function isPendingTranslation(translationId: string): SQL | undefined {
  return and(eq(translations.id, translationId), eq(translations.status, 'pending'));
}

/** Runs `change` under the note's lock, unless the translation has been finished or deleted. */
function changePendingTranslation<Result>(
  database: Database,
  { noteId, translationId }: TranslationPayload,
  change: (transaction: Transaction, note: NoteRow, translation: TranslationRow) => Promise<Result>,
): Promise<Result | undefined> {
  return runTransaction(database, async transaction => {
    const note = await lockNoteIfExists(transaction, noteId);
    const [translation] = await transaction
      .select()
      .from(translations)
      .where(isPendingTranslation(translationId));
    if (!note || !translation) {
      return undefined;
    }
    const result = await change(transaction, note, translation);
    await recordNoteChanges(transaction, note, { translationIds: [translationId] });
    return result;
  });
}

async function updateTranslation(
  transaction: Transaction,
  translationId: string,
  values: Partial<TranslationRow>,
): Promise<void> {
  await transaction.update(translations).set(values).where(eq(translations.id, translationId));
}

/**
 * Returns what is left to translate, or marks the translation done. Both happen under the lock that
 * a correction takes, so a correction is either seen here or starts a new job.
 */
function findWorkOrFinish(
  database: Database,
  payload: TranslationPayload,
  model: LanguageModel,
): Promise<RemainingWork | undefined> {
  return changePendingTranslation(
    database,
    payload,
    async (transaction, note, { id, targetLanguage }) => {
      const segments = await listSegments(transaction, note.id);
      const translated = await transaction
        .select({ index: translatedSegments.index, sourceText: translatedSegments.sourceText })
        .from(translatedSegments)
        .where(eq(translatedSegments.translationId, id));
      const sourceTexts = new Map(translated.map(row => [row.index, row.sourceText]));
      const lines = segments.filter(segment => sourceTexts.get(segment.index) !== segment.text);
      const sourceLanguage = getTranscriptLanguage(note);
      if (lines.length > 0) {
        return { task: { sourceLanguage, targetLanguage, segments }, lines };
      }
      await updateTranslation(transaction, id, {
        status: 'done',
        progress: 1,
        hasAllSegments: true,
        modelVersion: model.getTranslationModelVersion(sourceLanguage, targetLanguage),
      });
      return undefined;
    },
  );
}

/** Stores each batch as it finishes, so that another attempt repeats only the missing ones. */
async function translateRemainingWork(
  database: Database,
  payload: TranslationPayload,
  session: ModelSession,
  { task, lines }: RemainingWork,
): Promise<void> {
  let remainingCount = lines.length;
  await mapBatches(session, planBatches(lines, session.model.contextTokens), async batch => {
    const rows = (await translateBatch(session, task, batch)).map(line => ({
      ...line,
      translationId: payload.translationId,
      sourceText: task.segments[line.index]?.text ?? '',
    }));
    remainingCount -= batch.length;
    await changePendingTranslation(database, payload, async transaction => {
      await transaction
        .insert(translatedSegments)
        .values(rows)
        .onConflictDoUpdate({
          target: [translatedSegments.translationId, translatedSegments.index],
          set: { text: sql`excluded.text`, sourceText: sql`excluded.source_text` },
        });
      const progress = 1 - remainingCount / task.segments.length;
      await updateTranslation(transaction, payload.translationId, { progress });
    });
  });
}

export const translationJob = defineModelJob<TranslationPayload>({
  name: 'translate_note',

  isPending: async ({ database }, { translationId }) =>
    (await database.$count(translations, isPendingTranslation(translationId))) > 0,

  async run({ database }, payload, session) {
    let work = await findWorkOrFinish(database, payload, session.model);
    while (work) {
      await translateRemainingWork(database, payload, session, work);
      work = await findWorkOrFinish(database, payload, session.model);
    }
  },

  recordFailure: ({ database }, payload, errorCode) =>
    changePendingTranslation(database, payload, transaction =>
      updateTranslation(transaction, payload.translationId, { status: 'failed', errorCode }),
    ),
});
