import { parseSync } from 'subtitle';
import { WebVTTParser } from 'webvtt-parser';
import entities from 'webvtt-parser/html-entities.json';
import { formatSrt, formatVtt } from './transcript-formats';

const CUES = [
  { startMs: 0, endMs: 1500, text: 'Good morning.' },
  { startMs: 1500, endMs: 62_030, text: 'Today we follow a protein.' },
];

const TEXT_CASES = [
  ['a blank line', 'first\n\nsecond', 'first second'],
  ['Windows line breaks', 'first\r\n\r\nsecond', 'first second'],
  ['an arrow', 'cause --> effect', 'cause --> effect'],
  ['angle brackets', 'a < b and <i>c</i>', 'a < b and <i>c</i>'],
  ['ampersands', 'R&D &amp; sales', 'R&D &amp; sales'],
  ['only a number', '2', '2'],
  ['Arabic and Chinese', 'مرحبا 会议', 'مرحبا 会议'],
];

function parseSrt(srt) {
  return parseSync(srt).map(({ data }) => [data.start / 1000, data.end / 1000, data.text]);
}

function parseVtt(vtt) {
  const { cues, errors } = new WebVTTParser(entities).parse(vtt);
  expect(errors).toEqual([]);
  return cues.map(cue => [
    cue.startTime,
    cue.endTime,
    cue.tree.children.map(node => node.value).join(''),
  ]);
}

describe('formatSrt', () => {
  it('numbers blocks from 1 and separates milliseconds with a comma', () => {
    expect(formatSrt(CUES)).toBe(
      '1\n00:00:00,000 --> 00:00:01,500\nGood morning.\n\n' +
        '2\n00:00:01,500 --> 00:01:02,030\nToday we follow a protein.\n\n',
    );
  });

  it('carries a rounded 999.5 ms into the seconds', () => {
    const srt = formatSrt([{ startMs: 999.5, endMs: 59_999.5, text: 'Yes.' }]);

    expect(srt).toContain('00:00:01,000 --> 00:01:00,000');
  });

  it('writes two-digit hours past one hour', () => {
    const srt = formatSrt([{ startMs: 3_723_004, endMs: 43_200_000, text: 'Yes.' }]);

    expect(srt).toContain('01:02:03,004 --> 12:00:00,000');
  });

  it.each(TEXT_CASES)('parses to the same cues with %s in the text', (_, text, expected) => {
    const srt = formatSrt([{ ...CUES[0], text }, CUES[1]]);

    expect(parseSrt(srt)).toEqual([
      [0, 1.5, expected],
      [1.5, 62.03, CUES[1].text],
    ]);
  });

  it('keeps text from reading as a timing line', () => {
    const srt = formatSrt([{ ...CUES[0], text: '00:00:05,000 --> 00:00:06,000' }]);

    expect(srt.split('\n')[2]).toBe('00:00:05,000 → 00:00:06,000');
  });

  it('omits a cue without text and keeps the numbers consecutive', () => {
    const srt = formatSrt([{ ...CUES[0], text: ' \n' }, CUES[1]]);

    expect(srt).toBe('1\n00:00:01,500 --> 00:01:02,030\nToday we follow a protein.\n\n');
  });
});

describe('formatVtt', () => {
  it('starts with the WEBVTT header and separates milliseconds with a period', () => {
    expect(formatVtt([CUES[0]])).toBe('WEBVTT\n\n00:00:00.000 --> 00:00:01.500\nGood morning.\n\n');
  });

  it.each(TEXT_CASES)('parses to the same cues with %s in the text', (_, text, expected) => {
    const vtt = formatVtt([{ ...CUES[0], text }, CUES[1]]);

    expect(parseVtt(vtt)).toEqual([
      [0, 1.5, expected],
      [1.5, 62.03, CUES[1].text],
    ]);
  });
});
