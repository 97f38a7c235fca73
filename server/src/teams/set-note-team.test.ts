import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { addTeamMember, expirePlan } from '@sayline/dev/testing/server/test-teams';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();

let owner;
let member;
let noteId;

beforeEach(async () => {
  owner = await server.signIn({ plan: 'teams' });
  member = await addTeamMember(server, owner);
  noteId = await insertDoneNote(server.context, { ownerId: owner.id, segments: ['Hello team.'] });
});

function moveNote(isInTeam) {
  return owner.send('setNoteTeam', { params: { noteId }, body: { isInTeam } });
}

function buildNoteChanges() {
  return [
    { type: 'segment_page', noteId, segments: [{ text: 'Hello team.' }] },
    { type: 'note', note: { id: noteId } },
  ];
}

it('keeps a note private until it is moved', async () => {
  expect(await member.pullChanges()).toEqual([]);
  expect((await member.send('getNote', { params: { noteId } })).status).toBe(404);
});

it('syncs a moved note with its transcript to a teammate', async () => {
  await moveNote(true);

  expect(await member.pullChanges()).toMatchObject(buildNoteChanges());
});

it('syncs earlier team notes to a new member', async () => {
  await moveNote(true);

  const newMember = await addTeamMember(server, owner);

  expect(await newMember.pullChanges()).toMatchObject(buildNoteChanges());
});

it('reaches a member who joins while the note is moved', async () => {
  const [newMember] = await Promise.all([addTeamMember(server, owner), moveNote(true)]);

  expect(await newMember.pullChanges()).toMatchObject(buildNoteChanges());
});

it("hides the owner's tags and link from a teammate", async () => {
  const tagId = crypto.randomUUID();
  await owner.call('createTag', { params: { tagId }, body: { name: 'private' } });
  await owner.call('setNoteTag', { params: { noteId, tagId }, body: { isAttached: true } });
  await owner.call('shareNote', { params: { noteId }, body: {} });

  await moveNote(true);

  expect(await member.pullChanges()).toMatchObject([
    { type: 'segment_page' },
    { type: 'note', note: { tagIds: [], shareLink: null } },
  ]);
});

it("removes a note that was moved back from a teammate's phone", async () => {
  await moveNote(true);

  await moveNote(false);

  expect(await member.pullChanges()).toEqual([{ type: 'note_removed', id: noteId }]);
});

it('syncs the transcript again when a note returns to the team', async () => {
  await moveNote(true);
  await moveNote(false);
  await member.pullChanges();

  await moveNote(true);

  expect(await member.pullChanges()).toMatchObject(buildNoteChanges());
});

it('refuses a user without a team', async () => {
  const user = await server.signIn({ plan: 'solo' });
  const params = { noteId: await user.createNote() };

  const response = await user.send('setNoteTeam', { params, body: { isInTeam: true } });

  expect(response.body.code).toBe('plan_required');
});

it('refuses to move a note into an expired team', async () => {
  await expirePlan(server, owner);

  expect((await moveNote(true)).body.code).toBe('plan_required');
});

it('keeps team notes readable after expiry', async () => {
  await moveNote(true);

  await expirePlan(server, owner);

  expect((await member.call('getNote', { params: { noteId } })).transcript.fullText).toBe(
    'Hello team.',
  );
});

it('lets the owner make a note private after expiry', async () => {
  await moveNote(true);
  await expirePlan(server, owner);

  expect((await moveNote(false)).body.note.teamId).toBeNull();
});
