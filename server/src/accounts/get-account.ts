import type { Account } from '@sayline/contracts';
import { getEntitlement } from '../billing/entitlement';
import type { ServerContext } from '../context';
import type { UserRow } from '../database/schema/accounts';
import { listTranscriptionLanguages } from '../notes/transcription-languages';
import { getTeamForMember, listReceivedInvitations } from '../teams/team-view';
import { getNextMonthStart, getUsedSeconds } from '../usage/monthly-usage';

export async function getAccount(
  { config, database }: ServerContext,
  user: UserRow,
): Promise<Account> {
  const entitlement = await getEntitlement(database, user.id);
  const usedSeconds = await getUsedSeconds(database, user.id, entitlement);
  const { membership } = entitlement;
  const team = membership && (await getTeamForMember(database, membership.team, user.id));
  return {
    user: {
      id: user.id,
      email: user.email,
      displayName: user.displayName,
      plan: entitlement.plan,
      planExpiresAt: entitlement.expiresAt?.toISOString() ?? null,
      productId: entitlement.productId,
      teamId: team?.id ?? null,
      defaultLanguage: user.defaultLanguage,
      defaultMode: user.defaultMode,
      vocabulary: user.vocabulary,
      minutesUsedThisMonth: Math.ceil(usedSeconds / 60),
      usageResetsAt: getNextMonthStart().toISOString(),
    },
    team: team ? { ...team, isActive: entitlement.plan === 'teams' } : null,
    receivedInvitations: await listReceivedInvitations(database, user.email),
    transcriptionLanguages: listTranscriptionLanguages(config),
  };
}
