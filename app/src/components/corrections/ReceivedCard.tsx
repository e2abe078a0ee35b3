import { useNavigation } from '@react-navigation/native';
import type { ReceivedCorrection } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../lib/dates';
import { space } from '../../lib/theme';
import { AppText, Button, Row } from '../ui';
import { InlineCorrection } from './InlineCorrection';
import { MakeCardButton } from './MakeCardButton';

export function ReceivedCard({ correction }: { correction: ReceivedCorrection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, createdAt, conversationId, seq, targetType, targetId } = correction;
  return (
    <InlineCorrection
      correction={correction}
      title={t('corrections.by', { name: author.displayName })}
      aside={
        <AppText variant="caption" tone="soft">
          {formatDay(createdAt)}
        </AppText>
      }
    >
      <Row wrap style={styles.actions}>
        <MakeCardButton correction={correction} authorLanguages={author.languages} />
        {conversationId !== null && seq !== null && (
          <Button
            size="small"
            variant="ghost"
            label={t('corrections.mine.showInChat')}
            onPress={() => navigation.navigate('Chat', { conversationId, sought: { seq } })}
          />
        )}
        {targetType === 'writing' && (
          <Button
            size="small"
            variant="ghost"
            label={t('writing.showEntry')}
            onPress={() => navigation.navigate('WritingEntry', { entryId: targetId })}
          />
        )}
      </Row>
    </InlineCorrection>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs } });
