import { DAY_MS } from '../practice/days';

const MESSAGE_CHARACTERS = 2000;

export const chatLimits = {
  /** Lengths, in characters. */
  message: MESSAGE_CHARACTERS,
  corrected: MESSAGE_CHARACTERS + 500,
  note: 500,
  /** The default; an operator can set another. */
  messagesPerMinute: 30,
  correctionsPerMinute: 30,
  newConversationsPerDay: 20,
  /** How long a queued message is retried before it fails. */
  pendingMs: DAY_MS,
} as const;
