import { randomUUID } from 'node:crypto';

export function expressionInput(fields = {}) {
  return { text: randomUUID(), meaning: 'a meaning', langCode: 'es', source: 'manual', ...fields };
}

/** Saves an expression that duplicates no other unless `fields` make it, and gives it back. */
export async function saveExpression(user, fields = {}) {
  const { status, body } = await user.post('/expressions', expressionInput(fields));
  if (status >= 300) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}

export function gradeCard(user, { card }, grade = 'good', fields = {}) {
  return user.post(`/cards/${card.id}/reviews`, { clientId: randomUUID(), grade, ...fields });
}
