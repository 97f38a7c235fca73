import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech, readToneWords } from '@sayline/dev/models/speech/tone-speech';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { importAudio } from '@sayline/dev/testing/server/upload-audio';
import { expect, test } from 'vitest';
import { SAMPLE_RATE } from '../audio/pcm';

const { server, recognizer, readSettledNote } = await setUpTranscriptionTest();

const delayedSpanish = generateToneSpeech({ durationSec: 100, language: 'es', pauses: [[0, 40]] });

async function transcribe(samples, fields) {
  const user = await server.signIn();
  return readSettledNote(user, await importAudio(user, await encodeAudio(samples, 'mp3'), fields));
}

function createRecognition(language, text) {
  const segment = { text, startMs: 0, endMs: 2000, words: [], noSpeechProbability: null };
  return { language, segments: [segment] };
}

test('speech after 40 s of silence decides the language and keeps its position', async () => {
  const { note, transcript, segments } = await transcribe(delayedSpanish.samples);

  expect(note.languageDetected).toBe('es');
  expect(transcript.fullText).toBe(delayedSpanish.text);
  expect(segments[0].startMs).toBeCloseTo(delayedSpanish.words[0].startMs, -2);
});

test('words that are invented for 40 s of music do not decide the language', async () => {
  const samples = delayedSpanish.samples.map((sample, index) =>
    index < 39 * SAMPLE_RATE ? 2000 * Math.sin(index / 10) : sample,
  );
  recognizer.interceptor = request =>
    readToneWords(request.samples).length > 0
      ? undefined
      : createRecognition(
          request.language ?? 'nn',
          request.language ? '[Música]' : 'Takk for meg.',
        );

  const { note, transcript } = await transcribe(samples);

  expect(note.languageDetected).toBe('es');
  expect(transcript.fullText).toBe(delayedSpanish.text);
});

test('a chunk that detects another language is recognized again in the decided one', async () => {
  const speech = generateToneSpeech({ durationSec: 45, language: 'es' });
  recognizer.interceptor = async request => {
    const isLastChunk = request.samples.length < 30 * SAMPLE_RATE;
    if (!isLastChunk) {
      await expect.poll(() => recognizer.requests.length, { timeout: 30_000 }).toBeGreaterThan(1);
    }
    return isLastChunk && !request.language ? createRecognition('pt', 'Bom dia.') : undefined;
  };

  const { transcript } = await transcribe(speech.samples);

  expect(transcript.fullText).toBe(speech.text);
  expect(recognizer.requests.map(request => request.language)).toEqual([null, null, 'es']);
});

test('a note of a few words takes their language', async () => {
  const speech = generateToneSpeech({ durationSec: 2, language: 'fr' });

  expect((await transcribe(speech.samples)).note.languageDetected).toBe('fr');
});

test('a recognizer that reports no language still finishes the note', async () => {
  recognizer.interceptor = () => createRecognition(null, 'Hello there.');

  const { note } = await transcribe(generateToneSpeech({ durationSec: 5 }).samples);

  expect(note).toMatchObject({ status: 'done', languageDetected: null, wordCount: 2 });
});

test('a chosen language is passed to the recognizer for every chunk', async () => {
  const { samples } = generateToneSpeech({ durationSec: 45 });

  await transcribe(samples, { languageRequested: 'fr' });

  expect(recognizer.requests.map(request => request.language)).toEqual(['fr', 'fr']);
});

test('Chinese has no spaces inside a segment and a count of words', async () => {
  const speech = generateToneSpeech({ durationSec: 45, language: 'zh' });

  const { note, segments } = await transcribe(speech.samples);

  expect(segments.map(segment => segment.text).join('')).toBe(speech.text);
  expect(note).toMatchObject({ languageDetected: 'zh', wordCount: speech.words.length });
});
