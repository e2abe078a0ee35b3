import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button a job on a screen outside the navigator. Without one, it leaves the app. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);
}
