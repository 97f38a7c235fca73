import { randomUUID } from 'node:crypto';
import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { buildNoteFields } from '@sayline/dev/testing/server/test-user';
import { describe, expect, it } from 'vitest';
import { getNotePrefix } from './note-objects';

const server = await setUpTestServer();

async function createUserWithNote(fields) {
  const user = await server.signIn();
  return { user, params: { noteId: await user.createNote(fields) } };
}

async function readTitle(user, params) {
  return (await user.call('getNote', { params })).note.title;
}

describe('creating a note', () => {
  it('starts in draft', async () => {
    const { user, params } = await createUserWithNote({ title: 'Lecture' });

    const { note } = await user.call('getNote', { params });

    expect(note).toMatchObject({ title: 'Lecture', status: 'draft', ownerId: user.id });
  });

  it('keeps a later title when the create is repeated', async () => {
    const { user, params } = await createUserWithNote();
    await user.call('updateNote', { params, body: { title: 'Renamed' } });

    await user.call('createNote', { params, body: buildNoteFields() });

    expect(await readTitle(user, params)).toBe('Renamed');
  });

  it('keeps the error of an empty file when the create is repeated', async () => {
    const { user, params } = await createUserWithNote();
    await user.send('transcribeNote', { params, body: { byteCount: 0 } });

    const { note } = await user.call('createNote', { params, body: buildNoteFields() });

    expect(note).toMatchObject({ status: 'failed', errorCode: 'audio_empty' });
  });

  it("answers 404 for the id of another user's note", async () => {
    const { params } = await createUserWithNote();
    const otherUser = await server.signIn();

    const response = await otherUser.send('createNote', { params, body: buildNoteFields() });

    expect(response.status).toBe(404);
  });

  it('holds the note in draft and answers 402 when durationSec is over the limit', async () => {
    const user = await server.signIn({ minutesUsedThisMonth: 29 });
    const params = { noteId: randomUUID() };

    const response = await user.send('createNote', {
      params,
      body: buildNoteFields({ durationSec: 300 }),
    });

    expect(response.status).toBe(402);
    const { note } = await user.call('getNote', { params });
    expect(note).toMatchObject({ status: 'draft', errorCode: 'usage_limit_exceeded' });
  });

  it('stores a regional language as the language that the recognizer knows', async () => {
    const { user, params } = await createUserWithNote({ languageRequested: 'pt-BR' });

    const { note } = await user.call('getNote', { params });

    expect(note.languageRequested).toBe('pt');
  });

  it('refuses a language that the recognizer does not know', async () => {
    const user = await server.signIn();

    const response = await user.send('createNote', {
      params: { noteId: randomUUID() },
      body: buildNoteFields({ languageRequested: 'tlh' }),
    });

    expect(response.body.code).toBe('language_unsupported');
  });

  it.each([
    ['surrounding spaces and a line break', ' Week\r\n6\u00A0', 'Week 6'],
    ['NUL', 'Week\u00006', 'Week 6'],
    ['a lone surrogate', 'Week \uD83D', 'Week \uFFFD'],
    ['120 emoji', '🎙'.repeat(120), '🎙'.repeat(120)],
  ])('stores a title with %s', async (_description, title, expectedTitle) => {
    const { user, params } = await createUserWithNote({ title });

    expect(await readTitle(user, params)).toBe(expectedTitle);
  });
});

describe('editing a note', () => {
  const EARLIER = '2020-01-01T10:00:00Z';
  const LATER = '2020-01-01T11:00:00Z';

  it('keeps the later edit when the earlier one arrives last', async () => {
    const { user, params } = await createUserWithNote();
    await user.call('updateNote', { params, body: { title: 'Later', editedAt: LATER } });

    await user.call('updateNote', { params, body: { title: 'Earlier', editedAt: EARLIER } });

    expect(await readTitle(user, params)).toBe('Later');
  });

  it('keeps edits to different fields', async () => {
    const { user, params } = await createUserWithNote();
    await user.call('updateNote', { params, body: { title: 'Later', editedAt: LATER } });

    const { note } = await user.call('updateNote', {
      params,
      body: { mode: 'meeting', editedAt: EARLIER },
    });

    expect(note).toMatchObject({ title: 'Later', mode: 'meeting' });
  });

  it('lets a field change after an edit that was dated in the future', async () => {
    const { user, params } = await createUserWithNote();
    await user.call('updateNote', {
      params,
      body: { title: 'Wrong clock', editedAt: '2999-01-01T00:00:00Z' },
    });

    await user.call('updateNote', { params, body: { title: 'Current' } });

    expect(await readTitle(user, params)).toBe('Current');
  });

  it('names the limit when the title is too long', async () => {
    const { user, params } = await createUserWithNote();

    const response = await user.send('updateNote', { params, body: { title: 'a'.repeat(121) } });

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: 'body/title: must be at most 120 characters',
    });
  });
});

describe('deleting a note', () => {
  it.each(['updateNote', 'createNote'])('answers a late %s with 410', async routeName => {
    const { user, params } = await createUserWithNote();
    await user.call('deleteNote', { params });

    const response = await user.send(routeName, { params, body: buildNoteFields() });

    expect(response.status).toBe(410);
  });

  it('removes its objects', async () => {
    const user = await server.signIn();
    const audio = Uint8Array.of(1, 2, 3);
    const noteId = await insertDoneNote(server.context, { ownerId: user.id, segments: [], audio });

    await user.call('deleteNote', { params: { noteId } });
    await server.waitForJobs();

    expect(await server.context.storage.listKeys(getNotePrefix(noteId))).toEqual([]);
  });

  it('removes an object that was written just after the deletion', async () => {
    const { user, params } = await createUserWithNote();
    const prefix = getNotePrefix(params.noteId);
    await user.call('deleteNote', { params });
    await server.waitForJobs();

    await server.context.storage.putObject(`${prefix}late-part`, Uint8Array.of(1));
    await server.runAllJobs();

    expect(await server.context.storage.listKeys(prefix)).toEqual([]);
  });
});
