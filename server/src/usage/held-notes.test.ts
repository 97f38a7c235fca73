import { randomUUID } from 'node:crypto';
import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { addTeamMember, expirePlan } from '@sayline/dev/testing/server/test-teams';
import { createUploadedNote } from '@sayline/dev/testing/server/upload-audio';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { usageEntries } from '../database/schema/usage';
import { enqueueJob } from '../jobs/job';
import { startMonthJob } from './start-month-job';

const server = await setUpTestServer();
const { database } = server.context;
const audio = await encodeAudio(generateToneSpeech({ durationSec: 5 }).samples, 'aac');

async function createHeldNote(user) {
  const params = { noteId: await createUploadedNote(user, audio) };
  const response = await user.send('transcribeNote', { params, body: { byteCount: audio.length } });
  expect(response.status).toBe(402);
  return params.noteId;
}

async function getFinalStatus(user, noteId) {
  await server.waitForJobs();
  return (await user.call('getNote', { params: { noteId } })).note.status;
}

function buyProduct(user, productId) {
  const receipt = JSON.stringify({ transactionId: randomUUID(), productId, userId: user.id });
  return user.call('verifyPurchase', { body: { platform: 'ios', receipt } });
}

it('transcribes a held note when a new month starts', async () => {
  const user = await server.signIn({ minutesUsedThisMonth: 30 });
  const noteId = await createHeldNote(user);
  await database
    .update(usageEntries)
    .set({ month: '2020-01-01' })
    .where(eq(usageEntries.userId, user.id));

  await enqueueJob(database, startMonthJob, {});

  expect(await getFinalStatus(user, noteId)).toBe('done');
});

it('keeps holding a note that still exceeds the limit', async () => {
  const user = await server.signIn({ minutesUsedThisMonth: 30 });
  const noteId = await createHeldNote(user);

  await enqueueJob(database, startMonthJob, {});

  expect(await getFinalStatus(user, noteId)).toBe('draft');
});

it('transcribes a held note after an upgrade', async () => {
  const user = await server.signIn({ minutesUsedThisMonth: 30 });
  const noteId = await createHeldNote(user);

  await buyProduct(user, 'sayline.solo.monthly');

  expect(await getFinalStatus(user, noteId)).toBe('done');
});

it('transcribes a held note after its owner joins a team', async () => {
  const user = await server.signIn({ minutesUsedThisMonth: 30 });
  const noteId = await createHeldNote(user);

  await addTeamMember(server, await server.signIn({ plan: 'teams' }), { email: user.email });

  expect(await getFinalStatus(user, noteId)).toBe('done');
});

it("transcribes a member's held note after the owner renews", async () => {
  const owner = await server.signIn({ plan: 'teams' });
  const member = await addTeamMember(server, owner, { minutesUsedThisMonth: 30 });
  await expirePlan(server, owner);
  const noteId = await createHeldNote(member);

  await buyProduct(owner, 'sayline.teams.monthly');

  expect(await getFinalStatus(member, noteId)).toBe('done');
});
