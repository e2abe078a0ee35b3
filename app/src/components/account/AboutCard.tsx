import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appVersion } from '../../services/app-version';
import { AppText, Card, ListRow } from '../ui';

export function AboutCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card icon="information-circle-outline" title={t('account.about')}>
      <ListRow label={t('safety.feedback.send')} onPress={() => navigation.navigate('Feedback')} />
      <ListRow label={t('account.policies.rules.link')} onPress={() => navigation.navigate('Rules')} />
      <ListRow label={t('account.policies.privacy.link')} onPress={() => navigation.navigate('Privacy')} />
      <AppText variant="small" tone="soft">
        {t('account.version', { version: appVersion })}
      </AppText>
    </Card>
  );
}
