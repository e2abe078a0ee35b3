import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTestingNote } from '../../hooks/safety/feedback';
import { AppText, Button, Card, Column, Icon, IconButton, Row } from '../ui';

export function TestingNote(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shown, dismiss } = useTestingNote();
  if (!shown) return null;
  return (
    <Card>
      <Row>
        <Icon name="flask-outline" />
        <Column grow>
          <AppText variant="small">{t('safety.feedback.testing')}</AppText>
        </Column>
        <IconButton icon="close" label={t('safety.feedback.dismiss')} onPress={dismiss} />
      </Row>
      <Button
        variant="tinted"
        label={t('safety.feedback.give')}
        onPress={() => navigation.navigate('Feedback')}
      />
    </Card>
  );
}
