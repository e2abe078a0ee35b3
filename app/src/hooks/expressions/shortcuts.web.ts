import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Runs an action when its key is pressed. Keys are left to a text field, and space to a focused button. */
export function useShortcuts(actionsByKey: Record<string, (() => void) | undefined>): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const onKeyDown = (event: KeyboardEvent): void => {
      const action = actionsByKey[event.key];
      const takers = event.key === ' ' ? 'input, textarea, button' : 'input, textarea';
      const isTaken = event.target instanceof Element && event.target.matches(takers);
      if (!action || isTaken || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      if (!navigation.isFocused()) return;
      event.preventDefault();
      action();
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [actionsByKey, navigation]);
}
