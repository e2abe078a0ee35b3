import { primaryLanguage } from '@sle/core';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { ExpressionSeed } from '../../screens/expressions/params';
import { useTranslatedText } from '../assist/translation';
import { useSettled } from '../settled';
import type { EditorForm } from './editor';

/**
 * Fills in the language and the meaning of a message, or of the words picked from it, where
 * translation is available. What the user has typed or chosen is never replaced.
 */
export function usePrefill(
  form: EditorForm,
  seed: ExpressionSeed,
  picked: string,
): { isTranslating: boolean } {
  const { control, getValues, setValue } = form;
  const langCode = useWatch({ control, name: 'langCode' });
  const whole = useTranslatedText(seed.text, seed.langCodes);
  const isWhole = picked === seed.text;
  const isSettled = useSettled(picked) === picked;
  // A few words are too few to tell their language by.
  const part = useTranslatedText(picked, [], { enabled: !isWhole && isSettled, source: langCode });
  const { data, isFetching } = isWhole ? whole : part;

  const firstGuess = useRef(langCode);
  const detected = whole.data?.sourceLang;
  useEffect(() => {
    if (!detected || getValues('langCode') !== firstGuess.current) return;
    const variant = seed.langCodes.find((code) => primaryLanguage(code) === primaryLanguage(detected));
    setValue('langCode', variant ?? detected);
  }, [detected, getValues, seed.langCodes, setValue]);

  const filled = useRef('');
  const meaning = data && data.result !== picked ? data.result : '';
  useEffect(() => {
    if (![filled.current, ''].includes(getValues('meaning'))) return;
    filled.current = meaning;
    setValue('meaning', meaning, { shouldValidate: meaning !== '' });
  }, [getValues, meaning, setValue]);

  return { isTranslating: isFetching };
}
