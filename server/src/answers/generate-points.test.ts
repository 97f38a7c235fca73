import { ScriptedLanguageModel } from '@sayline/dev/models/language/scripted-language-model';
import {
  createLines,
  createMeetingTexts,
  createTestSession,
} from '@sayline/dev/models/language/test-session';
import { describe, expect, it } from 'vitest';
import { LanguageModelError } from '../inference/language-model';
import { generatePoints } from './generate-points';

const SUMMARY = { kind: 'summary', question: '', language: 'en' };

function createReply(items) {
  return { items, isCutOff: false };
}

function citeLines(lines) {
  return createReply(lines.map(({ index, text }) => ({ text, indexes: [index] })));
}

async function generateWithScript(script, task, texts) {
  const model = new ScriptedLanguageModel({ contextTokens: 4096, ...script });
  const points = await generatePoints(createTestSession(model), task, createLines(texts));
  return { points, requests: model.pointsRequests };
}

describe('a fact in the last minute of a 90-minute meeting', () => {
  const fact =
    'Finally, procurement approved forty thousand euros as next quarter’s travel budget.';
  const texts = [...createMeetingTexts(1079), fact];

  it('reaches the summary through several merge rounds', async () => {
    const { points, requests } = await generateWithScript({}, SUMMARY, texts);

    const mergeRoundStarts = requests.filter(
      ({ stage, lines }) => stage === 'merge' && lines[0].index === 0,
    );
    expect(points).toContainEqual({ text: fact, segmentIndexes: [1079] });
    expect(mergeRoundStarts.length).toBeGreaterThan(1);
  });

  it('reaches the answer to a question', async () => {
    const task = { kind: 'question', question: 'What is the travel budget?', language: 'en' };

    const { points } = await generateWithScript({}, task, texts);

    expect(points).toEqual([{ text: fact, segmentIndexes: [1079] }]);
  });
});

describe('merging', () => {
  it('is skipped for a transcript that fits in one request', async () => {
    const { requests } = await generateWithScript({}, SUMMARY, createMeetingTexts(5));

    expect(requests).toHaveLength(1);
  });

  it('gives a merged point the segments of the points that it combines', async () => {
    const onPoints = ({ stage, lines }) =>
      stage === 'extract'
        ? citeLines(lines.filter(line => [3, 90].includes(line.index)))
        : createReply([{ text: 'Both', indexes: [1, 0] }]);

    const { points } = await generateWithScript({ onPoints }, SUMMARY, createMeetingTexts(100));

    expect(points).toEqual([{ text: 'Both', segmentIndexes: [3, 90] }]);
  });

  it('keeps the action items when the model merges them into none', async () => {
    const onPoints = ({ stage, lines }) =>
      citeLines(lines.filter(line => stage === 'extract' && [3, 90].includes(line.index)));

    const { points } = await generateWithScript(
      { onPoints },
      { ...SUMMARY, kind: 'action_items' },
      createMeetingTexts(100),
    );

    expect(points.map(point => point.segmentIndexes)).toEqual([[3], [90]]);
  });

  it('keeps every action item when they cannot fit in one request', async () => {
    const texts = createMeetingTexts(200);
    const task = { ...SUMMARY, kind: 'action_items' };

    const { points } = await generateWithScript(
      { onPoints: ({ lines }) => citeLines(lines) },
      task,
      texts,
    );

    expect(points.map(point => point.text)).toEqual(texts);
  });
});

describe('citations', () => {
  it('drops indexes that do not exist', async () => {
    const onPoints = () => createReply([{ text: 'Point', indexes: [2, 99, -1, 0.5, 0, 2] }]);

    const { points } = await generateWithScript({ onPoints }, SUMMARY, createMeetingTexts(3));

    expect(points).toEqual([{ text: 'Point', segmentIndexes: [0, 2] }]);
  });

  it('drops a point that no segment supports', async () => {
    const onPoints = () =>
      createReply([
        { text: 'Invented', indexes: [99] },
        { text: 'Supported', indexes: [1] },
      ]);

    const { points } = await generateWithScript({ onPoints }, SUMMARY, createMeetingTexts(3));

    expect(points.map(point => point.text)).toEqual(['Supported']);
  });

  it('fails instead of reporting an empty answer when every index is invented', async () => {
    const onPoints = () => createReply([{ text: 'Invented', indexes: [99] }]);

    const result = generateWithScript({ onPoints }, SUMMARY, createMeetingTexts(3));

    await expect(result).rejects.toMatchObject({ failure: 'invalid_reply' });
  });
});

it('a meeting without tasks has no action items', async () => {
  const { points } = await generateWithScript(
    {},
    { ...SUMMARY, kind: 'action_items' },
    createMeetingTexts(100),
  );

  expect(points).toEqual([]);
});

it('a cut-off reply is requested again in halves', async () => {
  const onPoints = ({ stage, lines }) =>
    stage === 'extract' && lines.length === 4
      ? { ...citeLines(lines.slice(0, 1)), isCutOff: true }
      : citeLines(lines);

  const { points } = await generateWithScript({ onPoints }, SUMMARY, createMeetingTexts(4));

  expect(points.map(point => point.segmentIndexes)).toEqual([[0], [1], [2], [3]]);
});

it('an unavailable model fails the answer without smaller requests', async () => {
  const model = new ScriptedLanguageModel({
    onPoints: () => Promise.reject(new LanguageModelError('unavailable', 'Chat request failed')),
  });

  const result = generatePoints(
    createTestSession(model),
    SUMMARY,
    createLines(createMeetingTexts(4)),
  );

  await expect(result).rejects.toMatchObject({ failure: 'unavailable' });
  expect(model.pointsRequests).toHaveLength(1);
});
