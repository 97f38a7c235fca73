import { randomUUID } from 'node:crypto';
import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { addTeamMember, inviteToTeam } from '@sayline/dev/testing/server/test-teams';
import { createUploadedNote, importAudio } from '@sayline/dev/testing/server/upload-audio';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
const { database, storage } = server.context;
const audio = await encodeAudio(generateToneSpeech({ durationSec: 35 }).samples, 'aac');

beforeEach(async () => {
  await server.runAllJobs();
  await database.execute(sql`delete from users`);
  await storage.deletePrefix('notes/');
});

async function transcribeNote(user) {
  const noteId = await importAudio(user, audio);
  await server.waitForJobs();
  return { noteId };
}

async function createTeamNote(user) {
  const params = { noteId: await user.createNote() };
  await user.call('setNoteTeam', { params, body: { isInTeam: true } });
  return params.noteId;
}

/** Uses every feature that stores something for a member of a team. */
async function useEveryFeature(user) {
  const params = await transcribeNote(user);
  const [tagId, deletedTagId] = [randomUUID(), randomUUID()];
  await user.call('updateSettings', { body: { vocabulary: ['Sayline'] } });
  await user.call('createTag', { params: { tagId }, body: { name: 'lecture' } });
  await user.call('createTag', { params: { tagId: deletedTagId }, body: { name: 'draft' } });
  await user.call('deleteTag', { params: { tagId: deletedTagId } });
  await user.call('setNoteTag', { params: { ...params, tagId }, body: { isAttached: true } });
  await user.call('createBookmark', {
    params: { ...params, bookmarkId: randomUUID() },
    body: { positionMs: 1000 },
  });
  await user.call('requestAnswer', { params, body: { kind: 'summary' } });
  await user.call('requestTranslation', { params, body: { targetLanguage: 'fr' } });
  await user.call('shareNote', { params, body: { includeAudio: true } });
  await user.call('setNoteTeam', { params, body: { isInTeam: true } });
  await user.call('deleteNote', { params: { noteId: await createUploadedNote(user, audio) } });
  await createUploadedNote(user, audio);
  await server.waitForJobs();
}

/** Every row of every table and of the job queue, as `table: json`. */
async function listAllRows() {
  const tables = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const names = [...tables.rows.map(table => table.tablename), 'graphile_worker._private_jobs'];
  const rows = [];
  for (const name of names) {
    const result = await database.execute(sql`select to_json(t)::text from ${sql.raw(name)} t`);
    rows.push(...result.rows.map(row => `${name}: ${row.to_json}`));
  }
  return rows;
}

it('leaves no row in any table and no object', async () => {
  const user = await server.signIn({ plan: 'teams' });
  await inviteToTeam(user, 'invitee@example.com');
  await useEveryFeature(user);
  expect(await storage.listKeys('')).not.toEqual([]);

  await user.call('deleteAccount');
  await server.runAllJobs();

  expect((await listAllRows()).filter(row => !row.startsWith('job_heartbeats'))).toEqual([]);
  expect(await storage.listKeys('')).toEqual([]);
});

it("leaves a member's id, email and words in no row of a team", async () => {
  const member = await addTeamMember(server, await server.signIn({ plan: 'teams' }));
  await inviteToTeam(await server.signIn({ plan: 'teams' }), member.email);
  await useEveryFeature(member);

  await member.call('deleteAccount');
  await server.runAllJobs();

  const traces = [member.id, member.email, 'Launch review', 'Good morning'];
  expect((await listAllRows()).filter(row => traces.some(trace => row.includes(trace)))).toEqual(
    [],
  );
});

it('leaves no object when the account is deleted during a transcription', async () => {
  const user = await server.signIn();
  await importAudio(user, audio);

  await user.call('deleteAccount');
  await server.waitForJobs();
  await server.runAllJobs();

  expect(await storage.listKeys('')).toEqual([]);
});

it("dissolves an owned team, and keeps the members' own notes", async () => {
  const owner = await server.signIn({ plan: 'teams' });
  const member = await addTeamMember(server, owner);
  const ownerNoteId = await createTeamNote(owner);
  const memberNoteId = await createTeamNote(member);
  await member.pullChanges();

  await owner.call('deleteAccount');

  expect(await member.call('getAccount')).toMatchObject({ user: { plan: 'free' }, team: null });
  expect(await member.pullChanges()).toMatchObject([
    { type: 'note', note: { id: memberNoteId, teamId: null } },
    { type: 'note_removed', id: ownerNoteId },
  ]);
});

it("removes a deleted member's notes from teammates' phones", async () => {
  const owner = await server.signIn({ plan: 'teams' });
  const member = await addTeamMember(server, owner);
  const noteId = await createTeamNote(member);
  await owner.pullChanges();

  await member.call('deleteAccount');

  expect(await owner.pullChanges()).toEqual([{ type: 'note_removed', id: noteId }]);
});

it("keeps another account's notes and audio", async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  const params = await transcribeNote(other);

  await user.call('deleteAccount');
  await server.runAllJobs();

  expect((await other.send('downloadAudio', { params })).status).toBe(200);
});

it('ends the sessions on all phones', async () => {
  const user = await server.signIn();
  const secondPhone = await server.signIn({ email: user.email });

  await user.call('deleteAccount');

  expect((await secondPhone.send('getAccount')).status).toBe(401);
});
