import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockReported } from '../../hooks/safety/report';
import { toast } from '../../stores/overlays';
import { AppText, Button, Card, EmptyState, ErrorBanner } from '../ui';

/** Offers to block `blockableId`, if there is one. */
export function ReportSent({ blockableId }: { blockableId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const block = useBlockReported();
  const onSuccess = (): void => {
    toast(t('safety.report.blocked'));
    // Their profile, chat or room may lie in between.
    navigation.dispatch(StackActions.popToTop());
  };
  return (
    <Card>
      <EmptyState
        icon="checkmark"
        tone="green"
        title={t('safety.report.sent')}
        message={t('safety.report.sentMessage')}
      />
      {blockableId !== undefined && (
        <>
          <AppText center>{t('safety.report.blockOffer')}</AppText>
          <ErrorBanner error={block.error} />
          <Button
            variant="danger"
            label={t('safety.report.block')}
            busy={block.isPending}
            onPress={() => block.mutate(blockableId, { onSuccess })}
          />
        </>
      )}
      <Button variant="outline" label={t('common.done')} onPress={() => navigation.goBack()} />
    </Card>
  );
}
