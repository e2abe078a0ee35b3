import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { space, themed } from '../../lib/theme';
import { useOverlayStore } from '../../stores/overlays';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Shows the question that `confirm` asked. React Native for Web has no `Alert`. */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useOverlayStore((state) => state.question);
  if (!question) return null;
  const { title, message, action, destructive, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <Card title={title} style={styles.dialog}>
          {message !== undefined && <AppText tone="soft">{message}</AppText>}
          <Button label={action} variant={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
          <Button label={t('common.cancel')} variant="outline" onPress={() => answer(false)} />
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.lg,
      backgroundColor: colors.scrim,
    },
    dialog: { width: '100%', maxWidth: 380, padding: space.lg },
  }),
);
