/** Phones have no keyboard shortcuts; the web twin of this file does. */
export function useShortcuts(_actionsByKey: Record<string, (() => void) | undefined>): void {}
