import { photoLimits, Refusal, routes } from '@sle/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../lib/transfer/files';
import { pickPhoto } from '../../services/photos';
import { confirm, toast } from '../../stores/overlays';
import { useProfileChange } from '../account';

interface PhotoActions {
  choose: () => void;
  remove: () => void;
  busy: boolean;
  error: Error | null;
}

/** Each change is saved as it is made, apart from the rest of the profile. */
export function useOwnPhoto(): PhotoActions {
  const { t } = useTranslation();
  const change = useProfileChange(async ({ api }, file: PickedFile | null) => {
    if (!file) return api(routes.people.removePhoto);
    if (file.size > photoLimits.bytes) {
      throw new Refusal('too_large', 'The file is too large to send', { reason: 'photo_too_large' });
    }
    return api(routes.people.savePhoto, { body: await file.read() });
  });
  const pick = useMutation({
    mutationFn: pickPhoto,
    onSuccess(file) {
      if (file) change.mutate(file, { onSuccess: () => toast(t('discover.photoSaved')) });
    },
  });

  async function askThenRemove(): Promise<void> {
    const goAhead = await confirm({
      title: t('discover.removePhotoTitle'),
      message: t('discover.removePhotoMessage'),
      action: t('discover.removePhoto'),
      destructive: true,
    });
    if (goAhead) change.mutate(null);
  }
  return {
    choose: () => pick.mutate(),
    remove: () => void askThenRemove(),
    busy: change.isPending,
    error: pick.error ?? change.error,
  };
}
