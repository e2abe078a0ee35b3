import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useNotificationSettings, useReminderTime } from '../../hooks/notifications/settings';
import { notifier } from '../../services/notifications';
import { AppText, Banner, Button, Card, SwitchRow } from '../ui';

function Denied(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = notifier;
  return (
    <Banner
      tone="amber"
      icon="notifications-off"
      message={t(openSettings ? 'notifications.denied' : 'notifications.deniedWeb')}
      action={openSettings && { label: t('notifications.openSettings'), onPress: () => void openSettings() }}
    />
  );
}

export function NotificationsCard(): ReactElement | null {
  const { t } = useTranslation();
  const [state, settings] = useNotificationSettings();
  const time = useReminderTime();
  if (!state) return null;
  return (
    <Card icon="notifications-outline" title={t('notifications.title')}>
      {state.access === 'unsupported' && <AppText tone="soft">{t('notifications.unsupported')}</AppText>}
      {state.access === 'denied' && <Denied />}
      {state.access === 'undetermined' && (
        <>
          <AppText tone="soft">{t('notifications.offer.message', { time })}</AppText>
          <Button
            variant="tinted"
            label={t('notifications.offer.accept')}
            onPress={() => void settings.ask()}
          />
        </>
      )}
      {state.access === 'granted' && (
        <>
          <SwitchRow
            label={t('notifications.messages')}
            detail={t('notifications.messagesHint')}
            value={state.messages}
            onChange={(messages) => settings.choose({ messages })}
          />
          <SwitchRow
            label={t('notifications.reminder')}
            detail={t('notifications.reminderHint', { time })}
            value={state.reminder}
            onChange={(reminder) => settings.choose({ reminder })}
          />
          {Platform.OS === 'web' && (
            <AppText variant="small" tone="soft">
              {t('notifications.webNote')}
            </AppText>
          )}
        </>
      )}
    </Card>
  );
}
