import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLikelyLanguages } from '../../hooks/expressions/expressions';
import { languageName } from '../../lib/languages';
import { LanguagePicker } from '../languages/LanguagePicker';
import { Choice } from '../ui';

interface LanguageFilterProps {
  /** Missing for all languages. */
  value: string | undefined;
  onChange: (code: string | undefined) => void;
}

const OTHER = 'other';

export function LanguageFilter({ value, onChange }: LanguageFilterProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const likely = useLikelyLanguages();
  const codes = value && !likely.includes(value) ? [...likely, value] : likely;
  return (
    <>
      <Choice
        labelHidden
        label={t('languages.language')}
        options={[
          { value: undefined, label: t('common.all') },
          ...codes.map((code) => ({ value: code, label: languageName(code) })),
          { value: OTHER, label: t('languages.other') },
        ]}
        value={value}
        onChange={(code) => (code === OTHER ? setPicking(true) : onChange(code))}
      />
      {picking && <LanguagePicker onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
