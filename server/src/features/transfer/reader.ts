import { Refusal, type ImportPreview } from '@sle/core';
import { Piscina } from 'piscina';
import { workerFile } from '../../paths';
import type { Context } from '../../platform/context';
import type { Outcome, ReadFile, Task } from './import.worker';

export interface Reader {
  preview(task: Task): Promise<ImportPreview>;
  read(task: Task): Promise<ReadFile>;
}

const THREADS = 2;
/** Each file that waits holds up to 10 MB. */
const MAX_WAITING = 16;
const TIME_LIMIT_MS = 60_000;

function busy(): Refusal {
  return new Refusal('unavailable', 'The server is busy reading files. Try again shortly.', { retryAfter: 5 });
}

/** Reads files in worker threads, which exist only while there are files to read. */
export function createReader(context: Context): Reader {
  const pool = new Piscina({ filename: workerFile('import'), minThreads: 0, maxThreads: THREADS, idleTimeout: 60_000 });
  context.onClose(() => pool.destroy());

  async function run<Result>(name: keyof Reader, task: Task): Promise<Result> {
    if (pool.queueSize >= MAX_WAITING) throw busy();
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const outcome = (await pool.run(task, { name, signal }).catch((error: unknown) => {
      throw signal.aborted ? busy() : error;
    })) as Outcome<Result>;
    if ('problem' in outcome) throw Refusal.from(outcome.problem);
    return outcome.result;
  }
  return { preview: (task) => run('preview', task), read: (task) => run('read', task) };
}
