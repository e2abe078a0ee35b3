import type { Session } from '../session';

export const expressionKeys = {
  lists: ['expressions', 'list'],
  one: ['expressions', 'one'],
  /** Fetching it brings the expressions on the device up to date. */
  due: ['expressions', 'sync'],
  practice: ['practice'],
} as const;

/** Reloads everything that a saved, deleted or graded expression shows in. */
export function refreshExpressions({ queries }: Session): void {
  for (const queryKey of [expressionKeys.lists, expressionKeys.due, expressionKeys.practice])
    void queries.invalidateQueries({ queryKey });
}
