import { setTimeout as sleep } from 'node:timers/promises';
import { sendBody, type ModelFailure } from '@sayline/dev/testing/cluster/model-server';
import type { SupervisedProcess } from '@sayline/dev/testing/cluster/supervised-process';
import { waitUntil } from '@sayline/dev/testing/cluster/wait-until';
import { HANG_DURATION_MS, type Cluster } from './cluster';
import { PHASES, type Fault, type FaultKind } from './fault-plan';
import { measureResumption, type Resumption } from './job-queue';
import type { Traffic } from './traffic';

/** Between the faults of one phase. The phases run at the same time, so their faults overlap. */
const FAULT_INTERVAL_MS = 2500;
const PROGRESS_FAULT_COUNT = 25;
const DATABASE_CUT_INTERVAL_MS = 100;

const holdResponse: ModelFailure = response => {
  setTimeout(() => response.destroy(), HANG_DURATION_MS).unref();
};

/** The body quotes the user's text, as a model server's error can. It must not reach a log. */
function createHttpFailure(status: number): ModelFailure {
  return (response, json) =>
    sendBody(response, status, JSON.stringify({ error: { message: json } }));
}

const GARBAGE_FAILURES: ModelFailure[] = [
  createHttpFailure(200),
  (response, json) => sendBody(response, 200, json.slice(0, -5)),
  (response, json) => sendBody(response, 200, `<html>\u0000${json}</html>`),
];

function selectVariant<Value>(values: Value[], { variant }: Fault): Value {
  return values[variant % values.length] as Value;
}

export class FaultInjector {
  readonly injectedFaults: Fault[] = [];
  /** One entry per killed worker. */
  readonly resumptions: Promise<Resumption>[] = [];

  private readonly injectors: Record<FaultKind, (fault: Fault) => Promise<unknown>> = {
    kill_worker: fault => this.killWorker(fault),
    kill_api: fault => this.killProcess(this.cluster.apis, fault),
    cut_database: fault => this.cutDatabase(fault),
    fail_storage: fault => this.failStorage(fault),
    model_hang: fault => this.failModel(fault, holdResponse),
    model_429: fault => this.failModel(fault, createHttpFailure(429)),
    model_500: fault => this.failModel(fault, createHttpFailure(500)),
    model_garbage: fault => this.failModel(fault, selectVariant(GARBAGE_FAILURES, fault)),
    drop_response: fault => this.traffic.dropNextResponse(fault.phase),
  };

  constructor(
    private readonly cluster: Cluster,
    private readonly traffic: Traffic,
  ) {}

  /** Resolves when each of `faults` has taken effect. */
  async injectFaults(faults: Fault[]): Promise<void> {
    await Promise.all(
      PHASES.map(async phase => {
        for (const fault of faults.filter(candidate => candidate.phase === phase)) {
          await this.injectors[fault.kind](fault);
          if (this.injectedFaults.push(fault) % PROGRESS_FAULT_COUNT === 0) {
            console.log(`${this.injectedFaults.length} of ${faults.length} faults injected`);
          }
          await sleep(FAULT_INTERVAL_MS);
        }
      }),
    );
  }

  private async waitForPhase({ phase, delayMs }: Fault): Promise<void> {
    await this.traffic.waitForRequest(phase);
    await sleep(delayMs);
  }

  /** Kills one of `processes` while the other is running. */
  private async killProcess(processes: SupervisedProcess[], fault: Fault): Promise<void> {
    await waitUntil(async () => {
      await this.waitForPhase(fault);
      return processes.every(child => child.isReady);
    });
    selectVariant(processes, fault).kill();
  }

  private async killWorker(fault: Fault): Promise<void> {
    await this.killProcess(this.cluster.workers, fault);
    this.resumptions.push(measureResumption(this.cluster.context.database));
  }

  private async cutDatabase(fault: Fault): Promise<void> {
    await this.waitForPhase(fault);
    const endTimeMs = performance.now() + fault.durationMs;
    while (performance.now() < endTimeMs) {
      await this.cluster.cutDatabaseConnections();
      await sleep(DATABASE_CUT_INTERVAL_MS);
    }
  }

  private async failStorage(fault: Fault): Promise<void> {
    await this.waitForPhase(fault);
    await this.cluster.setStorageAvailable(false);
    await sleep(fault.durationMs);
    await this.cluster.setStorageAvailable(true);
  }

  /** Fails one to three requests: of the chat model during a translation, else of the recognizer. */
  private async failModel(fault: Fault, failure: ModelFailure): Promise<void> {
    await this.traffic.waitForRequest(fault.phase);
    const { chatServer, speechServer } = this.cluster;
    const server = fault.phase === 'translation' ? chatServer : speechServer;
    const length = selectVariant([1, 1, 2, 2, 3, 3], fault);
    await Promise.race(Array.from({ length }, () => server.failNextRequest(failure)));
  }
}
