import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ChatRequest {
  model: string;
  messages: [{ role: 'system'; content: string }, { role: 'user'; content: string }];
  max_tokens: number;
  response_format: { json_schema: { schema: { required: string[] } } };
}

interface ChatResponse {
  status?: number;
  headers?: Record<string, string>;
  /** Without a body, the response stalls after its headers. */
  body?: unknown;
}

interface ChatServerScript {
  respond(request: ChatRequest, requestIndex: number): ChatResponse | Promise<ChatResponse>;
  /** JSON bodies of GET requests by path. Any other path is 404. */
  documents?: Record<string, unknown>;
}

interface ScriptedChatServer {
  baseUrl: string;
  requests: ChatRequest[];
  close(): Promise<void>;
}

export function createCompletion(content: string | null, finishReason = 'stop'): ChatResponse {
  return {
    body: { choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] },
  };
}

/** The `[index, text]` pairs that the request's input holds. */
export function readInputLines(request: ChatRequest): [number, string][] {
  return JSON.parse(request.messages[1].content).lines;
}

/** The tokens that a request and its reply can use with a tokenizer that emits one per byte. */
export function countWorstCaseTokens(request: ChatRequest): number {
  const prompt = request.messages
    .map(({ role, content }) => `<|im_start|>${role}\n${content}<|im_end|>\n`)
    .join('');
  return Buffer.byteLength(`${prompt}<|im_start|>assistant\n`) + request.max_tokens;
}

/** Starts an OpenAI-style chat server on a free loopback port. */
export async function startScriptedChatServer(
  script: ChatServerScript,
): Promise<ScriptedChatServer> {
  const requests: ChatRequest[] = [];

  function getDocument(path: string): ChatResponse {
    const body = script.documents?.[path];
    return body === undefined ? { status: 404, body: {} } : { body };
  }

  function getCompletion(request: ChatRequest): ChatResponse | Promise<ChatResponse> {
    requests.push(request);
    return script.respond(request, requests.length - 1);
  }

  const server = createServer(async (request, response) => {
    const { status, headers, body } =
      request.method === 'POST' && request.url === '/v1/chat/completions'
        ? await getCompletion((await json(request)) as ChatRequest)
        : getDocument(request.url ?? '');
    response.writeHead(status ?? 200, { 'content-type': 'application/json', ...headers });
    if (body === undefined) {
      response.flushHeaders();
    } else {
      response.end(JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
