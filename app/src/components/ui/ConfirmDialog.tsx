import { useEffect } from 'react';
import { Alert } from 'react-native';
import { i18n } from '../../lib/i18n';
import { useOverlayStore } from '../../stores/overlays';

/**
 * Shows the question that `confirm` asked in the system's own dialog. A `Modal` would not do:
 * iOS refuses to present one while a sheet is open or still closing.
 */
export function ConfirmDialog(): null {
  const question = useOverlayStore((state) => state.question);
  useEffect(() => {
    if (!question) return;
    const { title, message, action, destructive } = question;
    // A dialog cannot be withdrawn, so it may outlast its question.
    const answer = (goAhead: boolean) => () =>
      useOverlayStore.getState().question === question && question.answer(goAhead);
    Alert.alert(
      title,
      message,
      [
        { text: i18n.t('common.cancel'), style: 'cancel', onPress: answer(false) },
        { text: action, style: destructive ? 'destructive' : 'default', onPress: answer(true) },
      ],
      { cancelable: true, onDismiss: answer(false) },
    );
  }, [question]);
  return null;
}
