/** Runs work that shares a key one piece at a time, in the order it was given. */
export class Lanes {
  private readonly tails = new Map<string, Promise<void>>();

  run<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const result = (this.tails.get(key) ?? Promise.resolve()).then(work);
    const release = (): void => {
      if (this.tails.get(key) === tail) this.tails.delete(key);
    };
    const tail = result.then(release, release);
    this.tails.set(key, tail);
    return result;
  }

  /** Resolves once all the work given so far has ended. */
  async settled(): Promise<void> {
    await Promise.all(this.tails.values());
  }
}
