import { routes } from '@sayline/contracts';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { addTeamMember } from '@sayline/dev/testing/server/test-teams';
import {
  createRouteResources,
  VALID_BODIES,
  VALID_QUERY,
} from '@sayline/dev/testing/server/valid-requests';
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

/** Every route, with who may call it on the owner's resources. */
const ACCESS_BY_ROUTE = {
  getHealth: ANYONE,
  signIn: ANYONE,
  receiveAppStoreNotification: ANYONE,
  receivePlayNotification: ANYONE,
  getPublicPage: ANYONE,
  getPublicAudio: ANYONE,
  getPublicAsset: ANYONE,

  signOut: ANY_USER,
  getAccount: ANY_USER,
  updateSettings: ANY_USER,
  deleteAccount: ANY_USER,
  getChanges: ANY_USER,
  verifyPurchase: ANY_USER,

  getNote: NOTE_READERS,
  downloadAudio: NOTE_READERS,

  createNote: RESOURCE_OWNER,
  updateNote: NOTE_OWNER,
  deleteNote: NOTE_OWNER,
  correctSegment: NOTE_OWNER,
  createBookmark: NOTE_OWNER,
  deleteBookmark: NOTE_OWNER,
  uploadAudioPart: NOTE_OWNER,
  transcribeNote: NOTE_OWNER,
  retranscribeNote: NOTE_OWNER,
  pollLiveTranscript: NOTE_OWNER,
  requestAnswer: NOTE_OWNER,
  setAnswerPointChecked: NOTE_OWNER,
  deleteAnswer: NOTE_OWNER,
  requestTranslation: NOTE_OWNER,
  shareNote: NOTE_OWNER,
  revokeShareLink: NOTE_OWNER,
  setNoteTeam: NOTE_OWNER,
  setNoteTag: NOTE_OWNER,

  createTag: RESOURCE_OWNER,
  renameTag: RESOURCE_OWNER,
  deleteTag: RESOURCE_OWNER,

  inviteMember: TEAM_OWNER,
  cancelInvitation: TEAM_OWNER,
  removeMember: OWNER_OF_THAT_TEAM,
  acceptInvitation: INVITEE_ONLY,
  declineInvitation: INVITEE_ONLY,
};

/** The owner's resources, and one client for each kind of caller. */
async function createScenario() {
  const { owner, params } = await createRouteResources(server);
  const removedMember = await addTeamMember(server, owner);
  await owner.call('removeMember', { params: { userId: removedMember.id } });
  const clients = {
    anonymous: server.anonymous,
    stranger: await server.signIn(),
    removedMember,
    teammate: await addTeamMember(server, owner),
    owner,
  };
  return { clients, params };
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
  it.each(Object.entries(ACCESS_BY_ROUTE))('of %s', async (name, expectedResults) => {
    const { clients, params } = await createScenario();
    const request = { params, query: VALID_QUERY, body: VALID_BODIES[name] };

    const results = [];
    for (const caller of CALLERS) {
      const { status } = await clients[caller].send(name, request);
      const isDeniedOrBroken = DENIAL_STATUSES.includes(status) || [400, 500].includes(status);
      results.push(isDeniedOrBroken ? status : ALLOWED);
    }

    expect(results).toEqual(expectedResults);
  });
});
