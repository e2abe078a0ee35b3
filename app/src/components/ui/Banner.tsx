import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../lib/i18n';
import { radius, size, space, useTheme, type Tone } from '../../lib/theme';
import { useAnnouncement } from './announcement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Tappable } from './Tappable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'brand',
  icon = 'information-circle',
  action,
}: BannerProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <Row role={tone === 'red' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} />
      <AppText variant="small" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText bold center variant="small" tone={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Row>
  );
}

/** Says why something failed, and shows nothing while there is no error. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: () => onRetry() };
  return <Banner tone="red" icon="alert-circle" message={describeError(error)} action={action} />;
}

const styles = StyleSheet.create({
  banner: { minHeight: size.target, paddingHorizontal: 12, borderRadius: radius.md },
  message: { flex: 1, paddingVertical: space.sm },
  action: { justifyContent: 'center', maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
});
