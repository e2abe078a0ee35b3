import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export const submitEntry = (user, fields = {}) =>
  user.post('/writing', {
    langCode: 'es',
    promptId: 'es.morning',
    text: 'Yo tomar un café cada mañana.',
    visibility: 'partners',
    ...fields,
  });

export const correctEntry = (user, targetId, fields = {}) =>
  user.post('/corrections', {
    clientId: randomUUID(),
    targetType: 'writing',
    targetId,
    corrected: 'Yo tomo un café cada mañana.',
    ...fields,
  });

/** The step of `use-everything.ts`. The two must have chatted. */
export async function writingStep({ user, partner, mark }) {
  const word = mark();
  const mine = await submitEntry(user, { text: `Cada mañana yo tomar ${word}` });
  const theirs = await submitEntry(partner);
  const received = await correctEntry(partner, mine.body.id, { corrected: `Cada mañana tomo ${word}` });
  const given = await correctEntry(user, theirs.body.id, { corrected: mark(), note: mark() });
  expect([received.status, given.status]).toEqual([200, 200]);
}
