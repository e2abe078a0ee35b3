import type { Partner } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSaveFromChat } from '../../hooks/chat/save-expression';
import type { ShownCorrection } from '../../lib/chat/timeline';
import { radius, space, themed, useTheme } from '../../lib/theme';
import { DiffText } from '../corrections/DiffText';
import { AppText, Button, Column, Icon, Row, UserText } from '../ui';
import { DeliveryState } from './DeliveryState';
import { UnsentNotice } from './UnsentNotice';

interface InlineCorrectionProps {
  correction: ShownCorrection;
  partner: Partner | null;
}

export function InlineCorrection({ correction, partner }: InlineCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const save = useSaveFromChat(partner);
  const { own, diff, note, corrected, unsent } = correction;
  const name = partner?.displayName ?? t('common.deletedUser');
  return (
    <Column gap="xs" testID="correction" style={styles.card}>
      <Row gap="xs">
        <Icon name="create-outline" size={15} color={tones.green.text} />
        <AppText bold variant="caption" tone="green" style={styles.author}>
          {own ? t('chat.yourCorrection') : t('chat.correctionBy', { name })}
        </AppText>
        {unsent && <DeliveryState state={unsent.state} />}
      </Row>
      <DiffText diff={diff} />
      {note ? (
        <UserText variant="small" tone="soft">
          {note}
        </UserText>
      ) : null}
      {unsent && <UnsentNotice entry={unsent} />}
      {!own && (
        <Button
          size="small"
          variant="tinted"
          icon="bookmark-outline"
          label={t('chat.saveExpression')}
          onPress={() => save(corrected)}
          style={styles.save}
        />
      )}
    </Column>
  );
}

const useStyles = themed(({ colors, shadow }) =>
  StyleSheet.create({
    card: {
      maxWidth: '86%',
      padding: 12,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadow,
    },
    author: { flexShrink: 1, marginEnd: space.xs },
    save: { marginTop: space.xs },
  }),
);
