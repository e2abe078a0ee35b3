import {
  matchPoints,
  primaryLanguage,
  RECENTLY_ACTIVE_MS,
  type AgeGroup,
  type DiscoverQuery,
  type MatchTerms,
} from '@sle/core';
import { forEachSlot, SLOTS, Workspace, type Bitmap } from './bitmaps';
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

// Searches never overlap, so they share one.
const workspace = new Workspace();

/** The viewer's age group, narrowed by the filters. */
function eligibleIn(segment: Segment, { ageGroup, terms, now, filters }: Search): Bitmap | undefined {
  const { lang, online, learnsMine, level, interest } = filters;
  const required: Bitmap[][] = [];
  if (online === 'true') required.push([segment.online], [segment.showsPresence]);
  if (lang) required.push(segment.speaks.of([primaryLanguage(lang)]));
  if (learnsMine === 'true') required.push(segment.learning.of(terms.speaks));
  if (level?.length) required.push(segment.levels.of([...new Set(level)]));
  if (interest?.length) required.push(segment.interests.of([...new Set(interest)]));
  return required.reduce(
    (among, anyOf) => among && workspace.select(among, workspace.union(anyOf), true),
    workspace.select(segment.listed, segment.adultsIn(now.getUTCFullYear()), ageGroup === 'adult'),
  );
}

/**
 * One search. Bitmaps give everyone's points for languages and interests at once. The point for
 * being active depends on the time, so it is added one by one, to the few who could reach the page.
 */
export class Shortlist {
  /** In order, and at most `limit` long. */
  readonly best: Candidate[] = [];
  /** The place to beat, once the list is full. */
  private last?: Candidate;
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
    workspace.reset();
    const eligible = eligibleIn(segment, this.search);
    if (!eligible) return;
    const { terms, after } = this.search;
    const slices = workspace.total([
      { bitmaps: segment.speaks.of(terms.learning), points: matchPoints.language },
      { bitmaps: segment.learning.of(terms.speaks), points: matchPoints.language },
      { bitmaps: segment.interests.of(terms.interests), points: matchPoints.interest },
    ]);

    // Splits a group by one bit of its points, the higher half first, down to groups with equal points.
    const split = (group: Bitmap, bit: number, points: number): void => {
      const slice = slices[bit];
      if (!slice) return forEachSlot(group, (slot) => this.consider(segment, position, slot, points));
      for (const least of [points + (1 << bit), points]) {
        const most = least + (1 << bit) - 1 + matchPoints.recentlyActive;
        if ((after && least > after.score) || (this.last && most < this.last.score)) continue;
        const half = workspace.select(group, slice, least > points);
        if (half) split(half, bit - 1, least);
      }
    };
    split(eligible, slices.length - 1, 0);
  }

  private consider(segment: Segment, position: number, slot: number, points: number): void {
    const { after, now, limit } = this.search;
    const number = position * SLOTS + slot;
    const activeAt = segment.activeAt[slot] ?? 0;
    const score = activeAt >= this.activeSince ? points + matchPoints.recentlyActive : points;
    if (this.last && this.compare(score, activeAt, number, this.last) > 0) return;
    if (after && this.compare(score, activeAt, number, after) <= 0) return;
    if ((segment.suspendedUntil.get(slot) ?? 0) > now.getTime()) return;
    if (this.studies && !segment.studiesAny(slot, this.studies)) return;

    const place = this.best.findLastIndex((rank) => this.compare(score, activeAt, number, rank) > 0) + 1;
    const version = segment.versions[slot] ?? 0;
    this.best.splice(place, 0, { score, activeAt, userId: this.ids.idAt(number), version });
    if (this.best.length > limit) this.best.pop();
    this.last = this.best[limit - 1];
  }

  /** Negative if the numbered profile comes before `rank`. */
  private compare(score: number, activeAt: number, number: number, rank: Rank): number {
    return rank.score - score || rank.activeAt - activeAt || this.ids.compare(number, rank.userId);
  }
}
