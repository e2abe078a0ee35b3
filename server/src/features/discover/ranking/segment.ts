import {
  languages,
  learningLevels,
  primaryLanguage,
  profileLimits,
  type AgeGroup,
  type Interest,
  type ProfileLanguage,
} from '@sle/core';
import { newBitmap, setBit, SLOTS, type Bitmap } from './bitmaps';

/** What the index knows of a profile. Times are in milliseconds. */
export interface Entry {
  userId: string;
  /** The profile's `changedIn`. */
  version: number;
  /** False for someone hidden from Discover, suspended for good or being deleted. */
  listed: boolean;
  suspendedUntil: number | null;
  adultYear: number;
  /** Null for someone who hides their presence. They rank as never active, or the order would show it. */
  activeAt: number | null;
  languages: readonly ProfileLanguage[];
  interests: readonly Interest[];
}

const STUDIES = profileLimits.languagesOfAKind;
const languageNumbers = new Map(languages.map(({ code }, index) => [code, index + 1]));

/** A number, never 0, for learning a language at a level. */
export function studyCode(language: string, level: (typeof learningLevels)[number]): number {
  return 1 + (languageNumbers.get(language) ?? 0) * learningLevels.length + learningLevels.indexOf(level);
}

/** A bitmap for each value that someone has, such as each spoken language. */
class Facet {
  private readonly bitmaps = new Map<string, Bitmap>();

  add(slot: number, value: string): void {
    let bitmap = this.bitmaps.get(value);
    if (!bitmap) this.bitmaps.set(value, (bitmap = newBitmap()));
    setBit(bitmap, slot, true);
  }

  clear(slot: number): void {
    for (const bitmap of this.bitmaps.values()) setBit(bitmap, slot, false);
  }

  of(values: readonly string[]): Bitmap[] {
    return values.map((value) => this.bitmaps.get(value)).filter((bitmap) => bitmap !== undefined);
  }
}

/** The index for a run of `SLOTS` profiles. It grows by whole segments, so nothing large is copied. */
export class Segment {
  readonly online = newBitmap();
  readonly showsPresence = newBitmap();
  readonly speaks = new Facet();
  readonly learning = new Facet();
  readonly levels = new Facet();
  readonly interests = new Facet();
  readonly activeAt = new Float64Array(SLOTS);
  /** 0 for an empty slot. */
  readonly versions = new Float64Array(SLOTS);
  readonly suspendedUntil = new Map<number, number>();
  /** 0 for someone who is not listed. */
  private readonly adultYears = new Uint16Array(SLOTS);
  /** A short list for each profile, since a bitmap for each language at each level would be far larger. */
  private readonly studies = new Uint16Array(SLOTS * STUDIES);
  /** The listed profiles of each age group, as they are in `groupsYear`. */
  private readonly groups = { teen: newBitmap(), adult: newBitmap() };
  private groupsYear = 0;

  put(slot: number, entry: Entry): void {
    this.clear(slot);
    this.versions[slot] = entry.version;
    if (!entry.listed) return;
    setBit(this.showsPresence, slot, entry.activeAt !== null);
    this.adultYears[slot] = entry.adultYear;
    this.regroup(slot);
    this.activeAt[slot] = entry.activeAt ?? 0;
    if (entry.suspendedUntil !== null) this.suspendedUntil.set(slot, entry.suspendedUntil);
    for (const interest of entry.interests) this.interests.add(slot, interest);
    let study = slot * STUDIES;
    for (const { kind, langCode, level } of entry.languages) {
      const language = primaryLanguage(langCode);
      this[kind].add(slot, language);
      if (kind !== 'learning') continue;
      this.levels.add(slot, level);
      this.studies[study++] = studyCode(language, level);
    }
  }

  clear(slot: number): void {
    if (this.versions[slot] === 0) return;
    this.versions[slot] = this.activeAt[slot] = this.adultYears[slot] = 0;
    this.regroup(slot);
    for (const facet of [this.speaks, this.learning, this.levels, this.interests]) facet.clear(slot);
    this.studies.fill(0, slot * STUDIES, (slot + 1) * STUDIES);
    this.suspendedUntil.delete(slot);
  }

  listedIn(ageGroup: AgeGroup, year: number): Bitmap {
    if (year !== this.groupsYear) {
      this.groupsYear = year;
      for (let slot = 0; slot < SLOTS; slot++) this.regroup(slot);
    }
    return this.groups[ageGroup];
  }

  studiesAny(slot: number, codes: ReadonlySet<number>): boolean {
    for (let study = slot * STUDIES; study < (slot + 1) * STUDIES; study++) {
      if (codes.has(this.studies[study] ?? 0)) return true;
    }
    return false;
  }

  private regroup(slot: number): void {
    const adultYear = this.adultYears[slot] ?? 0;
    setBit(this.groups.teen, slot, adultYear > this.groupsYear);
    setBit(this.groups.adult, slot, adultYear > 0 && adultYear <= this.groupsYear);
  }
}
