import { useNavigation } from '@react-navigation/native';
import { isDue, type Expression } from '@sle/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/account';
import { useDeleteExpression } from '../../hooks/expressions/delete';
import { formatDay } from '../../lib/dates';
import { languageName } from '../../lib/languages';
import { space } from '../../lib/theme';
import { Card, Column, IconButton, Pill, Row, UserText } from '../ui';
import { PlayButton } from './PlayButton';

export const ExpressionCard = memo(function ExpressionCard({
  expression,
}: {
  expression: Expression;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useDeleteExpression();
  const now = useSession().now();
  const { id, text, reading, meaning, langCode, correction, card } = expression;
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
      <Row gap="none">
        <Row grow wrap gap="xs" style={styles.pills}>
          <Pill tone="brand" label={languageName(langCode)} />
          <Pill
            icon="time-outline"
            tone={due ? 'amber' : 'neutral'}
            label={
              due ? t('expressions.dueNow') : t('expressions.dueOn', { day: formatDay(card.dueAt, now) })
            }
          />
          {correction && <Pill tone="green" label={t('expressions.correction.label')} />}
        </Row>
        <IconButton
          icon="trash-outline"
          label={t('expressions.delete', { text })}
          onPress={() => void remove(expression)}
        />
        <IconButton
          icon="create-outline"
          label={t('expressions.edit', { text })}
          onPress={() => navigation.navigate('ExpressionEditor', { expressionId: id })}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs, marginBottom: space.sm },
  top: { alignItems: 'flex-start' },
  pills: { paddingVertical: space.sm },
});
