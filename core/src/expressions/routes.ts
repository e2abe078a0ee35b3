import { z } from 'zod';
import type { Route } from '../api/contract';
import { clientIdField, pageOf, pageQuery, textField } from '../api/fields';
import { languageField } from '../catalog/languages';
import {
  cardSchema,
  expressionChangesSchema,
  expressionInputSchema,
  expressionLimits,
  expressionSchema,
  reviewInputSchema,
} from './expression';

// Taking the clientId too lets a device queue edits and grades before it has learned the id.
const expressionParams = z.object({
  id: clientIdField.describe('The id, or the clientId that the expression was saved with'),
});

const dueQuery = pageQuery.extend({ lang: languageField.optional() });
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
  },
  due: {
    method: 'GET',
    path: '/cards/due',
    summary: 'The expressions to review now: learned ones first, then new ones',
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
} satisfies Record<string, Route>;
