import { expect, it } from 'vitest';
import { emailSchema } from './account';
import { titleSchema } from './note';
import { getCaseInsensitiveKey } from './text';

it.each([
  ['line breaks and surrounding spaces', ' Week 3\r\n\tCells\n', 'Week 3 Cells'],
  ['a no-break space', 'Week\u00A03', 'Week 3'],
  ['a decomposed accent', 'Cafe\u0301', 'Café'],
  ['a joined emoji', '👩‍🔬 Lab', '👩‍🔬 Lab'],
  ['curly quotes and full-width letters', '“Ｑ３” isn’t final', '“Ｑ３” isn’t final'],
])('stores a title with %s as one line that looks as typed', (_description, text, expected) => {
  expect(titleSchema.parse(text)).toBe(expected);
});

it('refuses a title of invisible characters', () => {
  expect(titleSchema.safeParse('\u200E \u2060').success).toBe(false);
});

it.each([
  ['Straße', 'STRASSE'],
  ['Mom’s recipes', "mom's recipes"],
  ['“Draft”', '"draft"'],
  ['ＢＩＯ\u3000１０１', 'bio 101'],
  ['Cafe\u0301', ' café '],
  ['\u2764\uFE0F', '\u2764'],
  ['\u200ELecture', 'lecture'],
])('treats %s and %s as one name', (name, otherName) => {
  expect(getCaseInsensitiveKey(name)).toBe(getCaseInsensitiveKey(otherName));
});

it('keeps names apart that differ by an accent', () => {
  expect(getCaseInsensitiveKey('résumé')).not.toBe(getCaseInsensitiveKey('resume'));
});

it.each([
  ['capitals and surrounding spaces', '\u00A0Member@Example.com\n'],
  ['full-width characters', 'ｍｅｍｂｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
  ['the direction marks of an address book', '\u202Amember@example.com\u202C'],
])('reads an email address with %s', (_description, text) => {
  expect(emailSchema.parse(text)).toBe('member@example.com');
});
