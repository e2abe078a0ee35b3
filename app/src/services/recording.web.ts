export function discardRecording(uri: string): void {
  URL.revokeObjectURL(uri);
}
