import { allJobs } from './all-jobs';
import { startWorker } from './jobs/start-worker';
import { lowerProcessPriority } from './lower-priority';
import { openProductionContext } from './production-context';
import { runProcess } from './run-process';

// On a machine that it shares with the API, requests get the CPU first.
lowerProcessPriority();

await runProcess(
  () => openProductionContext(process.env),
  context => startWorker(context, allJobs),
);
