import {
  buildAccount,
  buildAnswer,
  buildNote,
  buildNoteChanges,
} from '@sayline/dev/testing/app/fixtures';
import { importTestAudio, openTestAccount } from '@sayline/dev/testing/app/open-test-account';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../api/api-error';
import { UNDO_WINDOW_MS } from '../database/actions/note-actions';
import { listAnswers } from '../database/tables/answers';

const MINUTE_MS = 60_000;
const WIFI = { isOnline: true, isWifi: true };
const CELLULAR = { isOnline: true, isWifi: false };
const OFFLINE = { isOnline: false, isWifi: false };
const id = randomUUID();

async function startSync({ network = WIFI, note = {} } = {}) {
  const context = await openTestAccount({ changes: buildNoteChanges({ id, ...note }, ['One.']) });
  context.api.handlers.uploadAudioPart = ({ body }) => ({ byteCount: body.byteLength });
  context.api.handlers.transcribeNote = ({ params }) => ({
    note: buildNote({ id: params.noteId }),
  });
  context.sync.setNetworkState(network);
  context.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  context.api.requests.length = 0;
  return { ...context, countRequests: name => context.api.getRequests(name).length };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not poll while no work is pending', async () => {
  const { api } = await startSync();

  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect(api.requests).toEqual([]);
});

it.each([
  ['is transcribing', { status: 'transcribing' }],
  ['has no playable audio yet', { remoteAudioKey: null }],
])('polls quickly while a note %s', async (_state, note) => {
  const { countRequests } = await startSync({ note });

  await jest.advanceTimersByTimeAsync(1000);

  expect(countRequests('getChanges')).toBe(3);
});

it('stops polling soon after the note is done', async () => {
  const { api, pull } = await startSync({ note: { status: 'transcribing' } });
  await pull(buildNoteChanges({ id }));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect(api.requests).toEqual([]);
});

it('fetches the generated title of a note that was done before the first poll', async () => {
  const context = await startSync();
  const noteId = await importTestAudio(context);
  await jest.advanceTimersByTimeAsync(0);
  const changes = buildNoteChanges({ id: noteId, title: 'Generated' });
  context.api.handlers.getChanges = () => ({ account: buildAccount(), changes, cursor: '9' });

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect((await context.getNote(noteId)).title).toBe('Generated');
});

it('polls twice a minute for work that has stalled', async () => {
  const { api, countRequests } = await startSync({ note: { status: 'queued' } });
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(countRequests('getChanges')).toBe(2);
});

it('sends nothing offline, and everything on reconnect', async () => {
  const context = await startSync({ network: OFFLINE });
  const noteId = await importTestAudio(context);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(context.api.requests).toEqual([]);
  context.api.handlers.getChanges = () => ({
    account: buildAccount(),
    changes: context.countRequests('transcribeNote') > 0 ? buildNoteChanges({ id: noteId }) : [],
    cursor: '9',
  });

  context.sync.setNetworkState(CELLULAR);
  await jest.advanceTimersByTimeAsync(0);

  expect((await context.getNote(noteId)).status).toBe('done');
});

it('holds audio, but not edits, until Wi-Fi when the user chose so', async () => {
  const context = await startSync({ network: CELLULAR });
  await context.actions.updatePreferences({ isWifiOnlyUpload: true });
  await importTestAudio(context);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(context.countRequests('createNote')).toBe(1);
  expect(context.countRequests('uploadAudioPart')).toBe(0);

  context.sync.setNetworkState(WIFI);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.countRequests('uploadAudioPart')).toBe(1);
});

describe('a server outage', () => {
  async function editDuringOutage() {
    const context = await startSync();
    context.api.handlers.updateNote = () => Promise.reject(new ApiError('internal_error'));
    await context.actions.updateNote(id, { title: 'Optics' });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return context;
  }

  it('is retried with backoff', async () => {
    const { countRequests } = await editDuringOutage();

    expect(countRequests('updateNote')).toBeLessThanOrEqual(7);
  });

  it('shows the server as unreachable', async () => {
    const { sync } = await editDuringOutage();

    expect(sync.store.getState().isUnreachable).toBe(true);
  });

  it('ends without any action of the user', async () => {
    const { api, sync } = await editDuringOutage();
    api.handlers.updateNote = jest.fn();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(api.handlers.updateNote).toHaveBeenCalledTimes(1);
    expect(sync.store.getState().isUnreachable).toBe(false);
  });
});

it('deletes a note on the server when its Undo window ends', async () => {
  const { actions, countRequests } = await startSync();

  await actions.deleteNote(id);
  await jest.advanceTimersByTimeAsync(2 * UNDO_WINDOW_MS);

  expect(countRequests('deleteNote')).toBe(1);
});

describe('an online action', () => {
  const params = { noteId: id };

  it('is refused offline and never queued', async () => {
    const { countRequests, sync } = await startSync({ network: OFFLINE });

    await expect(sync.runOnlineAction('revokeShareLink', { params })).rejects.toMatchObject({
      code: 'offline',
    });
    sync.setNetworkState(WIFI);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(countRequests('revokeShareLink')).toBe(0);
  });

  it('has stored the share link when it resolves', async () => {
    const { api, getNote, sync } = await startSync();
    const shareLink = { id: 'link', url: 'https://example.com/s/link', includeAudio: false };
    api.handlers.shareNote = () => shareLink;

    await sync.runOnlineAction('shareNote', { params, body: { includeAudio: false } });

    expect((await getNote(id)).shareLink).toEqual(shareLink);
  });

  it('stores a pending answer and polls for it', async () => {
    const { api, countRequests, database, sync } = await startSync();
    const answer = buildAnswer({ noteId: id, status: 'pending' });
    api.handlers.requestAnswer = () => ({ answer });

    await sync.runOnlineAction('requestAnswer', { params, body: { kind: 'summary' } });
    await jest.advanceTimersByTimeAsync(1000);

    expect(await database.read(db => listAnswers(db, id))).toEqual([answer]);
    expect(countRequests('getChanges')).toBeGreaterThan(2);
  });
});
