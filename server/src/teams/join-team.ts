import { TEAM_SEAT_COUNT } from '@sayline/contracts';
import { and, eq, isNull } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../database/database';
import type { UserRow } from '../database/schema/accounts';
import { teams, teamSeats } from '../database/schema/teams';
import { usageEntries } from '../database/schema/usage';
import { recordAccessGained } from '../sync/record-changes';
import { CURRENT_MONTH, getSeatUsedSeconds } from '../usage/monthly-usage';
import { leaveTeam } from './leave-team';
import { findMembership, listTeamNoteIds } from './membership';

/** Prefers a seat that the user has used this month, so that rejoining gains no minutes. */
async function selectFreeSeatId(
  transaction: Transaction,
  teamId: string,
  userId: string,
): Promise<string> {
  const isFree = and(eq(teamSeats.teamId, teamId), isNull(teamSeats.userId));
  const [previousSeat] = await transaction
    .select({ id: teamSeats.id })
    .from(teamSeats)
    .innerJoin(usageEntries, eq(usageEntries.seatId, teamSeats.id))
    .where(and(isFree, eq(usageEntries.userId, userId), eq(usageEntries.month, CURRENT_MONTH)))
    .limit(1);
  if (previousSeat) {
    return previousSeat.id;
  }
  const seats: { id: string; usedSeconds: number }[] = [];
  for (const { id } of await transaction.select().from(teamSeats).where(isFree)) {
    seats.push({ id, usedSeconds: await getSeatUsedSeconds(transaction, id) });
  }
  return getFirstRow(seats.sort((left, right) => left.usedSeconds - right.usedSeconds)).id;
}

/** Seats the locked user in the locked team, which must have a free seat. */
export async function joinTeam(
  transaction: Transaction,
  teamId: string,
  userId: string,
): Promise<void> {
  const seatId = await selectFreeSeatId(transaction, teamId, userId);
  await transaction.update(teamSeats).set({ userId }).where(eq(teamSeats.id, seatId));
  await recordAccessGained(transaction, [userId], await listTeamNoteIds(transaction, teamId));
}

/** Creates a team for the locked `owner` unless they own one. A member leaves their team for it. */
export async function ensureOwnTeam(transaction: Transaction, owner: UserRow): Promise<string> {
  const currentTeam = (await findMembership(transaction, owner.id))?.team;
  if (currentTeam?.ownerId === owner.id) {
    return currentTeam.id;
  }
  if (currentTeam) {
    await leaveTeam(transaction, currentTeam, owner.id);
  }
  const { id: teamId } = getFirstRow(
    await transaction
      .insert(teams)
      .values({ ownerId: owner.id, name: owner.displayName, seatLimit: TEAM_SEAT_COUNT })
      .returning(),
  );
  await transaction
    .insert(teamSeats)
    .values(Array.from({ length: TEAM_SEAT_COUNT }, () => ({ teamId })));
  await joinTeam(transaction, teamId, owner.id);
  return teamId;
}
