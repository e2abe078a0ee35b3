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
  /** Makes it a filter, with an "All" chip that stands for no value. */
  onClear?: () => void;
}

const OTHER = 'other';

export function LanguageChoice({
  label,
  suggested,
  value,
  onChange,
  onClear,
}: LanguageChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const codes = [...new Set(value ? [...suggested, value] : suggested)];
  const choose = (code: string | undefined): void => {
    if (code === undefined) onClear?.();
    else if (code === OTHER) setPicking(true);
    else onChange(code);
  };
  return (
    <>
      <Choice
        label={label ?? t('languages.language')}
        labelHidden={onClear !== undefined}
        options={[
          ...(onClear ? [{ value: undefined, label: t('common.all') }] : []),
          ...codes.map((code) => ({ value: code, label: languageName(code) })),
          { value: OTHER, label: t('languages.other') },
        ]}
        value={value}
        onChange={choose}
      />
      {picking && <LanguagePicker onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
