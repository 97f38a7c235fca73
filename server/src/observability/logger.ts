import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { ZodError } from 'zod';

interface SerializedError {
  type: string;
  message?: string;
  code?: unknown;
  status?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Returns the message, unless the error is of a kind whose message quotes its input. */
function getLoggableMessage(error: Error): string | undefined {
  if (error instanceof DrizzleQueryError) {
    return error.query.slice(0, 500);
  }
  const isHttpResponseError = 'status' in error && error.status !== undefined;
  const canQuoteInput =
    error instanceof pg.DatabaseError ||
    error instanceof SyntaxError ||
    error instanceof ZodError ||
    isHttpResponseError;
  return canQuoteInput ? undefined : error.message;
}

/** Describes an error without the transcripts, titles and tokens that it can carry. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, status } = error as { code?: unknown; status?: unknown };
  const stackWithoutMessage = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.constructor.name,
    message: getLoggableMessage(error),
    code,
    status,
    frames: stackWithoutMessage.match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `{ err }` with a fixed message: without one, pino logs the error's own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
