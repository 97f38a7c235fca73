import {
  countWorstCaseTokens,
  createCompletion,
  readInputLines,
  startScriptedChatServer,
} from '@sayline/dev/models/language/scripted-chat-server';
import { createLines, createTestSession } from '@sayline/dev/models/language/test-session';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generatePoints } from '../answers/generate-points';
import { generateTitle } from '../answers/generate-title';
import { planBatches, translateBatch } from '../translations/translate-batch';
import { createPointsPrompt } from './chat-prompts';
import { HttpLanguageModel } from './http-language-model';
import { CHAT_TEMPLATE_TOKENS, countMaxTokens, getPointsLineBudget } from './token-budget';

const CONTEXT_TOKENS = 4096;
const PHRASES = {
  English: 'We ship the beta on Friday. ',
  Chinese: '我们星期五发布测试版',
  Burmese: 'သောကြာနေ့တွင်ထုတ်ပေးမည်',
  Arabic: 'سنطلق النسخة يوم الجمعة ',
  emoji: '👩🏽‍🚀🎉',
  'escaped characters': '<"\\',
};

function repeatToLength(phrase, length) {
  return Array.from(phrase.repeat(length)).slice(0, length).join('').trim();
}

function removeSpaces(text) {
  return text.replaceAll(' ', '');
}

async function startSession(createReply) {
  const server = await startScriptedChatServer({
    respond: request => createCompletion(JSON.stringify(createReply(readInputLines(request)))),
  });
  onTestFinished(() => server.close());
  const options = { baseUrl: server.baseUrl, model: 'chat', contextTokens: CONTEXT_TOKENS };
  return { server, session: createTestSession(new HttpLanguageModel(options), 1) };
}

describe.each(Object.entries(PHRASES))('in %s with a 4,096-token context', (_, phrase) => {
  const segments = createLines(
    [40, 2000, 40, 40, 300].map(length => repeatToLength(phrase, length)),
  );
  const transcript = removeSpaces(segments.map(segment => segment.text).join(''));

  it('a 500-character question sends the whole transcript without overflow', async () => {
    const { server, session } = await startSession(() => ({ points: [] }));
    const task = { kind: 'question', question: repeatToLength(phrase, 500), language: null };

    await generatePoints(session, task, segments);

    const sentTexts = server.requests.flatMap(readInputLines).map(([, text]) => text);
    expect(removeSpaces(sentTexts.join(''))).toBe(transcript);
    expect(Math.max(...server.requests.map(countWorstCaseTokens))).toBeLessThanOrEqual(
      CONTEXT_TOKENS,
    );
  });

  it('a translation covers the whole transcript without overflow', async () => {
    const { server, session } = await startSession(lines => ({
      translations: lines.map(([index, text]) => ({ index, text })),
    }));
    const task = { sourceLanguage: null, targetLanguage: 'nn', segments };

    const batches = await Promise.all(
      planBatches(segments, CONTEXT_TOKENS).map(batch => translateBatch(session, task, batch)),
    );

    expect(batches.flat().map(line => line.index)).toEqual([0, 1, 2, 3, 4]);
    expect(
      removeSpaces(
        batches
          .flat()
          .map(line => line.text)
          .join(''),
      ),
    ).toBe(transcript);
    expect(Math.max(...server.requests.map(countWorstCaseTokens))).toBeLessThanOrEqual(
      CONTEXT_TOKENS,
    );
  });

  it('a title takes one request without overflow', async () => {
    const { server, session } = await startSession(() => ({ title: 'Beta' }));

    await generateTitle(session, null, segments);

    expect(server.requests).toHaveLength(1);
    expect(countWorstCaseTokens(server.requests[0])).toBeLessThanOrEqual(CONTEXT_TOKENS);
  });
});

it.each(['summary', 'key_points', 'action_items', 'question'])(
  'a full merge request for %s leaves 750 of 4,096 tokens for the reply',
  kind => {
    const prompt = createPointsPrompt({
      kind,
      stage: 'merge',
      question: '',
      language: null,
      lines: [],
    });

    const promptTokens =
      CHAT_TEMPLATE_TOKENS +
      countMaxTokens(prompt.instructions + prompt.input) +
      getPointsLineBudget(CONTEXT_TOKENS, '');

    expect(CONTEXT_TOKENS - promptTokens).toBeGreaterThanOrEqual(750);
  },
);
