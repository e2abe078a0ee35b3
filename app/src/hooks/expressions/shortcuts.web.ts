import { useEffect } from 'react';

/** Runs an action when its key is pressed. Space is left to a focused button, which it presses. */
export function useShortcuts(actionsByKey: Record<string, () => void>): void {
  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent): void => {
      const action = actionsByKey[event.key];
      const pressesButton =
        event.key === ' ' && event.target instanceof Element && event.target.matches('button');
      if (!action || pressesButton || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      action();
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [actionsByKey]);
}
