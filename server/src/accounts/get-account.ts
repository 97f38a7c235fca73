import type { Account } from '@sayline/contracts';
import { getEntitlement } from '../billing/entitlement';
import type { ServerContext } from '../context';
import type { UserRow } from '../database/schema/accounts';
import { listTranscriptionLanguages } from '../notes/transcription-languages';
import { getNextMonthStart, getUsedSeconds } from '../usage/usage-ledger';

export async function getAccount(
  { config, database }: ServerContext,
  user: UserRow,
): Promise<Account> {
  const entitlement = await getEntitlement(database, user.id);
  const usedSeconds = await getUsedSeconds(database, user.id);
  return {
    user: {
      id: user.id,
      email: user.email,
      displayName: user.displayName,
      plan: entitlement.plan,
      planExpiresAt: entitlement.expiresAt?.toISOString() ?? null,
      productId: entitlement.productId,
      teamId: null,
      defaultLanguage: user.defaultLanguage,
      defaultMode: user.defaultMode,
      vocabulary: user.vocabulary,
      minutesUsedThisMonth: Math.ceil(usedSeconds / 60),
      usageResetsAt: getNextMonthStart().toISOString(),
    },
    team: null,
    receivedInvitations: [],
    transcriptionLanguages: listTranscriptionLanguages(config),
  };
}
