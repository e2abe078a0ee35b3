/** Keeps the app's own files for use without a network. A phone app is installed, so it has them. */
export function keepOfflineCopy(_onUpdate: (apply: () => void) => void): void {
  return undefined;
}
