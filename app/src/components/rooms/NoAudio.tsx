import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '../ui';

export function NoAudio(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="mic-off-outline"
      tone="neutral"
      title={t('rooms.noAudioTitle')}
      message={t(Platform.OS === 'web' ? 'rooms.noAudioWeb' : 'rooms.noAudioPhone')}
    />
  );
}
