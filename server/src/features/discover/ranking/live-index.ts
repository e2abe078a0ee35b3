import { sql } from 'drizzle-orm';
import PQueue from 'p-queue';
import type { Context } from '../../../platform/context';
import { among, changedBetween, readEntries, streamEntries, takeSnapshot, type Snapshot } from './entries';
import { MatchIndex } from './match-index';
import type { Candidate, Search } from './search';
import type { Entry } from './segment';

// More changes than this at once, as after seeding, are streamed.
const FEW_CHANGES = 5000;

/** The index, kept in step with the database. */
export class LiveIndex {
  private index = new MatchIndex();
  private seen?: Snapshot;
  /** One read at a time, so that an older one cannot overwrite a newer. */
  private readonly reads = new PQueue({ concurrency: 1 });
  private readonly awaitingRefresh = new Set<string>();

  constructor(private readonly context: Pick<Context, 'db' | 'presence'>) {
    context.presence.onChange((userId, online) => this.index.setOnline(userId, online));
  }

  search(search: Search): Candidate[] {
    return this.index.search(search);
  }

  /** Reads whatever has changed since the last time, on any node. The first time, that is everything. */
  catchUp(): Promise<void> {
    return this.reads.add(async () => {
      const { db } = this.context;
      const { seen } = this;
      const snapshot = await takeSnapshot(db);
      // Transaction numbers go back only when the database's files were replaced by older ones.
      if (!seen || snapshot.next < seen.next || snapshot.edition !== seen.edition) await this.load();
      else if (snapshot.next > seen.next || seen.running.length > 0) {
        const changed = changedBetween(seen, snapshot);
        const entries = await readEntries(db, changed, FEW_CHANGES);
        if (entries.length < FEW_CHANGES) this.put(entries);
        else await streamEntries(db, changed, (batch) => this.put(batch));
      }
      this.seen = snapshot;
    });
  }

  /** Reads these profiles again. Those asked for while a read is under way share the next one. */
  refresh(userIds: readonly string[]): Promise<void> {
    for (const userId of userIds) this.awaitingRefresh.add(userId);
    return this.reads.add(async () => {
      const wanted = [...this.awaitingRefresh];
      this.awaitingRefresh.clear();
      if (wanted.length === 0) return;
      const entries = await readEntries(this.context.db, among(wanted), wanted.length);
      for (const userId of wanted) this.index.remove(userId);
      this.put(entries);
    });
  }

  settled(): Promise<void> {
    return this.reads.onIdle();
  }

  private async load(): Promise<void> {
    const { db, presence } = this.context;
    const index = new MatchIndex();
    await streamEntries(db, sql`true`, (batch) => index.putAll(batch, () => false));
    for (const userId of presence.everyoneOnline()) index.setOnline(userId, true);
    this.index = index;
  }

  private put(entries: readonly Entry[]): void {
    this.index.putAll(entries, (userId) => this.context.presence.isOnline(userId));
  }
}
