export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

interface CallsignPool {
  prefixes: readonly string[];
  suffixLength: number;
  size: number;
}

/** A prime that divides no pool size, so that multiplying ordinals by it permutes a pool. */
const ORDINAL_STRIDE = 1_299_709;
/** The fraction of a pool that is ever assigned. The short formats reach it at the real database's size. */
const MAX_OCCUPANCY = 0.97;

function createPool(prefixes: readonly string[], suffixLength: number): CallsignPool {
  return { prefixes, suffixLength, size: prefixes.length * 10 * LETTERS.length ** suffixLength };
}

function combineLetters(firstLetters: string, secondLetters: string): string[] {
  return firstLetters.split('').flatMap((first) => secondLetters.split('').map((second) => first + second));
}

const SINGLE_PREFIXES = ['K', 'N', 'W'];
const DOUBLE_PREFIXES = [
  ...combineLetters('A', 'ABCDEFGIJK'),
  ...combineLetters('KNW', LETTERS.replace(/[HLP]/g, '')),
];
const SEQUENTIAL_PREFIXES = [...combineLetters('K', 'ABCDEFGIJKMNOQ'), ...combineLetters('W', 'ABD')];

/** One entry for each percent of the licenses. */
const POOL_SLOTS = [
  { pool: createPool(SINGLE_PREFIXES, 2), percentage: 3 },
  { pool: createPool(DOUBLE_PREFIXES, 1), percentage: 2 },
  { pool: createPool(DOUBLE_PREFIXES, 2), percentage: 8 },
  { pool: createPool(SINGLE_PREFIXES, 3), percentage: 24 },
  { pool: createPool(SEQUENTIAL_PREFIXES, 3), percentage: 63 },
].flatMap((share) => Array.from({ length: share.percentage }, (_, offset) => ({ ...share, offset })));

/** Takes the licenses of an exhausted pool. */
const OVERFLOW_POOL = createPool(
  combineLetters('KNW', LETTERS).filter((prefix) => !SEQUENTIAL_PREFIXES.includes(prefix)),
  3,
);

function formatCallsign({ prefixes, suffixLength, size }: CallsignPool, ordinal: number): string {
  let value = ((ordinal * ORDINAL_STRIDE) % size) | 0;
  let suffix = '';
  for (let index = 0; index < suffixLength; index++) {
    suffix += LETTERS.charAt(value % LETTERS.length);
    value = (value / LETTERS.length) | 0;
  }
  return `${prefixes[(value / 10) | 0]!}${value % 10}${suffix}`;
}

/** Returns a different US callsign for each `ordinal`, with formats in about their real proportions. */
export function getCallsign(ordinal: number): string {
  if (ordinal >= OVERFLOW_POOL.size)
    throw new RangeError(`ordinal ${ordinal} exceeds the ${OVERFLOW_POOL.size} distinct callsigns`);
  const { pool, percentage, offset } = POOL_SLOTS[ordinal % POOL_SLOTS.length]!;
  const poolOrdinal = Math.floor(ordinal / POOL_SLOTS.length) * percentage + offset;
  return poolOrdinal < pool.size * MAX_OCCUPANCY
    ? formatCallsign(pool, poolOrdinal)
    : formatCallsign(OVERFLOW_POOL, ordinal);
}
