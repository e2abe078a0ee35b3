import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { slot, statement } from '../../platform/db/statement';
import { withinReach } from '../people/reach';
import { countingActions } from '../practice/record';
import type { Limit } from './limits';
import { BATCH, LONE, type SendRow, type Shape } from './send-shapes';

const now = slot('now', 'timestamptz');
const allowed = slot('allowed', 'bigint');

/** Follows `from`: the sender's messages that count towards the limit. */
const inWindow = sql`messages earlier
  where earlier.sender_id = send.sender_id and earlier.created_at > ${slot('windowStart', 'timestamptz')}`;

// Asking for this order keeps the planner from the sender's other index, which in an empty table looks as good.
const firstWithClientId = sql`(select id from messages
  where sender_id = given.sender_id and client_id between given.client_id and given.client_id order by client_id limit 1)`;

// Each `limit 1` below changes no result. It keeps the planner from comparing every pair of rows.

/** `send` is each send with what the rules need to know, and `wanted` those that are new and may be delivered. */
const checking = ({ given }: Shape): SQL => sql`send as materialized (
    select given.*, partner_id,
      ${firstWithClientId} as repeats,
      ${withinReach(sql`given.sender_id`, sql`partner_id`, sql.placeholder('now'))} as reachable
    from ${given} left join lateral (
      select partner_id from conversation_members where user_id = sender_id and conversation_id = given.conversation_id limit 1
    ) member on true
  ), wanted as (
    select * from send where reachable and repeats is null
  )`;

/**
 * `admitted` is as many of each sender's sends as the limit has room for. All that was read above is
 * out of date if another batch has taken the sender's turn since, and then none of theirs is admitted.
 * `taken` locks the senders in the order in which the shape gives them.
 */
const admitting = ({ senders, admitted }: Shape): SQL => sql`allowance as materialized (
    select send.*, coalesce(turn, 0) as turn,
      case when recent + sending <= ${allowed} then recent else (select count(*) from ${inWindow}) end as recent
    from (${senders}) send
    left join lateral (select recent, turn from message_senders where user_id = sender_id limit 1) sender on true
  ), taken as (
    insert into message_senders (user_id, recent, turn)
    select sender_id, recent + sending, turn + 1 from allowance where recent < ${allowed}
    on conflict (user_id) do update set recent = excluded.recent, turn = excluded.turn
    where message_senders.turn = excluded.turn - 1
    returning user_id
  ), admitted as (${admitted(sql`${allowed} - recent`)})`;

/** `stored` is the new messages, numbered under their conversation's lock and counted as unread. */
const storing = ({ chats, numbered }: Shape): SQL => sql`moved as (
    update conversations set last_seq = last_seq + count, rev = rev + count, active_at = ${now},
      opener_unread = opener_unread + cardinality(array_remove(senders, opener_id)),
      invitee_unread = invitee_unread + cardinality(array_positions(senders, opener_id))
    from (${chats}) chat where id = conversation_id
    returning conversation_id, last_seq - count as seq, rev - count as rev
  ), stored as (
    insert into messages (id, conversation_id, sender_id, client_id, text, search_text, created_at, seq, rev)
    select id, conversation_id, sender_id, client_id, text, search_text, ${now}, seq + nth, rev + nth from (${numbered}) numbered
    returning id, seq, rev
  )`;

export interface SendResult {
  /** The stored message that already has this `clientId`. */
  repeats: string | null;
  /** Null unless the sender is a member of the conversation. */
  recipientId: string | null;
  reachable: boolean;
  muted: boolean;
  /** Null unless the message was stored. */
  seq: number | null;
  rev: number;
  /** Where the limit had no room left, when the oldest message that fills it was stored. */
  oldestMs: number | null;
  /** For a day whose goal was not met before, whether it is now. */
  reached: boolean | null;
}

// One JSON value costs the driver less than a row of columns for each send.
const sending = (shape: Shape): SQL => sql`
  with ${checking(shape)}, ${admitting(shape)}, ${storing(shape)}, ${countingActions(shape.actions)}
  select json_agg(result) as results from (
    select repeats, partner_id as "recipientId", reachable, seq, rev,
      (select muted from conversation_members where user_id = send.partner_id and conversation_id = send.conversation_id),
      (select reached from unmet where user_id = send.sender_id and local_date = send.day),
      case when seq is null then (
        select (extract(epoch from created_at) * 1000)::float8 from ${inWindow}
        order by created_at desc offset ${allowed} - 1 limit 1
      ) end as "oldestMs"
    from ${shape.outcomes}
  ) result`;

const sendLone = statement<{ results: SendResult[] }>('send one', sending(LONE));
const sendBatch = statement<{ results: SendResult[] }>('send many', sending(BATCH));

/** Applies every rule to the sends and stores those that pass. Gives a result for each, in order. */
export async function applySends(
  db: Database,
  rows: SendRow[],
  limit: Limit,
  time: Date,
): Promise<SendResult[]> {
  const [send, shape] = rows.length === 1 ? [sendLone, LONE] : [sendBatch, BATCH];
  const [row] = await send(db, {
    now: time.toISOString(),
    windowStart: new Date(time.getTime() - limit.windowMs).toISOString(),
    allowed: limit.allowed,
    // Last, since V8 gives an object that starts with a spread new hidden classes each time, which are slow to collect.
    ...shape.valuesOf(rows),
  });
  return row?.results ?? [];
}
