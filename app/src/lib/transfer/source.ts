import { importLimits, Refusal } from '@sle/core';
import type { PickedFile } from './files';

/** What is about to be imported. */
export interface ImportSource {
  id: string;
  name: string;
  bytes: ArrayBuffer;
  isPasted: boolean;
}

export function pastedFile(name: string, text: string): PickedFile {
  const bytes = new TextEncoder().encode(text).slice();
  return { name, size: bytes.length, read: async () => bytes.buffer };
}

export async function loadSource(id: string, file: PickedFile, isPasted: boolean): Promise<ImportSource> {
  if (file.size > importLimits.bytes) {
    throw new Refusal('too_large', 'The file is too large', { reason: 'file_too_large' });
  }
  if (file.size === 0) throw new Refusal('invalid', 'The file is empty', { reason: 'empty_file' });
  return { id, name: file.name, bytes: await file.read(), isPasted };
}
