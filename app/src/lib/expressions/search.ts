import { foldForSearch, searchTextOf, type Expression } from '@sle/core';
import { isInLanguage } from './due';
import type { CollectionView } from './view';

const searchTexts = new WeakMap<Expression, string>();

function contains(expression: Expression, folded: string): boolean {
  const text = searchTexts.get(expression) ?? searchTextOf(expression);
  searchTexts.set(expression, text);
  return text.includes(folded);
}

/** The pages that the server has given for the same search. */
export interface ServerMatches {
  items: readonly Expression[];
  hasMore: boolean;
}

/** The matching expressions, newest first. The server's matches fill in those that the device does not hold. */
export function searchExpressions(
  view: CollectionView,
  typed: string,
  lang: string | undefined,
  server: ServerMatches = { items: [], hasMore: false },
): Expression[] {
  const folded = foldForSearch(typed.trim());
  // Held ones older than the server's last page wait for their turn, so that the list has no gaps.
  const oldest = server.hasMore ? (server.items.at(-1)?.position ?? 0) : 0;
  const notHeld = server.items.filter(({ id }) => !view.find(id) && !view.deleted.has(id));
  return [...view.expressions, ...notHeld]
    .filter((one) => one.position >= oldest && isInLanguage(one, lang) && (!folded || contains(one, folded)))
    .sort((a, b) => b.position - a.position);
}
