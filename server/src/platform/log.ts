import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

export type Log = Logger;

/** Drizzle wraps a driver's error in one that quotes the query's values; this is the driver's. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Why something failed at start, for the operator. */
export function reasonFor(error: unknown): string {
  const cause = rootCause(error);
  // A name with several addresses fails with one error for each, and no message.
  if (cause instanceof AggregateError) return reasonFor(cause.errors[0]);
  return cause instanceof Error ? cause.message : 'unknown cause';
}

// Only these fields are kept: a database error's others quote the row, which may hold a message.
function describeError(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return { type: cause.name, code: 'code' in cause ? cause.code : undefined, stack: cause.stack };
}

export function createLog(config: Config, destination?: DestinationStream): Log {
  return pino({ level: config.LOG_LEVEL, base: undefined, serializers: { err: describeError } }, destination);
}
