import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { describe, expect, test } from 'vitest';
import { recognizeAudioWithRetry } from './recognize-audio';
import { joinWords } from './timed-words';

const speech = generateToneSpeech({ durationSec: 30 }).samples;
const roomNoise = Int16Array.from(speech, (_, index) => Math.round(100 * Math.sin(index ** 2)));

function createSegment(text, startMs = 0, endMs = 10_000, noSpeechProbability = null) {
  return { text, startMs, endMs, words: [], noSpeechProbability };
}

/** The recognizer answers each request with the next of `answers`, and then repeats the last. */
async function recognize(samples, ...answers) {
  const requests = [];
  const recognizer = {
    async recognize(request) {
      requests.push(request);
      return { language: 'en', segments: answers[requests.length - 1] ?? answers.at(-1) };
    },
  };
  const request = { samples, language: null, vocabulary: [] };
  const { words } = await recognizeAudioWithRetry(recognizer, request);
  return { words, text: joinWords(words), retryFlags: requests.map(({ isRetry }) => isRetry) };
}

describe('clean output', () => {
  test.each([
    'We met at 10:30, and (as planned) paid $1,000,000,000.',
    'No, no, no, no, that is wrong.',
    '我们明天开会。',
  ])('"%s" is unchanged and not retried', async text => {
    expect(await recognize(speech, [createSegment(text)])).toMatchObject({
      text,
      retryFlags: [false],
    });
  });
});

describe('defective output', () => {
  const loop = [createSegment(`Alright, ${'got them, '.repeat(40)}got`)];

  test('is replaced by a clean retry', async () => {
    expect(await recognize(speech, loop, [createSegment('Alright.')])).toMatchObject({
      text: 'Alright.',
      retryFlags: [false, true],
    });
  });

  test('that loops again after one retry is collapsed', async () => {
    expect(await recognize(speech, loop)).toMatchObject({
      text: 'Alright, got them,',
      retryFlags: [false, true],
    });
  });

  test('that loops over whole segments keeps the speech after the loop', async () => {
    const segments = [...Array(12).fill('Okay.'), 'Next item.'].map((text, index) =>
      createSegment(text, index * 1000, index * 1000 + 500),
    );

    expect((await recognize(speech, segments)).text).toBe('Okay. Next item.');
  });

  test('that loops inside one word is collapsed', async () => {
    expect((await recognize(speech, [createSegment('ha'.repeat(200))])).text).toBe('ha');
  });

  test('that is only punctuation gives no words after one retry', async () => {
    expect(await recognize(speech, [createSegment('...')])).toMatchObject({
      words: [],
      retryFlags: [false, true],
    });
  });

  test('that runs past the chunk keeps its words with clamped times after one retry', async () => {
    const result = await recognize(speech, [createSegment('one two three', 25_000, 55_000)]);

    expect(result).toMatchObject({ text: 'one two three', retryFlags: [false, true] });
    expect(Math.max(...result.words.map(word => word.endMs))).toBe(30_000);
  });
});

describe('audio without speech', () => {
  test('is not sent to the recognizer when it is silent', async () => {
    expect(await recognize(new Int16Array(speech.length), [createSegment('Thank you.')])).toEqual({
      words: [],
      text: '',
      retryFlags: [],
    });
  });

  test('drops a closing phrase that the recognizer invents for room noise', async () => {
    expect((await recognize(roomNoise, [createSegment('Thanks for watching!')])).text).toBe('');
  });

  test('drops a closing phrase that the model itself rates as no speech', async () => {
    expect((await recognize(speech, [createSegment('Thank you.', 0, 3000, 0.7)])).text).toBe('');
  });

  test('drops text that is timed in the silence after the speech', async () => {
    const { samples } = generateToneSpeech({ durationSec: 30, pauses: [[10, 30]] });
    const segments = [createSegment('Real words.'), createSegment('Invented.', 20_000, 25_000)];

    expect((await recognize(samples, segments)).text).toBe('Real words.');
  });

  test.each(['[BLANK_AUDIO]', ' (music)', '♪ ♪'])('drops the label "%s"', async label => {
    expect((await recognize(speech, [createSegment(label)])).text).toBe('');
  });
});

test.each([
  ['near the microphone', 0.3],
  ['at -55 dBFS', 0.0036],
])('a "thank you" that is spoken %s survives', async (_name, amplitude) => {
  const { samples } = generateToneSpeech({ durationSec: 30, pauses: [[1, 30]], amplitude });

  expect((await recognize(samples, [createSegment('Thank you.', 0, 1000)])).text).toBe(
    'Thank you.',
  );
});
