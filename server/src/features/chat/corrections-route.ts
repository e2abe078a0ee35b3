import { idField, routes, timeField } from '@sle/core';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import { notFound } from '../../platform/failures';
import { correctMessage } from './correct';
import type { Lanes } from './lanes';
import { receivedInChats } from './received';

/** Serves the routes for corrections, whatever their target. `writes` has a lane for each user. */
export function serveCorrections(context: Context, writes: Lanes): void {
  const { router, db } = context;

  router.serve(routes.chat.correct, ({ caller, body }) => {
    if (body.targetType !== 'message') throw notFound('writing entry');
    return writes.run(caller.userId, () => correctMessage(context, caller, body));
  });

  router.serve(routes.chat.receivedCorrections, async ({ caller, query: { cursor, limit } }) => {
    const after = decodeCursor(z.tuple([timeField, idField]), cursor);
    const received = await receivedInChats(db, caller.userId, after, limit + 1);
    return pageFrom(received, limit, ({ createdAt, id }) => [createdAt, id]);
  });
}
