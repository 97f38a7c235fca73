import { buildNoteChanges } from '@sayline/dev/testing/app/fixtures';
import {
  importTestAudio,
  openTestAccount,
  startTestRecording,
} from '@sayline/dev/testing/app/open-test-account';
import { ApiError } from '../../api/api-error';
import { pushChanges } from '../../sync/push-changes';

const listNotes = async ({ database, noteReader }) =>
  (await database.read(db => noteReader.listNotes(db, { scope: 'own' }, 10))).notes;

it('lists a recording as interrupted only after a restart', async () => {
  const killed = await openTestAccount();
  const recording = await startTestRecording(killed);
  const whileRunning = await killed.actions.listInterruptedRecordings();
  await killed.close();

  const { actions } = await openTestAccount({ services: killed.services });

  expect(whileRunning).toEqual([]);
  expect(await actions.listInterruptedRecordings()).toEqual([{ ...recording, byteCount: 3 }]);
});

it('queues a finished recording with its duration and peaks', async () => {
  const context = await openTestAccount();
  const { noteId } = await startTestRecording(context);

  await context.actions.finishRecording(noteId, { durationSec: 44.6, peaks: [10, 200] });

  expect(await context.getNote(noteId)).toMatchObject({
    status: 'queued',
    isRecording: false,
    isUploadPending: true,
    durationSec: 45,
    peaks: [10, 200],
  });
});

it('discards the audio and sends only the deletion', async () => {
  const context = await openTestAccount();
  const { noteId } = await startTestRecording(context);

  await context.actions.discardRecording(noteId);
  await pushChanges(context);

  expect(context.services.fileStore.listPaths()).toEqual([]);
  expect(context.api.requests.map(request => request.name)).toEqual(['deleteNote']);
});

it('saves a recording as a new note when another phone deleted it meanwhile', async () => {
  const context = await openTestAccount();
  const { noteId, audioPath } = await startTestRecording(context, Uint8Array.of(1, 2));
  await pushChanges(context);
  await context.pull([{ type: 'note_removed', id: noteId }]);
  await context.fileStore.append(audioPath, Uint8Array.of(3));

  const savedId = await context.actions.finishRecording(noteId, { durationSec: 3, peaks: [] });

  const notes = await listNotes(context);
  expect(savedId).not.toBe(noteId);
  expect(notes).toMatchObject([{ id: savedId, status: 'queued' }]);
  expect([...context.services.fileStore.readFile(notes[0].localAudioPath)]).toEqual([1, 2, 3]);
});

it('keeps a recording active when saving it fails', async () => {
  const context = await openTestAccount();
  const { noteId } = await startTestRecording(context);
  jest.spyOn(context.fileStore, 'getByteCount').mockRejectedValueOnce(new Error('EIO'));

  await expect(
    context.actions.finishRecording(noteId, { durationSec: 3, peaks: [] }),
  ).rejects.toThrow('EIO');

  expect(context.isRecording()).toBe(true);
});

describe('a finished recording of 3 bytes that another phone deleted', () => {
  async function finishRecording({ serverByteCount }) {
    const context = await openTestAccount();
    const { noteId } = await startTestRecording(context, Uint8Array.of(1, 2, 3));
    await pushChanges(context);
    await context.pull(
      buildNoteChanges({
        id: noteId,
        status: 'draft',
        isAudioComplete: false,
        audioByteCount: serverByteCount,
      }),
    );
    await context.actions.finishRecording(noteId, { durationSec: 3, peaks: [] });
    return { ...context, noteId, removal: [{ type: 'note_removed', id: noteId }] };
  }

  it('becomes a new note when the server lacked a part of it', async () => {
    const context = await finishRecording({ serverByteCount: 1 });

    await context.pull(context.removal);

    const [note] = await listNotes(context);
    expect(note).toMatchObject({ source: 'recorded', isUploadPending: true, durationSec: 3 });
    expect(note.id).not.toBe(context.noteId);
    expect([...context.services.fileStore.readFile(note.localAudioPath)]).toEqual([1, 2, 3]);
  });

  it('keeps its audio when a 410 and then a pull report the deletion', async () => {
    const context = await finishRecording({ serverByteCount: 1 });
    await context.actions.updateNote(context.noteId, { title: 'Lecture' });
    context.api.handlers.updateNote = () => Promise.reject(new ApiError('note_deleted'));

    await pushChanges(context);
    await context.pull(context.removal);

    const [note] = await listNotes(context);
    expect(context.services.fileStore.listPaths()).toEqual([note.localAudioPath]);
  });

  it('leaves no file when its replacement is deleted', async () => {
    const context = await finishRecording({ serverByteCount: 1 });
    await context.pull(context.removal);
    const [note] = await listNotes(context);

    await context.actions.deleteNote(note.id);
    await context.sync.flush();

    expect(context.services.fileStore.listPaths()).toEqual([]);
  });

  it('is removed when the server had all of it', async () => {
    const context = await finishRecording({ serverByteCount: 3 });

    await context.pull(context.removal);

    expect(await listNotes(context)).toEqual([]);
  });

  it('is removed when this phone deleted it too', async () => {
    const context = await finishRecording({ serverByteCount: 1 });
    await context.actions.deleteNote(context.noteId);

    await context.pull(context.removal);

    expect(context.services.fileStore.listPaths()).toEqual([]);
  });
});

it('leaves no file and no note when copying an import fails', async () => {
  const context = await openTestAccount();
  const copyTo = async path => {
    await context.fileStore.append(path, Uint8Array.of(1));
    throw new Error('Disk full');
  };

  await expect(
    context.actions.importAudio({
      title: 'Talk',
      fileExtension: 'mp3',
      languageRequested: 'auto',
      copyTo,
    }),
  ).rejects.toThrow('Disk full');

  expect(context.services.fileStore.listPaths()).toEqual([]);
  expect(await listNotes(context)).toEqual([]);
});

it("keeps an import's extension out of its directory path", async () => {
  const { actions, fileStore, getNote } = await openTestAccount();

  const noteId = await actions.importAudio({
    title: 'Talk',
    fileExtension: '../../MP3',
    languageRequested: 'auto',
    copyTo: path => fileStore.append(path, Uint8Array.of(1)),
  });

  expect((await getNote(noteId)).localAudioPath).toMatch(new RegExp(`/${noteId}/original\\.\\w+$`));
});

it('keeps an import that is waiting for upload across a restart', async () => {
  const killed = await openTestAccount();
  const noteId = await importTestAudio(killed);
  await killed.close();

  const { getNote, services } = await openTestAccount({ services: killed.services });

  const note = await getNote(noteId);
  expect(note).toMatchObject({ status: 'queued', isUploadPending: true });
  expect(services.fileStore.listPaths()).toEqual([note.localAudioPath]);
});
