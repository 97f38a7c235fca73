import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

async function createNote() {
  const user = await server.signIn();
  const noteId = await insertDoneNote(server.context, { ownerId: user.id, segments: ['Hello.'] });
  const params = { noteId };
  const shareNote = (includeAudio = false) =>
    user.call('shareNote', { params, body: { includeAudio } });
  return { user, params, shareNote };
}

async function getPageStatus(link) {
  return (await fetch(link.url)).status;
}

it('creates a link with a 22-character id under the public address', async () => {
  const { shareNote } = await createNote();

  const link = await shareNote();

  expect(link.id).toMatch(/^[\w-]{22}$/);
  expect(link.url).toBe(`${server.baseUrl}/s/${link.id}`);
});

it('keeps the URL when includeAudio changes', async () => {
  const { shareNote } = await createNote();
  const link = await shareNote(false);

  expect(await shareNote(true)).toEqual({ ...link, includeAudio: true });
});

it('creates one link for concurrent requests', async () => {
  const { shareNote } = await createNote();

  const links = await Promise.all([shareNote(), shareNote(), shareNote()]);

  expect(new Set(links.map(link => link.id)).size).toBe(1);
});

it('leaves a revoked link dead when the note is shared again', async () => {
  const { user, params, shareNote } = await createNote();
  const revokedLink = await shareNote();
  await user.call('revokeShareLink', { params });

  const newLink = await shareNote();

  expect(await getPageStatus(revokedLink)).toBe(404);
  expect(await getPageStatus(newLink)).toBe(200);
});

it('accepts revoking a note that has no link', async () => {
  const { user, params } = await createNote();

  expect((await user.send('revokeShareLink', { params })).status).toBe(204);
});

it("syncs a new link to the owner's other phones", async () => {
  const { user, shareNote } = await createNote();
  await user.pullChanges();

  const link = await shareNote();

  expect(await user.pullChanges()).toMatchObject([{ note: { shareLink: link } }]);
});

it("syncs a revocation to the owner's other phones", async () => {
  const { user, params, shareNote } = await createNote();
  await shareNote();
  await user.pullChanges();

  await user.call('revokeShareLink', { params });

  expect(await user.pullChanges()).toMatchObject([{ note: { shareLink: null } }]);
});
