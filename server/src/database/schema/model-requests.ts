import { integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** Counts a user's requests for answers and translations in the current rate-limit window. */
export const modelRequestWindows = pgTable('model_request_windows', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  startedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  requestCount: integer().notNull(),
});
