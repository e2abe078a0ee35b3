import { feedbackInputSchema, safetyLimits } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorBanner, FormInput, Page } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/discard-guard';
import { useSchemaForm } from '../../hooks/forms';
import { useSendFeedback } from '../../hooks/safety/feedback';
import { appVersion } from '../../services/app-version';
import { toast } from '../../stores/overlays';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(feedbackInputSchema, { text: '', appVersion });
  const send = useSendFeedback();
  const leave = useDiscardGuard(formState.isDirty);
  const onSuccess = (): void => {
    toast(t('safety.feedback.sent'));
    leave();
  };
  const submit = (): void => void handleSubmit((feedback) => send.mutate(feedback, { onSuccess }))();
  return (
    <Page>
      <Card>
        <FormInput
          multiline
          control={control}
          name="text"
          label={t('safety.feedback.text')}
          hint={t('safety.feedback.hint', { version: appVersion })}
          maxCharacters={safetyLimits.feedback}
        />
      </Card>
      <ErrorBanner error={send.error} onRetry={submit} />
      <Button label={t('safety.feedback.send')} busy={send.isPending} onPress={submit} />
    </Page>
  );
}
