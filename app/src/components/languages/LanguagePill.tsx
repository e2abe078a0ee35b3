import type { ProfileLanguage } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../lib/languages';
import { Pill } from '../ui';

/** A language with its level: green for one that is spoken, indigo for one that is being learned. */
export function LanguagePill({
  language: { langCode, kind, level },
}: {
  language: ProfileLanguage;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('languages.withLevel', {
    language: languageName(langCode),
    level: t(`languages.levels.${level}`),
  });
  return <Pill tone={kind === 'speaks' ? 'green' : 'brand'} label={label} />;
}
