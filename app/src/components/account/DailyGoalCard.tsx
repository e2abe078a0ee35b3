import { asciiDigits, preferencesSchema } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useOwnProfile, useSavePreferences } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/forms';
import { Button, Card, ErrorBanner, FormInput } from '../ui';

const formSchema = z.object({
  dailyGoal: z
    .string()
    .trim()
    .transform((typed) => (/^\p{Nd}+$/u.test(typed) ? Number(asciiDigits(typed)) : 0))
    .pipe(preferencesSchema.shape.dailyGoal),
});

function GoalForm({ saved }: { saved: number }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, { dailyGoal: String(saved) });
  const save = useSavePreferences();
  const submit = (): void => void handleSubmit((goal) => save.mutate(goal))();
  return (
    <>
      <FormInput
        control={control}
        name="dailyGoal"
        label={t('account.goal.label')}
        hint={t('account.goal.hint')}
        inputMode="numeric"
        maxLength={3}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={save.error} />
      {formState.isDirty && <Button label={t('account.goal.save')} busy={save.isPending} onPress={submit} />}
    </>
  );
}

export function DailyGoalCard(): ReactElement {
  const { t } = useTranslation();
  const { dailyGoal } = useOwnProfile();
  return (
    <Card icon="flag-outline" title={t('account.goal.title')}>
      {/* The key starts the form afresh when the goal is saved, here or on another device. */}
      <GoalForm key={dailyGoal} saved={dailyGoal} />
    </Card>
  );
}
