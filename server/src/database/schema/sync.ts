import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { notes } from './notes';

export type SyncEntityType = 'note' | 'segment_page' | 'translation' | 'answer' | 'tag';

/** The last version given to one of the user's changes. */
export const syncCounters = pgTable('sync_counters', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  version: bigint({ mode: 'number' }).notNull().default(0),
});

/** One row per user and entity, holding the version of the entity's last change. */
export const syncChanges = pgTable(
  'sync_changes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    entityType: text().$type<SyncEntityType>().notNull(),
    /** For a segment page, the id of its note. */
    entityId: uuid().notNull(),
    /** 0 for every type but a segment page. */
    pageIndex: integer().notNull(),
    /** The note that a segment page, translation or answer belongs to. */
    parentNoteId: uuid().references(() => notes.id, { onDelete: 'cascade' }),
    version: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({
      name: 'sync_changes_pk',
      columns: [table.userId, table.entityType, table.entityId, table.pageIndex],
    }),
    index().on(table.userId, table.version),
    index().on(table.parentNoteId),
  ],
);
export type SyncChangeRow = typeof syncChanges.$inferSelect;

/** When each field was last edited, which decides between edits that arrive out of order. */
export const fieldEdits = pgTable(
  'field_edits',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    fieldKey: text().notNull(),
    noteId: uuid().references(() => notes.id, { onDelete: 'cascade' }),
    editedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.fieldKey] }), index().on(table.noteId)],
);
