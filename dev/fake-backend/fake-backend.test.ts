import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createSilentAdts } from '../devices/memory/silent-adts';
import { CANNED_TEXTS } from './canned-content';
import { createFakeBackend } from './fake-backend';

const audio = Buffer.from(createSilentAdts(9600));
let server;

beforeEach(async () => {
  server = await createFakeBackend();
  await server.listen({ host: '127.0.0.1', port: 0 });
  await sendRequest('PATCH', '/dev/behavior', { transcriptionDelayMs: 0 });
});
afterEach(() => server.close());

function sendRequest(method, url, payload, email = 'owner@example.com') {
  const contentType = Buffer.isBuffer(payload) && { 'content-type': 'application/octet-stream' };
  const headers = { authorization: `Bearer ${email}`, ...contentType };
  return server.inject({ method, url, payload, headers });
}

async function uploadNote() {
  const notePath = `/notes/${randomUUID()}`;
  await sendRequest('PUT', notePath, {
    title: 'Lecture',
    source: 'recorded',
    mode: 'quick',
    languageRequested: 'auto',
    createdAt: '2027-01-10T09:00:00Z',
  });
  await sendRequest('POST', `${notePath}/audio?byteOffset=0`, audio);
  return notePath;
}

const requestTranscription = notePath =>
  sendRequest('POST', `${notePath}/transcribe`, { byteCount: audio.length });
const getNote = async notePath => (await sendRequest('GET', notePath)).json();

it('signs a test login in', async () => {
  const { idToken } = (
    await sendRequest('POST', '/dev/id-tokens', { email: 'a@example.com' })
  ).json();

  const response = await sendRequest('POST', '/auth/google', { idToken });

  expect(response.json().user).toMatchObject({ email: 'a@example.com', plan: 'free' });
});

it('finishes a note after the delay, with canned segments that span its audio', async () => {
  const notePath = await uploadNote();

  const response = await requestTranscription(notePath);

  expect(response.json().note.status).toBe('transcribing');
  await expect.poll(async () => (await getNote(notePath)).note.status).toBe('done');
  const { segments } = await getNote(notePath);
  expect(segments.map(segment => segment.text)).toEqual(CANNED_TEXTS);
  expect(segments.at(-1).endMs).toBe(9600);
});

it('syncs a note that was created after the cursor', async () => {
  const { cursor } = (await sendRequest('GET', '/sync')).json();
  await uploadNote();

  const { changes } = (await sendRequest('GET', `/sync?cursor=${cursor}`)).json();

  expect(changes.at(-1)).toMatchObject({ type: 'note', note: { title: 'Lecture' } });
});

it('hides a note from another user', async () => {
  const notePath = await uploadNote();

  const response = await sendRequest('GET', notePath, undefined, 'other@example.com');

  expect(response.statusCode).toBe(404);
});

it('holds a note in draft when set to answer 402', async () => {
  const notePath = await uploadNote();
  await sendRequest('PATCH', '/dev/behavior', { statusCode: 402 });

  const response = await requestTranscription(notePath);

  expect(response.statusCode).toBe(402);
  expect((await getNote(notePath)).note).toMatchObject({
    status: 'draft',
    errorCode: 'usage_limit_exceeded',
  });
});

it('fails requests when set to answer 500', async () => {
  await sendRequest('PATCH', '/dev/behavior', { statusCode: 500 });

  const response = await sendRequest('GET', '/sync');

  expect([response.statusCode, response.json().code]).toEqual([500, 'internal_error']);
});

it.each([
  [false, 'Lecture'],
  [true, 'This link is no longer available'],
])('answers a link with hasDeadLinks %s', async (hasDeadLinks, expectedText) => {
  const link = (await sendRequest('POST', `${await uploadNote()}/share`, {})).json();
  await sendRequest('PATCH', '/dev/behavior', { hasDeadLinks });

  const response = await fetch(link.url);

  expect(await response.text()).toContain(expectedText);
});
