import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Resolves to the first truthy result of `read`. The run's timeout bounds the wait. */
export async function waitUntil<Value>(
  read: () => Promise<Value | false | undefined> | Value | false | undefined,
  intervalMs: number = POLL_INTERVAL_MS,
): Promise<Value> {
  for (;;) {
    const value = await read();
    if (value) {
      return value;
    }
    await sleep(intervalMs);
  }
}
