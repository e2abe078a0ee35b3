import { inRoundOrder, MINUTE_MS, primaryLanguage, type Expression } from '@sle/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDay, formatTime } from '../dates';
import { i18n } from '../i18n';
import type { CollectionView } from './view';

const FORECAST_DAYS = 14;

export interface Workload {
  /** The due cards that the device holds, in the order of review. */
  items: Expression[];
  /** These figures include the cards that it does not hold. */
  dueCount: number;
  total: number;
  nextDueAt: string | null;
  /** How many cards are due now, and how many fall due on each of the following days. */
  forecast: number[];
  /** The languages that have cards due, whichever was asked for. */
  dueLanguages: string[];
}

export function isInLanguage({ langCode }: Pick<Expression, 'langCode'>, lang: string | undefined): boolean {
  return lang === undefined || langCode === lang || primaryLanguage(langCode) === primaryLanguage(lang);
}

function measure(
  { expressions, elsewhere }: CollectionView,
  now: number,
  lang: string | undefined,
): Workload {
  // Times are compared as ISO text, which saves parsing thousands of them for each card shown.
  const nowText = new Date(now).toISOString();
  const items: Expression[] = [];
  const later = new Map<string, number>();
  const dueLanguages = new Set<string>();
  let dueCount = 0;

  const count = (langCode: string, dueAt: string, cards: number): boolean => {
    const isDue = dueAt <= nowText;
    if (isDue) dueLanguages.add(langCode);
    if (!isInLanguage({ langCode }, lang)) return false;
    if (isDue) dueCount += cards;
    else later.set(dueAt, (later.get(dueAt) ?? 0) + cards);
    return isDue;
  };
  for (const expression of expressions) {
    const { intervalDays, dueAt } = expression.card;
    if (count(expression.langCode, intervalDays === 0 ? nowText : dueAt, 1)) items.push(expression);
  }
  for (const { language, dueTime, cards } of elsewhere)
    count(language, new Date(dueTime).toISOString(), cards);

  const forecast = Array.from({ length: FORECAST_DAYS }, (_, day) => (day === 0 ? dueCount : 0));
  let total = dueCount;
  for (const [dueAt, cards] of later) {
    total += cards;
    const day = differenceInCalendarDays(dueAt, now);
    if (day < FORECAST_DAYS) forecast[day] = (forecast[day] ?? 0) + cards;
  }
  return {
    items: items.sort(inRoundOrder),
    dueCount,
    total,
    nextDueAt: [...later.keys()].sort()[0] ?? null,
    forecast,
    dueLanguages: [...new Set([...dueLanguages].map(primaryLanguage))].sort(),
  };
}

const measured = new WeakMap<CollectionView, Map<string, Workload>>();

/** Worked out once a minute for each view, however many screens ask. */
export function workloadOf(view: CollectionView, now: number, lang?: string): Workload {
  const known = measured.get(view) ?? new Map<string, Workload>();
  const key = `${Math.floor(now / MINUTE_MS)} ${lang}`;
  const workload = known.get(key) ?? measure(view, now, lang);
  measured.set(view, known.set(key, workload));
  return workload;
}

export function describeNextDue(nextDueAt: string | null): string {
  if (nextDueAt === null) return i18n.t('expressions.review.nothingScheduled');
  return i18n.t('expressions.review.nextDue', { day: formatDay(nextDueAt), time: formatTime(nextDueAt) });
}
