import {
  expressionFieldsSchema,
  type Expression,
  type ExpressionChanges,
  type ExpressionFields,
} from '@sle/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../hooks/discard-guard';
import {
  useDeleteExpression,
  useLikelyLanguages,
  useSaveExpression,
} from '../../hooks/expressions/expressions';
import { useSchemaForm } from '../../hooks/forms';
import type { ExpressionSeed } from '../../screens/expressions/params';
import { confirm, toast } from '../../stores/overlays';
import { LanguageChoice } from '../languages/LanguageChoice';
import { Button, Card, ErrorBanner, FormInput } from '../ui';

interface ExpressionFormProps {
  /** The one to edit. Without it, the form adds one. */
  expression?: Expression;
  seed?: ExpressionSeed;
}

export function ExpressionForm({ expression, seed }: ExpressionFormProps): ReactElement {
  const { t } = useTranslation();
  const suggested = [...(seed?.langCodes ?? []), ...useLikelyLanguages()];
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useSchemaForm(expressionFieldsSchema, {
    text: expression?.text ?? seed?.text ?? '',
    meaning: expression?.meaning ?? seed?.meaning ?? '',
    example: expression?.example ?? '',
    reading: expression?.reading ?? '',
    langCode: expression?.langCode ?? suggested[0],
  });
  const { field: language } = useController({ control, name: 'langCode' });
  const leave = useDiscardGuard(isDirty);
  const save = useSaveExpression();
  const remove = useDeleteExpression();

  const leaveSaying = (message: string): { onSuccess: () => void } => ({
    onSuccess() {
      toast(message);
      leave();
    },
  });

  const submit = (fields: ExpressionFields): void => {
    // Only changed fields are sent, so that another device's edit to the others stays.
    const changes: ExpressionChanges = Object.fromEntries(
      Object.entries(fields).filter(([name]) => name in dirtyFields),
    );
    remove.reset();
    save.mutate(
      expression
        ? { id: expression.id, changes }
        : { input: { ...fields, source: seed?.source ?? 'manual' } },
      leaveSaying(t('expressions.editor.saved')),
    );
  };

  const askToDelete = async (id: string): Promise<void> => {
    const question = {
      title: t('expressions.editor.deleteTitle'),
      message: t('expressions.editor.deleteMessage'),
    };
    if (!(await confirm({ ...question, action: t('common.delete'), destructive: true }))) return;
    save.reset();
    remove.mutate(id, leaveSaying(t('expressions.editor.deleted')));
  };

  return (
    <>
      <Card>
        <FormInput
          multiline
          control={control}
          name="text"
          label={t('expressions.editor.text')}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.short}
        />
        <FormInput
          multiline
          control={control}
          name="meaning"
          label={t('expressions.editor.meaning')}
          autoCapitalize="none"
          style={styles.short}
        />
        <FormInput
          multiline
          control={control}
          name="example"
          label={t('expressions.editor.example')}
          autoCorrect={false}
          style={styles.short}
        />
        <FormInput
          control={control}
          name="reading"
          label={t('expressions.editor.reading')}
          hint={t('expressions.editor.readingHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <LanguageChoice suggested={suggested} value={language.value} onChange={language.onChange} />
      </Card>
      <ErrorBanner error={save.error ?? remove.error} />
      <Button label={t('common.save')} busy={save.isPending} onPress={handleSubmit(submit)} />
      {expression && (
        <Button
          variant="outline"
          icon="trash-outline"
          label={t('expressions.editor.delete')}
          busy={remove.isPending}
          onPress={() => void askToDelete(expression.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ short: { minHeight: 68 } });
