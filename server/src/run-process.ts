import { once } from 'node:events';
import { closeServerContext, type ServerContext } from './context';
import { startMetricsServer } from './observability/metrics-server';
import { StartupError } from './startup-error';

/** A shutdown that takes longer ends the process; other workers then take over its jobs. */
const SHUTDOWN_TIMEOUT_MS = 28_000;

export interface Service {
  /** Settles when the service has ended by itself, which is a failure. */
  ended?: Promise<void>;
  stop(): Promise<void>;
}

function exitOnUncaughtError({ logger }: ServerContext): void {
  // Node's own report would print query parameters, which hold user text.
  process.on('uncaughtException', err => {
    logger.fatal({ err }, 'Uncaught exception');
    process.exit(1);
  });
}

async function serveUntilSignal(
  context: ServerContext,
  startService: (context: ServerContext) => Promise<Service>,
): Promise<void> {
  const { config, logger } = context;
  const signalReceived = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const service = await startService(context);
  const metricsServer =
    config.METRICS_PORT === undefined
      ? undefined
      : await startMetricsServer(context, config.METRICS_PORT);
  exitOnUncaughtError(context);
  logger.info('Started');

  const exitCode = await Promise.race([
    signalReceived.then(() => 0),
    ...(service.ended ? [service.ended.then(() => 1)] : []),
  ]);
  logger.info({ exitCode }, 'Draining');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await service.stop();
  await metricsServer?.close();
  await closeServerContext(context);
  process.exit(exitCode);
}

/** Runs a service until SIGTERM or SIGINT, then drains it. A set-up problem prints one line. */
export async function runProcess(
  openContext: () => Promise<ServerContext>,
  startService: (context: ServerContext) => Promise<Service>,
): Promise<void> {
  try {
    await serveUntilSignal(await openContext(), startService);
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
