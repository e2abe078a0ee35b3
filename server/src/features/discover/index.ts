import { routes } from '@sle/core';
import type { Context } from '../../platform/context';
import { listMatches } from './matches';

export function startDiscover(context: Context): void {
  context.router.serve(routes.discover.matches, ({ caller, query }) =>
    listMatches(context, caller.userId, query),
  );
}
