import { removeDuplicateNames } from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../database/database';
import { users } from '../database/schema/accounts';
import type { RouteHandlers } from '../http/route-handler';
import { resolveTranscriptionLanguage } from '../notes/transcription-languages';
import { selectWinningEdits } from '../sync/field-edits';
import { getAccount } from './get-account';
import { createSession, deleteSession } from './sessions';
import { lockUser, upsertUser } from './users';

export const accountHandlers: RouteHandlers<
  'signIn' | 'signOut' | 'getAccount' | 'updateSettings'
> = {
  async signIn(context, { body }) {
    const identity = await context.idTokenVerifier.verifyIdToken(body.idToken);
    const { user, sessionToken } = await runTransaction(context.database, async transaction => {
      const row = await upsertUser(transaction, identity);
      return { user: row, sessionToken: await createSession(transaction, row.id) };
    });
    return { sessionToken, user: (await getAccount(context, user)).user };
  },

  signOut: ({ database }, { request }) => deleteSession(database, request),

  getAccount: (context, { user }) => getAccount(context, user),

  async updateSettings({ config, database }, { user, body }) {
    const edits = {
      defaultLanguage:
        body.defaultLanguage && resolveTranscriptionLanguage(config, body.defaultLanguage),
      defaultMode: body.defaultMode,
      vocabulary: body.vocabulary && removeDuplicateNames(body.vocabulary),
    };
    await runTransaction(database, async transaction => {
      await lockUser(transaction, user.id);
      const scope = { userId: user.id, editedAt: body.editedAt };
      const winningEdits = await selectWinningEdits(transaction, scope, edits);
      if (Object.keys(winningEdits).length > 0) {
        await transaction.update(users).set(winningEdits).where(eq(users.id, user.id));
      }
    });
  },
};
