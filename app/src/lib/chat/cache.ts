import { routes, type Conversation, type ResponseOf } from '@sle/core';
import type { InfiniteData } from '@tanstack/react-query';
import { perSession, type Session } from '../session';
import { applyChange, hasGap, newestPart, shownMessages, startThread } from './thread';
import type { Thread, ThreadChange } from './thread';

export type ConversationPages = InfiniteData<ResponseOf<typeof routes.chat.conversations>>;

export const chatKeys = {
  list: ['chat', 'list'],
  threads: ['chat', 'thread'],
  thread: (id: string) => ['chat', 'thread', id],
} as const;

const PAGE_SIZE = 40;
const STORED_MESSAGES = 100;

const storageKey = (id: string): string => `chat/thread/${id}`;

/** Keeps threads in step with the server, in the query cache and on the device. */
export class ChatCache {
  private readonly olderCursors = new Map<string, string | undefined>();

  constructor(private readonly session: Session) {}

  thread(id: string): Thread | undefined {
    return this.session.queries.getQueryData<Thread>(chatKeys.thread(id));
  }

  /** Shows what the device has, then fetches all that changed since. */
  async catchUp(id: string, signal?: AbortSignal): Promise<Thread> {
    const { api } = this.session;
    await this.restore(id);
    const listed = this.listed(id);
    if (listed && !this.thread(id)) this.put(startThread(listed));

    const conversation = await api(routes.chat.conversation, { params: { id }, signal });
    const held = this.thread(id);
    // A deleted partner's words must also leave the device.
    if (!held || (held.conversation.partner && !conversation.partner)) {
      this.olderCursors.delete(id);
      this.put(startThread(conversation));
    }
    let thread = this.apply(id, { conversation });

    const since = thread.syncedRev;
    let cursor: string | undefined;
    do {
      const query = { since, cursor, limit: 100 };
      const page = await api(routes.chat.changedMessages, { params: { id }, query, signal });
      thread = this.apply(id, { messages: page.items, syncedRev: page.items.at(-1)?.rev });
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    return shownMessages(thread).length < PAGE_SIZE ? this.loadOlder(id) : thread;
  }

  /** Extends the history backwards. A restored thread has no cursor, so it first walks past what it holds. */
  async loadOlder(id: string): Promise<Thread> {
    let thread = this.apply(id, {});
    const { firstSeq } = thread;
    while (thread.firstSeq > 1 && thread.firstSeq === firstSeq) {
      const query = { cursor: this.olderCursors.get(id), limit: PAGE_SIZE };
      const { items, nextCursor } = await this.session.api(routes.chat.messages, { params: { id }, query });
      this.olderCursors.set(id, nextCursor ?? undefined);
      thread = this.apply(id, { messages: items, firstSeq: nextCursor ? items.at(-1)?.seq : 1 });
    }
    return thread;
  }

  /** Takes a live event or an acknowledgement. A thread that was never opened gets it when it is. */
  async receive(id: string, change: ThreadChange): Promise<void> {
    void this.refreshList();
    await this.restore(id);
    if (!this.thread(id)) return;
    // A correction moves the revision without saying to what.
    if (hasGap(this.apply(id, change)) || change.correction) this.refreshThreads(id);
  }

  async markRead(id: string, seq: number): Promise<void> {
    await this.session.api(routes.chat.markRead, { params: { id }, body: { seq } });
    await this.refreshList();
  }

  async refreshList(): Promise<void> {
    // An answer already on its way may be older than the change.
    await this.session.queries.cancelQueries({ queryKey: chatKeys.list });
    await this.session.queries.invalidateQueries({ queryKey: chatKeys.list });
  }

  /** Catches up one thread or all of them: at once if on screen, and otherwise when next opened. */
  refreshThreads(id?: string): void {
    void this.session.queries.invalidateQueries({ queryKey: id ? chatKeys.thread(id) : chatKeys.threads });
  }

  /** The conversation as the chats list has it, which may be newer than a thread that is off screen. */
  listed(id: string): Conversation | undefined {
    const pages = this.session.queries.getQueryData<ConversationPages>(chatKeys.list)?.pages ?? [];
    return pages.flatMap(({ items }) => items).find((conversation) => conversation.id === id);
  }

  private async restore(id: string): Promise<void> {
    if (this.thread(id)) return;
    const stored = await this.session.storage.cache.get<Thread>(storageKey(id)).catch(() => undefined);
    if (this.thread(id)) return;
    this.olderCursors.delete(id);
    if (stored) this.session.queries.setQueryData(chatKeys.thread(id), stored);
  }

  private apply(id: string, change: ThreadChange): Thread {
    const held = this.thread(id);
    if (!held) throw new Error('This conversation is not loaded');
    return this.put(applyChange(held, change));
  }

  private put(thread: Thread): Thread {
    const { id } = thread.conversation;
    this.session.queries.setQueryData(chatKeys.thread(id), thread);
    // The copy is only for offline reading: without it, the next catch-up fetches more.
    this.session.storage.cache
      .set(storageKey(id), newestPart(thread, STORED_MESSAGES))
      .catch(() => undefined);
    return thread;
  }
}

export const chatCacheOf = perSession((session) => new ChatCache(session));
