import { buildAnswer, buildNoteChanges, buildTranslation } from '@sayline/dev/testing/app/fixtures';
import {
  importTestAudio,
  openTestAccount,
  startTestRecording,
} from '@sayline/dev/testing/app/open-test-account';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { deleteExpiredNotes } from '../../sync/delete-expired-notes';
import { pushChanges } from '../../sync/push-changes';
import { listAnswers } from '../tables/answers';
import { UNDO_WINDOW_MS } from './note-actions';

const id = randomUUID();
const openNote = (overrides = {}) =>
  openTestAccount({ changes: buildNoteChanges({ id, title: 'Draft', ...overrides }, ['Hello.']) });

function skipUndoWindow() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * UNDO_WINDOW_MS);
}

afterEach(() => jest.restoreAllMocks());

it('stores a title as one trimmed line', async () => {
  const { actions, getNote } = await openNote();

  await actions.updateNote(id, { title: '  Budget\nreview ' });

  expect((await getNote(id)).title).toBe('Budget review');
});

it.each([' ', 'x'.repeat(121)])('refuses the title %j and queues nothing', async title => {
  const context = await openNote();

  await expect(context.actions.updateNote(id, { title })).rejects.toThrow();

  await pushChanges(context);
  expect(context.api.getRequests('updateNote')).toEqual([]);
});

it("refuses to edit a teammate's note", async () => {
  const { actions } = await openNote({ ownerId: randomUUID() });

  await expect(actions.updateNote(id, { title: 'Mine' })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('gives two edits in one millisecond ascending times', async () => {
  const context = await openNote();
  jest.spyOn(Date, 'now').mockReturnValue(0);

  await context.actions.updateNote(id, { title: 'First' });
  await context.actions.updateNote(id, { title: 'Second' });

  await pushChanges(context);
  const [first, second] = context.api.getRequests('updateNote');
  expect(Date.parse(second.body.editedAt)).toBeGreaterThan(Date.parse(first.body.editedAt));
});

it('keeps bookmarks in playback order', async () => {
  const { actions, getNote } = await openNote();

  await actions.addBookmark(id, 9000);
  await actions.addBookmark(id, 1000.4);

  expect((await getNote(id)).bookmarks).toMatchObject([{ positionMs: 1000 }, { positionMs: 9000 }]);
});

it('checks one action item of an answer', async () => {
  const { actions, database, pull } = await openNote();
  const points = ['Call', 'Write'].map(text => ({ text, citations: [], isChecked: false }));
  const answer = buildAnswer({ noteId: id, points });
  await pull([{ type: 'answer', answer }]);

  await actions.setAnswerPointChecked(answer.id, 1, true);

  const [stored] = await database.read(db => listAnswers(db, id));
  expect(stored.points.map(point => point.isChecked)).toEqual([false, true]);
});

it('remembers the playback position when the note syncs again', async () => {
  const { actions, getNote, pull } = await openNote();

  await actions.savePlaybackPosition(id, 42_000);
  await pull(buildNoteChanges({ id, title: 'Renamed' }));

  expect((await getNote(id)).playbackPositionMs).toBe(42_000);
});

it('refuses to retry a note whose audio another phone has yet to upload', async () => {
  const { actions } = await openNote({ status: 'draft', isAudioComplete: false });

  await expect(actions.retryNote(id)).rejects.toMatchObject({ code: 'audio_not_ready' });
});

describe('deleting a note', () => {
  it('hides it at once and sends nothing during the Undo window', async () => {
    const context = await openNote();

    await context.actions.deleteNote(id);
    await deleteExpiredNotes(context);
    await pushChanges(context);

    expect(await context.getNote(id)).toBeNull();
    expect(context.api.getRequests('deleteNote')).toEqual([]);
  });

  it('restores it with its audio on Undo', async () => {
    const context = await openTestAccount();
    const noteId = await importTestAudio(context);
    await context.actions.deleteNote(noteId);

    const isRestored = await context.actions.undoDeleteNote(noteId);
    skipUndoWindow();
    await deleteExpiredNotes(context);

    expect(isRestored).toBe(true);
    const { localAudioPath } = await context.getNote(noteId);
    expect(context.services.fileStore.listPaths()).toEqual([localAudioPath]);
  });

  it('completes after the app was killed during the Undo window', async () => {
    const killed = await openNote();
    await killed.actions.deleteNote(id);
    await killed.close();
    skipUndoWindow();

    const context = await openTestAccount({ services: killed.services });
    await deleteExpiredNotes(context);
    await pushChanges(context);

    expect(context.api.getRequests('deleteNote')).toEqual([{ params: { noteId: id } }]);
    expect(await context.actions.undoDeleteNote(id)).toBe(false);
  });

  it('leaves no file and no row of it', async () => {
    const context = await openTestAccount();
    const noteId = await importTestAudio(context);
    await context.actions.addTag(noteId, 'lecture');
    const segments = [{ index: 0, text: 'Bonjour.' }];
    await context.pull([
      ...buildNoteChanges({ id: noteId }, ['Hello.']),
      { type: 'answer', answer: buildAnswer({ noteId }) },
      { type: 'translation', translation: buildTranslation({ noteId, segments }) },
    ]);

    await context.actions.deleteNote(noteId);
    skipUndoWindow();
    await deleteExpiredNotes(context);

    const remainingRows = sql`
      SELECT 1 FROM notes UNION SELECT 2 FROM segments UNION SELECT 3 FROM translations
      UNION SELECT 4 FROM translated_segments UNION SELECT 5 FROM answers
      UNION SELECT 6 FROM note_tags UNION SELECT 7 FROM search_documents
      UNION SELECT 8 FROM search_index WHERE search_index MATCH 'hello'`;
    expect(await context.database.read(db => db.values(remainingRows))).toEqual([]);
    expect(context.services.fileStore.listPaths()).toEqual([]);
  });

  it('is refused while it is being recorded', async () => {
    const context = await openTestAccount();
    const { noteId } = await startTestRecording(context);

    await expect(context.actions.deleteNote(noteId)).rejects.toMatchObject({
      code: 'recording_in_progress',
    });
  });
});
