import { Refusal } from '@sle/core';

// More than this many waiting queries would only time out in the queue.
export const MAX_BACKLOG = 4000;

export function overloaded(): Refusal {
  return new Refusal('unavailable', 'The server is busy. Try again shortly.', { retryAfter: 2 });
}
