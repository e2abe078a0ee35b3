import type { FiledReport } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { ReportForm } from '../../components/safety/ReportForm';
import { ReportSent } from '../../components/safety/ReportSent';
import { Page } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { userId, ...target } = route.params;
  const [sent, setSent] = useState<FiledReport>();
  return (
    <Page>
      {sent ? (
        <ReportSent blockableId={sent.blocked ? undefined : userId} />
      ) : (
        <ReportForm target={target} onSent={setSent} />
      )}
    </Page>
  );
}
