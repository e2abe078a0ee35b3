import type { Progress } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useTheme } from '../../lib/theme';
import { AppText, Card, Column, Row } from '../ui';
import { WeekRow } from './WeekRow';

export function GoalCard({
  today: { actions, dailyGoal, goalMet, week },
}: {
  today: Progress;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <Card icon="flag-outline" title={t('practice.goal.title')}>
      <Row gap="md">
        <View accessible role="img" aria-label={t('practice.goal.progress', { actions, goal: dailyGoal })}>
          <CircularProgress
            size={88}
            width={9}
            rotation={0}
            lineCap="round"
            fill={goalMet ? 100 : (actions / dailyGoal) * 100}
            tintColor={goalMet ? tones.green.solid : colors.brand}
            backgroundColor={colors.border}
          >
            {() => (
              <AppText bold adjustsFontSizeToFit numberOfLines={1}>
                {t('common.counter', { used: Math.min(actions, dailyGoal), max: dailyGoal })}
              </AppText>
            )}
          </CircularProgress>
        </View>
        <Column grow gap="xs">
          <AppText bold tone={goalMet ? 'green' : undefined}>
            {goalMet
              ? t('practice.goal.met')
              : t('practice.goal.left', { count: Math.max(1, dailyGoal - actions) })}
          </AppText>
          <AppText variant="small" tone="soft">
            {t('practice.goal.explanation')}
          </AppText>
        </Column>
      </Row>
      <WeekRow week={week} />
    </Card>
  );
}
