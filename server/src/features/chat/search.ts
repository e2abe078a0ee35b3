import { foldForSearch, type Message, type Page } from '@sle/core';
import { and, desc, eq, gte, isNull, lt, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { decodeCursor, pageFrom } from '../../platform/cursor';
import { arrayOf, type Database } from '../../platform/db';
import { positionSchema, type Paging } from './history';
import { requireMember } from './membership';
import { messages } from './tables';
import { messageColumns, showMessages, type MessageRow } from './views';
import { lockConversation } from './writing';

// A long conversation is worked through in pieces, so that other queries get their turn.
const FOLDED_AT_ONCE = 500;
const SEARCHED_AT_ONCE = 10_000;

/** SQL cannot fold text as `core` does, so messages that were stored without `searchText` get it here. */
async function foldMissing(db: Database, conversationId: string): Promise<void> {
  const unfolded = and(eq(messages.conversationId, conversationId), isNull(messages.searchText));
  for (;;) {
    const rows = await db
      .select({ id: messages.id, text: messages.text })
      .from(messages)
      .where(unfolded)
      .limit(FOLDED_AT_ONCE);
    if (rows.length === 0) return;
    const ids = rows.map(({ id }) => id);
    const texts = rows.map(({ text }) => foldForSearch(text));
    await db.transaction(async (tx) => {
      await lockConversation(tx, conversationId);
      // An erasure since the read has set `search_text`, and must not be undone.
      await tx.execute(sql`
        update messages set search_text = coalesce(search_text, folded.text)
        from unnest(${arrayOf('uuid', ids)}, ${arrayOf('text', texts)}) as folded (id, text)
        where messages.id = folded.id`);
    });
  }
}

export async function searchMessages(
  { db }: Context,
  userId: string,
  conversationId: string,
  { q, cursor, limit }: Paging & { q: string },
): Promise<Page<Message>> {
  const start = decodeCursor(positionSchema, cursor) ?? Infinity;
  const { lastSeq } = await requireMember(db, userId, conversationId);
  const wanted = foldForSearch(q);
  if (!wanted) return { items: [], nextCursor: null };
  await foldMissing(db, conversationId);

  const found: MessageRow[] = [];
  for (let end = Math.min(start, lastSeq + 1); end > 1 && found.length <= limit; end -= SEARCHED_AT_ONCE) {
    const piece = and(
      eq(messages.conversationId, conversationId),
      gte(messages.seq, end - SEARCHED_AT_ONCE),
      lt(messages.seq, end),
    );
    const rows = await db
      .select(messageColumns)
      .from(messages)
      .where(and(piece, sql`strpos(${messages.searchText}, ${wanted}) > 0`, eq(messages.state, 'sent')))
      .orderBy(desc(messages.seq))
      .limit(limit + 1 - found.length);
    found.push(...rows);
  }
  return pageFrom(await showMessages(db, found), limit, ({ seq }) => seq);
}
