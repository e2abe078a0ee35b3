import { MINUTE_MS } from '@sle/core';
import { useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 10_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute, for a clock on screen. */
export function useMinute(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
