import { index, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

export const teams = pgTable('teams', {
  id: uuid().primaryKey().defaultRandom(),
  ownerId: uuid()
    .notNull()
    .unique('teams_owner_id_unique')
    .references(() => users.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  seatLimit: integer().notNull(),
});
export type TeamRow = typeof teams.$inferSelect;

/** A team has `seatLimit` seats. A seat keeps its used minutes when its member changes. */
export const teamSeats = pgTable(
  'team_seats',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: uuid()
      .unique('team_seats_user_id_unique')
      .references(() => users.id, { onDelete: 'set null' }),
  },
  table => [index().on(table.teamId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [unique('invitations_email_team_id_unique').on(table.email, table.teamId)],
);
