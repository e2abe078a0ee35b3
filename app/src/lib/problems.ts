import { Refusal, type Problem } from '@sle/core';

export function noConnection(): Refusal {
  return new Refusal('unavailable', 'The server could not be reached', { reason: 'offline' });
}

/** The server's refusal behind an error. Any other error counts as an internal one. */
export function problemOf(error: unknown): Problem {
  return error instanceof Refusal ? error.problem : { code: 'internal', message: String(error) };
}
