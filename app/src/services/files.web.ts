import { getDocumentAsync } from 'expo-document-picker';
import type { FileToSave, PickedFile } from '../lib/transfer/files';

// Safari reads the address only once the user has confirmed the download.
const KEEP_ADDRESS_MS = 60_000;

export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}

/** A browser keeps no copies. */
export function forgetSavedFiles(): void {}
