/** Whether a correction reads the same as its original, however each is encoded. Such a one is refused. */
export function changesNothing(original: string, corrected: string): boolean {
  return original.trim().normalize('NFC') === corrected.trim().normalize('NFC');
}
