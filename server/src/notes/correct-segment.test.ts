import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

async function createTranscript() {
  const user = await server.signIn();
  const segments = ['First sentence.', 'Second sentence.'];
  const noteId = await insertDoneNote(server.context, { ownerId: user.id, segments });
  const correct = (segmentIndex, body) =>
    user.send('correctSegment', {
      params: { noteId, segmentIndex },
      body: { text: 'Corrected.', transcriptRevision: 0, ...body },
    });
  return { correct, readNote: () => user.call('getNote', { params: { noteId } }) };
}

it('puts the correction into the full text and the word count', async () => {
  const { correct, readNote } = await createTranscript();

  await correct(1, { text: 'A much better sentence.' });

  expect((await readNote()).transcript).toMatchObject({
    fullText: 'First sentence. A much better sentence.',
    wordCount: 6,
  });
});

it('keeps the later of two corrections', async () => {
  const { correct, readNote } = await createTranscript();
  await correct(0, { text: 'Later.' });

  await correct(0, { text: 'Earlier.', editedAt: '2020-01-01T00:00:00Z' });

  expect((await readNote()).segments[0].text).toBe('Later.');
});

it('refuses a correction to another revision of the transcript', async () => {
  const { correct } = await createTranscript();

  const response = await correct(0, { transcriptRevision: 1 });

  expect(response.body.code).toBe('transcript_revision_mismatch');
});

it('refuses a correction to a segment that does not exist', async () => {
  const { correct } = await createTranscript();

  expect((await correct(2)).status).toBe(404);
});
