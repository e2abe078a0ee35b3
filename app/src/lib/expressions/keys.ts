import type { Session } from '../session';

export const expressionKeys = {
  lists: ['expressions', 'list'],
  one: ['expressions', 'one'],
  due: ['expressions', 'due'],
  practice: ['practice'],
} as const;

/** Reloads everything that a saved, deleted or graded expression shows in. */
export function refreshExpressions({ queries }: Session): void {
  for (const queryKey of [expressionKeys.lists, expressionKeys.due, expressionKeys.practice])
    void queries.invalidateQueries({ queryKey });
}
