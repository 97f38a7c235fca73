import type { Team } from '@sayline/contracts';

export type TeamMember = Team['members'][number];

export function getTeamOwnerName(team: Team): string {
  return team.members.find(member => member.id === team.ownerId)?.displayName ?? team.name;
}

/** A pending invitation holds a seat. */
export function countTakenSeats(team: Team): number {
  return team.members.length + team.invitations.length;
}

/** What `userId` may do about the seat of `memberId`. An owner can close only an expired team. */
export function getRemovalKind(
  team: Team,
  userId: string,
  memberId: string,
): 'remove' | 'leave' | 'close' | null {
  const isOwner = team.ownerId === userId;
  if (memberId !== userId) {
    return isOwner ? 'remove' : null;
  }
  if (!isOwner) {
    return 'leave';
  }
  return team.isActive ? null : 'close';
}
