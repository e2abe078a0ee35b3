import { chatLimits, directionOf } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCorrectionForm } from '../../hooks/corrections/form';
import { useCorrectedPartner } from '../../hooks/corrections/target';
import type { CorrectionTarget } from '../../lib/corrections/outbox';
import { space } from '../../lib/theme';
import { AppText, Banner, Button, Card, FormInput, UserText } from '../ui';
import { DiffText } from './DiffText';

export function CorrectionForm({ target }: { target: CorrectionTarget }): ReactElement {
  const { t } = useTranslation();
  const partner = useCorrectedPartner(target.conversationId);
  const { control, diff, post, posting, notStored } = useCorrectionForm(target);
  return (
    <>
      <Card style={styles.card}>
        <AppText bold variant="small" tone="soft">
          {t('corrections.original')}
        </AppText>
        <UserText selectable>{target.original}</UserText>
      </Card>
      {partner?.correctionStyle && (
        <Banner message={t(`corrections.styles.${partner.correctionStyle}`, { name: partner.displayName })} />
      )}
      <FormInput
        control={control}
        name="corrected"
        label={t('corrections.corrected')}
        multiline
        // The keyboard's language is often not the message's.
        autoCorrect={false}
        autoCapitalize="none"
        style={{ writingDirection: directionOf(target.original) }}
      />
      <Card style={styles.card}>
        <AppText bold variant="small" tone="soft">
          {t('corrections.changes')}
        </AppText>
        {diff ? <DiffText diff={diff} /> : <AppText tone="soft">{t('corrections.noChanges')}</AppText>}
      </Card>
      <FormInput
        control={control}
        name="note"
        label={t('corrections.note')}
        placeholder={t('corrections.notePlaceholder')}
        maxCharacters={chatLimits.note}
        multiline
      />
      {notStored && <Banner tone="red" icon="alert-circle" message={t('common.notStored')} />}
      <Button label={t('corrections.post')} icon="checkmark" busy={posting} onPress={post} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
