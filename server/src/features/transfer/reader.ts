import { on } from 'node:events';
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { Refusal, type ImportPreview } from '@sle/core';
import { Piscina } from 'piscina';
import { workerFile } from '../../paths';
import type { Context } from '../../platform/context';
import type { Batch, Outcome, Task } from './import.worker';
import type { SkippedRow } from './reading/entries';

export interface Reader {
  preview(task: Task): Promise<ImportPreview>;
  /** Hands over the batches in order, one at a time, and gives the rows that were skipped. */
  read(task: Task, save: (batch: Batch) => Promise<void>): Promise<SkippedRow[]>;
}

const THREADS = 2;
/** Each file that waits holds up to 10 MB. */
const MAX_WAITING = 16;
const TIME_LIMIT_MS = 60_000;

function busy(): Refusal {
  return new Refusal('unavailable', 'The server is busy reading files. Try again shortly.', {
    retryAfter: 5,
  });
}

/** Reads files in worker threads, which exist only while there are files to read. */
export function createReader(context: Context): Reader {
  const pool = new Piscina({
    filename: workerFile('import'),
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 60_000,
  });
  context.onClose(() => pool.destroy());

  async function run<Result>(name: keyof Reader, task: Task, port?: MessagePort): Promise<Result> {
    if (pool.queueSize >= MAX_WAITING) throw busy();
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const outcome = (await pool
      .run({ ...task, port }, { name, signal, transferList: port && [port] })
      .catch((error: unknown) => {
        throw signal.aborted ? busy() : error;
      })) as Outcome<Result>;
    if ('problem' in outcome) throw Refusal.from(outcome.problem);
    return outcome.result;
  }

  const read: Reader['read'] = async (task, save) => {
    const { port1: receiver, port2: sender } = new MessageChannel();
    async function saveAll(): Promise<void> {
      for await (const [batch] of on(receiver, 'message', { close: ['close'] })) {
        if (batch === null) return;
        await save(batch as Batch);
      }
    }
    try {
      const [skipped] = await Promise.all([run<SkippedRow[]>('read', task, sender), saveAll()]);
      return skipped;
    } finally {
      receiver.close();
    }
  };
  return { preview: (task) => run('preview', task), read };
}
