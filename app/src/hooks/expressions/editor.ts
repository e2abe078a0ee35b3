import {
  expressionFieldsSchema,
  expressionInputSchema,
  Refusal,
  type Expression,
  type ExpressionChanges,
  type ExpressionFields,
} from '@sle/core';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editExpression, saveExpression } from '../../lib/expressions/edit';
import { describeError } from '../../lib/i18n';
import type { ExpressionSeed } from '../../screens/expressions/params';
import { toast } from '../../stores/overlays';
import { useSession } from '../account';
import { useDiscardGuard } from '../discard-guard';
import { useSchemaForm } from '../forms';
import { useDeleteExpression } from './delete';
import { useLikelyLanguages } from './expressions';

export type EditorForm = UseFormReturn<ExpressionFields, unknown, ExpressionFields>;

interface Editor {
  form: EditorForm;
  suggestedLanguages: string[];
  /** Why the last save failed. */
  problem: string | undefined;
  isSaving: boolean;
  save: () => void;
  remove: (expression: Expression) => void;
}

/** Edits `expression`, or without one adds an expression that starts as `seed`. */
export function useEditor(expression: Expression | undefined, seed: ExpressionSeed | undefined): Editor {
  const { t } = useTranslation();
  const session = useSession();
  const suggestedLanguages = [...(seed?.langCodes ?? []), ...useLikelyLanguages()];
  const form = useSchemaForm(expressionFieldsSchema, {
    text: expression?.text ?? seed?.text ?? '',
    meaning: expression?.meaning ?? seed?.meaning ?? '',
    example: expression?.example ?? '',
    reading: expression?.reading ?? '',
    langCode: expression?.langCode ?? suggestedLanguages[0],
  });
  const { isDirty, dirtyFields, errors, isSubmitting } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const deleteExpression = useDeleteExpression();

  async function store(fields: ExpressionFields): Promise<string> {
    if (expression) {
      const changes: ExpressionChanges = Object.fromEntries(
        Object.entries(fields).filter(([name]) => name in dirtyFields),
      );
      await editExpression(session, expression, changes);
      return t('expressions.editor.saved');
    }
    const source = seed?.source ?? 'manual';
    const correction = expressionInputSchema.shape.correction.safeParse(seed?.correction).data;
    const { isNew } = await saveExpression(session, { ...fields, source, correction });
    return t(isNew ? 'expressions.editor.saved' : 'reasons.duplicate');
  }

  const submit = form.handleSubmit(async (fields) => {
    try {
      toast(await store(fields));
      leave();
    } catch (error) {
      form.setError('root', {
        message: error instanceof Refusal ? describeError(error) : t('common.notStored'),
      });
    }
  });
  return {
    form,
    suggestedLanguages,
    problem: errors.root?.message,
    isSaving: isSubmitting,
    save: () => void submit(),
    remove: (saved) => void deleteExpression(saved).then((deleted) => deleted && leave()),
  };
}
