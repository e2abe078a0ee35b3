import { pathToFileURL } from 'node:url';
import { MINUTE_MS } from '@sle/core';
import { Piscina } from 'piscina';
import { workerFile } from '../../paths';

/** An engine that nobody has used for this long gives its memory back. */
export const IDLE_MS = 30 * MINUTE_MS;

/** One thread that starts at its first task, and again after a crash or an aborted task. */
export function onDemandWorker<Task, Result>(name: string): Piscina<Task, Result> {
  const filename = pathToFileURL(workerFile(name)).href;
  return new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS, recordTiming: false });
}
