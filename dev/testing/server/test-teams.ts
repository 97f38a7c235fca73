import { purchases } from '@sayline/server/src/database/schema/billing';
import { eq } from 'drizzle-orm';
import type { TestAccount } from '../../server/test-accounts';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

/** Returns the id of the invitation. */
export async function inviteToTeam(owner: TestUser, email: string): Promise<string> {
  const { team } = await owner.call('inviteMember', { body: { email } });
  const invitation = team?.invitations.find(candidate => candidate.email === email);
  if (!invitation) {
    throw new Error(`The team has no invitation for ${email}`);
  }
  return invitation.id;
}

/** Signs a user in, who then accepts an invitation from `owner`. */
export async function addTeamMember(
  server: TestServer,
  owner: TestUser,
  account?: Partial<TestAccount>,
): Promise<TestUser> {
  const member = await server.signIn(account);
  const invitationId = await inviteToTeam(owner, member.email);
  await member.call('acceptInvitation', { params: { invitationId } });
  return member;
}

export async function expirePlan(server: TestServer, user: TestUser): Promise<void> {
  const now = new Date();
  await server.context.database
    .update(purchases)
    .set({ expiresAt: now, checkedAt: now })
    .where(eq(purchases.userId, user.id));
}
