import { directionOf, entryInputSchema, writingLimits, type WritingEntry } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../hooks/discard-guard';
import { useSchemaForm } from '../../hooks/forms';
import { useChangeEntry } from '../../hooks/writing/entries';
import { Button, ErrorBanner, FormInput, UserText } from '../ui';

const schema = entryInputSchema.pick({ text: true });

export function EditEntryForm({ entry }: { entry: WritingEntry }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(schema, { text: entry.text });
  const leave = useDiscardGuard(formState.isDirty);
  const change = useChangeEntry(entry.id);
  const save = handleSubmit((fields) => change.mutate(fields, { onSuccess: leave }));
  return (
    <>
      <UserText variant="heading">{entry.prompt}</UserText>
      <FormInput
        control={control}
        name="text"
        label={t('writing.yourEntry')}
        maxCharacters={writingLimits.longest}
        multiline
        style={[styles.text, { writingDirection: directionOf(entry.text) }]}
      />
      <ErrorBanner error={change.error} />
      <Button label={t('common.save')} busy={change.isPending} onPress={() => void save()} />
    </>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160 } });
