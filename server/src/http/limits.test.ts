import { randomUUID } from 'node:crypto';
import * as limits from '@sayline/contracts';
import { createDeferred } from '@sayline/dev/testing/server/deferred';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { buildNoteFields } from '@sayline/dev/testing/server/test-user';
import { createUploadedNote } from '@sayline/dev/testing/server/upload-audio';
import { createRouteResources, VALID_BODIES } from '@sayline/dev/testing/server/valid-requests';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_MEASUREMENTS_PER_USER } from '../audio/measure-uploaded-file';
import { MAX_PART_COUNT } from '../audio/upload-audio-part';
import { createApi, MAX_JSON_BODY_BYTE_COUNT, MAX_REQUESTS_PER_MINUTE } from './create-api';

const server = await setUpTestServer();
const { database, storage } = server.context;

/** Inserts `count` rows into `target`. `values` can use the row number `n`. */
function insertRows(target, values, count) {
  return database.execute(
    `insert into ${target} select ${values} from generate_series(1, ${count}) n`,
  );
}

describe('a request', () => {
  it('is refused when its JSON body is too large', async () => {
    const user = await server.signIn();
    const body = { padding: 'x'.repeat(MAX_JSON_BODY_BYTE_COUNT) };

    const response = await user.send('updateSettings', { body });

    expect(response).toMatchObject({ status: 413, body: { code: 'request_too_large' } });
  });

  it('is refused over the rate limit of its address, which other callers do not share', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => vi.useRealTimers());
    const api = await createApi(server.context);
    const { sessionToken } = await server.signIn();
    for (let count = 1; count < MAX_REQUESTS_PER_MINUTE; count++) {
      await api.inject('/assets/missing');
    }

    const last = await api.inject('/health');
    const excess = await api.inject('/health');
    const headers = { authorization: `Bearer ${sessionToken}` };
    const signedIn = await api.inject({ url: '/account', headers });

    expect([last.statusCode, excess.statusCode, signedIn.statusCode]).toEqual([200, 429, 200]);
    expect(excess.json().code).toBe('rate_limited');
    expect(excess.headers['retry-after']).toBe('60');
  });
});

describe('text', () => {
  const TEXT_LIMITS = [
    ['updateNote', limits.MAX_TITLE_LENGTH, title => ({ title })],
    ['renameTag', limits.MAX_TAG_NAME_LENGTH, name => ({ name })],
    ['requestAnswer', limits.MAX_QUESTION_LENGTH, prompt => ({ kind: 'question', prompt })],
    ['correctSegment', limits.MAX_SEGMENT_TEXT_LENGTH, text => ({ text })],
    ['updateSettings', limits.MAX_VOCABULARY_TERM_LENGTH, term => ({ vocabulary: [term] })],
  ];

  it.each(TEXT_LIMITS)('of %s has at most %i code points', async (name, maxLength, buildBody) => {
    const { owner, params } = await createRouteResources(server);
    const sendText = length =>
      owner.send(name, {
        params,
        body: { ...VALID_BODIES[name], ...buildBody('😀'.repeat(length)) },
      });

    expect((await sendText(maxLength)).status).toBeLessThan(300);
    expect((await sendText(maxLength + 1)).body.message).toContain(`at most ${maxLength}`);
  });
});

describe('a count', () => {
  const createNote = ({ owner }) =>
    owner.send('createNote', { params: { noteId: randomUUID() }, body: buildNoteFields() });
  const createTag = ({ owner }, tagId = randomUUID()) =>
    owner.send('createTag', { params: { tagId }, body: { name: tagId.slice(0, 8) } });
  const createBookmark = ({ owner, params }) =>
    owner.send('createBookmark', { params, body: { positionMs: 0 } });

  const COUNT_LIMITS = {
    'notes of an account': {
      target:
        'notes (id, owner_id, title, has_custom_title, source, mode, language_requested, created_at)',
      values: ({ owner }) =>
        `gen_random_uuid(), '${owner.id}', 'Note', true, 'imported', 'quick', 'en', now()`,
      count: limits.MAX_NOTES_PER_USER,
      create: createNote,
    },
    'deleted notes of an account': {
      target: 'deleted_notes (id, owner_id)',
      values: ({ owner }) => `gen_random_uuid(), '${owner.id}'`,
      count: limits.MAX_DELETED_NOTES_PER_USER,
      create: createNote,
    },
    'tags of an account': {
      target: 'tags (id, owner_id, name, name_key)',
      values: ({ owner }) => `gen_random_uuid(), '${owner.id}', n, n`,
      count: limits.MAX_TAGS_PER_USER,
      create: createTag,
    },
    'deleted tags of an account': {
      target: 'removed_tags (id, owner_id)',
      values: ({ owner }) => `gen_random_uuid(), '${owner.id}'`,
      count: limits.MAX_DELETED_TAGS_PER_USER,
      create: createTag,
    },
    'bookmarks of a note': {
      target: 'bookmarks (note_id, id, position_ms)',
      values: ({ params }) => `'${params.noteId}', gen_random_uuid(), n`,
      count: limits.MAX_BOOKMARKS_PER_NOTE,
      create: createBookmark,
    },
    'deleted bookmarks of a note': {
      target: 'bookmarks (note_id, id, position_ms, is_deleted)',
      values: ({ params }) => `'${params.noteId}', gen_random_uuid(), n, true`,
      count: limits.MAX_DELETED_BOOKMARKS_PER_NOTE,
      create: createBookmark,
    },
  };

  it.each(Object.entries(COUNT_LIMITS))('of %s is limited', async (_subject, limit) => {
    const resources = await createRouteResources(server);
    await insertRows(limit.target, limit.values(resources), limit.count);

    const response = await limit.create(resources);

    expect(response).toMatchObject({ status: 409, body: { code: 'count_limit_exceeded' } });
  });

  it('of tags on a note is limited', async () => {
    const owner = await server.signIn();
    const noteId = await owner.createNote();

    const statuses = [];
    for (let count = 0; count <= limits.MAX_TAGS_PER_NOTE; count++) {
      const params = { noteId, tagId: randomUUID() };
      await createTag({ owner }, params.tagId);
      statuses.push(
        (await owner.send('setNoteTag', { params, body: { isAttached: true } })).status,
      );
    }

    expect(statuses).toEqual([...Array(limits.MAX_TAGS_PER_NOTE).fill(204), 409]);
  });

  it('of vocabulary terms is limited', async () => {
    const user = await server.signIn();
    const vocabulary = Array.from({ length: limits.MAX_VOCABULARY_TERM_COUNT + 1 }, (_, index) =>
      String(index),
    );

    const response = await user.send('updateSettings', { body: { vocabulary } });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('of sessions is limited by ending the oldest', async () => {
    const oldest = await server.signIn();
    const secondOldest = await server.signIn({ email: oldest.email });
    const values = `gen_random_uuid(), '${oldest.id}', now() + interval '1 year'`;
    await insertRows('sessions', values, limits.MAX_SESSIONS_PER_USER - 2);

    await server.signIn({ email: oldest.email });

    expect((await oldest.send('getAccount')).status).toBe(401);
    expect((await secondOldest.send('getAccount')).status).toBe(200);
  });

  it('of small upload parts is limited', async () => {
    const user = await server.signIn();
    const noteId = await user.createNote();
    await insertRows('audio_parts', `'${noteId}', n - 1, 1, 'key'`, MAX_PART_COUNT);
    await database.execute(
      `update notes set audio_byte_count = ${MAX_PART_COUNT} where id = '${noteId}'`,
    );
    const request = { params: { noteId }, query: { byteOffset: MAX_PART_COUNT } };

    const small = await user.send('uploadAudioPart', { ...request, body: new Uint8Array(1) });
    const large = await user.send('uploadAudioPart', { ...request, body: new Uint8Array(4096) });

    expect([small.body.code, large.status]).toEqual(['count_limit_exceeded', 200]);
  });

  it('of files that are measured at once is limited', async () => {
    const user = await server.signIn();
    const noteId = await createUploadedNote(user, Buffer.from('not audio'));
    const storageResumed = createDeferred();
    const readObject = storage.readObject.bind(storage);
    const heldRead = vi
      .spyOn(storage, 'readObject')
      .mockImplementation((...args) => storageResumed.promise.then(() => readObject(...args)));
    onTestFinished(() => heldRead.mockRestore());

    const responses = Array.from({ length: MAX_MEASUREMENTS_PER_USER + 1 }, () =>
      user.send('transcribeNote', { params: { noteId }, body: { byteCount: 9 } }),
    );
    const firstResponse = await Promise.race(responses);
    storageResumed.resolve();
    await Promise.all(responses);

    expect(firstResponse).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });
});
