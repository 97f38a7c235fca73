import { createApi } from './http/create-api';
import { startListening } from './http/listen';
import { openProductionContext } from './production-context';
import { runProcess } from './run-process';

await runProcess(
  () => openProductionContext(process.env),
  async context => startListening(await createApi(context), context.config),
);
