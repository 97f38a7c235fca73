import { expect, it } from 'vitest';
import { createLocalLanguageModel } from './local-language-model';
import { createLines } from './test-session';

async function translateTexts(sourceLanguage, targetLanguage, texts) {
  const request = {
    sourceLanguage,
    targetLanguage,
    lines: createLines(texts),
    precedingText: '',
    followingText: '',
  };
  const { items } = await createLocalLanguageModel().translateLines(
    request,
    new AbortController().signal,
  );
  return items.map(item => item.text);
}

it.each([
  ['en-US', 'es', 'The house is big.', 'La casa es grande.'],
  ['en', 'fr', 'The house is big.', 'La maison est grande.'],
  ['fr', 'en', 'La maison est grande.', 'The house is big.'],
])('translates from %s into %s with Apertium', async (source, target, text, expectedText) => {
  expect(await translateTexts(source, target, [text])).toEqual([expectedText]);
});

it('keeps each line apart, whatever its punctuation', async () => {
  const texts = await translateTexts('en', 'fr', ['the cat', '[<$5>] ^ / \\', 'the dog']);

  expect(texts).toEqual([
    expect.stringMatching(/chat/),
    '[<$5>] ^ / \\',
    expect.stringMatching(/chien/),
  ]);
});
