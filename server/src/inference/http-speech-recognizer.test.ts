import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { HttpSpeechRecognizer } from './http-speech-recognizer';

const REQUEST = { samples: new Int16Array(32_000), language: null, vocabulary: [], isRetry: false };
const EMPTY_BODY = { text: '', language: 'en', segments: [] };

/** `answer` gets the request's form, and returns the response or null to stall inside its body. */
async function startSpeechServer(answer, options = {}) {
  const forms = [];
  const requestHeaders = [];
  const server = createServer(async (request, response) => {
    const form = await new Response(await buffer(request), { headers: request.headers }).formData();
    forms.push(form);
    requestHeaders.push(request.headers);
    const reply = answer(form);
    response.writeHead(reply?.status ?? 200, {
      'content-type': 'application/json',
      ...reply?.headers,
    });
    if (reply === null) {
      response.write('{"text":');
    } else {
      response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  return {
    forms,
    requestHeaders,
    recognizer: new HttpSpeechRecognizer({ baseUrl, model: 'turbo', ...options }),
  };
}

async function recognizeBody(body) {
  const { recognizer } = await startSpeechServer(() => ({ body }));
  return recognizer.recognize(REQUEST);
}

describe('the request', () => {
  async function getForm(request) {
    const { recognizer, forms } = await startSpeechServer(() => ({ body: EMPTY_BODY }));
    await recognizer.recognize({ ...REQUEST, ...request });
    return forms[0];
  }

  test('holds a WAV and asks for word times and whole words', async () => {
    const form = await getForm({});

    expect(await form.get('file').slice(0, 4).text()).toBe('RIFF');
    expect(form.getAll('timestamp_granularities[]')).toEqual(['segment', 'word']);
    expect(Object.fromEntries(form)).toMatchObject({
      model: 'turbo',
      response_format: 'verbose_json',
      split_on_word: 'true',
      without_timestamps: 'false',
      temperature: '0',
    });
  });

  test.each([
    ['pt-BR', 'pt'],
    ['nb', 'no'],
    ['jv', 'jw'],
    ['fil', 'tl'],
    ['yue', 'yue'],
  ])('names the language %s as %s', async (language, code) => {
    expect((await getForm({ language })).get('language')).toBe(code);
  });

  test('holds all samples after the WAV header', async () => {
    const form = await getForm({ samples: Int16Array.of(1, -2, 3) });

    expect(new Int16Array(await form.get('file').slice(44).arrayBuffer())).toEqual(
      Int16Array.of(1, -2, 3),
    );
  });

  test('has the API key as a bearer token', async () => {
    const server = await startSpeechServer(() => ({ body: EMPTY_BODY }), { apiKey: 'secret' });

    await server.recognizer.recognize(REQUEST);

    expect(server.requestHeaders[0].authorization).toBe('Bearer secret');
  });

  test('is not repeated at the address of a redirect', async () => {
    const { recognizer, forms } = await startSpeechServer(() => ({
      status: 307,
      headers: { location: '/elsewhere' },
      body: {},
    }));

    await expect(recognizer.recognize(REQUEST)).rejects.toThrow('status 307');
    expect(forms).toHaveLength(1);
  });

  test('has the vocabulary as its prompt', async () => {
    expect((await getForm({ vocabulary: ['Sayline', 'Zoë'] })).get('prompt')).toBe('Sayline, Zoë.');
  });

  test('has only the terms that fit into the prompt', async () => {
    const vocabulary = Array(100).fill('x'.repeat(48));

    expect((await getForm({ vocabulary })).get('prompt').split(', ')).toHaveLength(12);
  });

  test('samples with a higher temperature on a retry', async () => {
    expect((await getForm({ isRetry: true })).get('temperature')).toBe('0.4');
  });
});

describe('language detection', () => {
  test.each([400, 422, 500])('omits "auto" once a server refuses it with %i', async status => {
    const { recognizer, forms } = await startSpeechServer(form =>
      form.has('language') ? { status, body: {} } : { body: EMPTY_BODY },
    );

    await recognizer.recognize(REQUEST);
    await recognizer.recognize(REQUEST);

    expect(forms.map(form => form.get('language'))).toEqual(['auto', null, null]);
  });

  test('never omits "auto" for whisper.cpp, which would assume English', async () => {
    const { recognizer, forms } = await startSpeechServer(() => ({
      status: 500,
      headers: { server: 'whisper.cpp' },
      body: {},
    }));

    await expect(recognizer.recognize(REQUEST)).rejects.toThrow('status 500');
    expect(forms.map(form => form.get('language'))).toEqual(['auto']);
  });

  test.each([
    ['spanish', 'es'],
    ['Arabic', 'ar'],
    ['myanmar', 'my'],
    ['nynorsk', 'nn'],
    ['jw', 'jv'],
    ['es', 'es'],
    [undefined, null],
  ])('reads the language %s as %s', async (language, code) => {
    expect((await recognizeBody({ ...EMPTY_BODY, language })).language).toBe(code);
  });
});

describe('the response', () => {
  const first = { text: ' Hello.', start: 0, end: 1 };
  const second = { text: ' Bye.', start: 1, end: 2 };
  const words = [
    { word: ' Hello', start: 0.1, end: 0.9 },
    { word: ' Bye', start: 1.2, end: 1.8 },
  ];

  test.each([
    [
      'inside the segments',
      {
        segments: [first, second].map((segment, index) => ({ ...segment, words: [words[index]] })),
      },
    ],
    ['at the top level', { segments: [first, second], words }],
  ])('may have words %s', async (_name, body) => {
    const { segments } = await recognizeBody({ text: '', ...body });

    expect(segments.map(segment => segment.words)).toEqual([
      [{ text: ' Hello', startMs: 100, endMs: 900 }],
      [{ text: ' Bye', startMs: 1200, endMs: 1800 }],
    ]);
  });

  test('may have null words and probabilities', async () => {
    const body = { text: '', words: null, segments: [{ ...first, no_speech_prob: null }] };

    expect((await recognizeBody(body)).segments).toEqual([
      { text: ' Hello.', startMs: 0, endMs: 1000, words: [], noSpeechProbability: null },
    ]);
  });

  test('may have text without segments', async () => {
    const { segments } = await recognizeBody({ text: 'Hello.', segments: null });

    expect(segments).toMatchObject([{ text: 'Hello.', startMs: 0, endMs: 2000 }]);
  });

  test('may lack the segments when there is no speech', async () => {
    expect((await recognizeBody({ text: '' })).segments).toEqual([]);
  });

  test.each([
    ['an error with status 200', { error: 'failed to read audio data' }],
    ['an empty object', {}],
    ['segments of another shape', { text: 'x', segments: [{ text: 1 }] }],
    ['cut-off JSON', '{"text": "Hel'],
    ['HTML', '<html>'],
  ])('is rejected when it is %s', async (_name, body) => {
    await expect(recognizeBody(body)).rejects.toThrow('speech server');
  });

  test('is rejected when its body stalls past the timeout', async () => {
    const { recognizer } = await startSpeechServer(() => null, { timeoutMs: 200 });

    await expect(recognizer.recognize(REQUEST)).rejects.toThrow('speech server');
  });

  test('is not quoted in the error', async () => {
    const { recognizer } = await startSpeechServer(() => ({
      status: 429,
      body: { error: { message: 'private words' } },
    }));

    await expect(recognizer.recognize(REQUEST)).rejects.toThrow(
      new Error('The request to the speech server failed with status 429'),
    );
  });
});

test('an empty baseUrl is refused, so that no audio goes to a default vendor', () => {
  expect(() => new HttpSpeechRecognizer({ baseUrl: '', model: 'turbo' })).toThrow('baseUrl');
});
