const ID_BYTES = 16;
const FREE = -1;

function hexDigit(text: string, at: number): number {
  const code = text.charCodeAt(at);
  return (code & 15) + 9 * (code >> 6);
}

/** Numbers UUIDs 0, 1, 2… in 24 bytes each. A `Map` of a million strings would outweigh the rest of the index. */
export class IdTable {
  private count = 0;
  private ids = Buffer.alloc(1024 * ID_BYTES);
  /** Open addressing, at most half full. */
  private buckets = new Int32Array(2048).fill(FREE);

  numberOf(id: string): number | undefined {
    const number = this.buckets[this.bucketFor(this.stage(id))];
    return number === FREE ? undefined : number;
  }

  /** Gives the id's number, which is the next unused one if the id is new. */
  add(id: string): number {
    const bucket = this.bucketFor(this.stage(id));
    if (this.buckets[bucket] === FREE) this.buckets[bucket] = this.count++;
    return this.buckets[bucket] ?? FREE;
  }

  idAt(number: number): string {
    const hex = this.ids.toString('hex', number * ID_BYTES, (number + 1) * ID_BYTES);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  /** Negative if the numbered id sorts before `id`, positive if after. */
  compare(number: number, id: string): number {
    const byStart = this.ids.readUInt32BE(number * ID_BYTES) - parseInt(id.slice(0, 8), 16);
    if (byStart !== 0) return byStart;
    const own = this.idAt(number);
    return Number(own > id) - Number(own < id);
  }

  /** Writes the id just past the last one, where it stays if it is added. */
  private stage(id: string): number {
    if (this.count * ID_BYTES === this.ids.length) this.grow();
    for (let byte = 0, at = 0; byte < ID_BYTES; byte++, at += 2) {
      if (id[at] === '-') at++;
      this.ids[this.count * ID_BYTES + byte] = hexDigit(id, at) * 16 + hexDigit(id, at + 1);
    }
    return this.count;
  }

  private bucketFor(number: number): number {
    const { ids, buckets } = this;
    const start = number * ID_BYTES;
    const end = start + ID_BYTES;
    const head = ids.readInt32LE(start);
    const mask = buckets.length - 1;
    // Both ends of a UUID are random, so they need no further hashing.
    for (let bucket = (head ^ ids.readInt32BE(end - 4)) & mask; ; bucket = (bucket + 1) & mask) {
      const other = (buckets[bucket] ?? FREE) * ID_BYTES;
      if (other < 0) return bucket;
      if (ids.readInt32LE(other) === head && ids.compare(ids, start, end, other, other + ID_BYTES) === 0) {
        return bucket;
      }
    }
  }

  private grow(): void {
    this.ids = Buffer.concat([this.ids], this.ids.length * 2);
    this.buckets = new Int32Array(this.buckets.length * 2).fill(FREE);
    for (let number = 0; number < this.count; number++) this.buckets[this.bucketFor(number)] = number;
  }
}
