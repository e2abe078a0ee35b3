import type { QueuedReport, Resolution } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResolveReport } from '../../hooks/safety/moderation';
import { confirm } from '../../stores/overlays';
import { Button, ErrorBanner, ListRow, Row, Sheet, SwitchRow } from '../ui';

interface SuspendSheetProps {
  name: string;
  onChoose: (resolution: Resolution) => void;
  onClose: () => void;
}

function SuspendSheet({ name, onChoose, onClose }: SuspendSheetProps): ReactElement {
  const { t } = useTranslation();
  const [alsoHide, setAlsoHide] = useState(true);
  return (
    <Sheet title={t('safety.queue.suspendName', { name })} onClose={onClose}>
      <SwitchRow label={t('safety.queue.alsoHide')} value={alsoHide} onChange={setAlsoHide} />
      {(['suspend_7d', 'suspend_permanent'] as const).map((action) => (
        <ListRow
          key={action}
          danger
          icon={action === 'suspend_7d' ? 'time-outline' : 'ban-outline'}
          label={t(`safety.queue.${action}`)}
          trailing={null}
          onPress={() => {
            onClose();
            onChoose({ action, alsoHide });
          }}
        />
      ))}
    </Sheet>
  );
}

export function ReportActions({ report, name }: { report: QueuedReport; name: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useResolveReport(report.id, name);
  const [suspending, setSuspending] = useState(false);
  const hide = async (): Promise<void> => {
    const goAhead = await confirm({
      title: t('safety.queue.hideTitle'),
      message: t(`safety.queue.hideMessages.${report.targetType}`),
      action: t('safety.queue.hide'),
      destructive: true,
    });
    if (goAhead) mutate({ action: 'hide' });
  };
  const shared = { size: 'small', disabled: isPending, style: styles.action } as const;
  return (
    <>
      <ErrorBanner error={error} />
      <Row wrap>
        <Button
          {...shared}
          variant="outline"
          label={t('safety.queue.dismiss')}
          onPress={() => mutate({ action: 'dismiss' })}
        />
        <Button {...shared} variant="tinted" label={t('safety.queue.hide')} onPress={() => void hide()} />
        {report.reportedUser.status !== 'deleting' && (
          <Button
            {...shared}
            variant="danger"
            label={t('safety.queue.suspend')}
            onPress={() => setSuspending(true)}
          />
        )}
      </Row>
      {suspending && <SuspendSheet name={name} onChoose={mutate} onClose={() => setSuspending(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
