import type { ClientEvent } from '../api/contract';

export const chatEvents = {} satisfies Record<string, ClientEvent>;

export type ChatServerEvents = Record<never, never>;
