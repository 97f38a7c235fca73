import fc from 'fast-check';
import { findRanges, foldText } from './fold-text';

const findTexts = (text, query) =>
  findRanges(text, query).map(({ start, end }) => text.slice(start, end));

it.each([
  ['Une vidéo courte', 'video', 'vidéo'],
  ['Une vide\u0301o courte', 'VIDÉO', 'vide\u0301o'],
  ['Un cafe\u0301 noir', 'cafe', 'cafe\u0301'],
  ['Привет, мир', 'привет', 'Привет'],
  ['Ещё раз', 'еще', 'Ещё'],
  ['Ο ΚΟΣΜΟΣ μας', 'κόσμος', 'ΚΟΣΜΟΣ'],
  ['Die Straße hier', 'STRASSE', 'Straße'],
  ['İstanbul ve Iğdır', 'igdir', 'Iğdır'],
  ['Łódź i København', 'lodz', 'Łódź'],
  ['שָׁלוֹם עולם', 'שלום', 'שָׁלוֹם'],
  ['مَرْحَبًا بكم', 'مرحبا', 'مَرْحَبًا'],
  ['今天的会议很长', '会议', '会议'],
  ['ﾃﾞｰﾀ and ＡＢＣ', 'データ', 'ﾃﾞｰﾀ'],
  ['회의록 작성', '회의'.normalize('NFD'), '회의'],
  ["We don't know", 'don’t', "don't"],
  ['We don’t know', 'don´t', 'don’t'],
  ['Er sagte »nein« dazu', '"nein"', '»nein«'],
  ['It costs 5\u00A0000 euros', '5 000', '5\u00A0000'],
  ['🎙️ 👩‍🔬 ﬁnal notes', 'final', 'ﬁnal'],
  ['two  spaced\nwords', '  spaced   words ', 'spaced\nwords'],
])('finds in %j the query %j as %j', (text, query, expected) => {
  expect(findTexts(text, query)).toEqual([expected]);
});

it.each([
  ['がっこう', 'かっこう'],
  ['काम', 'कम'],
  ['한글', '하'],
])('keeps %j distinct from %j, which is another word', (text, query) => {
  expect(findRanges(text, query)).toEqual([]);
});

it('returns one range for two matches inside one character', () => {
  expect(findRanges('Maß', 's')).toEqual([{ start: 2, end: 3 }]);
});

it('highlights text that folds to contain the query, for any text', () => {
  const characters = fc.constantFrom(...'aAbé ßİΣς会가😀ﬁ…´', '\u0301', '\u200D', '\0', '\uD800');
  const texts = fc.string({ unit: characters, maxLength: 12 });

  fc.assert(
    fc.property(texts, texts, texts, (before, query, after) => {
      fc.pre(foldText(query) !== '' && !query.startsWith('\u0301'));

      const found = findTexts(`${before}${query}${after}`, query);

      expect(found).not.toEqual([]);
      found.forEach(text => expect(foldText(text)).toContain(foldText(query)));
    }),
    { seed: 1, numRuns: 3000 },
  );
});
