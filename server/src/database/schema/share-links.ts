import { boolean, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { notes } from './notes';

/** The active links. Revoking deletes the row, and a random id is never issued twice. */
export const shareLinks = pgTable('share_links', {
  id: text().primaryKey(),
  noteId: uuid()
    .notNull()
    .unique('share_links_note_id_unique')
    .references(() => notes.id, { onDelete: 'cascade' }),
  includeAudio: boolean().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
export type ShareLinkRow = typeof shareLinks.$inferSelect;
