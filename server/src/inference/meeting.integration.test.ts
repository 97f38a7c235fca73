import { readFile } from 'node:fs/promises';
import {
  countWorstCaseTokens,
  createCompletion,
  readInputLines,
  startScriptedChatServer,
} from '@sayline/dev/models/language/scripted-chat-server';
import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { getCorpusPath } from '@sayline/dev/testing/server/integration-environment';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { afterAll, describe, expect, it } from 'vitest';
import { HttpLanguageModel } from './http-language-model';

const CONTEXT_TOKENS = 4096;

/** Translates by upper-casing, and makes a point of the first and the last line. */
function createReply(request) {
  const lines = readInputLines(request);
  if (request.response_format.json_schema.schema.required.includes('translations')) {
    return { translations: lines.map(([index, text]) => ({ index, text: text.toUpperCase() })) };
  }
  return { points: [lines[0], lines.at(-1)].map(([index, text]) => ({ text, indexes: [index] })) };
}

const chatServer = await startScriptedChatServer({
  respond: request => createCompletion(JSON.stringify(createReply(request))),
});
afterAll(() => chatServer.close());
const server = await setUpTestServer({
  languageModel: new HttpLanguageModel({
    baseUrl: chatServer.baseUrl,
    model: 'chat',
    contextTokens: CONTEXT_TOKENS,
  }),
});

async function readMeeting(name) {
  const file = getCorpusPath('meetings', `${name}.json`);
  return JSON.parse(await readFile(file, 'utf8')).segments.map(segment => ({
    text: segment.text,
    startMs: segment.start_ms,
    endMs: segment.end_ms,
  }));
}

/** Returns the finished note, and the chat requests that `route` caused. */
async function processMeeting(segments, route, body) {
  const user = await server.signIn();
  const params = { noteId: await insertDoneNote(server.context, { ownerId: user.id, segments }) };
  await user.call(route, { params, body });
  await server.runAllJobs();
  return { note: await user.call('getNote', { params }), requests: chatServer.requests.splice(0) };
}

function getSentLines(requests) {
  return requests
    .filter(request => request.messages[0].content.includes('speech transcript'))
    .flatMap(readInputLines)
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex);
}

describe.each(['ami-ES2008b', 'ami-IS1003c'])('%s with a 4,096-token context', name => {
  it.each([{ kind: 'summary' }, { kind: 'question', prompt: 'Who is the target group?' }])(
    'a $kind reads every segment, and no request overflows',
    async body => {
      const segments = await readMeeting(name);

      const { note, requests } = await processMeeting(segments, 'requestAnswer', body);

      expect(getSentLines(requests)).toEqual(segments.map(({ text }, index) => [index, text]));
      expect(Math.max(...requests.map(countWorstCaseTokens))).toBeLessThanOrEqual(CONTEXT_TOKENS);
      expect(note.answers[0].points.map(point => point.citations)).toEqual([
        [{ segmentIndex: 0, startMs: segments[0].startMs }],
        [{ segmentIndex: segments.length - 1, startMs: segments.at(-1).startMs }],
      ]);
    },
  );

  it('a translation returns every segment, and no request overflows', async () => {
    const segments = await readMeeting(name);

    const { note, requests } = await processMeeting(segments, 'requestTranslation', {
      targetLanguage: 'fr',
    });

    expect(note.translations[0].segments).toEqual(
      segments.map(({ text }, index) => ({ index, text: text.toUpperCase() })),
    );
    expect(Math.max(...requests.map(countWorstCaseTokens))).toBeLessThanOrEqual(CONTEXT_TOKENS);
  });
});
