import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/account';
import { formatDateTime, formatDay } from '../../lib/dates';
import { space, themed } from '../../lib/theme';
import { AppText, Column, Row } from '../ui';

const TALLEST = 48;
const SHORTEST = 3;
const WIDEST_FIGURE = 999;

/** A bar for each day, today first. */
export function ForecastChart({ forecast }: { forecast: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useSession().now();
  const [today = 0, ...later] = forecast;
  const busiest = Math.max(...later);
  // A backlog is cut off at the top, or it would flatten every other day.
  const scale = Math.max(1, busiest, busiest > 0 ? Math.min(today, busiest * 2) : today);
  const spoken = forecast.map((count, day) =>
    t('expressions.outlook.day', { count, day: formatDay(addDays(now, day), now) }),
  );
  return (
    <Row accessible role="img" aria-label={spoken.join('\n')} gap="none" style={styles.chart}>
      {forecast.map((cards, day) => (
        <Column key={day} grow gap="none" style={styles.day}>
          <AppText center variant="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1}>
            {cards > WIDEST_FIGURE
              ? t('expressions.outlook.thousands', { thousands: Math.floor(cards / 1000) })
              : cards || ''}
          </AppText>
          <View
            style={[
              styles.bar,
              cards > 0 && (day === 0 ? styles.today : styles.later),
              { height: SHORTEST + Math.min(1, cards / scale) * (TALLEST - SHORTEST) },
            ]}
          />
          <AppText
            center
            bold={day === 0}
            variant="caption"
            tone={day === 0 ? undefined : 'soft'}
            maxFontSizeMultiplier={1.4}
          >
            {formatDateTime(addDays(now, day), { weekday: 'narrow' })}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themed(({ colors, tones }) =>
  StyleSheet.create({
    chart: { alignItems: 'flex-end' },
    day: { justifyContent: 'flex-end' },
    bar: { marginHorizontal: 3, marginBottom: space.xs, borderRadius: 3, backgroundColor: colors.border },
    today: { backgroundColor: tones.amber.solid },
    later: { backgroundColor: colors.brand },
  }),
);
