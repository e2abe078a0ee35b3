import { isolate, ruleBehind, type Problem } from '@sle/core';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { en } from '../constants/strings/en';
import { problemOf } from './problems';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Values are often users' text, which must not reorder the sentence around it.
  interpolation: { escapeValue: true, escape: (value) => isolate(value, i18n.dir()) },
});

z.config({
  // Compiling schemas needs `new Function`, which a content security policy forbids.
  jitless: true,
  customError: (issue) => {
    const broken = ruleBehind(issue);
    return broken && i18n.t(`rules.${broken.rule}`, { min: 0, max: 0, ...broken.values });
  },
});

/** A refusal in the user's words: by its reason where a feature has words for that, and otherwise by its code. */
export function describeProblem({ code, reason }: Problem): string {
  return i18n.t([`reasons.${reason}`, `errors.${code}`] as ParseKeys[]);
}

export function describeError(error: unknown): string {
  return describeProblem(problemOf(error));
}
