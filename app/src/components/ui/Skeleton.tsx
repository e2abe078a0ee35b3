import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, themed } from '../../lib/theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

/** Grey cards in the place of content that is loading. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.disc} />
            <Column grow>
              <View style={[styles.line, styles.short]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    disc: { width: 48, height: 48, borderRadius: radius.full, backgroundColor: colors.sunken },
    line: { height: 14, borderRadius: radius.sm, backgroundColor: colors.sunken },
    short: { width: '50%' },
  }),
);
