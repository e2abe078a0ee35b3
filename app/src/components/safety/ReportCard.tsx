import type { QueuedReport } from '@sle/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAgo } from '../../lib/dates';
import { radius, space, themed } from '../../lib/theme';
import { AppText, Card, Column, Pill, Row, UserText } from '../ui';
import { ReportActions } from './ReportActions';

function ReportedContent({ content }: Pick<QueuedReport, 'content'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!content) return <AppText tone="soft">{t('safety.queue.erased')}</AppText>;
  return (
    <Column gap="xs" style={styles.quote}>
      <AppText variant="small" tone="soft">
        {t('safety.queue.content')}
      </AppText>
      {content.photo !== null && (
        <Image
          source={{ uri: content.photo }}
          cachePolicy="none"
          alt={t('safety.queue.photo')}
          style={styles.photo}
        />
      )}
      {content.texts.map((text, index) => (
        <UserText key={index} selectable>
          {text}
        </UserText>
      ))}
    </Column>
  );
}

export function ReportCard({ report }: { report: QueuedReport }): ReactElement {
  const { t } = useTranslation();
  const { displayName, ageGroup, status } = report.reportedUser;
  const name = displayName ?? t('common.deletedUser');
  return (
    <Card testID="report">
      <Row>
        <Column grow>
          <UserText variant="heading">{name}</UserText>
        </Column>
        <AppText variant="small" tone="soft">
          {formatAgo(report.createdAt)}
        </AppText>
      </Row>
      <Row wrap>
        <Pill tone="red" label={t(`safety.reasons.${report.reason}`)} />
        <Pill label={t(`safety.targets.${report.correctionId ? 'correction' : report.targetType}`)} />
        <Pill tone={ageGroup === 'teen' ? 'amber' : 'blue'} label={t(`safety.ageGroups.${ageGroup}`)} />
        {status !== 'active' && <Pill label={t(`safety.statuses.${status}`)} />}
      </Row>
      <ReportedContent content={report.content} />
      {report.detail !== null && (
        <Column gap="none">
          <AppText variant="small" tone="soft">
            {t('safety.queue.detail')}
          </AppText>
          <UserText selectable>{report.detail}</UserText>
        </Column>
      )}
      {/* The list reuses its cells, and one report's pending action or error must not show on another. */}
      <ReportActions key={report.id} report={report} name={name} />
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    quote: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.page },
    photo: { width: 128, height: 128, borderRadius: radius.sm },
  }),
);
