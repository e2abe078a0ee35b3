import { setBit, SLOTS } from './bitmaps';
import { IdTable } from './id-table';
import { Shortlist, type Candidate, type Search } from './search';
import { Segment, type Entry } from './segment';

/** Every profile, as bitmaps in this process. It knows nothing of blocks, which are checked page by page. */
export class MatchIndex {
  private readonly ids = new IdTable();
  private readonly segments: Segment[] = [];

  put(entry: Entry, online: boolean): void {
    const number = this.ids.add(entry.userId);
    const segment = this.segmentOf(number);
    segment.put(number % SLOTS, entry);
    setBit(segment.online, number % SLOTS, online);
  }

  remove(userId: string): void {
    const number = this.ids.numberOf(userId);
    if (number !== undefined) this.segmentOf(number).clear(number % SLOTS);
  }

  setOnline(userId: string, online: boolean): void {
    const number = this.ids.numberOf(userId);
    if (number !== undefined) setBit(this.segmentOf(number).online, number % SLOTS, online);
  }

  /** The next people in a viewer's order. */
  search(search: Search): Candidate[] {
    const shortlist = new Shortlist(search, this.ids);
    // Later profiles tend to be the more recently active, and finding the best early prunes the most.
    for (const [position, segment] of [...this.segments.entries()].reverse()) {
      shortlist.addFrom(segment, position);
    }
    return shortlist.best;
  }

  private segmentOf(number: number): Segment {
    return (this.segments[Math.floor(number / SLOTS)] ??= new Segment());
  }
}
