import { routes, type Correction } from '@sle/core';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import type { Lanes } from '../../platform/lanes';
import { correctEntry } from '../writing/correct';
import { positionSchema, receivedInWriting } from '../writing/views';
import { correctMessage } from './correct';
import { receivedInChats } from './received';

const correctors = { message: correctMessage, writing: correctEntry };

const newestFirst = (a: Correction, b: Correction): number =>
  a.createdAt + a.id < b.createdAt + b.id ? 1 : -1;

/** Serves the routes for corrections, whatever their target. `writes` has a lane for each user. */
export function serveCorrections(context: Context, writes: Lanes): void {
  const { router, db } = context;

  router.serve(routes.chat.correct, ({ caller, body }) =>
    writes.run(caller.userId, () => correctors[body.targetType](context, caller, body)),
  );

  router.serve(routes.chat.receivedCorrections, async ({ caller, query: { cursor, limit } }) => {
    const after = decodeCursor(positionSchema, cursor);
    const received = [
      ...(await receivedInChats(db, caller.userId, after, limit + 1)),
      ...(await receivedInWriting(db, caller.userId, after, limit + 1)),
    ];
    return pageFrom(received.sort(newestFirst), limit, ({ createdAt, id }) => [createdAt, id]);
  });
}
