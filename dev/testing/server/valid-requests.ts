import { randomUUID } from 'node:crypto';
import type { RouteName } from '@sayline/contracts';
import { insertDoneNote } from '../../server/insert-done-note';
import type { TestRequest } from './test-client';
import type { TestServer } from './test-server';
import { addTeamMember, inviteToTeam } from './test-teams';
import { buildNoteFields, type TestUser } from './test-user';

export const VALID_QUERY = { byteOffset: '0', cursor: '0' };

/** For each route that takes a body. */
export const VALID_BODIES: { [Name in RouteName]?: TestRequest<Name>['body'] } = {
  signIn: { idToken: 'test-login:visitor@example.com' },
  receiveAppStoreNotification: { signedPayload: 'unsigned' },
  receivePlayNotification: { message: { data: 'e30=' } },
  updateSettings: { defaultMode: 'meeting' },
  verifyPurchase: { platform: 'ios', receipt: 'invalid' },
  createNote: buildNoteFields(),
  updateNote: { title: 'Renamed' },
  correctSegment: { text: 'Corrected.', transcriptRevision: 0 },
  createBookmark: { positionMs: 0 },
  uploadAudioPart: Uint8Array.of(1),
  transcribeNote: { byteCount: 1 },
  retranscribeNote: { language: 'en' },
  requestAnswer: { kind: 'summary' },
  setAnswerPointChecked: { isChecked: true },
  requestTranslation: { targetLanguage: 'fr' },
  shareNote: { includeAudio: true },
  setNoteTeam: { isInTeam: false },
  setNoteTag: { isAttached: true },
  createTag: { name: 'lecture' },
  renameTag: { name: 'seminar' },
  inviteMember: { email: 'invitee@example.com' },
};

interface RouteResources {
  owner: TestUser;
  /** A value for each path parameter of the API. */
  params: Record<string, string | number | undefined>;
}

/** Creates a team with a member and an invitation, and a note with a tag, an answer and a link. */
export async function createRouteResources(server: TestServer): Promise<RouteResources> {
  const owner = await server.signIn({ plan: 'teams' });
  const noteId = await insertDoneNote(server.context, {
    ownerId: owner.id,
    segments: ['We need to write the release notes.'],
    audio: Uint8Array.of(1),
  });
  await owner.call('setNoteTeam', { params: { noteId }, body: { isInTeam: true } });
  const tagId = randomUUID();
  await owner.call('createTag', { params: { tagId }, body: { name: 'lecture' } });
  const link = await owner.call('shareNote', { params: { noteId }, body: { includeAudio: true } });
  const { answer } = await owner.call('requestAnswer', {
    params: { noteId },
    body: { kind: 'action_items' },
  });
  await server.waitForJobs();
  const page = await (await fetch(link.url)).text();

  return {
    owner,
    params: {
      noteId,
      tagId,
      linkId: link.id,
      answerId: answer.id,
      bookmarkId: randomUUID(),
      invitationId: await inviteToTeam(owner, 'pending@example.com'),
      userId: (await addTeamMember(server, owner)).id,
      fileName: page.match(/assets\/([\w.-]+)/)?.[1],
      segmentIndex: 0,
      pointIndex: 0,
    },
  };
}
