import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationSettings, useReminderTime } from '../../hooks/notifications/settings';
import { mayAsk } from '../../lib/notifications/settings';
import { AppText, Button, Card } from '../ui';

/** Says what notifications are for before the system asks. It goes for good once it is answered. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const [state, settings] = useNotificationSettings();
  const time = useReminderTime();
  if (!mayAsk(state)) return null;
  return (
    <Card icon="notifications-outline" title={t('notifications.offer.title')}>
      <AppText tone="soft">{t('notifications.offer.message', { time })}</AppText>
      <Button variant="tinted" label={t('notifications.offer.accept')} onPress={() => void settings.ask()} />
      <Button
        variant="ghost"
        label={t('notifications.offer.decline')}
        onPress={() => settings.choose({ asked: true })}
      />
    </Card>
  );
}
