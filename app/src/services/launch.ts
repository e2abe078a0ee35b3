import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

export function launch(getRoot: () => ComponentType): void {
  registerRootComponent(getRoot());
}
