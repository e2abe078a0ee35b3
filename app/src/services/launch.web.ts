import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

/**
 * Starts the app once the bundle's top level has returned. React Native for Web catches an error as it
 * loads, and to place a stack trace that includes the top level, Chromium parses the whole bundle again.
 */
export function launch(getRoot: () => ComponentType): void {
  queueMicrotask(() => registerRootComponent(getRoot()));
}
