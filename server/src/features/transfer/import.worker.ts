import type { MessagePort } from 'node:worker_threads';
import { Refusal, type ImportPreview, type ImportProgress, type ImportQuery, type Problem } from '@sle/core';
import { entriesOf, type SkippedRow } from './reading/entries';
import { previewOf } from './reading/preview';
import { readSheet, type Sheet } from './reading/sheet';

export interface Task {
  bytes: Uint8Array;
  options: ImportQuery;
}

export interface Batch {
  /** A list of expressions as JSON, which the main thread takes in far faster than as many objects. */
  json: string;
  /** In rows of the file, once this batch is saved. */
  progress: ImportProgress;
}

/** A thrown `Refusal` would lose its fields on the way between threads. */
export type Outcome<Result> = { result: Result } | { problem: Problem };

// The embedded database holds up every other request while it stores one batch.
const BATCH = { rows: 250, characters: 50_000 };

function sendBatches(sheet: Sheet, options: ImportQuery, port: MessagePort): SkippedRow[] {
  const skipped: SkippedRow[] = [];
  const total = sheet.rows.length;
  let done = 0;
  let batch: string[] = [];
  let characters = 0;
  for (const entry of entriesOf(sheet, options)) {
    if ('reason' in entry) skipped.push(entry);
    else {
      const json = JSON.stringify(entry);
      batch.push(json);
      characters += json.length;
    }
    done++;
    const isReady = batch.length >= BATCH.rows || characters >= BATCH.characters || done === total;
    if (!isReady || batch.length === 0) continue;
    port.postMessage({ json: `[${batch.join(',')}]`, progress: { done, total } } satisfies Batch);
    batch = [];
    characters = 0;
  }
  return skipped;
}

function withSheet<Result>({ bytes, options }: Task, work: (sheet: Sheet) => Result): Outcome<Result> {
  try {
    return { result: work(readSheet(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options)) };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.problem };
    throw error;
  }
}

export function preview(task: Task): Outcome<ImportPreview> {
  return withSheet(task, previewOf);
}

/** Sends each batch as soon as it is read, so that saving overlaps reading. A refusal comes before any, and null after all. */
export function read({ port, ...task }: Task & { port: MessagePort }): Outcome<SkippedRow[]> {
  try {
    return withSheet(task, (sheet) => sendBatches(sheet, task.options, port));
  } finally {
    // Closing the port would take effect only once this thread had another task.
    port.postMessage(null);
  }
}
