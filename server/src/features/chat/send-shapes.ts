import { sql, type SQL } from 'drizzle-orm';
import { plainArray, slot } from '../../platform/db/statement';
import { tallied } from '../practice/record';

export interface SendRow {
  id: string;
  senderId: string;
  conversationId: string;
  clientId: string;
  text: string;
  searchText: string;
  /** The local day on which it counts as practice. */
  day: string | null;
}

/** How rows pass between the steps of the send statement. Either shape gives the same results. */
export interface Shape {
  /** The values of its slots. */
  valuesOf(rows: SendRow[]): object | undefined;
  /** The sends, as `given`. */
  given: SQL;
  /** From `wanted`: each sender by rising id, and how many they are `sending`. */
  senders: SQL;
  /** From `allowance` and `taken`: the sends that each sender has `room` for. */
  admitted(room: SQL): SQL;
  /** From `admitted`: each conversation, locked by rising id, with the `count` and the `senders` of its new messages. */
  chats: SQL;
  /** From `admitted` and `moved`: each send, with its conversation's old `seq` and `rev`, and as which `nth` it joins it. */
  numbered: SQL;
  /** The `stored` messages as a count for each sender and day. */
  actions: SQL;
  /** Follows `from`: each `send` in order, with its row of `stored`. */
  outcomes: SQL;
}

// Every node locks senders, then conversations, then practice days, each by rising id, so batches cannot deadlock.
// The full joins change no result. They keep the planner from comparing every pair of rows.
export const BATCH: Shape = {
  valuesOf: (rows) => ({
    ids: plainArray(rows.map(({ id }) => id)),
    senderIds: plainArray(rows.map(({ senderId }) => senderId)),
    conversationIds: plainArray(rows.map(({ conversationId }) => conversationId)),
    clientIds: rows.map(({ clientId }) => clientId),
    texts: rows.map(({ text }) => text),
    searchTexts: rows.map(({ searchText }) => searchText),
    days: plainArray(rows.map(({ day }) => day ?? 'null')),
  }),
  given: sql`unnest(
      ${slot('ids', 'uuid[]')}, ${slot('senderIds', 'uuid[]')}, ${slot('conversationIds', 'uuid[]')},
      ${slot('clientIds', 'text[]')}, ${slot('texts', 'text[]')}, ${slot('searchTexts', 'text[]')}, ${slot('days', 'text[]')}
    ) with ordinality as given (id, sender_id, conversation_id, client_id, text, search_text, day, place)`,
  senders: sql`select sender_id, array_agg(place order by place) as places, count(*)::int as sending
    from wanted group by 1 order by 1`,
  admitted: (room) => sql`select * from send where place = any(array(
      select unnest(places[:least(sending, ${room})]) from allowance where sender_id = any(array(select user_id from taken))
    ))`,
  chats: sql`with locked as materialized (
      select added.* from (
        select conversation_id, array_agg(sender_id) as senders, count(*)::int from admitted group by 1 order by 1
      ) added, lateral (select from conversations where id = conversation_id for no key update) conversation
    ) select * from locked`,
  numbered: sql`select *, row_number() over (partition by conversation_id order by place) as nth
    from admitted full join moved using (conversation_id)`,
  actions: tallied(sql`(select sender_id, day from admitted where exists (select from stored))`),
  outcomes: sql`send full join stored using (id) order by place`,
};

const only = sql`(select
    ${slot('id', 'uuid')}, ${slot('senderId', 'uuid')}, ${slot('conversationId', 'uuid')},
    ${slot('clientId', 'text')}, ${slot('text', 'text')}, ${slot('searchText', 'text')}, ${slot('day', 'text')}
  ) as given (id, sender_id, conversation_id, client_id, text, search_text, day)`;

/** On a quiet server sends come one at a time, and starting a batch's sorts and joins would be a third of their cost. */
export const LONE: Shape = {
  valuesOf: ([row]) => row,
  given: only,
  senders: sql`select sender_id, 1 as sending from wanted`,
  admitted: () => sql`select given.* from ${only}, taken`,
  chats: sql`select conversation_id, array[sender_id] as senders, 1 as count from admitted`,
  numbered: sql`select given.*, seq, rev, 1 as nth from ${only}, moved`,
  actions: sql`select sender_id, day, 1 from ${only}, stored`,
  outcomes: sql`send left join stored on true`,
};
