import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/ui';
import { space } from '../lib/theme';

/** For the web, where React Navigation's own button is labelled in English. Phones draw the system's. */
export function BackButton({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      role="link"
      icon="arrow-back"
      label={label ? t('common.backTo', { screen: label }) : t('common.back')}
      style={styles.button}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({ button: { marginStart: space.xs } });
