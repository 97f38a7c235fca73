import { allJobs } from './all-jobs';
import { startWorker } from './jobs/start-worker';
import { openProductionContext } from './production-context';
import { runProcess } from './run-process';

await runProcess(
  () => openProductionContext(process.env),
  context => startWorker(context, allJobs),
);
