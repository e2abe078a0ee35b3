import { createHash, randomUUID } from 'node:crypto';
import {
  duplicateKey,
  foldForSearch,
  newCard,
  Refusal,
  type Expression,
  type ExpressionChanges,
  type ExpressionFields,
  type ExpressionInput,
} from '@sle/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db';
import {
  cardColumns,
  changeExpressions,
  ownedBy,
  requireExpression,
  toExpression,
  type ExpressionRow,
} from './rows';
import { expressions, expressionSaves } from './tables';

type ContentColumns = Pick<ExpressionRow, keyof ExpressionFields | 'fingerprint' | 'searchText'>;

function contentColumns(fields: ExpressionFields): ContentColumns {
  const { text, meaning, example, reading, langCode } = fields;
  return {
    text,
    meaning,
    example: example || null,
    reading: reading || null,
    langCode,
    fingerprint: createHash('sha256').update(duplicateKey(fields)).digest('base64url'),
    // Folded text holds no line break, so a search cannot match across two fields.
    searchText: [text, reading, meaning, example].map((field) => foldForSearch(field ?? '')).join('\n'),
  };
}

async function findDuplicate(
  tx: Database,
  userId: string,
  { fingerprint }: ContentColumns,
): Promise<ExpressionRow | undefined> {
  const [row] = await tx
    .select()
    .from(expressions)
    .where(and(ownedBy(userId), eq(expressions.fingerprint, fingerprint)));
  return row;
}

async function findOrInsert(
  tx: Database,
  userId: string,
  input: ExpressionInput,
  now: Date,
): Promise<string> {
  const content = contentColumns(input);
  const duplicate = await findDuplicate(tx, userId, content);
  if (duplicate) return duplicate.id;
  const id = randomUUID();
  await tx.insert(expressions).values({
    id,
    userId,
    source: input.source,
    createdAt: now,
    ...content,
    ...cardColumns(newCard(id, now)),
  });
  return id;
}

async function saveOnce(tx: Database, userId: string, input: ExpressionInput, now: Date): Promise<string> {
  const { clientId } = input;
  if (clientId === undefined) return findOrInsert(tx, userId, input, now);
  const [earlier] = await tx
    .select()
    .from(expressionSaves)
    .where(and(eq(expressionSaves.userId, userId), eq(expressionSaves.clientId, clientId)));
  if (earlier) return earlier.expressionId;
  const expressionId = await findOrInsert(tx, userId, input, now);
  await tx.insert(expressionSaves).values({ userId, clientId, expressionId });
  return expressionId;
}

/** A retry gives the expression as it is now, or `not_found` if it has since been deleted. */
export function saveExpression(
  context: Context,
  userId: string,
  input: ExpressionInput,
): Promise<Expression> {
  return changeExpressions(context, userId, async (tx) => {
    const id = await saveOnce(tx, userId, input, context.clock.now());
    return toExpression(await requireExpression(tx, userId, id));
  });
}

export function updateExpression(
  context: Context,
  userId: string,
  id: string,
  changes: ExpressionChanges,
): Promise<Expression> {
  return changeExpressions(context, userId, async (tx) => {
    const stored = await requireExpression(tx, userId, id);
    const content = contentColumns({ ...stored, ...changes });
    const duplicate = await findDuplicate(tx, userId, content);
    if (duplicate && duplicate.id !== stored.id) {
      throw new Refusal('conflict', 'You have already saved this expression', { reason: 'duplicate' });
    }
    await tx.update(expressions).set(content).where(eq(expressions.id, stored.id));
    return toExpression({ ...stored, ...content });
  });
}

export function removeExpression(context: Context, userId: string, id: string): Promise<void> {
  return changeExpressions(context, userId, async (tx) => {
    const stored = await requireExpression(tx, userId, id);
    await tx.delete(expressions).where(eq(expressions.id, stored.id));
  });
}
