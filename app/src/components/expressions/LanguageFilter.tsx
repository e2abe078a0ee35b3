import type { ReactElement } from 'react';
import { useLikelyLanguages } from '../../hooks/expressions/expressions';
import { LanguageChoice } from '../languages/LanguageChoice';

interface LanguageFilterProps {
  /** Missing for all languages. */
  value: string | undefined;
  onChange: (code: string | undefined) => void;
}

export function LanguageFilter({ value, onChange }: LanguageFilterProps): ReactElement {
  return (
    <LanguageChoice
      suggested={useLikelyLanguages()}
      value={value}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
