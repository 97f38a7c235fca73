import { buildAccount, buildNoteChanges } from '@sayline/dev/testing/app/fixtures';
import {
  importTestAudio,
  openTestAccount,
  startTestRecording,
} from '@sayline/dev/testing/app/open-test-account';
import { getStorageUsage } from '../tables/uploads';

async function openAudioLibrary() {
  const context = await openTestAccount();
  const servedId = await importTestAudio(context, new Uint8Array(100));
  const unservedId = await importTestAudio(context, new Uint8Array(20));
  await context.pull([
    ...buildNoteChanges({ id: servedId }),
    ...buildNoteChanges({ id: unservedId, remoteAudioKey: null }),
  ]);
  return { ...context, servedId, unservedId };
}

it('counts as removable only the audio that the server can serve', async () => {
  const { database } = await openAudioLibrary();

  expect(await database.read(getStorageUsage)).toEqual({
    totalByteCount: 120,
    removableByteCount: 100,
  });
});

it('keeps the audio of a transcribed note that the server cannot serve yet', async () => {
  const { actions, getNote, services, servedId, unservedId } = await openAudioLibrary();

  await actions.removeUploadedAudio();

  expect((await getNote(servedId)).localAudioPath).toBeNull();
  expect(services.fileStore.listPaths()).toEqual([(await getNote(unservedId)).localAudioPath]);
});

it('keeps the audio of a running recording that another phone ended on the server', async () => {
  const context = await openTestAccount();
  const { noteId, audioPath } = await startTestRecording(context);
  await context.pull(buildNoteChanges({ id: noteId }));

  await context.actions.removeUploadedAudio();

  expect(context.services.fileStore.listPaths()).toEqual([audioPath]);
});

it('keeps a pending setting on top of the pulled account', async () => {
  const { actions, pull, store } = await openTestAccount();
  await actions.updateSettings({ defaultMode: 'meeting' });

  await pull([], buildAccount({ user: { defaultLanguage: 'de' } }));

  expect(store.getState().account.user).toMatchObject({
    defaultMode: 'meeting',
    defaultLanguage: 'de',
  });
});

it('lists each recent language once, newest first, without Auto', async () => {
  const { actions, pull, store } = await openTestAccount();

  for (const code of ['de', 'fr', 'auto', 'de']) {
    await actions.addRecentLanguage(code);
  }
  await pull();

  expect(store.getState().preferences.recentLanguages).toEqual(['de', 'fr']);
});
