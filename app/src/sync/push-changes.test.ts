import { buildNoteChanges } from '@sayline/dev/testing/app/fixtures';
import { importTestAudio, openTestAccount } from '@sayline/dev/testing/app/open-test-account';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../api/api-error';
import { listRefusedChanges } from '../database/tables/outbox';
import { pushChanges } from './push-changes';

const id = randomUUID();
const openNote = () =>
  openTestAccount({ changes: buildNoteChanges({ id, title: 'Draft' }, ['Recognized.']) });
const rejectWith = code => () => Promise.reject(new ApiError(code));
const getSentNames = ({ api }) =>
  api.requests.map(request => request.name).filter(name => name !== 'getChanges');

it('sends changes in order, once', async () => {
  const context = await openNote();
  await context.actions.addTag(id, 'lecture');
  await context.actions.updateNote(id, { title: 'Optics' });

  await pushChanges(context);
  await pushChanges(context);

  expect(getSentNames(context)).toEqual(['createTag', 'setNoteTag', 'updateNote']);
});

it.each(['offline', 'internal_error', 'rate_limited', 'unauthenticated'])(
  'keeps a change and its successors after %s',
  async code => {
    const context = await openNote();
    await context.actions.updateNote(id, { title: 'Optics' });
    await context.actions.addBookmark(id, 1000);
    context.api.handlers.updateNote = jest.fn().mockImplementationOnce(rejectWith(code));

    await expect(pushChanges(context)).rejects.toMatchObject({ code });
    await pushChanges(context);

    expect(getSentNames(context)).toEqual(['updateNote', 'updateNote', 'createBookmark']);
  },
);

describe('a refused change', () => {
  async function refuseCorrection() {
    const context = await openNote();
    await context.actions.correctSegment(id, 0, 'Corrected.');
    await context.actions.addBookmark(id, 1000);
    context.api.handlers.correctSegment = rejectWith('transcript_revision_mismatch');
    await pushChanges(context);
    return context;
  }

  it('is reverted', async () => {
    const { actions } = await refuseCorrection();

    expect(await actions.loadSegments(id)).toMatchObject([
      { text: 'Recognized.', isCorrected: false },
    ]);
  });

  it('is listed for the user', async () => {
    const { database } = await refuseCorrection();

    expect(await database.read(listRefusedChanges)).toMatchObject([
      { type: 'correctSegment', noteTitle: 'Draft', errorCode: 'transcript_revision_mismatch' },
    ]);
  });

  it('blocks nothing behind it', async () => {
    const context = await refuseCorrection();

    expect(getSentNames(context)).toEqual(['correctSegment', 'createBookmark']);
  });
});

it('drops a note, with its other changes, on 410', async () => {
  const context = await openNote();
  await context.actions.updateNote(id, { title: 'Optics' });
  await context.actions.addBookmark(id, 1000);
  context.api.handlers.updateNote = rejectWith('note_deleted');

  await pushChanges(context);

  expect(await context.getNote(id)).toBeNull();
  expect(getSentNames(context)).toEqual(['updateNote']);
});

it.each(['not_found', 'note_deleted'])('takes %s as a completed deletion', async code => {
  const context = await openNote();
  await context.actions.discardRecording(id);
  context.api.handlers.deleteNote = rejectWith(code);

  await pushChanges(context);

  expect(await context.database.read(listRefusedChanges)).toEqual([]);
});

describe('a note that the server refuses to create', () => {
  async function refuseNote() {
    const context = await openTestAccount();
    const noteId = await importTestAudio(context);
    context.api.handlers.createNote = jest
      .fn()
      .mockImplementationOnce(rejectWith('count_limit_exceeded'));
    await pushChanges(context);
    return { ...context, noteId };
  }

  it('fails with the cause and keeps its audio', async () => {
    const { getNote, noteId, services } = await refuseNote();

    const note = await getNote(noteId);

    expect(note).toMatchObject({ status: 'failed', errorCode: 'count_limit_exceeded' });
    expect(services.fileStore.listPaths()).toEqual([note.localAudioPath]);
  });

  it('is created on Retry', async () => {
    const context = await refuseNote();

    await context.actions.retryNote(context.noteId);
    await pushChanges(context);

    expect(await context.getNote(context.noteId)).toMatchObject({
      status: 'queued',
      isOnServer: true,
    });
  });
});
