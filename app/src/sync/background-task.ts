const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface BackgroundTaskOptions {
  /** Resolves to the delay in milliseconds before the next run, or to null to wait for a request. */
  run(): Promise<number | null>;
  isEnabled(): boolean;
  onError(error: unknown): void;
}

/** Runs an operation on request, never twice at once, and retries a failure with backoff. */
export class BackgroundTask {
  private readonly options: BackgroundTaskOptions;
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: BackgroundTaskOptions) {
    this.options = options;
  }

  /** Resolves after a run that started after this call, whether it succeeded or not. */
  request(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runOnce());
    }
    return this.lastRun;
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
  }

  private async runOnce(): Promise<void> {
    this.isRunQueued = false;
    this.cancelTimer();
    if (!this.options.isEnabled()) {
      return;
    }
    let delayMs: number | null;
    try {
      delayMs = await this.options.run();
      this.failureCount = 0;
    } catch (error) {
      this.options.onError(error);
      const maxDelayMs = Math.min(
        MAX_RETRY_DELAY_MS,
        FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
      );
      this.failureCount++;
      // Jitter keeps phones from retrying in step after a server outage.
      delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    }
    if (delayMs !== null && this.options.isEnabled()) {
      this.timer = setTimeout(() => this.request(), delayMs);
    }
  }
}
