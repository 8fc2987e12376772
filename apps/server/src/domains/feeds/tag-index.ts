/** A dilemma's place in "For you": more shared tags first, then newer, then later made. */
export type Rank = [overlap: number, publishedMs: number, seq: number];

export type TagMasks = { styles: number; stores: number };

const countBits = (mask: number): number => {
  const pairs = mask - ((mask >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
};

const compare = (a: Rank, b: Rank): number => b[0] - a[0] || b[1] - a[1] || b[2] - a[2];

/**
 * Every published dilemma's tags and time, at 16 bytes each. No database index gives the order of
 * overlap, while a scan of these takes a few milliseconds per million.
 */
export class TagIndex {
  #styles = new Int32Array(0);
  #stores = new Int32Array(0);
  #times = new Float64Array(0);
  #size = 0;

  set(seq: number, tags: TagMasks, publishedMs: number): void {
    if (seq >= this.#times.length) this.#grow(2 * seq);
    this.#styles[seq] = tags.styles;
    this.#stores[seq] = tags.stores;
    this.#times[seq] = publishedMs;
    this.#size = Math.max(this.#size, seq + 1);
  }

  #grow(capacity: number): void {
    const [styles, stores, times] = [
      new Int32Array(capacity),
      new Int32Array(capacity),
      new Float64Array(capacity),
    ];
    styles.set(this.#styles);
    stores.set(this.#stores);
    times.set(this.#times);
    [this.#styles, this.#stores, this.#times] = [styles, stores, times];
  }

  /** The next `count` dilemmas after `after` that share a tag with `wanted`, in order. */
  best(wanted: TagMasks, after: Rank, count: number): Rank[] {
    const [styles, stores, times] = [this.#styles, this.#stores, this.#times];
    const kept: Rank[] = [];
    let [leastOverlap, leastTime] = [1, Number.NEGATIVE_INFINITY];

    for (let seq = this.#size - 1; seq >= 0; seq--) {
      const overlap =
        countBits((styles[seq] as number) & wanted.styles) +
        countBits((stores[seq] as number) & wanted.stores);
      if (overlap < leastOverlap || overlap > after[0]) continue;
      const time = times[seq] as number;
      if (overlap === leastOverlap && time < leastTime) continue;
      const rank: Rank = [overlap, time, seq];
      if (compare(after, rank) >= 0) continue;
      if (kept.push(rank) === 2 * count) {
        kept.sort(compare).length = count;
        [leastOverlap, leastTime] = kept[count - 1] as Rank;
      }
    }
    return kept.sort(compare).slice(0, count);
  }
}
