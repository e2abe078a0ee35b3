import type { Expression } from '@sle/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEditor } from '../../hooks/expressions/editor';
import type { ExpressionSeed } from '../../screens/expressions/params';
import { LanguageChoice } from '../languages/LanguageChoice';
import { Banner, Button, Card, FormInput } from '../ui';
import { ChatSource } from './ChatSource';
import { MistakeDetails } from './MistakeDetails';

interface ExpressionFormProps {
  /** The one to edit. Without it, the form adds one. */
  expression?: Expression;
  seed?: ExpressionSeed;
}

export function ExpressionForm({ expression, seed }: ExpressionFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, suggestedLanguages, problem, isSaving, save, remove } = useEditor(expression, seed);
  const { control } = form;
  const { field: language } = useController({ control, name: 'langCode' });
  const text = useWatch({ control, name: 'text' });
  const correction = expression?.correction ?? seed?.correction;
  const shared = { control, multiline: true, style: styles.short };
  return (
    <>
      {seed?.source === 'chat' && <ChatSource form={form} seed={seed} />}
      <Card>
        <FormInput
          {...shared}
          name="text"
          label={t('expressions.editor.text')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {correction && <MistakeDetails correction={correction} corrected={text} />}
        <FormInput {...shared} name="meaning" label={t('expressions.editor.meaning')} autoCapitalize="none" />
        <FormInput {...shared} name="example" label={t('expressions.editor.example')} autoCorrect={false} />
        <FormInput
          control={control}
          name="reading"
          label={t('expressions.editor.reading')}
          hint={t('expressions.editor.readingHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <LanguageChoice suggested={suggestedLanguages} value={language.value} onChange={language.onChange} />
      </Card>
      {problem !== undefined && <Banner tone="red" icon="alert-circle" message={problem} />}
      <Button label={t('common.save')} busy={isSaving} onPress={save} />
      {expression && (
        <Button
          variant="outline"
          icon="trash-outline"
          label={t('expressions.editor.delete')}
          onPress={() => remove(expression)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ short: { minHeight: 68 } });
