import { randomUUID } from 'node:crypto';
import { routes } from '@sayline/contracts';
import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { buildNoteFields } from '@sayline/dev/testing/server/test-user';
import { describe, expect, it } from 'vitest';
import { createApi } from './create-api';

const server = await setUpTestServer();

/** The request passes every access check. The handler can still refuse it, as with 409 or 422. */
const ALLOWED = 'allowed';
const DENIAL_STATUSES = [401, 402, 403, 404];
const CALLERS = ['anonymous', 'stranger', 'removedMember', 'teammate', 'owner'];

// One result per caller, in the order of CALLERS.
const ANYONE = [ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED];
const ANY_USER = [401, ALLOWED, ALLOWED, ALLOWED, ALLOWED];
const NOTE_READERS = [401, 404, 404, ALLOWED, ALLOWED];
const NOTE_OWNER = [401, 404, 404, 403, ALLOWED];
const RESOURCE_OWNER = [401, 404, 404, 404, ALLOWED];
const TEAM_OWNER = [401, 402, 402, 403, ALLOWED];
const OWNER_OF_THAT_TEAM = [401, 404, 404, 403, ALLOWED];
const INVITEE_ONLY = [401, 404, 404, 404, 404];

/** Every route, with who may call it on the owner's resources, and a valid body. */
const ACCESS_BY_ROUTE = {
  getHealth: [ANYONE],
  signIn: [ANYONE, { idToken: 'test-login:visitor@example.com' }],
  receiveAppStoreNotification: [ANYONE, { signedPayload: 'unsigned' }],
  receivePlayNotification: [ANYONE, { message: { data: 'e30=' } }],
  getPublicPage: [ANYONE],
  getPublicAudio: [ANYONE],
  getPublicAsset: [ANYONE],

  signOut: [ANY_USER],
  getAccount: [ANY_USER],
  updateSettings: [ANY_USER, { defaultMode: 'meeting' }],
  deleteAccount: [ANY_USER],
  getChanges: [ANY_USER],
  verifyPurchase: [ANY_USER, { platform: 'ios', receipt: 'invalid' }],

  getNote: [NOTE_READERS],
  downloadAudio: [NOTE_READERS],

  createNote: [RESOURCE_OWNER, buildNoteFields()],
  updateNote: [NOTE_OWNER, { title: 'Renamed' }],
  deleteNote: [NOTE_OWNER],
  correctSegment: [NOTE_OWNER, { text: 'Corrected.', transcriptRevision: 0 }],
  createBookmark: [NOTE_OWNER, { positionMs: 0 }],
  deleteBookmark: [NOTE_OWNER],
  uploadAudioPart: [NOTE_OWNER, Uint8Array.of(1)],
  transcribeNote: [NOTE_OWNER, { byteCount: 1 }],
  retranscribeNote: [NOTE_OWNER, { language: 'en' }],
  pollLiveTranscript: [NOTE_OWNER],
  requestAnswer: [NOTE_OWNER, { kind: 'summary' }],
  setAnswerPointChecked: [NOTE_OWNER, { isChecked: true }],
  deleteAnswer: [NOTE_OWNER],
  requestTranslation: [NOTE_OWNER, { targetLanguage: 'fr' }],
  shareNote: [NOTE_OWNER, { includeAudio: true }],
  revokeShareLink: [NOTE_OWNER],
  setNoteTeam: [NOTE_OWNER, { isInTeam: false }],
  setNoteTag: [NOTE_OWNER, { isAttached: true }],

  createTag: [RESOURCE_OWNER, { name: 'lecture' }],
  renameTag: [RESOURCE_OWNER, { name: 'seminar' }],
  deleteTag: [RESOURCE_OWNER],

  inviteMember: [TEAM_OWNER, { email: 'invitee@example.com' }],
  cancelInvitation: [TEAM_OWNER],
  removeMember: [OWNER_OF_THAT_TEAM],
  acceptInvitation: [INVITEE_ONLY],
  declineInvitation: [INVITEE_ONLY],
};

async function invite(owner, email) {
  const { team } = await owner.call('inviteMember', { body: { email } });
  return team.invitations.find(invitation => invitation.email === email).id;
}

async function addMember(owner) {
  const member = await server.signIn();
  const invitationId = await invite(owner, member.email);
  await member.call('acceptInvitation', { params: { invitationId } });
  return member;
}

/** A team note with a tag, an answer and a link, and one client for each kind of caller. */
async function createScenario() {
  const owner = await server.signIn({ plan: 'teams' });
  const noteId = await insertDoneNote(server.context, {
    ownerId: owner.id,
    segments: ['We need to write the release notes.'],
    audio: Uint8Array.of(1),
  });
  await owner.call('setNoteTeam', { params: { noteId }, body: { isInTeam: true } });
  const removedMember = await addMember(owner);
  await owner.call('removeMember', { params: { userId: removedMember.id } });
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
    clients: {
      anonymous: server.anonymous,
      stranger: await server.signIn(),
      removedMember,
      teammate: await addMember(owner),
      owner,
    },
    params: {
      noteId,
      tagId,
      linkId: link.id,
      answerId: answer.id,
      bookmarkId: randomUUID(),
      invitationId: await invite(owner, 'pending@example.com'),
      userId: (await addMember(owner)).id,
      fileName: page.match(/assets\/([\w.-]+)/)[1],
      segmentIndex: 0,
      pointIndex: 0,
    },
  };
}

it('lists every route of the contract', () => {
  expect(Object.keys(ACCESS_BY_ROUTE).sort()).toEqual(Object.keys(routes).sort());
});

it('serves no route beyond those of the contract', async () => {
  const api = await createApi(server.context);

  const servedMethods = api.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);

  expect(servedMethods).toHaveLength(Object.keys(routes).length);
});

describe('access', () => {
  it.each(Object.entries(ACCESS_BY_ROUTE))('of %s', async (name, [expectedResults, body]) => {
    const { clients, params } = await createScenario();
    const query = { byteOffset: 0 };

    const results = [];
    for (const caller of CALLERS) {
      const { status } = await clients[caller].send(name, { params, query, body });
      const isDeniedOrBroken = DENIAL_STATUSES.includes(status) || [400, 500].includes(status);
      results.push(isDeniedOrBroken ? status : ALLOWED);
    }

    expect(results).toEqual(expectedResults);
  });
});
