import { readFileSync } from 'node:fs';
import { getFullText } from '@sayline/contracts';
import { getCorpusPath } from '@sayline/dev/testing/server/integration-environment';
import { expect, test } from 'vitest';
import { LEVEL_WINDOW_MS } from '../audio/pcm';
import { parseTranscriptionResponse } from '../inference/transcription-response';
import { cleanRecognition } from './clean-recognition';
import { joinWords } from './timed-words';
import { appendChunks, finishAssembly, INITIAL_ASSEMBLY_STATE } from './transcript-assembly';

const SPEECH_LEVEL = 3000;

/** Treats the file as the result of one chunk of loud audio. Its words are `text`, not `word`. */
function cleanOutput(name, durationMs = 180_000) {
  const body = JSON.parse(readFileSync(getCorpusPath('whisper-output', `${name}.json`), 'utf8'));
  for (const segment of body.segments) {
    segment.words = segment.words?.map(word => ({ ...word, word: word.text }));
  }
  const { segments, language } = parseTranscriptionResponse(body, durationMs);
  const levels = Array(durationMs / LEVEL_WINDOW_MS).fill(SPEECH_LEVEL);
  const { words, isDefective } = cleanRecognition(segments, { durationMs, levels });
  const originalText = segments.map(segment => segment.text).join('');
  return { words, isDefective, language, text: joinWords(words), originalText };
}

const CLEAN_OUTPUTS = [
  ['ar-arabic', 'ar'],
  ['en-apollo11-large', 'en'],
  ['fr-bonjour-medium', 'fr'],
  ['fr-radio-medium', 'fr'],
  ['fr-smartphone-medium', 'fr'],
];

test.each(CLEAN_OUTPUTS)('%s is unchanged', (name, language) => {
  const output = cleanOutput(name);

  expect(output).toMatchObject({ isDefective: false, language });
  expect(output.text).toBe(output.originalText.trim().normalize('NFC'));
});

test.each(CLEAN_OUTPUTS)('%s is split into subtitles without losing text', name => {
  const { words, text } = cleanOutput(name);

  const step = appendChunks(INITIAL_ASSEMBLY_STATE, [{ index: 0, words }]);

  const segments = [...step.segments, ...finishAssembly(step.state)];
  expect(getFullText(segments)).toBe(text);
  expect(segments.filter(segment => segment.text.length > 84)).toEqual([]);
});

test('a loop inside segments is collapsed, and its times are clamped', () => {
  const { words, text, isDefective } = cleanOutput('en-apollo11-word-loop', 90_000);

  expect(isDefective).toBe(true);
  expect(text).toMatch(/^Apollo 11, Houston .* frames\. Alright, got them,$/);
  expect(words.at(-1).endMs).toBeLessThanOrEqual(90_000);
});

test('a loop of whole segments is collapsed, and the speech around it stays', () => {
  const { text, isDefective } = cleanOutput('en-apollo11-tiny-segment-loop');

  expect(isDefective).toBe(true);
  expect(text).toContain('EPA door. Okay. And you can just get the other one on.');
});

test('a loop of digits is collapsed', () => {
  const { text, isDefective } = cleanOutput('zh-radio-medium-digit-loop');

  expect(isDefective).toBe(true);
  expect(text).not.toMatch(/(\d)( \1){8}/);
});

test('output of only punctuation has no words', () => {
  expect(cleanOutput('fr-radio-tiny-punctuation-only')).toMatchObject({
    words: [],
    isDefective: true,
  });
});

test('the closing phrase that was invented for an empty file is dropped', () => {
  expect(cleanOutput('en-empty-hallucination').words).toEqual([]);
});
