import { z } from 'zod';
import { primaryLanguage } from '../catalog/languages';
import type { Expression } from './expression';

export const holdingLimits = {
  /** Of learned cards and again of new ones, so the next 1,000 due are among them on any day. */
  cards: 1000,
  /** Two rounds, for a language that a backlog in another would crowd out. */
  perLanguage: 40,
  newest: 200,
  lookUp: 200,
  recallDays: 30,
  recallGrades: 1000,
} as const;

const tallySchema = z.object({
  language: z.string().describe('A primary subtag'),
  dueTime: z.number().describe('Milliseconds since 1970, or 0 for cards that were never graded'),
  cards: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;

const recallSchema = z
  .object({ graded: z.int(), remembered: z.int().describe('Those other than Again') })
  .describe('The grades of the last 30 days, at most the newest 1,000');
export type Recall = z.infer<typeof recallSchema>;

export const holdingSchema = z.object({
  revision: z.int(),
  recall: recallSchema,
  contents: z
    .object({
      ids: z.array(z.string()).describe('Most needed first'),
      revisions: z.array(z.int()).describe('One for each id, which changes when its expression or card does'),
      tallies: z.array(tallySchema),
    })
    .nullable()
    .describe('Null if nothing has changed since the known revision'),
});
export type Holding = z.infer<typeof holdingSchema>;

/** The tally that one card counts in. */
export function tallyOf({ langCode, card }: Pick<Expression, 'langCode' | 'card'>, cards = 1): Tally {
  const dueTime = card.intervalDays === 0 ? 0 : Date.parse(card.dueAt);
  return { language: primaryLanguage(langCode), dueTime, cards };
}

/** Adds up the tallies of the same language and time, leaving out those that come to nothing. */
export function mergeTallies(tallies: readonly Tally[]): Tally[] {
  const merged = new Map<string, Tally>();
  for (const tally of tallies) {
    const key = `${tally.language} ${tally.dueTime}`;
    merged.set(key, { ...tally, cards: tally.cards + (merged.get(key)?.cards ?? 0) });
  }
  return [...merged.values()].filter(({ cards }) => cards !== 0);
}

/** Learned cards come first, longest overdue first; then new ones as saved, the imported ones last. */
export function inRoundOrder(a: Expression, b: Expression): number {
  const group = ({ card, source }: Expression): number =>
    card.intervalDays > 0 ? 0 : source === 'import' ? 2 : 1;
  if (group(a) !== group(b)) return group(a) - group(b);
  if (group(a) > 0 || a.card.dueAt === b.card.dueAt) return a.position - b.position;
  return a.card.dueAt < b.card.dueAt ? -1 : 1;
}
