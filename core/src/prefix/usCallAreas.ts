import { US_MAINLAND_PREFIX } from '../callsign/callsignGrammar';

/** The states of each mainland call area. The index is the area's digit. */
export const US_CALL_AREA_STATES: readonly (readonly string[])[] = [
  ['CO', 'IA', 'KS', 'MN', 'MO', 'ND', 'NE', 'SD'],
  ['CT', 'MA', 'ME', 'NH', 'RI', 'VT'],
  ['NJ', 'NY'],
  ['DC', 'DE', 'MD', 'PA'],
  ['AL', 'FL', 'GA', 'KY', 'NC', 'SC', 'TN', 'VA'],
  ['AR', 'LA', 'MS', 'NM', 'OK', 'TX'],
  ['CA'],
  ['AZ', 'ID', 'MT', 'NV', 'OR', 'UT', 'WA', 'WY'],
  ['MI', 'OH', 'WV'],
  ['IL', 'IN', 'WI'],
];

const OUTLYING_PREFIXES: Partial<Record<string, string>> = {
  AK: 'KL7',
  AS: 'KH8',
  GU: 'KH2',
  HI: 'KH6',
  MP: 'KH0',
  PR: 'KP4',
  VI: 'KP2',
};

const TRAILING_STATE_PATTERN = /\b([A-Z]{2})[\s,\d-]*$/;

/** Returns the prefix of the state in `addressLine` ("AUSTIN, TX 78701"), or `null` for a military address or none. */
export function findStatePrefix(addressLine: string): string | null {
  const state = TRAILING_STATE_PATTERN.exec(addressLine.toUpperCase())?.[1] ?? '';
  const digit = US_CALL_AREA_STATES.findIndex((states) => states.includes(state));
  return digit === -1 ? (OUTLYING_PREFIXES[state] ?? null) : `${US_MAINLAND_PREFIX}${digit}`;
}
