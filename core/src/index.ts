// Values go by name, because `export *` would make the app build every schema before its first frame.
export { CODE_LENGTH, emailField, policyNames } from './accounts/routes';
export { errorStatuses, isTemporary, problemSchema, Refusal } from './api/errors';
export { idField, pageQuery, textField, timeField } from './api/fields';
export { events, routes } from './api';
export { breaks, ruleBehind, ruleMessages } from './api/validation';
export { splitIntoParts, splitSentences, withSpacingOf } from './assist/parts';
export { assistLimits, translationInputSchema } from './assist/routes';
export { languageField } from './catalog/fields';
export { interestField, interests } from './catalog/interests';
export { findLanguage, languages, primaryLanguage } from './catalog/languages';
export { isInScriptOf, scriptOf } from './catalog/scripts';
export { chatLimits } from './chat/limits';
export { acceptsNewChat } from './chat/policy';
export { correctionInputSchema, messageInputSchema } from './chat/schemas';
export { diffTexts, sideOfDiff } from './corrections/diff';
export { letterRuns } from './corrections/emphasis';
export { isBlank } from './corrections/tokens';
export { changesNothing } from './corrections/unchanged';
export { deckThemes, practiceCardSchema } from './decks/routes';
export {
  isTwoWayMatch,
  matchPoints,
  matchReasons,
  matchScore,
  matchTermsOf,
  RECENTLY_ACTIVE_MS,
} from './discover/match';
export { sharedWakingHours } from './discover/waking-hours';
export {
  duplicateKey,
  expressionFieldsSchema,
  expressionInputSchema,
  searchTextOf,
} from './expressions/expression';
export { holdingLimits, inRoundOrder, mergeTallies, tallyOf } from './expressions/holding';
export { isDue, newCard, replayReviews, reviewCard } from './expressions/review-log';
export { applyGrade, grades } from './expressions/sm2';
export { pickWords, wordsOf } from './expressions/words';
export { alertBody, chatAlertTag } from './notifications/routes';
export {
  ageGroupAt,
  ageIn,
  birthdayMatters,
  firstAdultYear,
  mayConfirmAdulthood,
  MINIMUM_AGE,
} from './people/age';
export {
  chatPolicies,
  correctionStyles,
  languagesOfKind,
  learningLevels,
  photoLimits,
  preferencesSchema,
  profileInputSchema,
  profileLimits,
  spokenLevels,
} from './people/profile';
export { addDays, DAY_MS, HOUR_MS, localDateAt, MINUTE_MS, weekEnding } from './practice/days';
export { progressOn } from './practice/progress';
export { shownStreak, streakFrom } from './practice/streak';
export { noSuchRoom } from './rooms/actions';
export { advanceRoom } from './rooms/machine';
export { roomInputSchema } from './rooms/schemas';
export { isHeard, isOnStage, keptFrom, newRoom, roomLimits } from './rooms/state';
export { feedbackInputSchema, reportInputSchema, reportReasons, safetyLimits } from './safety/schemas';
export { asciiDigits, countCharacters, splitCharacters } from './text/characters';
export { directionOf, isolate } from './text/direction';
export { foldForSearch } from './text/fold';
export {
  areUsableRoles,
  assignRole,
  columnRoles,
  exportFiles,
  exportFormats,
  importLimits,
  legacyEncodings,
  skipReasons,
} from './transfer/schemas';
export { AI_AUTHOR, entryInputSchema, writingLimits } from './writing/schemas';

export type * from './accounts/routes';
export type * from './api/contract';
export type * from './api/errors';
export type * from './api/fields';
export type * from './api';
export type * from './api/validation';
export type * from './assist/routes';
export type * from './catalog/interests';
export type * from './catalog/languages';
export type * from './chat/schemas';
export type * from './corrections/diff';
export type * from './decks/routes';
export type * from './discover/match';
export type * from './discover/routes';
export type * from './expressions/expression';
export type * from './expressions/holding';
export type * from './expressions/review-log';
export type * from './expressions/routes';
export type * from './expressions/sm2';
export type * from './notifications/routes';
export type * from './oauth/routes';
export type * from './people/age';
export type * from './people/profile';
export type * from './people/routes';
export type * from './practice/progress';
export type * from './practice/routes';
export type * from './rooms/events';
export type * from './rooms/schemas';
export type * from './rooms/state';
export type * from './safety/schemas';
export type * from './text/direction';
export type * from './transfer/schemas';
export type * from './writing/schemas';
