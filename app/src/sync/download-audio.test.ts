import { buildNoteChanges } from '@sayline/dev/testing/app/fixtures';
import { importTestAudio, openTestAccount } from '@sayline/dev/testing/app/open-test-account';
import { randomUUID } from 'node:crypto';

const id = randomUUID();
const bytes = Uint8Array.of(7, 8, 9);

async function openNote(overrides = {}) {
  const context = await openTestAccount({ changes: buildNoteChanges({ id, ...overrides }) });
  const { fileStore } = context.services;
  fileStore.respondToDownload = jest.fn(() => ({ statusCode: 200, bytes }));
  return { ...context, fileStore };
}

it('saves the audio under the extension of its remote key', async () => {
  const { actions, fileStore, getNote } = await openNote({ remoteAudioKey: 'notes/a/audio.mp3' });

  const path = await actions.downloadAudio(id);

  expect(path).toMatch(/\.mp3$/);
  expect(fileStore.readFile(path)).toEqual(bytes);
  expect(await getNote(id)).toMatchObject({ localAudioPath: path, isAudioDownloaded: true });
});

it('reports progress', async () => {
  const { actions } = await openNote();
  const onProgress = jest.fn();

  await actions.downloadAudio(id, onProgress);

  expect(onProgress).toHaveBeenCalledWith(1);
});

it('shares one download between concurrent calls', async () => {
  const { actions, fileStore } = await openNote();

  await Promise.all([actions.downloadAudio(id), actions.downloadAudio(id)]);

  expect(fileStore.respondToDownload).toHaveBeenCalledTimes(1);
});

it('replaces an import that the phone cannot play', async () => {
  const context = await openNote();
  const noteId = await importTestAudio(context);
  await context.pull(buildNoteChanges({ id: noteId }));

  const path = await context.actions.downloadAudio(noteId);

  expect(context.fileStore.listPaths()).toEqual([path]);
});

it('does not replace a local file of which the server has only a part', async () => {
  const context = await openNote();
  const noteId = await importTestAudio(context, new Uint8Array(10));
  await context.pull(buildNoteChanges({ id: noteId, audioByteCount: 4 }));

  await expect(context.actions.downloadAudio(noteId)).rejects.toMatchObject({
    code: 'audio_not_ready',
  });

  const { localAudioPath } = await context.getNote(noteId);
  expect(context.fileStore.readFile(localAudioPath)).toHaveLength(10);
});

it('leaves no partial file when the connection drops', async () => {
  const { actions, fileStore, getNote } = await openNote();
  fileStore.respondToDownload = ({ path }) => {
    fileStore.writeFile(path, bytes);
    throw new Error('Connection reset');
  };

  await expect(actions.downloadAudio(id)).rejects.toMatchObject({ code: 'offline' });

  expect(fileStore.listPaths()).toEqual([]);
  expect((await getNote(id)).localAudioPath).toBeNull();
});

it('leaves no file when the note is deleted during the download', async () => {
  const { actions, fileStore, pull } = await openNote();
  fileStore.respondToDownload = async () => {
    await pull([{ type: 'note_removed', id }]);
    return { statusCode: 200, bytes };
  };

  await expect(actions.downloadAudio(id)).rejects.toMatchObject({ code: 'note_deleted' });

  expect(fileStore.listPaths()).toEqual([]);
});

it('refuses while the server cannot serve the audio', async () => {
  const { actions } = await openNote({ remoteAudioKey: null });

  await expect(actions.downloadAudio(id)).rejects.toMatchObject({ code: 'audio_not_ready' });
});
