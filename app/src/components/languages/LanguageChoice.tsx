import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../lib/languages';
import { Choice } from '../ui';
import { LanguagePicker } from './LanguagePicker';

interface LanguageChoiceProps {
  label?: string;
  /** The likely languages, shown as chips. Any other is one more tap away. */
  suggested: readonly string[];
  value: string | undefined;
  onChange: (code: string) => void;
}

const OTHER = 'other';

export function LanguageChoice({ label, suggested, value, onChange }: LanguageChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const codes = [...new Set(value ? [...suggested, value] : suggested)];
  return (
    <>
      <Choice
        label={label ?? t('languages.language')}
        options={[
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
