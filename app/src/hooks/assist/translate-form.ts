import { languagesOfKind, translationInputSchema, type TranslationInput } from '@sle/core';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ownLanguage } from '../../lib/assist/requests';
import { useOwnProfile } from '../account';
import { useSchemaForm } from '../forms';

const schema = translationInputSchema.pick({ text: true, target: true });

interface TranslateForm {
  control: Control<Pick<TranslationInput, 'text' | 'target'>>;
  target: string;
  /** The user's languages, those being learned first. */
  langCodes: string[];
  /** What was last submitted, while the form still says the same. */
  asked: TranslationInput | undefined;
  /** Counts submissions, so that the same one can be tried again. */
  attempt: number;
  submit(): void;
  chooseTarget(code: string): void;
  chooseSource(code: string): void;
}

export function useTranslateForm(): TranslateForm {
  const { languages } = useOwnProfile();
  const { control, handleSubmit, setValue } = useSchemaForm(schema, {
    text: '',
    target: ownLanguage(languages),
  });
  const [text, target] = useWatch({ control, name: ['text', 'target'] });
  const [last, setLast] = useState<{ text: string; source?: string; attempt: number }>({
    text: '',
    attempt: 0,
  });
  const ordered = [...languagesOfKind(languages, 'learning'), ...languagesOfKind(languages, 'speaks')];
  const submit = handleSubmit((valid) => {
    Keyboard.dismiss();
    setLast({ ...(valid.text === last.text && last), text: valid.text, attempt: last.attempt + 1 });
  });
  return {
    control,
    target,
    langCodes: [...new Set(ordered.map(({ langCode }) => langCode))],
    asked:
      last.text !== '' && last.text === text.trim()
        ? { text: last.text, source: last.source, target }
        : undefined,
    attempt: last.attempt,
    submit: () => void submit(),
    chooseTarget: (code) => setValue('target', code),
    chooseSource: (source) => setLast({ ...last, source }),
  };
}
