import type { FailureReason } from '../engines';

/** The model process's one argument, as JSON. After `ready` it is sent one `TranslationJob` at a time. */
export interface ModelOptions {
  model: string;
  folder: string;
  /** The hub to fetch missing files from. Without one, the process uses no network. */
  hub?: string;
  threads: number;
}

export type ModelMessage =
  | { type: 'progress'; receivedBytes: number; totalBytes: number }
  | { type: 'ready' }
  | { type: 'result'; text: string; memoryBytes: number }
  | { type: 'failure'; reason: FailureReason; message: string };
