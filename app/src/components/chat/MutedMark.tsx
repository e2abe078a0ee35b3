import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui';

export function MutedMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('chat.muted')}>
      <Icon name="notifications-off" size={14} />
    </View>
  );
}
