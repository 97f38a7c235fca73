import type { LimitFunction } from 'p-limit';
import { type LanguageModel, LanguageModelError } from './language-model';

/** How often a request for a single line is sent before its invalid reply fails the job. */
export const MAX_SINGLE_LINE_ATTEMPTS = 3;

/** One job's access to the language model. */
export interface ModelSession {
  model: LanguageModel;
  /** Shared by all jobs of the process; bounds the simultaneous requests. */
  limit: LimitFunction;
  signal: AbortSignal;
  /** Resolves to false once the job's result is no longer needed, such as after a deletion. */
  isPending(): Promise<boolean>;
}

export class JobCancelledError extends Error {
  override name = 'JobCancelledError';
}

/**
 * Maps `batches` in parallel and keeps their order. A job queues no more batches than the limit's
 * concurrency, so a short job does not wait for a long one. After a failure no batch starts, and
 * the running ones finish before the returned promise rejects.
 */
export async function mapBatches<Batch, Result>(
  { limit, signal, isPending }: ModelSession,
  batches: readonly Batch[],
  mapBatch: (batch: Batch) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const errors: unknown[] = [];
  const entries = batches.entries();

  async function mapRemainingBatches(): Promise<void> {
    for (const [index, batch] of entries) {
      if (errors.length > 0) {
        return;
      }
      try {
        signal.throwIfAborted();
        if (!(await isPending())) {
          throw new JobCancelledError('Job is no longer pending');
        }
        results[index] = await limit(() => mapBatch(batch));
      } catch (error) {
        errors.push(error);
      }
    }
  }

  await Promise.all(Array.from({ length: limit.concurrency }, mapRemainingBatches));
  if (errors.length > 0) {
    throw errors[0];
  }
  return results;
}

/** Resolves to undefined when `request` failed in a way that a smaller request can avoid. */
export async function catchRecoverable<Reply>(request: Promise<Reply>): Promise<Reply | undefined> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof LanguageModelError && error.failure !== 'unavailable') {
      return undefined;
    }
    throw error;
  }
}
