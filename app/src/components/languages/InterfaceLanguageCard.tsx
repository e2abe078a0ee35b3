import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { interfaceLanguageCodes, interfaceLanguages } from '../../lib/interface-languages';
import { chooseLanguage, useLanguageStore, type LanguageSetting } from '../../stores/interface-language';
import { AppText, Card, Choice, ErrorBanner } from '../ui';

export function InterfaceLanguageCard(): ReactElement {
  const { t } = useTranslation();
  const setting = useLanguageStore((state) => state.setting);
  // The scope keeps quick taps in order.
  const choice = useMutation({
    mutationFn: chooseLanguage,
    networkMode: 'always',
    scope: { id: 'language' },
  });
  return (
    <Card icon="language-outline" title={t('languages.interface.title')}>
      <Choice<LanguageSetting>
        labelHidden
        label={t('languages.interface.title')}
        options={[
          { value: 'device', label: t('languages.interface.device') },
          ...interfaceLanguageCodes.map((code) => ({ value: code, label: interfaceLanguages[code].name })),
        ]}
        value={setting}
        onChange={choice.mutate}
      />
      {Platform.OS !== 'web' && (
        <AppText variant="small" tone="soft">
          {t('languages.interface.restart')}
        </AppText>
      )}
      <ErrorBanner error={choice.error} />
    </Card>
  );
}
