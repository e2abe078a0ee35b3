import type { PolicyName } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space, themed } from '../../lib/theme';
import { AppText, IconButton, Row } from '../ui';
import { PolicyPage } from './PolicyPage';

/** A policy before sign-in, where there is no navigator to give it a header. */
export function PolicyStep({ name, onClose }: { name: PolicyName; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SafeAreaView edges={['top']} style={styles.header}>
        <Row>
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onClose} />
          <AppText role="heading" variant="heading" style={styles.title}>
            {t(`account.policies.${name}.title`)}
          </AppText>
        </Row>
      </SafeAreaView>
      <PolicyPage name={name} />
    </>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    header: {
      padding: space.sm,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    title: { flex: 1 },
  }),
);
