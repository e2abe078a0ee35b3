import { z } from 'zod';
import type { ClientEvent } from '../api/contract';
import { isTemporary } from '../api/errors';
import { idField } from '../api/fields';
import { messageInputSchema, messageSchema, type Correction, type Message } from './schemas';

export const chatEvents = {
  send: {
    name: 'message:send',
    payload: messageInputSchema,
    ack: z.object({ id: z.string(), state: z.literal('sent'), seq: z.int(), message: messageSchema }),
    refusal: ({ code }) => ({ state: isTemporary(code) ? 'pending' : 'failed' }),
  },
  typing: {
    name: 'chat:typing',
    payload: z.object({ conversationId: idField, typing: z.boolean() }),
  },
} satisfies Record<string, ClientEvent>;

export interface ChatServerEvents {
  'message:new': Message;
  'correction:new': Correction;
  /** It was corrected or hidden, or lost a correction. The copy with the highest `rev` is the whole truth. */
  'message:changed': Message;
  /** It was opened or muted, your read mark moved, a block came or went, or the partner was erased. */
  'conversation:changed': { conversationId: string };
  /** The partner's read mark moved. */
  'conversation:seen': { conversationId: string; seenSeq: number };
  'chat:typing': { conversationId: string; typing: boolean };
  /** The chats list's `stamp` as the database has it. A device that caught up at another stamp does so again. */
  'chat:heartbeat': { stamp: string };
}
