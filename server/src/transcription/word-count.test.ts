import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countWords, splitWords } from './word-count';

test.each([
  ["It's a well-known fact, isn't it?", 6],
  ['Bonjour ! Ça va — vraiment ?', 4],
  ['مرحبا بكم في الاجتماع', 4],
  ['今天我们开会。', 3],
  ['今日は会議です。', 4],
  ['ฉันกินข้าว', 3],
  ['... ♪', 0],
  ['', 0],
])('"%s" has %i words', (text, wordCount) => {
  expect(countWords(text)).toBe(wordCount);
});

test('an opening mark stays with the word after it, and a closing mark with the word before', () => {
  expect(splitWords('他说「开会」。')).toEqual(['他', '说', '「开会」。']);
});

test('the words of any text concatenate to that text', () => {
  const piece = fc.constantFrom(' ', 'a', 'ข้าว', '会议', '。', '「', '¿', '-', '!', '3', '😀');
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const text = `${pieces.join('')}z`;

      expect(splitWords(text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
