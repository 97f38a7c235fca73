import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { notes } from '../database/schema/notes';
import { teams, teamSeats, type TeamRow } from '../database/schema/teams';

export interface Membership {
  team: TeamRow;
  seatId: string;
}

const selectMembership = definePreparedQuery('select_membership', database =>
  database
    .select({ team: teams, seatId: teamSeats.id })
    .from(teamSeats)
    .innerJoin(teams, eq(teams.id, teamSeats.teamId))
    .where(eq(teamSeats.userId, sql.placeholder('userId'))),
);

export async function findMembership(
  database: Queryable,
  userId: string,
): Promise<Membership | undefined> {
  const [membership] = await selectMembership(database, { userId });
  return membership;
}

export async function listMemberIds(database: Queryable, teamId: string): Promise<string[]> {
  const seats = await database
    .select({ userId: teamSeats.userId })
    .from(teamSeats)
    .where(and(eq(teamSeats.teamId, teamId), isNotNull(teamSeats.userId)));
  return seats.flatMap(seat => seat.userId ?? []);
}

export async function listTeamNoteIds(database: Queryable, teamId: string): Promise<string[]> {
  const rows = await database.select({ id: notes.id }).from(notes).where(eq(notes.teamId, teamId));
  return rows.map(note => note.id);
}

/**
 * `update` precedes every change of seats or invitations. `share` keeps the members as they are
 * until the commit.
 */
export async function lockTeam(
  transaction: Transaction,
  teamId: string,
  strength: 'update' | 'share',
): Promise<TeamRow | undefined> {
  const [team] = await transaction.select().from(teams).where(eq(teams.id, teamId)).for(strength);
  return team;
}
