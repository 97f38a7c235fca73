import { describe, expect, it } from 'vitest';
import {
  findLanguage,
  getTextDirection,
  isSameLanguage,
  LANGUAGES,
  WHISPER_LANGUAGE_CODES,
} from './languages';

const codes = LANGUAGES.map(language => language.code);

describe('LANGUAGES', () => {
  it('has 127 distinct translation targets', () => {
    expect(codes).toHaveLength(127);
    expect(new Set(codes).size).toBe(127);
  });

  it('uses canonical BCP-47 codes', () => {
    expect(Intl.getCanonicalLocales(codes)).toEqual(codes);
  });

  it('includes all 100 languages of Whisper', () => {
    expect(new Set(WHISPER_LANGUAGE_CODES).size).toBe(100);
    expect(codes).toEqual(expect.arrayContaining([...WHISPER_LANGUAGE_CODES]));
  });
});

describe('findLanguage', () => {
  it.each([
    ['FR', 'fr'],
    ['pt-BR', 'pt'],
    ['en_US', 'en'],
    ['zh-Hant-TW', 'zh'],
    ['jw', 'jv'],
    ['tl-PH', 'fil'],
    ['nb-NO', 'no'],
    ['iw', 'he'],
  ])('resolves %s to %s', (tag, expectedCode) => {
    expect(findLanguage(tag)?.code).toBe(expectedCode);
  });

  it.each(['auto', 'xx', '', 'constructor'])('finds nothing for "%s"', tag => {
    expect(findLanguage(tag)).toBeUndefined();
  });
});

describe('isSameLanguage', () => {
  it('equates regional variants', () => {
    expect(isSameLanguage('en-GB', 'EN-us')).toBe(true);
  });

  it('distinguishes two unknown languages', () => {
    expect(isSameLanguage('xx', 'yy')).toBe(false);
  });
});

it.each([
  ['ar-EG', 'rtl'],
  ['he', 'rtl'],
  ['ja', 'ltr'],
  [null, 'ltr'],
])('getTextDirection of %s is %s', (tag, expectedDirection) => {
  expect(getTextDirection(tag)).toBe(expectedDirection);
});
