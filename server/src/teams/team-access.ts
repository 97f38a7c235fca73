import { isTeamActive } from '../billing/entitlement';
import type { Queryable, Transaction } from '../database/database';
import type { TeamRow } from '../database/schema/teams';
import { ApiError } from '../http/api-error';
import { findMembership, lockTeam } from './membership';

export async function assertTeamActive(database: Queryable, team: TeamRow): Promise<void> {
  if (!(await isTeamActive(database, team))) {
    throw new ApiError('plan_required', `The plan of team ${team.id} has expired`);
  }
}

export function assertTeamOwner(team: TeamRow, userId: string): void {
  if (team.ownerId !== userId) {
    throw new ApiError('forbidden', `Only the owner can manage team ${team.id}`);
  }
}

/** Locks and returns the team that the user is a member of. */
export async function lockTeamOfMember(
  transaction: Transaction,
  userId: string,
  strength: 'update' | 'share',
): Promise<TeamRow> {
  const membership = await findMembership(transaction, userId);
  const team = membership && (await lockTeam(transaction, membership.team.id, strength));
  // The user can have been removed while this transaction waited for the lock.
  if (!team || (await findMembership(transaction, userId))?.team.id !== team.id) {
    throw new ApiError('plan_required', 'The user is not in a team');
  }
  return team;
}
