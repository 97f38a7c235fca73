import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { insertDoneNote, type DoneNote } from '@sayline/dev/server/insert-done-note';
import type { TestServer } from '@sayline/dev/testing/server/test-server';

/** Stores "Cell biology": three segments of five seconds each, with audio. Returns its id. */
export async function insertSampleNote(
  server: TestServer,
  fields: Partial<DoneNote> & Pick<DoneNote, 'ownerId'>,
): Promise<string> {
  const { samples } = generateToneSpeech({ durationSec: 15 });
  return insertDoneNote(server.context, {
    title: 'Cell biology',
    segments: [
      'Today we follow a protein.',
      'It travels to the membrain.',
      'Then it leaves the cell.',
    ],
    audio: await encodeAudio(samples, 'm4a'),
    ...fields,
  });
}
