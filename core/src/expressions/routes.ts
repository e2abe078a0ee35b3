import { z } from 'zod';
import type { Route } from '../api/contract';
import { clientIdField, idField, pageOf, pageQuery, textField } from '../api/fields';
import { languageFilterField } from '../catalog/fields';
import {
  cardSchema,
  expressionChangesSchema,
  expressionInputSchema,
  expressionLimits,
  expressionSchema,
  reviewInputSchema,
} from './expression';
import { holdingLimits, holdingSchema } from './holding';

// Taking the clientId too lets a device queue edits and grades before it has learned the id.
const expressionParams = z.object({
  id: clientIdField.describe('The id, or the clientId that the expression was saved with'),
});

const dueQuery = pageQuery.extend({ lang: languageFilterField });
export type DueQuery = z.infer<typeof dueQuery>;

const expressionQuery = dueQuery.extend({ q: textField(0, expressionLimits.text).optional() });
export type ExpressionQuery = z.infer<typeof expressionQuery>;

const dueCardsSchema = pageOf(expressionSchema).extend({
  dueCount: z.int(),
  nextDueAt: z.string().nullable().describe('When the first card that is not yet due will be'),
});
export type DueCards = z.infer<typeof dueCardsSchema>;

export const expressionRoutes = {
  create: {
    method: 'POST',
    path: '/expressions',
    summary: 'Save an expression, or get the one that it repeats',
    access: 'member',
    body: expressionInputSchema,
    response: expressionSchema,
  },
  list: {
    method: 'GET',
    path: '/expressions',
    summary: 'Your expressions, newest first',
    access: 'member',
    query: expressionQuery,
    response: pageOf(expressionSchema),
  },
  get: {
    method: 'GET',
    path: '/expressions/:id',
    summary: 'One of your expressions',
    access: 'member',
    params: expressionParams,
    response: expressionSchema,
  },
  update: {
    method: 'PATCH',
    path: '/expressions/:id',
    summary: 'Change some fields of an expression, keeping its schedule',
    access: 'member',
    params: expressionParams,
    body: expressionChangesSchema,
    response: expressionSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/expressions/:id',
    summary: 'Delete an expression and its card',
    access: 'member',
    params: expressionParams,
    query: z.object({
      clientId: clientIdField.optional().describe('Names the deletion, which can then be undone for 7 days'),
    }),
  },
  restore: {
    method: 'POST',
    path: '/expressions/:id/restore',
    summary: 'Undo a deletion, with the schedule that the card had',
    access: 'member',
    params: expressionParams,
    body: z.object({ clientId: clientIdField.describe("The deletion's") }),
    response: expressionSchema,
  },
  holding: {
    method: 'GET',
    path: '/cards/holding',
    summary: 'Which expressions a device should hold for use offline, with figures about all of them',
    access: 'member',
    response: holdingSchema,
    query: z.object({
      known: z.coerce.number<number>().int().optional().describe('The revision that the device has'),
    }),
  },
  lookUp: {
    method: 'POST',
    path: '/expressions/look-up',
    summary: 'Several of your expressions, leaving out any that are gone',
    access: 'member',
    body: z.object({
      ids: z
        .array(idField)
        .max(holdingLimits.lookUp)
        .meta({ examples: [[]] }),
    }),
    response: z.object({ items: z.array(expressionSchema) }),
  },
  due: {
    method: 'GET',
    path: '/cards/due',
    summary: 'The expressions to review now: learned ones, then new ones, then imported ones',
    access: 'member',
    query: dueQuery,
    response: dueCardsSchema,
  },
  review: {
    method: 'POST',
    path: '/cards/:id/reviews',
    summary: 'Grade a card',
    access: 'member',
    params: expressionParams,
    body: reviewInputSchema,
    response: cardSchema,
  },
  undoReview: {
    method: 'POST',
    path: '/cards/:id/undo',
    summary: 'Cancel a grade, whether or not it has arrived yet',
    access: 'member',
    params: expressionParams,
    body: z.object({ clientId: clientIdField.describe("The grade's") }),
    response: cardSchema,
  },
} satisfies Record<string, Route>;
