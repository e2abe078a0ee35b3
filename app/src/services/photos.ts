import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '../lib/transfer/files';

/** The system's picker needs no permission. Its square crop also turns HEIC into a format that the server reads. */
export async function pickPhoto(): Promise<PickedFile | undefined> {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1], quality: 0.8 });
  if (!assets?.[0]) return undefined;
  const file = new File(assets[0].uri);
  return { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}
