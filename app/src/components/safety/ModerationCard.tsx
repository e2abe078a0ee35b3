import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsModerator, useOpenReportCount } from '../../hooks/safety/moderation';
import { Card, ListRow, Pill } from '../ui';

/** The moderator's way in from Settings. Learners see nothing. */
export function ModerationCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOpenReportCount();
  if (!useIsModerator()) return null;
  return (
    <Card icon="shield-outline" title={t('safety.moderation')}>
      <ListRow
        label={t('safety.queue.title')}
        trailing={count > 0 ? <Pill tone="red" label={t('safety.queue.open', { count })} /> : undefined}
        onPress={() => navigation.navigate('ReportQueue')}
      />
      <ListRow label={t('safety.suspensions.title')} onPress={() => navigation.navigate('Suspensions')} />
      <ListRow
        label={t('safety.feedback.received')}
        onPress={() => navigation.navigate('ReceivedFeedback')}
      />
      <ListRow label={t('safety.log.title')} onPress={() => navigation.navigate('ModerationLog')} />
    </Card>
  );
}
