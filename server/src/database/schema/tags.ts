import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { notes } from './notes';

export const tags = pgTable(
  'tags',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** The case-insensitive form of `name`. */
    nameKey: text().notNull(),
  },
  table => [unique('tags_owner_id_name_key_unique').on(table.ownerId, table.nameKey)],
);
export type TagRow = typeof tags.$inferSelect;

/** Tags that were deleted, or merged into another tag of the same name. */
export const removedTags = pgTable(
  'removed_tags',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mergedIntoId: uuid().references(() => tags.id, { onDelete: 'set null' }),
  },
  table => [index().on(table.ownerId), index().on(table.mergedIntoId)],
);

export const noteTags = pgTable(
  'note_tags',
  {
    noteId: uuid()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    tagId: uuid()
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
  },
  table => [primaryKey({ columns: [table.noteId, table.tagId] }), index().on(table.tagId)],
);
