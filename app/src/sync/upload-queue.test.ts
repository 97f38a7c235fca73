import { MAX_UPLOAD_PART_BYTE_COUNT as PART } from '@sayline/contracts';
import { buildAccount, buildNote, buildNoteChanges } from '@sayline/dev/testing/app/fixtures';
import {
  importTestAudio,
  openTestAccount,
  startTestRecording,
} from '@sayline/dev/testing/app/open-test-account';
import { ApiError } from '../api/api-error';
import { isNoteHeld } from '../database/local-note';
import { pushChanges } from './push-changes';
import { UploadQueue } from './upload-queue';

const acceptPart = ({ query, body }) => ({ byteCount: query.byteOffset + body.byteLength });
const acceptTranscription = ({ params, body }) => ({
  note: buildNote({
    id: params.noteId,
    audioByteCount: body.byteCount,
    status: 'queued',
    remoteAudioKey: null,
  }),
});

async function openQueue(options) {
  const context = await openTestAccount(options);
  const uploadPart = (context.api.handlers.uploadAudioPart = jest.fn(acceptPart));
  const transcribe = (context.api.handlers.transcribeNote = jest.fn(acceptTranscription));
  const queue = new UploadQueue(context, {
    isEnabled: () => true,
    onPartUploaded: () => {},
    onTranscriptionAnswered: () => {},
  });
  return {
    ...context,
    queue,
    uploadPart,
    transcribe,
    run: () => pushChanges(context).then(() => queue.run()),
    getParts: () =>
      uploadPart.mock.calls.map(([{ query, body }]) => [query.byteOffset, body.byteLength]),
  };
}

it('reads and sends at most 1 MiB at a time, then requests transcription', async () => {
  const context = await openQueue();
  const noteId = await importTestAudio(context, new Uint8Array(2 * PART + 5));
  const readRange = jest.spyOn(context.fileStore, 'readRange');

  await context.run();

  expect(readRange.mock.calls.map(([, , length]) => length)).toEqual([PART, PART, 5]);
  expect(context.getParts().map(([byteOffset]) => byteOffset)).toEqual([0, PART, 2 * PART]);
  expect(context.transcribe.mock.calls).toEqual([
    [{ params: { noteId }, body: { byteCount: 2 * PART + 5 } }],
  ]);
  expect(await context.getNote(noteId)).toMatchObject({ status: 'queued', isUploadPending: false });
});

it('shows the uploaded fraction', async () => {
  const context = await openQueue();
  const noteId = await importTestAudio(context, new Uint8Array(2 * PART));
  const states = [];
  context.uploadPart.mockImplementation(async request => {
    states.push(await context.getNote(noteId));
    return acceptPart(request);
  });

  await context.run();

  expect(states).toMatchObject([0, 0.5].map(progress => ({ status: 'uploading', progress })));
});

it('halves the part after a timeout', async () => {
  const context = await openQueue();
  await importTestAudio(context, new Uint8Array(PART));
  context.uploadPart.mockRejectedValueOnce(new ApiError('timeout'));

  await expect(context.run()).rejects.toMatchObject({ code: 'timeout' });
  await context.run();

  expect(context.getParts().map(([, length]) => length)).toEqual([PART, PART / 2, PART / 2]);
});

it('resumes at its offset after a restart', async () => {
  const killed = await openQueue();
  const noteId = await importTestAudio(killed, new Uint8Array(PART + 5));
  killed.uploadPart.mockImplementationOnce(acceptPart).mockRejectedValue(new ApiError('offline'));
  await expect(killed.run()).rejects.toThrow();
  expect((await killed.getNote(noteId)).status).toBe('queued');
  await killed.close();

  const context = await openQueue({ services: killed.services });
  await context.run();

  expect(context.getParts()).toEqual([[PART, 5]]);
});

it("goes back to the server's offset when the server has fewer bytes", async () => {
  const context = await openQueue();
  await importTestAudio(context, new Uint8Array(10));
  context.transcribe.mockRejectedValueOnce(new ApiError('byte_count_mismatch', 4));

  await context.run();

  expect(context.getParts()).toEqual([
    [0, 10],
    [4, 6],
  ]);
});

it('sends what is left of a file that power loss cut short', async () => {
  const context = await openQueue();
  const noteId = await importTestAudio(context, new Uint8Array(10));
  const { localAudioPath } = await context.getNote(noteId);
  context.services.fileStore.writeFile(localAudioPath, new Uint8Array(6));

  await context.run();

  expect(context.transcribe.mock.calls[0][0].body).toEqual({ byteCount: 6 });
});

describe('a running recording', () => {
  it('sends only its reported bytes, and is not transcribed', async () => {
    const context = await openQueue();
    const { audioPath } = await startTestRecording(context, new Uint8Array(8));
    await context.fileStore.append(audioPath, new Uint8Array(3));

    await context.run();

    expect(context.getParts()).toEqual([[0, 8]]);
    expect(context.transcribe).not.toHaveBeenCalled();
  });

  it('sends only its tail after Stop', async () => {
    const context = await openQueue();
    const { noteId, audioPath } = await startTestRecording(context, new Uint8Array(8));
    await context.run();
    await context.fileStore.append(audioPath, new Uint8Array(3));

    await context.actions.finishRecording(noteId, { durationSec: 3, peaks: [] });
    await context.run();

    expect(context.getParts().slice(1)).toEqual([[8, 3]]);
    expect(context.transcribe.mock.calls[0][0].body).toEqual({ byteCount: 11 });
  });

  it('overtakes an import that is uploading', async () => {
    const context = await openQueue();
    await importTestAudio(context, new Uint8Array(2 * PART));
    context.uploadPart.mockImplementationOnce(async request => {
      await startTestRecording(context, new Uint8Array(8));
      await pushChanges(context);
      return acceptPart(request);
    });

    await context.run();

    expect(context.getParts().map(([, length]) => length)).toEqual([PART, 8, PART]);
  });
});

it('waits for a pending language change before it requests transcription', async () => {
  const context = await openQueue();
  const noteId = await importTestAudio(context);
  await pushChanges(context);
  await context.actions.updateNote(noteId, { languageRequested: 'de' });

  await context.queue.run();

  expect(context.transcribe).not.toHaveBeenCalled();
});

it('does not let a server error on one note block the next', async () => {
  const context = await openQueue();
  await importTestAudio(context);
  await importTestAudio(context);
  context.uploadPart.mockRejectedValueOnce(new ApiError('internal_error'));

  await expect(context.run()).rejects.toMatchObject({ code: 'internal_error' });

  expect(context.transcribe).toHaveBeenCalledTimes(1);
});

describe('a note over the limit', () => {
  const account = buildAccount({ user: { minutesUsedThisMonth: 29 } });

  async function holdNote() {
    const context = await openQueue({ account });
    const noteId = await importTestAudio(context);
    context.transcribe.mockRejectedValueOnce(new ApiError('usage_limit_exceeded'));
    await context.run();
    return { ...context, noteId };
  }

  it('stays in draft while the account is unchanged', async () => {
    const { getNote, noteId, pull, run } = await holdNote();

    await pull();
    await run();

    expect(isNoteHeld(await getNote(noteId))).toBe(true);
  });

  it.each([
    ['an upgrade', { plan: 'solo', minutesUsedThisMonth: 29 }],
    ['a new month', { usageResetsAt: '2026-05-01T00:00:00.000Z' }],
  ])('goes on after %s without another upload', async (_cause, user) => {
    const { getNote, getParts, noteId, pull, run } = await holdNote();

    await pull([], buildAccount({ user }));
    await run();

    expect(await getNote(noteId)).toMatchObject({ status: 'queued', isUploadPending: false });
    expect(getParts()).toHaveLength(1);
  });

  it('follows the server when it resumes the note by itself', async () => {
    const { getNote, noteId, pull } = await holdNote();

    await pull(buildNoteChanges({ id: noteId }));

    expect(await getNote(noteId)).toMatchObject({ status: 'done', errorCode: null });
  });
});

it('fails a note with the code that refused its audio', async () => {
  const context = await openQueue();
  const noteId = await importTestAudio(context);
  context.transcribe.mockRejectedValue(new ApiError('audio_unsupported'));

  await context.run();

  expect(await context.getNote(noteId)).toMatchObject({
    status: 'failed',
    errorCode: 'audio_unsupported',
  });
});

it('does not let a late response overwrite a newer pulled note', async () => {
  const context = await openQueue();
  const noteId = await importTestAudio(context);
  context.transcribe.mockImplementation(async request => {
    await context.pull(buildNoteChanges({ id: noteId, status: 'done' }));
    return acceptTranscription(request);
  });

  await context.run();

  expect((await context.getNote(noteId)).status).toBe('done');
});

it('does not show a note as done before its segments have been pulled', async () => {
  const context = await openQueue();
  const noteId = await importTestAudio(context, new Uint8Array(5));
  context.transcribe.mockReturnValue({
    note: buildNote({ id: noteId, audioByteCount: 5, status: 'done', segmentCount: 3 }),
  });

  await context.run();

  expect(await context.getNote(noteId)).toMatchObject({ status: 'transcribing' });
});
