import type { Note, SyncChange } from '@sayline/contracts';
import type { RouteRequest, RouteResponse } from '../api/api-client';
import type { Transaction } from '../database/local-database';
import { saveServerAccount } from '../database/tables/account';
import { getNoteRow, saveServerNote } from '../database/tables/notes';
import { getSyncCursor } from './pull-changes';
import { storeResponse } from './store-response';
import type { SyncContext } from './sync-context';

/** The calls that need the server's answer, and are therefore never queued. */
export type OnlineActionName =
  | 'shareNote'
  | 'revokeShareLink'
  | 'setNoteTeam'
  | 'retranscribeNote'
  | 'requestAnswer'
  | 'requestTranslation'
  | 'inviteMember'
  | 'cancelInvitation'
  | 'acceptInvitation'
  | 'declineInvitation'
  | 'removeMember'
  | 'verifyPurchase';

type EntityResponse = RouteResponse<'setNoteTeam' | 'requestAnswer' | 'requestTranslation'>;

function getResponseChange(response: EntityResponse): SyncChange {
  if ('note' in response) {
    return { type: 'note', ...response };
  }
  return 'answer' in response
    ? { type: 'answer', ...response }
    : { type: 'translation', ...response };
}

async function saveShareLink(
  tx: Transaction,
  noteId: string,
  shareLink: Note['shareLink'],
): Promise<void> {
  const row = await getNoteRow(tx.db, noteId);
  if (row) {
    await saveServerNote(tx, { ...row.serverNote, shareLink });
  }
}

/** Makes the call and stores its result. `isStored` is false when only a pull can deliver it. */
export async function callOnlineAction<Name extends OnlineActionName>(
  context: SyncContext,
  name: Name,
  request: RouteRequest<Name>,
): Promise<{ response: RouteResponse<Name>; isStored: boolean }> {
  const cursor = await context.database.read(getSyncCursor);
  const response = await context.api.request(name, request);
  const isStored = await context.database.write(async tx => {
    const result = response as RouteResponse<OnlineActionName>;
    if (result === undefined || 'url' in result) {
      const { params } = request as RouteRequest<'shareNote' | 'revokeShareLink'>;
      await saveShareLink(tx, params.noteId, result ?? null);
      return true;
    }
    if ('user' in result) {
      await saveServerAccount(tx, result);
      return true;
    }
    return storeResponse(tx, context, cursor, [getResponseChange(result)]);
  });
  return { response, isStored };
}
