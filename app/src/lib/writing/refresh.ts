import type { WritingEntry } from '@sle/core';
import type { QueryClient } from '@tanstack/react-query';
import { receivedKey } from '../corrections/received';
import { expressionKeys } from '../expressions/keys';
import { writingKeys } from './keys';

/** Reloads everything that an entry or a correction of one changes, and shows `entry` at once. */
export function refreshWriting(queries: QueryClient, entry?: WritingEntry): void {
  if (entry) queries.setQueryData(writingKeys.entry(entry.id), entry);
  for (const queryKey of [writingKeys.all, expressionKeys.practice, receivedKey])
    void queries.invalidateQueries({ queryKey });
}
