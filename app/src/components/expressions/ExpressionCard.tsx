import { isDue, type Expression } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/account';
import { formatDay } from '../../lib/dates';
import { languageName } from '../../lib/languages';
import { space } from '../../lib/theme';
import { Card, Column, IconButton, Pill, Row, UserText } from '../ui';
import { PlayButton } from './PlayButton';

interface ExpressionCardProps {
  expression: Expression;
  onEdit: () => void;
}

export function ExpressionCard({ expression, onEdit }: ExpressionCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useSession().now();
  const { text, reading, meaning, langCode, card } = expression;
  const due = isDue(card, new Date(now));
  return (
    <Card style={styles.card}>
      <Row style={styles.top}>
        <Column grow gap="xs">
          <UserText variant="heading" numberOfLines={3}>
            {text}
          </UserText>
          {reading ? (
            <UserText variant="small" tone="brand" numberOfLines={2}>
              {reading}
            </UserText>
          ) : null}
          <UserText tone="soft" numberOfLines={3}>
            {meaning}
          </UserText>
        </Column>
        <PlayButton expression={expression} />
      </Row>
      <Row>
        <Row grow wrap>
          <Pill tone="brand" label={languageName(langCode)} />
          <Pill
            icon="time-outline"
            tone={due ? 'amber' : 'neutral'}
            label={
              due ? t('expressions.dueNow') : t('expressions.dueOn', { day: formatDay(card.dueAt, now) })
            }
          />
        </Row>
        <IconButton icon="create-outline" label={t('expressions.edit', { text })} onPress={onEdit} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs, marginBottom: space.sm },
  top: { alignItems: 'flex-start' },
});
