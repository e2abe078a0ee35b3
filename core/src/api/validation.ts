import type { z } from 'zod';

/** The English for each way an input can be wrong. The app translates these by name. */
export const ruleMessages = {
  required: 'This cannot be empty',
  tooShort: 'Use at least {{min}} characters',
  tooLong: 'Use at most {{max}} characters',
  tooFew: 'Choose at least {{min}}',
  tooMany: 'Choose at most {{max}}',
  tooSmall: 'Enter {{min}} or more',
  tooBig: 'Enter {{max}} or less',
  unstorable: 'This holds a character that cannot be stored',
  oneLine: 'Keep this to one line',
  email: 'Enter an e-mail address, like name@example.com',
  code: 'Enter the 6 digits from the e-mail',
  language: 'Choose a language from the list',
  timezone: 'Use a time zone name, like Europe/Berlin',
  birthYear: 'Enter the year you were born, like 1998',
  tooYoung: 'You need to be at least 13 to join',
  birthday: 'Tell us whether you have had your birthday this year',
  noSpoken: 'Add at least one language you speak',
  noLearning: "Add at least one language you're learning",
  tooManyLanguages: 'List at most 10 languages of each kind',
  repeatedLanguage: 'Each language can be listed only once',
  unchanged: 'Change something first',
} as const;

export type Rule = keyof typeof ruleMessages;

export interface BrokenRule {
  rule: Rule;
  values?: { min: number } | { max: number };
}

/** Options for a zod refinement that fails with the given rule. */
export function breaks(rule: Rule, path?: string[]): { params: BrokenRule; path?: string[] } {
  return { params: { rule }, path };
}

/** Names the rule behind a zod issue, where it is one that people can cause by typing. */
export function ruleBehind(issue: z.core.$ZodRawIssue): BrokenRule | undefined {
  switch (issue.code) {
    case 'custom':
      return issue.params?.rule ? (issue.params as BrokenRule) : undefined;
    case 'invalid_format':
      return issue.format === 'email' ? { rule: 'email' } : undefined;
    case 'too_small': {
      const values = { min: Number(issue.minimum) };
      if (issue.origin === 'string') return { rule: values.min === 1 ? 'required' : 'tooShort', values };
      return { rule: issue.origin === 'array' ? 'tooFew' : 'tooSmall', values };
    }
    case 'too_big': {
      const values = { max: Number(issue.maximum) };
      if (issue.origin === 'string') return { rule: 'tooLong', values };
      return { rule: issue.origin === 'array' ? 'tooMany' : 'tooBig', values };
    }
    default:
      return undefined;
  }
}
