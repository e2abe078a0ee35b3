import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Delivery } from '../../lib/chat/timeline';
import { useTheme } from '../../lib/theme';
import { AppText, Icon, Row } from '../ui';

const LOOKS = {
  pending: { icon: 'time-outline', tone: 'amber' },
  sent: { icon: 'checkmark', tone: 'neutral' },
  seen: { icon: 'checkmark-done', tone: 'brand' },
  failed: { icon: 'alert-circle', tone: 'red' },
} as const;

export function DeliveryState({ state }: { state: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { icon, tone } = LOOKS[state];
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={tones[tone].text} />
      <AppText variant="caption" tone={tone}>
        {t(`chat.${state}`)}
      </AppText>
    </Row>
  );
}
