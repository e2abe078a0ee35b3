import {
  Refusal,
  type ExpressionFields,
  type ImportPreview,
  type ImportQuery,
  type ImportReport,
  type Problem,
} from '@sle/core';
import { entriesOf } from './reading/entries';
import { previewOf } from './reading/preview';
import { readSheet, type Sheet } from './reading/sheet';

export interface Task {
  bytes: Uint8Array;
  options: ImportQuery;
}

export interface ReadFile {
  /** Lists of expressions as JSON, which the main thread takes in far faster than 50,000 objects. */
  batches: string[];
  total: number;
  skipped: ImportReport['skipped'];
}

/** A thrown `Refusal` would lose its fields on the way between threads. */
export type Outcome<Result> = { result: Result } | { problem: Problem };

// The embedded database holds up every other request while it stores one batch.
const BATCH = { rows: 250, characters: 50_000 };

function inBatches(entries: readonly ExpressionFields[]): string[] {
  const batches: string[][] = [];
  let batch: string[] = [];
  let characters = Infinity;
  for (const entry of entries) {
    if (batch.length >= BATCH.rows || characters >= BATCH.characters) {
      batches.push((batch = []));
      characters = 0;
    }
    const json = JSON.stringify(entry);
    batch.push(json);
    characters += json.length;
  }
  return batches.map((items) => `[${items.join(',')}]`);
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

export function read(task: Task): Outcome<ReadFile> {
  return withSheet(task, (sheet) => {
    const { entries, skipped } = entriesOf(sheet, task.options);
    return { batches: inBatches(entries), total: entries.length, skipped };
  });
}
