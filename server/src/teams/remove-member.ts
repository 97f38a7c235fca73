import { getAccount } from '../accounts/get-account';
import { lockUser } from '../accounts/users';
import { isTeamActive } from '../billing/entitlement';
import { runTransaction } from '../database/database';
import { ApiError } from '../http/api-error';
import type { RouteHandler } from '../http/route-handler';
import { leaveTeam } from './leave-team';
import { findMembership, listMemberIds } from './membership';
import { assertTeamOwner } from './team-access';

export const removeMember: RouteHandler<'removeMember'> = async (context, { user, params }) => {
  await runTransaction(context.database, async transaction => {
    // Keeps a concurrent renewal from paying for a team that this transaction dissolves.
    await lockUser(transaction, user.id);
    const team = (await findMembership(transaction, user.id))?.team;
    if (!team || !(await listMemberIds(transaction, team.id)).includes(params.userId)) {
      throw new ApiError('not_found', `User ${params.userId} is not in the caller's team`);
    }
    if (params.userId !== user.id) {
      assertTeamOwner(team, user.id);
    }
    if (params.userId === team.ownerId && (await isTeamActive(transaction, team))) {
      throw new ApiError('forbidden', 'The owner cannot leave a team whose plan is active');
    }
    await leaveTeam(transaction, team, params.userId);
  });
  return getAccount(context, user);
};
