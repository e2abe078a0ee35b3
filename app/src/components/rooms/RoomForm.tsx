import { languagesOfKind, roomInputSchema, roomLimits } from '@sle/core';
import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../hooks/account';
import { useDiscardGuard } from '../../hooks/discard-guard';
import { useSchemaForm } from '../../hooks/forms';
import { useCreateRoom } from '../../hooks/rooms/rooms';
import { LanguageChoice } from '../languages/LanguageChoice';
import { AppText, Button, Card, Choice, ErrorBanner, FormInput } from '../ui';

const { minSpeakers, maxSpeakers } = roomLimits;
const SIZES = Array.from({ length: maxSpeakers - minSpeakers + 1 }, (_, index) => minSpeakers + index);

export function RoomForm({ onCreated }: { onCreated: (roomId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { languages } = useOwnProfile();
  const suggested = [...languagesOfKind(languages, 'learning'), ...languages].map(({ langCode }) => langCode);
  const { control, handleSubmit, formState } = useSchemaForm(roomInputSchema, {
    topic: '',
    langCode: suggested[0],
    maxSpeakers,
  });
  const { field: language } = useController({ control, name: 'langCode' });
  const { field: size } = useController({ control, name: 'maxSpeakers' });
  const create = useCreateRoom();
  const roomId = create.data?.id;
  useDiscardGuard(Boolean(formState.dirtyFields.topic) && !roomId);
  // In an effect, so that the guard has let go by then.
  useEffect(() => {
    if (roomId) onCreated(roomId);
  }, [roomId, onCreated]);

  return (
    <>
      <Card>
        <FormInput
          control={control}
          name="topic"
          label={t('rooms.form.topic')}
          hint={t('rooms.form.topicHint')}
          maxCharacters={roomLimits.topic}
        />
        <LanguageChoice suggested={suggested} value={language.value} onChange={language.onChange} />
        <Choice
          label={t('rooms.form.maxSpeakers')}
          options={SIZES.map((value) => ({ value, label: String(value) }))}
          value={size.value}
          onChange={size.onChange}
        />
        <AppText variant="small" tone="soft">
          {t('rooms.form.note')}
        </AppText>
      </Card>
      <ErrorBanner error={create.error} />
      <Button
        label={t('rooms.create')}
        busy={create.isPending || create.isSuccess}
        onPress={handleSubmit((input) => create.mutate(input))}
      />
    </>
  );
}
