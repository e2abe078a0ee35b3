import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../lib/theme';
import { AppText, Card } from '../ui';

export function TeenSafetyNote(): ReactElement {
  const { t } = useTranslation();
  const { tint } = useTheme().tones.brand;
  return (
    <Card
      icon="shield-checkmark-outline"
      title={t('account.teenSafety.title')}
      style={{ backgroundColor: tint }}
    >
      <AppText>{t('account.teenSafety.text')}</AppText>
    </Card>
  );
}
