import { getImportTitle } from './import-title';

it.each([
  ['Lecture 3.m4a', 'Lecture 3'],
  ['INTERVIEW.MP3', 'INTERVIEW'],
  ['PTT-20270110-WA0003.opus', 'PTT-20270110-WA0003'],
  ['Call 12.03', 'Call 12.03'],
  ['voice memo', 'voice memo'],
  ['Cafe\u0301 \n talk .oga', 'Café talk'],
  ['.mp3', null],
])('titles the file %j as %j', (fileName, expectedTitle) => {
  expect(getImportTitle(fileName)).toBe(expectedTitle);
});

it('shortens a long name without splitting a character', () => {
  expect(getImportTitle(`${'🎙'.repeat(200)}.wav`)).toBe('🎙'.repeat(120));
});
