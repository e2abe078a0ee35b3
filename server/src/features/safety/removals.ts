import type { Context } from '../../platform/context';
import { everyoneChattingWith } from '../chat/partners';

/** Makes the user's devices, and those of everyone who has a chat with them, drop what they hold of the user. */
export async function announceRemoval({ db, sockets }: Context, userId: string): Promise<void> {
  sockets.send([userId, ...(await everyoneChattingWith(db, userId))], 'content:removed', {});
}
