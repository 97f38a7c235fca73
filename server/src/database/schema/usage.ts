import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { teamSeats } from './teams';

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
    /** The team seat that paid. No foreign key: the charge stays the seat's after its team is gone. */
    seatId: uuid(),
    /** The first day of the UTC month. */
    month: date().notNull(),
    seconds: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.noteId, table.chargeKey] }),
    index().on(table.userId, table.month),
    index().on(table.seatId, table.month),
  ],
);

/** The seconds that accounts had used of a seat when they were deleted, without naming them. */
export const deletedMemberUsage = pgTable(
  'deleted_member_usage',
  {
    seatId: uuid()
      .notNull()
      .references(() => teamSeats.id, { onDelete: 'cascade' }),
    month: date().notNull(),
    seconds: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.seatId, table.month] })],
);
