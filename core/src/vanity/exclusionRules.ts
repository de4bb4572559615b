export type CallsignFormat = '1×1' | '1×2' | '1×3' | '2×1' | '2×2' | '2×3';

/** A set of callsigns that the vanity system does not assign. An omitted condition always holds. */
export interface ExclusionRule {
  /** Tested against the prefix and the digit, such as "KC4". */
  stem?: RegExp;
  format?: CallsignFormat;
  suffix?: RegExp;
  /** Shown to the user. */
  reason: string;
}

/** The first matching rule gives the reason. docs/vanity.md lists the sources. */
export const EXCLUSION_RULES: readonly ExclusionRule[] = [
  { stem: /^A[M-Z]/, reason: 'The prefixes AM to AZ belong to other countries.' },
  { format: '1×1', reason: '1×1 calls are lent for special events only.' },
  { stem: /^[KNW]P[06-9]/, reason: 'KP, NP and WP are not used with the digits 0, 6, 7, 8 and 9.' },
  { stem: /^A/, format: '2×3', reason: 'A 2×3 call cannot start with AA to AL.' },
  { stem: /^N/, format: '2×3', reason: 'A 2×3 call cannot start with N.' },
  { stem: /^W[CKMRT]/, format: '2×3', reason: 'A 2×3 call cannot start with WC, WK, WM, WR or WT.' },
  { stem: /^KA[2-9]/, format: '2×2', reason: 'KA2AA to KA9ZZ are reserved for US Army stations in Japan.' },
  { stem: /^KG4/, format: '2×2', reason: 'KG4AA to KG4ZZ are reserved for Guantanamo Bay.' },
  { stem: /^KC6/, format: '2×2', reason: 'KC6AA to KC6ZZ, once used in the Caroline Islands, are retired.' },
  { stem: /^KX6/, format: '2×2', reason: 'KX6AA to KX6ZZ, once used in the Marshall Islands, are retired.' },
  { stem: /^KC4/, suffix: /^AA[A-F]$/, reason: 'KC4AAA to KC4AAF are reserved for Antarctic stations.' },
  { stem: /^KC4/, suffix: /^US[A-Z]$/, reason: 'KC4USA to KC4USZ are reserved for Antarctic stations.' },
  {
    stem: /^KL9/,
    suffix: /^K[A-H][A-Z]$/,
    reason: 'KL9KAA to KL9KHZ are reserved for US personnel in Korea.',
  },
  { suffix: /^SOS$/, reason: 'SOS is the distress signal.' },
  { suffix: /^Q[R-U][A-Z]$/, reason: 'The suffixes QRA to QUZ are Q signals.' },
  { format: '2×3', suffix: /^X/, reason: 'The suffix of a 2×3 call cannot start with X.' },
  {
    stem: /^[KW]F/,
    suffix: /^EMA$/,
    reason: 'With a prefix ending in F, the suffix EMA is reserved for FEMA.',
  },
  {
    stem: /^.(?:P[15]|H[13459])/,
    reason: 'This prefix and digit belong to an outlying island. No mailing address qualifies for them.',
  },
];
