import { sql } from 'drizzle-orm';
import { slot, statement } from '../../platform/db/statement';
import { withinReach } from '../people/reach';
import { countingActions } from '../practice/record';

// Every node locks senders, then conversations, then practice days, each by rising id, so batches cannot deadlock.
// The full joins and each `limit 1` change no result. They keep the planner from comparing every pair of rows.

const now = slot('now', 'timestamptz');
const allowed = slot('allowed', 'bigint');

/** Follows `from`: the sender's messages that count towards the limit. */
const inWindow = sql`messages earlier
  where earlier.sender_id = send.sender_id and earlier.created_at > ${slot('windowStart', 'timestamptz')}`;

// Asking for this order keeps the planner from the sender's other index, which in an empty table looks as good.
const firstWithClientId = sql`(select id from messages
  where sender_id = given.sender_id and client_id between given.client_id and given.client_id order by client_id limit 1)`;

/** `send` is each send with what the rules need to know, and `wanted` those that are new and may be delivered. */
const checking = sql`send as materialized (
    select given.*, partner_id,
      ${firstWithClientId} as repeats,
      ${withinReach(sql`given.sender_id`, sql`partner_id`, sql.placeholder('now'))} as reachable
    from unnest(
      ${slot('ids', 'uuid[]')}, ${slot('senderIds', 'uuid[]')}, ${slot('conversationIds', 'uuid[]')},
      ${slot('clientIds', 'text[]')}, ${slot('texts', 'text[]')}, ${slot('searchTexts', 'text[]')}, ${slot('days', 'text[]')}
    ) with ordinality as given (id, sender_id, conversation_id, client_id, text, search_text, day, place)
    left join lateral (
      select partner_id from conversation_members where user_id = sender_id and conversation_id = given.conversation_id limit 1
    ) member on true
  ), wanted as (
    select sender_id, array_agg(place order by place) as places, count(*)::int as sending
    from send where reachable and repeats is null group by 1
  )`;

/**
 * `admitted` is as many of each sender's sends as the limit has room for. All that was read above is
 * out of date if another batch has taken the sender's turn since, and then none of theirs is admitted.
 */
const admitting = sql`allowance as materialized (
    select send.*, coalesce(turn, 0) as turn,
      case when recent + sending <= ${allowed} then recent else (select count(*) from ${inWindow}) end as recent
    from wanted send
    left join lateral (select recent, turn from message_senders where user_id = sender_id limit 1) sender on true
  ), taken as (
    insert into message_senders (user_id, recent, turn)
    select sender_id, recent + sending, turn + 1 from allowance where recent < ${allowed} order by 1
    on conflict (user_id) do update set recent = excluded.recent, turn = excluded.turn
    where message_senders.turn = excluded.turn - 1
    returning user_id
  ), admitted as (
    select * from send where place = any(array(
      select unnest(places[:least(sending, ${allowed} - recent)]) from allowance
      where sender_id = any(array(select user_id from taken))
    ))
  )`;

/** `stored` is the new messages, numbered under their conversation's lock and counted as unread. */
const storing = sql`locked as materialized (
    select added.* from (
      select conversation_id, array_agg(sender_id) as senders, count(*)::int from admitted group by 1 order by 1
    ) added, lateral (select from conversations where id = conversation_id for no key update) conversation
  ), moved as (
    update conversations set last_seq = last_seq + count, rev = rev + count, active_at = ${now},
      opener_unread = opener_unread + cardinality(array_remove(senders, opener_id)),
      invitee_unread = invitee_unread + cardinality(array_positions(senders, opener_id))
    from locked where id = conversation_id
    returning conversation_id, last_seq - count as seq, rev - count as rev
  ), stored as (
    insert into messages (id, conversation_id, sender_id, client_id, text, search_text, created_at, seq, rev)
    select id, conversation_id, sender_id, client_id, text, search_text, ${now},
      seq + row_number() over arrival, rev + row_number() over arrival
    from admitted full join moved using (conversation_id)
    window arrival as (partition by conversation_id order by place)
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

/** Applies every rule to a batch of sends and stores those that pass. Gives a result for each, in order. */
export const applySends = statement<SendResult>(
  'apply sends',
  sql`with ${checking}, ${admitting}, ${storing},
      ${countingActions(sql`(select sender_id, day from admitted where day is not null and exists (select from stored))`)}
    select repeats, partner_id as "recipientId", reachable, seq, rev,
      (select muted from conversation_members where user_id = send.partner_id and conversation_id = send.conversation_id),
      (select reached from unmet where user_id = send.sender_id and local_date = send.day),
      case when seq is null then (
        select (extract(epoch from created_at) * 1000)::float8 from ${inWindow}
        order by created_at desc offset ${allowed} - 1 limit 1
      ) end as "oldestMs"
    from send full join stored using (id) order by place`,
);
