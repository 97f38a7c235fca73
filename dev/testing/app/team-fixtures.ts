import { TEAM_SEAT_COUNT, type Account, type Team } from '@sayline/contracts';
import { buildAccount, TEST_USER_ID } from './fixtures';

export const TEAM_ID = '00000000-0000-4000-8000-0000000000a0';
export const TEAM_OWNER = { id: TEST_USER_ID, email: 'owner@example.com', displayName: 'Owner' };
export const TEAM_MEMBER = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'member@example.com',
  displayName: 'Member',
};

/** The account of `user` in an active team of TEAM_OWNER and TEAM_MEMBER. */
export function buildTeamAccount(
  user: Team['members'][number],
  overrides: Partial<Team> = {},
): Account {
  const { members = [TEAM_OWNER, TEAM_MEMBER], isActive = true } = overrides;
  return buildAccount({
    user: {
      ...user,
      teamId: TEAM_ID,
      plan: isActive ? 'teams' : 'free',
      planExpiresAt: isActive ? '2040-01-15T12:00:00.000Z' : null,
      productId: isActive && user.id === TEAM_OWNER.id ? 'sayline.teams.yearly' : null,
    },
    team: {
      id: TEAM_ID,
      ownerId: TEAM_OWNER.id,
      name: TEAM_OWNER.displayName,
      seatLimit: TEAM_SEAT_COUNT,
      isActive,
      memberIds: members.map(member => member.id),
      members,
      invitations: [],
      ...overrides,
    },
  });
}
