import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { radius, space, themed, useTheme } from '../../lib/theme';
import { AppText, Card, Icon, Page, Row } from '../ui';

interface WelcomePageProps {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** The frame of the screens outside the app proper: the wordmark, a heading and one card. */
export function WelcomePage({ title, children, footer }: WelcomePageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <SafeAreaView edges={['top']} style={styles.window}>
      <Page contentStyle={styles.content}>
        <Row style={styles.wordmark}>
          <View style={styles.logo}>
            <Icon name="chatbubbles" size={22} color={colors.onFill} />
          </View>
          <AppText variant="heading">{t('common.appName')}</AppText>
        </Row>
        <AppText center role="heading" variant="display">
          {title}
        </AppText>
        <Card style={styles.card}>{children}</Card>
        {footer}
      </Page>
    </SafeAreaView>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    window: { flex: 1 },
    content: { justifyContent: 'center', gap: space.lg },
    wordmark: { justifyContent: 'center' },
    logo: {
      width: 40,
      height: 40,
      borderRadius: radius.sm,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.brand,
    },
    card: { gap: space.md, paddingVertical: space.lg },
  }),
);
