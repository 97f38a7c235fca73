import type { Translation } from '@sayline/contracts';
import { and, eq, sql } from 'drizzle-orm';
import type { SqlDatabase, Transaction } from '../local-database';
import { segments, translatedSegments, translations } from '../schema';
import { queueSearchDocument } from '../search/search-queue';
import type { TranslatedSegment, TranslationSummary } from '../types';
import { isInPage } from './segments';

export async function listTranslations(
  db: SqlDatabase,
  noteId: string,
): Promise<TranslationSummary[]> {
  const rows = await db
    .select({ summary: translations.summary })
    .from(translations)
    .where(eq(translations.noteId, noteId))
    .orderBy(sql`${translations.summary} ->> 'createdAt'`, translations.id);
  return rows.map(row => row.summary);
}

export async function countTranslatedSegments(
  db: SqlDatabase,
  translationId: string,
): Promise<number> {
  const row = await db.select().from(translations).where(eq(translations.id, translationId)).get();
  return row?.summary.segmentCount ?? 0;
}

export function listTranslatedSegments(
  db: SqlDatabase,
  translationId: string,
  pageIndex?: number,
): Promise<TranslatedSegment[]> {
  return db
    .select({
      index: translatedSegments.index,
      startMs: segments.startMs,
      endMs: segments.endMs,
      text: translatedSegments.text,
      originalText: segments.text,
    })
    .from(translatedSegments)
    .innerJoin(translations, eq(translations.id, translatedSegments.translationId))
    .innerJoin(
      segments,
      and(eq(segments.noteId, translations.noteId), eq(segments.index, translatedSegments.index)),
    )
    .where(
      and(
        eq(translatedSegments.translationId, translationId),
        isInPage(translatedSegments.index, pageIndex),
      ),
    )
    .orderBy(translatedSegments.index);
}

async function publishTranslation(tx: Transaction, noteId: string, id: string): Promise<void> {
  await queueSearchDocument(tx, noteId, id);
  tx.publish(`translations:${noteId}`, `translated_segments:${id}`);
}

export async function removeTranslation(tx: Transaction, id: string): Promise<void> {
  const [row] = await tx.db
    .delete(translations)
    .where(eq(translations.id, id))
    .returning({ noteId: translations.noteId });
  if (row) {
    await publishTranslation(tx, row.noteId, id);
  }
}

export async function saveServerTranslation(
  tx: Transaction,
  translation: Translation,
): Promise<void> {
  const { segments: texts, ...fields } = translation;
  const { id, noteId } = fields;
  await tx.db.delete(translations).where(eq(translations.id, id));
  await tx.db.insert(translations).values({
    id,
    noteId,
    isPending: fields.status === 'pending',
    summary: { ...fields, segmentCount: texts.length },
  });
  await tx.db.run(sql`
    INSERT INTO translated_segments (translation_id, segment_index, text)
    SELECT ${id}, value ->> 'index', value ->> 'text' FROM json_each(${JSON.stringify(texts)})
  `);
  await publishTranslation(tx, noteId, id);
}
