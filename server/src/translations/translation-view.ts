import type { SyncChange, Translation } from '@sayline/contracts';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../database/database';
import { translatedSegments, translations } from '../database/schema/translations';

/** One statement, so that the segments belong to the status beside them. Oldest first. */
async function selectTranslations(database: Queryable, condition: SQL): Promise<Translation[]> {
  const segments = sql<Translation['segments']>`(
    select coalesce(json_agg(json_build_object('index', index, 'text', text) order by index), '[]')
    from ${translatedSegments}
    where translation_id = ${translations}.id and ${translations}.has_all_segments)`;
  const rows = await database
    .select({ ...getTableColumns(translations), segments })
    .from(translations)
    .where(condition)
    .orderBy(translations.createdAt);
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export function listTranslations(database: Queryable, noteId: string): Promise<Translation[]> {
  return selectTranslations(database, eq(translations.noteId, noteId));
}

export function listTranslationsById(
  database: Queryable,
  translationIds: string[],
): Promise<Translation[]> {
  return selectTranslations(database, isAnyOf(translations.id, translationIds));
}

export async function loadTranslationChanges(
  database: Queryable,
  translationIds: string[],
): Promise<SyncChange[]> {
  const existing = await listTranslationsById(database, translationIds);
  return translationIds.map(id => {
    const translation = existing.find(candidate => candidate.id === id);
    return translation ? { type: 'translation', translation } : { type: 'translation_removed', id };
  });
}
