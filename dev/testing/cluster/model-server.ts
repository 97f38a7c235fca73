import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { readBytes } from '@sayline/server/src/read-bytes';
import pLimit, { type LimitFunction } from 'p-limit';

/** Resolves to the JSON body of a successful response. */
export type Model = (request: Response) => Promise<unknown>;
/** Answers in place of the model. `json` is the correct answer, which holds the user's text. */
export type ModelFailure = (response: ServerResponse, json: string) => void;

interface ModelServerOptions {
  /** The minimum time that a request occupies the model. */
  latencyMs: number;
  /** Further requests wait. */
  concurrency?: number;
}

export function sendBody(response: ServerResponse, status: number, body: string): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(body);
}

/** An OpenAI-style server on loopback whose next requests can be made to fail. */
export class ModelServer {
  answeredCount = 0;
  private readonly pendingFailures: ModelFailure[] = [];
  private readonly server = createServer((request, response) => {
    // The request of a killed worker ends midway.
    this.answerRequest(request, response).catch(() => response.destroy());
  });

  private readonly limit: LimitFunction;

  constructor(
    private readonly model: Model,
    private readonly options: ModelServerOptions,
  ) {
    this.limit = pLimit(options.concurrency ?? Infinity);
  }

  /** Resolves to the base URL. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/v1`;
  }

  /** Resolves when `failure` has answered a request. */
  failNextRequest(failure: ModelFailure): Promise<void> {
    return new Promise(resolve => {
      this.pendingFailures.push((response, json) => {
        failure(response, json);
        resolve();
      });
    });
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  private async answerRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== 'POST') {
      return sendBody(response, 404, '{}');
    }
    const headers = { 'content-type': request.headers['content-type'] ?? '' };
    const body = new Response(await readBytes(request), { headers });
    const [, result] = await this.limit(() =>
      Promise.all([sleep(this.options.latencyMs), this.model(body)]),
    );
    const json = JSON.stringify(result);
    this.answeredCount++;
    const failure = this.pendingFailures.shift();
    return failure ? failure(response, json) : sendBody(response, 200, json);
  }
}
