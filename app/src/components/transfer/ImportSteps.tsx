import { areUsableRoles, isTemporary } from '@sle/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/discard-guard';
import { useImportPlan } from '../../hooks/transfer/plan';
import { useImportRun } from '../../hooks/transfer/run';
import { problemOf } from '../../lib/problems';
import type { ImportSource } from '../../lib/transfer/source';
import { Banner, Button, ErrorBanner, Page } from '../ui';
import { ColumnsCard } from './ColumnsCard';
import { FileCard } from './FileCard';
import { ProgressCard } from './ProgressCard';
import { ReportCard } from './ReportCard';

interface ImportStepsProps {
  source: ImportSource;
  /** `imported`: every row was taken, so the source is no longer needed. */
  onLeave: (imported: boolean) => void;
}

/** Preview, progress and report. Each is a page of its own, so that it starts scrolled to the top. */
export function ImportSteps({ source, onLeave }: ImportStepsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useImportPlan(source);
  const run = useImportRun(source, plan);
  const { report } = run;
  useDiscardGuard(source.isPasted && !report);

  if (run.running) {
    return (
      <Page key="progress">
        <ProgressCard run={run} />
      </Page>
    );
  }
  if (report) {
    return (
      <Page key="report">
        <ReportCard report={report} />
        {report.added > 0 && (
          <Button label={t('transfer.report.review')} onPress={() => navigation.navigate('Review')} />
        )}
        <Button
          variant="tinted"
          label={t('transfer.report.again')}
          onPress={() => onLeave(report.skipped.length === 0)}
        />
      </Page>
    );
  }

  const { data, isFetching } = plan.preview;
  const usable = areUsableRoles(plan.roles);
  const interrupted = run.stopped || (run.error !== null && isTemporary(problemOf(run.error).code));
  return (
    <Page key="preview">
      <ErrorBanner error={run.error} />
      {interrupted && <Banner tone="amber" message={t('transfer.progress.interrupted')} />}
      <FileCard name={source.name} plan={plan} />
      {data && (
        <>
          <ColumnsCard columns={data.columns} roles={plan.roles} onAssign={plan.assign} />
          {!usable && (
            <Banner
              tone="amber"
              message={t(data.columns.length < 2 ? 'reasons.one_column' : 'reasons.missing_column')}
            />
          )}
          {data.rows === 0 && <Banner tone="amber" message={t('transfer.preview.noRows')} />}
          <Button
            label={t('transfer.preview.import', { count: data.rows })}
            disabled={!usable || data.rows === 0 || isFetching}
            onPress={run.start}
          />
        </>
      )}
      <Button variant="ghost" label={t('common.cancel')} onPress={() => onLeave(false)} />
    </Page>
  );
}
