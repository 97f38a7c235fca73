import { onTestFinished } from 'vitest';

interface Deferred {
  promise: Promise<void>;
  resolve(): void;
}

/** `promise` stays pending until `resolve` is called or the current test ends. */
export function createDeferred(): Deferred {
  let resolve = (): void => {};
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  onTestFinished(() => resolve());
  return { promise, resolve };
}
