import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays';

/** Asks before a screen with typed text is left. Returns the way to leave without asking, after a save. */
export function useDiscardGuard(hasUnsavedText: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
    };
    if (saved.current || (await confirm({ ...question, destructive: true })))
      navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
