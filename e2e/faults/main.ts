import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { CHECKS, type RunResult } from './checks';
import { startCluster } from './cluster';
import { FAULT_KINDS, PHASES, planFaults, type Fault } from './fault-plan';
import { FaultRun } from './fault-run';

const LOG_DIRECTORY = 'test-results/faults';
const BASE_TIMEOUT_MS = 300_000;
const TIMEOUT_PER_FAULT_MS = 5000;

const { 'fault-count': faultCount, seed } = z
  .object({
    'fault-count': z.coerce.number().int().min(1).max(2000).default(200),
    seed: z.coerce.number().int().default(1),
  })
  .parse(
    parseArgs({ options: { 'fault-count': { type: 'string' }, seed: { type: 'string' } } }).values,
  );

const outcomes: boolean[] = [];

/** Prints and returns whether `check` resolved. */
async function runCheck(title: string, check: () => Promise<unknown>): Promise<boolean> {
  const error = await check().then(
    () => null,
    (reason: Error) => reason,
  );
  console.log(error ? `FAIL ${title}\n${error.message}` : `ok   ${title}`);
  outcomes.push(!error);
  return !error;
}

function printFaultCounts(faults: Fault[]): void {
  const rows = FAULT_KINDS.map(kind => {
    const phases = faults.filter(fault => fault.kind === kind).map(fault => fault.phase);
    const counts = PHASES.map(phase => [phase, phases.filter(other => other === phase).length]);
    return [kind, { ...Object.fromEntries(counts), total: phases.length }];
  });
  console.table(Object.fromEntries(rows));
}

function printTotals({ scenarios, resumptions }: RunResult): void {
  const deletedCount = scenarios.filter(scenario => scenario.plan.deletion).length;
  const resumeSec = (
    Math.max(0, ...resumptions.map(({ durationMs }) => durationMs)) / 1000
  ).toFixed(1);
  console.log(`${scenarios.length} notes, of which ${deletedCount} were deleted`);
  console.log(`The jobs of killed workers resumed after at most ${resumeSec} s`);
}

console.log(`Injecting ${faultCount} faults with seed ${seed}`);
const cluster = await startCluster();
const run = new FaultRun(cluster, seed);
const timeoutMs = BASE_TIMEOUT_MS + faultCount * TIMEOUT_PER_FAULT_MS;
const timeout = sleep(timeoutMs).then(() => {
  throw new Error(`Not finished after ${timeoutMs} ms. Waiting: ${run.listUnfinishedNoteIds()}`);
});
const interruption = Promise.race(['SIGINT', 'SIGTERM'].map(name => once(process, name))).then(
  () => {
    throw new Error('Interrupted');
  },
);
const raceWithTimeout = <Value>(work: Promise<Value>): Promise<Value> =>
  Promise.race([work, timeout, interruption]);

const isFinished = await runCheck('every user and every job finishes', () =>
  raceWithTimeout(run.execute(planFaults(faultCount, seed))),
);
if (isFinished) {
  const result = await run.getResult();
  for (const [title, check] of Object.entries(CHECKS)) {
    await runCheck(title, () => raceWithTimeout(check(result)));
  }
  printTotals(result);
}
printFaultCounts(run.injector.injectedFaults);

const failedCount = outcomes.filter(isPassed => !isPassed).length;
if (failedCount > 0) {
  await mkdir(LOG_DIRECTORY, { recursive: true });
  for (const { name, logLines } of [...cluster.apis, ...cluster.workers]) {
    await writeFile(`${LOG_DIRECTORY}/${name}.log`, logLines.join('\n'));
  }
  console.log(`The logs of the processes are in ${LOG_DIRECTORY}`);
}
// After a failure, users are still running, and their queries fail once the cluster stops.
process.on('unhandledRejection', () => {});
await cluster.stop();
console.log(`${outcomes.length - failedCount} passed, ${failedCount} failed`);
process.exit(failedCount > 0 ? 1 : 0);
