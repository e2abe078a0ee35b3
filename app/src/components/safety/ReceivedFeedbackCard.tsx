import type { Feedback } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../lib/safety/moments';
import { AppText, Card, Column, UserText } from '../ui';

export function ReceivedFeedbackCard({ feedback }: { feedback: Feedback }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="none">
        <UserText bold>{feedback.displayName ?? t('safety.feedback.unnamed')}</UserText>
        <AppText variant="small" tone="soft">
          {t('safety.feedback.about', {
            version: feedback.appVersion,
            date: formatMoment(feedback.createdAt),
          })}
        </AppText>
      </Column>
      <UserText selectable>{feedback.text}</UserText>
    </Card>
  );
}
