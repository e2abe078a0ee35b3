import {
  duplicateKey,
  newCard,
  reviewCard,
  type Expression,
  type ExpressionFields,
  type Recall,
  type Tally,
} from '@sle/core';
import { utcOffsetAt } from '../dates';
import { subjectOf, type Change } from './changes';
import type { Held } from './held';

/** The user's expressions as this device shows them: what it holds, with its unsent changes on top. */
export interface CollectionView {
  expressions: readonly Expression[];
  /** By its id or by the `clientId` that saved it. */
  find(id: string): Expression | undefined;
  /** The ids of those whose deletion is unsent. */
  deleted: ReadonlySet<string>;
  elsewhere: readonly Tally[];
  recall: Recall;
  synced: boolean;
}

export function findDuplicate(
  expressions: readonly Expression[],
  fields: ExpressionFields,
): Expression | undefined {
  const key = duplicateKey(fields);
  return expressions.find((other) => other.langCode === fields.langCode && duplicateKey(other) === key);
}

function withFields(
  expression: Omit<Expression, keyof ExpressionFields>,
  fields: ExpressionFields,
): Expression {
  const { text, meaning, langCode, example, reading } = fields;
  return { ...expression, text, meaning, langCode, example: example || null, reading: reading || null };
}

/** Each step gives the same result on an expression that already has it, as after a lost answer. */
function step(userId: string, before: Expression | undefined, change: Change): Expression | undefined {
  switch (change.kind) {
    case 'saveExpression': {
      const { id, order, payload } = change;
      const card = newCard(id, new Date(change.queuedAt));
      const correction = payload.correction
        ? { original: payload.correction.original, note: payload.correction.note || null }
        : null;
      const saved = {
        id,
        userId,
        source: payload.source,
        createdAt: card.dueAt,
        position: order,
        correction,
        card,
      };
      return before ?? withFields(saved, payload);
    }
    case 'editExpression': {
      const expression = before ?? change.payload.expression;
      return withFields(expression, { ...expression, ...change.payload.changes });
    }
    case 'deleteExpression':
      return undefined;
    case 'restoreExpression':
      return before ?? change.payload.expression;
    case 'grade': {
      const review = {
        ...change.payload,
        reviewedAt: new Date(change.payload.reviewedAt),
        zone: utcOffsetAt,
      };
      return before && { ...before, card: reviewCard(before.card, review) };
    }
    case 'undoGrade':
      return before && { ...before, card: { ...change.payload.card, id: before.id } };
  }
}

// Days of reviewing offline queue thousands of grades, which must not be worked out again for each card shown.
const steps = new WeakMap<Change, { before?: Expression; after?: Expression }>();

function rememberedStep(
  userId: string,
  before: Expression | undefined,
  change: Change,
): Expression | undefined {
  const known = steps.get(change);
  if (known && known.before === before) return known.after;
  const after = step(userId, before, change);
  steps.set(change, { before, after });
  return after;
}

export function recallAfter(recall: Recall, change: Change): Recall {
  if (change.kind !== 'grade' && change.kind !== 'undoGrade') return recall;
  const sign = change.kind === 'grade' ? 1 : -1;
  const remembered = recall.remembered + (change.payload.grade === 'again' ? 0 : sign);
  return { graded: recall.graded + sign, remembered };
}

export function viewOf(userId: string, held: Held, changes: readonly Change[]): CollectionView {
  const byId = new Map<string, Expression>();
  for (const [id, { expression }] of held.rows) byId.set(id, expression);
  const aliases = { ...held.aliases };
  const resolve = (id: string): string => aliases[id] ?? id;

  // The server may have the first change already, under an id that its lost answer did not bring.
  const [first] = changes;
  const twin = first?.kind === 'saveExpression' && findDuplicate([...byId.values()], first.payload);
  if (twin) aliases[first.id] = twin.id;

  const deleted = new Set<string>();
  for (const change of changes) {
    const id = resolve(subjectOf(change));
    const after = rememberedStep(userId, byId.get(id), change);
    if (after) {
      byId.set(id, after);
      deleted.delete(id);
    } else if (change.kind === 'deleteExpression') {
      byId.delete(id);
      deleted.add(id);
    }
  }
  return {
    expressions: [...byId.values()],
    find: (id) => byId.get(resolve(id)),
    deleted,
    elsewhere: held.elsewhere,
    recall: changes.reduce(recallAfter, held.recall),
    synced: held.synced,
  };
}
