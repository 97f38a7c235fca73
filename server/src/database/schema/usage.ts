import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** The usage ledger. `noteId` has no foreign key, because deleting a note refunds nothing. */
export const usageEntries = pgTable(
  'usage_entries',
  {
    noteId: uuid().notNull(),
    /** Identifies the charge within the note, so that a retry finds it. */
    chargeKey: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The first day of the UTC month. */
    month: date().notNull(),
    seconds: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.noteId, table.chargeKey] }),
    index().on(table.userId, table.month),
  ],
);
