import {
  matchPoints,
  primaryLanguage,
  RECENTLY_ACTIVE_MS,
  type AgeGroup,
  type DiscoverQuery,
  type MatchTerms,
} from '@sle/core';
import { enterBest, keepAnyOf, newBitmap, SLOTS, type Bitmap, type Contest } from './bitmaps';
import type { IdTable } from './id-table';
import { studyCode, type Segment } from './segment';

/** A place in the order. */
export interface Rank {
  score: number;
  activeAt: number;
  userId: string;
}

export interface Candidate extends Rank {
  /** The version of the profile that was ranked. */
  version: number;
}

export interface Search {
  ageGroup: AgeGroup;
  /** Each term once. */
  terms: MatchTerms;
  /** When the scroll began, which is the moment that scores are for. */
  asOf: Date;
  now: Date;
  filters: Omit<DiscoverQuery, 'cursor' | 'limit'>;
  after?: Rank;
  limit: number;
}

// Searches never overlap, so they share it.
const filtered = newBitmap();

/** The viewer's age group, narrowed by the filters. */
function eligibleIn(segment: Segment, { ageGroup, terms, now, filters }: Search): Bitmap {
  const { lang, online, learnsMine, level, interest } = filters;
  filtered.set(segment.listedIn(ageGroup, now.getUTCFullYear()));
  if (online === 'true') {
    keepAnyOf(filtered, [segment.online]);
    keepAnyOf(filtered, [segment.showsPresence]);
  }
  if (lang) keepAnyOf(filtered, segment.speaks.of([primaryLanguage(lang)]));
  if (learnsMine === 'true') keepAnyOf(filtered, segment.learning.of(terms.speaks));
  if (level?.length) keepAnyOf(filtered, segment.levels.of([...new Set(level)]));
  if (interest?.length) keepAnyOf(filtered, segment.interests.of([...new Set(interest)]));
  return filtered;
}

/**
 * One search. Bitmaps give everyone's points for languages and interests. The point for being
 * active depends on the time, so it is added one by one, to the few who could reach the page.
 */
export class Shortlist implements Contest {
  /** In order, and at most `limit` long. */
  readonly best: Candidate[] = [];
  floor = 0;
  /** The place to beat, once the list is full. */
  private last?: Candidate;
  private segment?: Segment;
  private firstNumber = 0;
  private readonly activeSince: number;
  /** Set when the level must be that of one of the viewer's languages. */
  private readonly studies?: Set<number>;

  constructor(
    private readonly search: Search,
    private readonly ids: IdTable,
  ) {
    const { learnsMine, level = [] } = search.filters;
    this.activeSince = search.asOf.getTime() - RECENTLY_ACTIVE_MS;
    if (learnsMine === 'true' && level.length > 0) {
      this.studies = new Set(search.terms.speaks.flatMap((code) => level.map((at) => studyCode(code, at))));
    }
  }

  addFrom(segment: Segment, position: number): void {
    const { speaks, learning, interests } = this.search.terms;
    this.segment = segment;
    this.firstNumber = position * SLOTS;
    const languages = [...segment.speaks.of(learning), ...segment.learning.of(speaks)];
    enterBest(eligibleIn(segment, this.search), languages, segment.interests.of(interests), this);
  }

  enter(slot: number, points: number): void {
    const { segment, search } = this;
    if (!segment) return;
    const number = this.firstNumber + slot;
    const activeAt = segment.activeAt[slot] ?? 0;
    const score = activeAt >= this.activeSince ? points + matchPoints.recentlyActive : points;
    if (this.last && this.compare(score, activeAt, number, this.last) > 0) return;
    if (search.after && this.compare(score, activeAt, number, search.after) <= 0) return;
    if ((segment.suspendedUntil.get(slot) ?? 0) > search.now.getTime()) return;
    if (this.studies && !segment.studiesAny(slot, this.studies)) return;
    this.insert(score, activeAt, number, segment.versions[slot] ?? 0);
  }

  private insert(score: number, activeAt: number, number: number, version: number): void {
    const { best } = this;
    const place = best.findLastIndex((rank) => this.compare(score, activeAt, number, rank) > 0) + 1;
    best.splice(place, 0, { score, activeAt, userId: this.ids.idAt(number), version });
    if (best.length > this.search.limit) best.pop();
    this.last = best[this.search.limit - 1];
    if (this.last) this.floor = Math.max(0, this.last.score - matchPoints.recentlyActive);
  }

  /** Negative if the numbered profile comes before `rank`. */
  private compare(score: number, activeAt: number, number: number, rank: Rank): number {
    return rank.score - score || rank.activeAt - activeAt || this.ids.compare(number, rank.userId);
  }
}
