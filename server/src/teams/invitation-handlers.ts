import { and, eq, type SQL } from 'drizzle-orm';
import { getAccount } from '../accounts/get-account';
import { lockUser } from '../accounts/users';
import { runTransaction } from '../database/database';
import { invitations } from '../database/schema/teams';
import { ApiError } from '../http/api-error';
import type { RouteHandlers } from '../http/route-handler';
import { resumeHeldNotes } from '../transcription/resume-held-notes';
import { joinTeam } from './join-team';
import { findMembership, lockTeam } from './membership';
import { assertTeamActive, assertTeamOwner, lockTeamOfMember } from './team-access';
import { getTeamForMember } from './team-view';

function matchReceivedInvitation(invitationId: string, email: string): SQL | undefined {
  return and(eq(invitations.id, invitationId), eq(invitations.email, email));
}

function createInvitationNotFoundError(invitationId: string): ApiError {
  return new ApiError('not_found', `Invitation ${invitationId} does not exist`);
}

export const invitationHandlers: RouteHandlers<
  'inviteMember' | 'cancelInvitation' | 'acceptInvitation' | 'declineInvitation'
> = {
  async inviteMember(context, { user, body: { email } }) {
    await runTransaction(context.database, async transaction => {
      const teamRow = await lockTeamOfMember(transaction, user.id, 'update');
      assertTeamOwner(teamRow, user.id);
      await assertTeamActive(transaction, teamRow);
      const team = await getTeamForMember(transaction, teamRow, user.id);
      if (team.members.some(member => member.email === email)) {
        throw new ApiError('already_team_member', 'email belongs to a member of the team');
      }
      if (team.invitations.some(invitation => invitation.email === email)) {
        return;
      }
      if (team.members.length + team.invitations.length >= team.seatLimit) {
        throw new ApiError('seat_limit_reached', `All ${team.seatLimit} seats are taken`);
      }
      await transaction.insert(invitations).values({ teamId: team.id, email });
    });
    return getAccount(context, user);
  },

  async cancelInvitation(context, { user, params }) {
    await runTransaction(context.database, async transaction => {
      const team = await lockTeamOfMember(transaction, user.id, 'update');
      assertTeamOwner(team, user.id);
      const { rowCount } = await transaction
        .delete(invitations)
        .where(and(eq(invitations.id, params.invitationId), eq(invitations.teamId, team.id)));
      if (rowCount === 0) {
        throw createInvitationNotFoundError(params.invitationId);
      }
    });
    return getAccount(context, user);
  },

  async acceptInvitation(context, { user, params }) {
    const isReceived = matchReceivedInvitation(params.invitationId, user.email);
    await runTransaction(context.database, async transaction => {
      await lockUser(transaction, user.id);
      const [invitation] = await transaction.select().from(invitations).where(isReceived);
      const team = invitation && (await lockTeam(transaction, invitation.teamId, 'update'));
      const { rowCount } = await transaction.delete(invitations).where(isReceived);
      if (!team || rowCount === 0) {
        throw createInvitationNotFoundError(params.invitationId);
      }
      if (await findMembership(transaction, user.id)) {
        throw new ApiError('already_team_member', 'The user must leave their team first');
      }
      await assertTeamActive(transaction, team);
      await joinTeam(transaction, team.id, user.id);
      await resumeHeldNotes(transaction, user.id);
    });
    return getAccount(context, user);
  },

  async declineInvitation(context, { user, params }) {
    const { rowCount } = await context.database
      .delete(invitations)
      .where(matchReceivedInvitation(params.invitationId, user.email));
    if (rowCount === 0) {
      throw createInvitationNotFoundError(params.invitationId);
    }
    return getAccount(context, user);
  },
};
