import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../lib/theme';
import { Button } from '../ui';

export function MyCorrectionsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      size="small"
      variant="ghost"
      icon="create-outline"
      label={t('corrections.mine.title')}
      onPress={() => navigation.navigate('MyCorrections')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginEnd: space.xs } });
