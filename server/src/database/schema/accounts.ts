import { AUTO_LANGUAGE, type RecordingMode } from '@sayline/contracts';
import { index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    googleSubject: text().notNull().unique('users_google_subject_unique'),
    /** Verified by Google; lower case. */
    email: text().notNull(),
    displayName: text().notNull(),
    defaultLanguage: text().notNull().default(AUTO_LANGUAGE),
    defaultMode: text().$type<RecordingMode>().notNull().default('quick'),
    vocabulary: jsonb().$type<string[]>().notNull().default([]),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [index().on(table.email)],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.userId)],
);
