import { ruleMessages } from '@sle/core';
import { common, commonReasons, errors, languages, tabs, time } from './common';
import { interests } from './interests';
import { account, accountReasons } from './account';
import { corrections, correctionsReasons } from './corrections';
import { chat, chatReasons } from './chat';
import { discover, discoverReasons } from './discover';
import { expressions, expressionsReasons } from './expressions';
import { practice, practiceReasons } from './practice';

export const en = {
  common,
  tabs,
  time,
  languages,
  interests,
  errors,
  rules: ruleMessages,
  account,
  chat,
  corrections,
  discover,
  expressions,
  practice,
  /** By the `reason` of a refusal. */
  reasons: {
    ...commonReasons,
    ...accountReasons,
    ...chatReasons,
    ...correctionsReasons,
    ...discoverReasons,
    ...expressionsReasons,
    ...practiceReasons,
  },
} as const;
