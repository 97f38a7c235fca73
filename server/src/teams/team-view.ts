import type { ReceivedInvitation, Team } from '@sayline/contracts';
import { desc, eq, sql } from 'drizzle-orm';
import { isTeamActive } from '../billing/entitlement';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { users } from '../database/schema/accounts';
import { invitations, teams, teamSeats, type TeamRow } from '../database/schema/teams';

/** The owner is the first member. Only the owner sees the invitations. */
export async function getTeamForMember(
  database: Queryable,
  { id, ownerId, name, seatLimit }: TeamRow,
  memberId: string,
): Promise<Omit<Team, 'isActive'>> {
  const members = await database
    .select({ id: users.id, email: users.email, displayName: users.displayName })
    .from(teamSeats)
    .innerJoin(users, eq(users.id, teamSeats.userId))
    .where(eq(teamSeats.teamId, id))
    .orderBy(desc(eq(users.id, ownerId)), users.displayName, users.email);
  return {
    id,
    ownerId,
    name,
    seatLimit,
    memberIds: members.map(member => member.id),
    members,
    invitations: memberId === ownerId ? await listSentInvitations(database, id) : [],
  };
}

function listSentInvitations(database: Queryable, teamId: string): Promise<Team['invitations']> {
  return database
    .select({ id: invitations.id, email: invitations.email })
    .from(invitations)
    .where(eq(invitations.teamId, teamId))
    .orderBy(invitations.createdAt);
}

const selectReceivedInvitations = definePreparedQuery('select_received_invitations', database =>
  database
    .select({
      id: invitations.id,
      team: teams,
      ownerName: users.displayName,
      ownerEmail: users.email,
    })
    .from(invitations)
    .innerJoin(teams, eq(teams.id, invitations.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .where(eq(invitations.email, sql.placeholder('email')))
    .orderBy(invitations.createdAt),
);

/** An invitation to a team whose plan has expired is hidden until the plan is renewed. */
export async function listReceivedInvitations(
  database: Queryable,
  email: string,
): Promise<ReceivedInvitation[]> {
  const rows = await selectReceivedInvitations(database, { email });
  const receivedInvitations: ReceivedInvitation[] = [];
  for (const { team, ...invitation } of rows) {
    if (await isTeamActive(database, team)) {
      receivedInvitations.push({ ...invitation, teamName: team.name });
    }
  }
  return receivedInvitations;
}
