import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RouteName } from '@sayline/contracts';
import type { SupervisedProcess } from '@sayline/dev/testing/cluster/supervised-process';
import {
  TestClient,
  type TestRequest,
  type TestResponse,
} from '@sayline/dev/testing/server/test-client';
import { PHASES, type Phase } from './fault-plan';

const RETRY_DELAY_MS = 300;

export interface TrafficRequest<Name extends RouteName> extends TestRequest<Name> {
  phase?: Phase;
  /** The status that is correct when an earlier attempt has already taken effect. */
  repeatStatus?: number;
}

/** Spreads requests over the API processes, and repeats them as the app does. */
export class Traffic {
  private requestCount = 0;
  private readonly requestEvents = new EventEmitter();
  private readonly pendingDrops = new Map(PHASES.map(phase => [phase, [] as (() => void)[]]));

  constructor(private readonly apis: SupervisedProcess[]) {}

  async waitForRequest(phase: Phase): Promise<void> {
    await once(this.requestEvents, phase);
  }

  /** Resolves when a successful response of `phase` has been kept from its client. */
  dropNextResponse(phase: Phase): Promise<void> {
    return new Promise(resolve => this.pendingDrops.get(phase)?.push(resolve));
  }

  /** Repeats the request after no answer or a 5xx, and rejects when it is refused. */
  async send<Name extends RouteName>(
    sessionToken: string,
    name: Name,
    request: TrafficRequest<Name>,
  ): Promise<TestResponse<Name>> {
    for (let isRepeat = false; ; isRepeat = true) {
      const response = await this.sendOnce(sessionToken, name, request);
      if (!response || response.status >= 500) {
        await sleep(RETRY_DELAY_MS);
      } else if (response.status < 300 || (isRepeat && response.status === request.repeatStatus)) {
        return response;
      } else {
        throw new Error(`${name} answered ${response.status}: ${response.bytes}`);
      }
    }
  }

  private async sendOnce<Name extends RouteName>(
    sessionToken: string,
    name: Name,
    { phase, ...request }: TrafficRequest<Name>,
  ): Promise<TestResponse<Name> | undefined> {
    // The port of a process that is down can already belong to another program.
    const readyApis = this.apis.filter(api => api.isReady);
    const api = readyApis[this.requestCount++ % readyApis.length];
    if (!api) {
      return undefined;
    }
    if (phase) {
      this.requestEvents.emit(phase);
    }
    const client = new TestClient(api.baseUrl, sessionToken);
    const response = await client.send(name, request).catch(() => undefined);
    const isCommitted = phase && response && response.status < 300;
    const reportDrop = isCommitted ? this.pendingDrops.get(phase)?.shift() : undefined;
    reportDrop?.();
    return reportDrop ? undefined : response;
  }
}
