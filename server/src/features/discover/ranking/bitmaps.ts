/* eslint-disable @typescript-eslint/no-non-null-assertion -- every bitmap has WORDS words */

/** How many profiles a bitmap covers: few enough that one search's bitmaps stay in the processor's cache. */
export const SLOTS = 16_384;
const WORDS = SLOTS / 32;

export type Bitmap = Int32Array;

export const newBitmap = (): Bitmap => new Int32Array(WORDS);
const NOBODY = newBitmap();

export function setBit(bitmap: Bitmap, slot: number, on: boolean): void {
  if (on) bitmap[slot >>> 5]! |= 1 << slot;
  else bitmap[slot >>> 5]! &= ~(1 << slot);
}

/** Visits the set bits, highest slot first. */
export function forEachSlot(bitmap: Bitmap, visit: (slot: number) => void): void {
  for (let word = WORDS - 1; word >= 0; word--) {
    for (let bits = bitmap[word]!; bits !== 0; ) {
      const bit = 31 - Math.clz32(bits);
      bits ^= 1 << bit;
      visit(word * 32 + bit);
    }
  }
}

/** Arithmetic on bitmaps, 32 profiles at a time. Results are reused, and so last until `reset`. */
export class Workspace {
  private readonly spare: Bitmap[] = [];
  private used = 0;

  reset(): void {
    this.used = 0;
  }

  /** Those of `among` whose bit in `bitmap` is as wanted, or undefined if there are none. */
  select(among: Bitmap, bitmap: Bitmap, wanted: boolean): Bitmap | undefined {
    const result = this.take();
    const flip = wanted ? 0 : -1;
    let any = 0;
    for (let word = 0; word < WORDS; word++) any |= result[word] = among[word]! & (bitmap[word]! ^ flip);
    return any === 0 ? undefined : result;
  }

  union(bitmaps: readonly Bitmap[]): Bitmap {
    if (bitmaps.length <= 1) return bitmaps[0] ?? NOBODY;
    const result = this.take().fill(0);
    for (const bitmap of bitmaps) for (let word = 0; word < WORDS; word++) result[word]! |= bitmap[word]!;
    return result;
  }

  /**
   * Gives every profile the points of each bitmap that it is in. The totals come back bit-sliced:
   * the nth bitmap holds bit n of every total. This is column addition with carry-save adders.
   */
  total(groups: readonly { bitmaps: readonly Bitmap[]; points: number }[]): Bitmap[] {
    const slices: Bitmap[] = [];
    let carries: Bitmap[] = [];
    for (let bit = 0; carries.length > 0 || groups.some(({ points }) => points >> bit > 0); bit++) {
      const column = carries;
      for (const { bitmaps, points } of groups) if ((points >> bit) & 1) column.push(...bitmaps);
      carries = [];
      while (column.length > 1) {
        const sum = this.take();
        const carry = this.take();
        add(column.pop()!, column.pop()!, column.pop() ?? NOBODY, sum, carry);
        column.push(sum);
        carries.push(carry);
      }
      slices.push(column[0] ?? NOBODY);
    }
    return slices;
  }

  private take(): Bitmap {
    return (this.spare[this.used++] ??= newBitmap());
  }
}

function add(first: Bitmap, second: Bitmap, third: Bitmap, sum: Bitmap, carry: Bitmap): void {
  for (let word = 0; word < WORDS; word++) {
    const a = first[word]!;
    const b = second[word]!;
    const c = third[word]!;
    sum[word] = a ^ b ^ c;
    carry[word] = (a & b) | ((a ^ b) & c);
  }
}
