import { chatPolicies, correctionStyles } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile, useSavePreferences } from '../../hooks/account';
import { Choice, ErrorBanner } from '../ui';

export function ChatPreferences(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const save = useSavePreferences();
  return (
    <>
      <Choice
        label={t('discover.whoCanStart')}
        options={chatPolicies.map((value) => ({ value, label: t(`discover.chatPolicies.${value}`) }))}
        value={profile.chatPolicy}
        onChange={(chatPolicy) => save.mutate({ chatPolicy })}
      />
      <Choice
        label={t('discover.whatToCorrect')}
        options={[null, ...correctionStyles].map((value) => ({
          value,
          label: t(`discover.correctionStyles.${value ?? 'any'}`),
        }))}
        value={profile.correctionStyle}
        onChange={(correctionStyle) => save.mutate({ correctionStyle })}
      />
      <ErrorBanner error={save.error} />
    </>
  );
}
