import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, themed } from '../../lib/theme';
import { AppText, Button, Card, Column, ListRow } from '../ui';
import { WritingRow } from './WritingRow';

interface DueProps {
  dueCount: number;
  nextDueText: string | undefined;
}

function DueBlock({ dueCount, nextDueText }: DueProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const anyDue = dueCount > 0;
  return (
    <Column gap="md" style={styles.block}>
      <Column gap="xs">
        <AppText variant="heading" tone="onFill">
          {anyDue ? t('practice.cardsDue', { count: dueCount }) : t('practice.nothingDue')}
        </AppText>
        <AppText variant="small" style={styles.detail}>
          {anyDue ? t('practice.reviewHint') : nextDueText}
        </AppText>
      </Column>
      {anyDue ? (
        <Button variant="inverse" label={t('practice.startReview')} onPress={() => navigate('Review')} />
      ) : (
        <Button variant="inverse" label={t('expressions.add')} onPress={() => navigate('ExpressionEditor')} />
      )}
    </Column>
  );
}

/** The figures are missing until the server has answered once. */
export function UpNextCard({
  dueCount,
  nextDueText,
  today,
}: Partial<DueProps> & { today?: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card icon="play-circle-outline" title={t('practice.upNext')}>
      {dueCount !== undefined && <DueBlock dueCount={dueCount} nextDueText={nextDueText} />}
      <WritingRow today={today} />
      <ListRow
        icon="albums-outline"
        aria-label={t('decks.title')}
        label={t('decks.title')}
        detail={t('practice.decksHint')}
        onPress={() => navigate('Decks')}
      />
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    block: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.brandFill },
    detail: { color: colors.softOnFill },
  }),
);
