import { z } from 'zod';
import type { ClientEvent } from '../api/contract';
import { isTemporary } from '../api/errors';
import { messageInputSchema, messageSchema, type Correction, type Message } from './schemas';

export const chatEvents = {
  send: {
    name: 'message:send',
    payload: messageInputSchema,
    ack: z.object({ id: z.string(), state: z.literal('sent'), seq: z.int(), message: messageSchema }),
    refusal: ({ code }) => ({ state: isTemporary(code) ? 'pending' : 'failed' }),
  },
} satisfies Record<string, ClientEvent>;

export interface ChatServerEvents {
  'message:new': Message;
  'correction:new': Correction;
  /** It was opened, your read mark moved, or a block came or went. */
  'conversation:changed': { conversationId: string };
}
