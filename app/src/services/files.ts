import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileToSave, PickedFile } from '../lib/transfer/files';

/** Hands a file to the user: through the share sheet on a phone, as a download on the web. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  // The file stays in the cache, because on Android the receiving app reads it after the sheet closes.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Offers files of every type, since phones name the type of a CSV or TSV file in many ways. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.arrayBuffer() };
}
