import {
  buildAccount,
  buildNoteChanges,
  buildSegmentChanges,
} from '@sayline/dev/testing/app/fixtures';
import {
  importTestAudio,
  openTestAccount,
  startTestRecording,
} from '@sayline/dev/testing/app/open-test-account';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../api/api-error';
import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';

const id = randomUUID();
const openNote = () =>
  openTestAccount({ changes: buildNoteChanges({ id, title: 'Draft' }, ['One.', 'Two.']) });
const buildPage = (cursor, hasMore, changes) => ({
  account: buildAccount(),
  cursor,
  hasMore,
  changes,
});
const getTexts = async ({ actions }) => (await actions.loadSegments(id)).map(({ text }) => text);

it('continues after the last stored page when a pull is interrupted', async () => {
  const context = await openTestAccount();
  context.api.handlers.getChanges = jest
    .fn()
    .mockReturnValueOnce(buildPage('5', true, buildSegmentChanges(id, ['One.'])))
    .mockRejectedValueOnce(new ApiError('offline'))
    .mockReturnValueOnce(buildPage('9', false, buildNoteChanges({ id })));

  await expect(pullChanges(context)).rejects.toThrow();
  await pullChanges(context);

  const cursors = context.api.getRequests('getChanges').map(request => request.query.cursor);
  expect(cursors).toEqual(['', '5', '5']);
  expect((await context.getNote(id)).excerpt).toBe('One.');
});

it('pulls a large page again when only a part of it was stored', async () => {
  const context = await openTestAccount();
  const changes = Array.from({ length: 60 }, () => buildNoteChanges()).flat();
  const unstorableChanges = buildNoteChanges({ ownerId: null });
  context.api.handlers.getChanges = jest
    .fn()
    .mockReturnValueOnce(buildPage('61', false, [...changes, ...unstorableChanges]))
    .mockReturnValueOnce(buildPage('61', false, [...changes, ...buildNoteChanges({ id })]));

  await expect(pullChanges(context)).rejects.toThrow();
  await pullChanges(context);

  const cursors = context.api.getRequests('getChanges').map(request => request.query.cursor);
  expect(cursors).toEqual(['', '']);
  expect(await context.getNote(id)).not.toBeNull();
});

it('keeps a pending title on top of the pulled note', async () => {
  const { actions, getNote, pull } = await openNote();
  await actions.updateNote(id, { title: 'Mine' });

  await pull(buildNoteChanges({ id, title: 'Theirs', mode: 'meeting' }));

  expect(await getNote(id)).toMatchObject({ title: 'Mine', mode: 'meeting' });
});

it('keeps a pending correction on top of the pulled page', async () => {
  const context = await openNote();
  await context.actions.correctSegment(id, 0, 'Mine.');

  await context.pull(buildSegmentChanges(id, ['One.', 'Theirs.']));

  expect(await getTexts(context)).toEqual(['Mine.', 'Theirs.']);
});

it("shows the server's title once a sent edit has lost to a later one", async () => {
  const context = await openNote();
  await context.actions.updateNote(id, { title: 'Earlier' });
  await context.pull(buildNoteChanges({ id, title: 'Later' }));

  await pushChanges(context);
  await context.pull();

  expect((await context.getNote(id)).title).toBe('Later');
});

it('keeps an edit that was sent while an older page was in flight', async () => {
  const context = await openNote();
  context.api.handlers.getChanges = async () => {
    await context.actions.updateNote(id, { title: 'Mine' });
    await pushChanges(context);
    return buildPage('9', false, buildNoteChanges({ id, title: 'Draft' }));
  };

  await pullChanges(context);

  expect((await context.getNote(id)).title).toBe('Mine');
});

it('drops the segments that a shorter transcript no longer has', async () => {
  const context = await openNote();

  await context.pull(buildSegmentChanges(id, ['Uno.']));

  expect(await getTexts(context)).toEqual(['Uno.']);
});

it('lets a deletion win over a pending edit', async () => {
  const context = await openNote();
  await context.actions.updateNote(id, { title: 'Mine' });

  await context.pull([{ type: 'note_removed', id }]);
  await pushChanges(context);

  expect(await context.getNote(id)).toBeNull();
  expect(context.api.getRequests('updateNote')).toEqual([]);
});

it('does not restore a note whose deletion is still in the outbox', async () => {
  const context = await openNote();
  await context.actions.discardRecording(id);

  await context.pull(buildNoteChanges({ id }, ['One.']));

  expect(await context.getNote(id)).toBeNull();
  expect(await getTexts(context)).toEqual([]);
});

it('never removes a note that the server has not seen', async () => {
  const context = await openTestAccount();
  const noteId = await importTestAudio(context);

  await context.pull([{ type: 'note_removed', id: noteId }]);

  const { localAudioPath } = await context.getNote(noteId);
  expect(context.services.fileStore.listPaths()).toEqual([localAudioPath]);
});

it('queues no upload for a running recording that another phone ended on the server', async () => {
  const context = await openTestAccount();
  const { noteId } = await startTestRecording(context, new Uint8Array(10));

  await context.pull(buildNoteChanges({ id: noteId, audioByteCount: 4 }));

  expect((await context.getNote(noteId)).isUploadPending).toBe(false);
});
