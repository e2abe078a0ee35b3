import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '../lib/transfer/files';

export async function pickPhoto(): Promise<PickedFile | undefined> {
  const file = (await launchImageLibraryAsync()).assets?.[0]?.file;
  return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}
