import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children just after the frame in which it appears, for what that frame need not wait for. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
