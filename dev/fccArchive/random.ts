/** Returns the next value of a pseudorandom sequence, uniform in [0, 1). */
export type Random = () => number;

const WEYL_INCREMENT = 0x9e3779b9;

/** The 32-bit finalizer of MurmurHash3. */
function hashInteger(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}

/** Returns the sequence of one record. It depends only on `seed` and `index`, so records need no shared state. */
export function createRandom(seed: number, index: number): Random {
  let state = hashInteger(hashInteger(seed) + index);
  return () => {
    state = (state + WEYL_INCREMENT) | 0;
    return (hashInteger(state) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer in [0, `count`). */
export function sampleInteger(random: Random, count: number): number {
  return Math.floor(random() * count);
}

export function sampleItem<Item>(random: Random, items: ArrayLike<Item>): Item {
  return items[sampleInteger(random, items.length)]!;
}

/** Returns a rank in [0, `count`) with probability proportional to 1 / (rank + `offset`) (Zipf-Mandelbrot). */
export function sampleRank(random: Random, count: number, offset: number): number {
  return Math.floor(offset * ((count + offset) / offset) ** random() - offset);
}
