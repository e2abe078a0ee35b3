import { primaryLanguage } from '@sle/core';
import type { ReactElement } from 'react';
import { useCollection } from '../../hooks/expressions/collection';
import { LanguageChoice } from '../languages/LanguageChoice';

interface LanguageFilterProps {
  /** Missing for all languages. */
  value: string | undefined;
  onChange: (code: string | undefined) => void;
}

const MOST_CHIPS = 6;

/** Offers the languages in which the user has saved something. */
export function LanguageFilter({ value, onChange }: LanguageFilterProps): ReactElement | null {
  const view = useCollection().data;
  const tags = new Set(view?.expressions.map(({ langCode }) => langCode));
  const languages = [...new Set([...tags].map(primaryLanguage))].sort().slice(0, MOST_CHIPS);
  if (languages.length === 0 && value === undefined) return null;
  return (
    <LanguageChoice
      suggested={languages}
      value={value}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
