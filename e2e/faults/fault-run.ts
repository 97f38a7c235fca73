import { waitUntil } from '@sayline/dev/testing/cluster/wait-until';
import { waitForEmptyQueue } from '@sayline/dev/testing/server/test-server';
import type { RunResult } from './checks';
import type { Cluster } from './cluster';
import { FaultInjector } from './fault-injector';
import type { Fault } from './fault-plan';
import { skipBackoff } from './job-queue';
import { createRecordings, type Recording } from './recordings';
import { planScenario, Scenario } from './scenario';
import { Traffic } from './traffic';

const SIMULTANEOUS_USER_COUNT = 10;
const MAX_SCENARIO_COUNT_PER_SEED = 100_000;

/** Keeps users busy on the cluster until all faults have been injected, and lets them finish. */
export class FaultRun {
  readonly injector: FaultInjector;
  private readonly traffic: Traffic;
  private readonly scenarios: Scenario[] = [];
  private isInjecting = true;

  constructor(
    private readonly cluster: Cluster,
    private readonly seed: number,
  ) {
    this.traffic = new Traffic(cluster.apis);
    this.injector = new FaultInjector(cluster, this.traffic);
  }

  async execute(faults: Fault[]): Promise<void> {
    const { apis, workers, context } = this.cluster;
    const recordings = await createRecordings();
    await waitUntil(() => [...apis, ...workers].every(child => child.isReady));
    await Promise.all([
      ...Array.from({ length: SIMULTANEOUS_USER_COUNT }, () => this.runScenarios(recordings)),
      this.injectAndRecover(faults),
    ]);
    await Promise.all(this.injector.resumptions);
    // Includes the deletions that are scheduled for later.
    await waitForEmptyQueue(context, true);
  }

  async getResult(): Promise<RunResult> {
    const { cluster, scenarios, injector } = this;
    return { cluster, scenarios, resumptions: await Promise.all(injector.resumptions) };
  }

  listUnfinishedNoteIds(): string[] {
    return this.scenarios.filter(scenario => !scenario.isFinished).map(({ noteId }) => noteId);
  }

  private async runScenarios(recordings: Recording[]): Promise<void> {
    while (this.isInjecting) {
      const scenarioSeed = this.seed * MAX_SCENARIO_COUNT_PER_SEED + this.scenarios.length;
      const scenario = new Scenario(planScenario(recordings, scenarioSeed), this.traffic);
      this.scenarios.push(scenario);
      await scenario.run(this.cluster.context);
    }
  }

  /** After the last fault, retries skip their backoff, which would only lengthen the run. */
  private async injectAndRecover(faults: Fault[]): Promise<void> {
    await this.injector.injectFaults(faults);
    this.isInjecting = false;
    await waitUntil(async () => {
      await skipBackoff(this.cluster.context.database);
      return this.listUnfinishedNoteIds().length === 0;
    });
  }
}
