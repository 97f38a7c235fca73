import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { addTeamMember, expirePlan, inviteToTeam } from '@sayline/dev/testing/server/test-teams';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();

let owner;

beforeEach(async () => {
  owner = await server.signIn({ plan: 'teams' });
});

function createEmail() {
  return `invitee-${randomUUID()}@example.com`;
}

function sendInvitation(user, email = createEmail()) {
  return user.send('inviteMember', { body: { email } });
}

async function signInInvitee() {
  const invitee = await server.signIn();
  return { invitee, params: { invitationId: await inviteToTeam(owner, invitee.email) } };
}

async function getTeam(user) {
  return (await user.call('getAccount')).team;
}

describe('inviteMember', () => {
  it('reaches the address at its first sign-in, whatever case and spaces were typed', async () => {
    const email = createEmail();
    await sendInvitation(owner, `  ${email.toUpperCase()} `);

    const invitee = await server.signIn({ email });

    expect((await invitee.call('getAccount')).receivedInvitations).toMatchObject([
      { ownerEmail: owner.email },
    ]);
  });

  it('keeps one invitation when an address is invited twice', async () => {
    const email = createEmail();
    await sendInvitation(owner, email);

    const { body } = await sendInvitation(owner, email);

    expect(body.team.invitations).toMatchObject([{ email }]);
  });

  it('stops at the seat limit under concurrent requests', async () => {
    await addTeamMember(server, owner);

    const responses = await Promise.all(Array.from({ length: 8 }, () => sendInvitation(owner)));

    expect(responses.filter(response => response.body.code === 'seat_limit_reached')).toHaveLength(
      5,
    );
    expect((await getTeam(owner)).invitations).toHaveLength(3);
  });

  it("refuses a member's address", async () => {
    expect((await sendInvitation(owner, owner.email)).body.code).toBe('already_team_member');
  });

  it('refuses a caller who is only a member', async () => {
    expect((await sendInvitation(await addTeamMember(server, owner))).body.code).toBe('forbidden');
  });

  it('refuses a caller without a team', async () => {
    expect((await sendInvitation(await server.signIn({ plan: 'solo' }))).body.code).toBe(
      'plan_required',
    );
  });

  it('refuses after the plan has expired', async () => {
    await expirePlan(server, owner);

    expect((await sendInvitation(owner)).body.code).toBe('plan_required');
  });

  it('hides the invitation from its address after the plan has expired', async () => {
    const { invitee } = await signInInvitee();

    await expirePlan(server, owner);

    expect((await invitee.call('getAccount')).receivedInvitations).toEqual([]);
  });

  it('hides pending invitations from members', async () => {
    const member = await addTeamMember(server, owner);

    await sendInvitation(owner);

    expect((await getTeam(member)).invitations).toEqual([]);
  });
});

describe('cancelInvitation', () => {
  it('makes the invitation unusable', async () => {
    const { invitee, params } = await signInInvitee();

    await owner.call('cancelInvitation', { params });

    expect((await invitee.send('acceptInvitation', { params })).status).toBe(404);
  });

  it('refuses a member', async () => {
    const member = await addTeamMember(server, owner);
    const { params } = await signInInvitee();

    expect((await member.send('cancelInvitation', { params })).status).toBe(403);
  });

  it("leaves another team's invitation alone", async () => {
    const otherOwner = await server.signIn({ plan: 'teams' });
    const { params } = await signInInvitee();

    const response = await otherOwner.send('cancelInvitation', { params });

    expect(response.status).toBe(404);
    expect((await getTeam(owner)).invitations).toHaveLength(1);
  });
});

describe('acceptInvitation', () => {
  it('gives the user a seat with the Teams plan', async () => {
    const { invitee, params } = await signInInvitee();

    const account = await invitee.call('acceptInvitation', { params });

    expect(account).toMatchObject({
      user: { plan: 'teams', productId: null, teamId: account.team.id },
      team: { memberIds: [owner.id, invitee.id] },
      receivedInvitations: [],
    });
  });

  it('refuses a user with another address', async () => {
    const { params } = await signInInvitee();
    const stranger = await server.signIn();

    expect((await stranger.send('acceptInvitation', { params })).status).toBe(404);
  });

  it('seats concurrent invitees separately', async () => {
    const invitees = await Promise.all(Array.from({ length: 4 }, signInInvitee));

    await Promise.all(
      invitees.map(({ invitee, params }) => invitee.call('acceptInvitation', { params })),
    );

    expect((await getTeam(owner)).members).toHaveLength(5);
  });

  it('joins only one of two teams, and keeps the other invitation', async () => {
    const { invitee, params } = await signInInvitee();
    const invitationId = await inviteToTeam(await server.signIn({ plan: 'teams' }), invitee.email);

    const responses = await Promise.all([
      invitee.send('acceptInvitation', { params }),
      invitee.send('acceptInvitation', { params: { invitationId } }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect((await invitee.call('getAccount')).receivedInvitations).toHaveLength(1);
  });

  it('refuses after the plan has expired', async () => {
    const { invitee, params } = await signInInvitee();

    await expirePlan(server, owner);

    expect((await invitee.send('acceptInvitation', { params })).body.code).toBe('plan_required');
  });
});

describe('declineInvitation', () => {
  it('frees the seat', async () => {
    const { invitee, params } = await signInInvitee();

    await invitee.call('declineInvitation', { params });

    expect(await getTeam(owner)).toMatchObject({ memberIds: [owner.id], invitations: [] });
  });

  it('refuses a user with another address', async () => {
    const { params } = await signInInvitee();
    const stranger = await server.signIn();

    expect((await stranger.send('declineInvitation', { params })).status).toBe(404);
  });
});
