import { profileLimits } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/profile-form';
import { FormInput } from '../ui';

export function NameField({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormInput
      control={control}
      name="displayName"
      label={t('account.name')}
      icon="person-outline"
      autoComplete="nickname"
      maxCharacters={profileLimits.name}
    />
  );
}
