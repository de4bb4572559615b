import { US_STATES } from '../api/usStates';
import { TWO_LETTER_PRIMARY_PREFIXES } from '../prefix/generated/entityMetadata';
import { BASE_CALLSIGN, hasUsPrefix, LOCATION_PREFIX, US_MAINLAND_PREFIX } from './callsignGrammar';

export type StationOperation = 'home' | 'portable' | 'mobile' | 'maritimeMobile' | 'aeronauticalMobile';

const OPERATION_BY_SUFFIX = new Map<string, StationOperation>([
  ['P', 'portable'],
  ['A', 'portable'], // Alternative address.
  ['LH', 'portable'], // Lighthouse; so are LT and LGT.
  ['LT', 'portable'],
  ['LGT', 'portable'],
  ['LS', 'portable'], // Lightship.
  ['FF', 'portable'], // Flora and Fauna reserve.
  ['FD', 'portable'], // Field Day.
  ['POTA', 'portable'],
  ['SOTA', 'portable'],
  ['M', 'mobile'],
  ['R', 'mobile'], // Rover.
  ['PM', 'mobile'], // Pedestrian mobile.
  ['MM', 'maritimeMobile'],
  ['AM', 'aeronauticalMobile'],
]);

/** Prefixes that visitors sign although they are not their entity's primary prefix. */
const SECONDARY_PREFIXES = ['CO', 'PP', 'PR', 'PS', 'PT', 'VO', 'VY'];
/** Visitors to these sign a prefix (/KH6), so the postal code keeps its radio meaning: HI is the Dominican Republic. */
const OFFSHORE_STATE_CODES = ['AA', 'AE', 'AK', 'AP', 'AS', 'GU', 'HI', 'MP', 'PR', 'VI'];

function isMainlandStateCode(suffix: string): boolean {
  return !OFFSHORE_STATE_CODES.includes(suffix) && US_STATES.some(({ code }) => code === suffix);
}

/** Returns the kind of operation that a part after the base callsign states, if any. */
export function findSuffixOperation(suffix: string): StationOperation | null {
  // A second callsign is the station of a host.
  return OPERATION_BY_SUFFIX.get(suffix) ?? (BASE_CALLSIGN.test(suffix) ? 'portable' : null);
}

/** Returns the location prefix that a part after the base callsign stands for, if any. */
export function findSuffixLocation(suffix: string, baseCallsign: string): string | null {
  // A single letter is a province or a station type (LU1AA/F, OK0EU/B). YL marks a woman operator, not Latvia.
  if (suffix.length === 1 || suffix === 'YL' || !LOCATION_PREFIX.test(suffix)) return null;
  if (/\d/.test(suffix)) return suffix;
  if (hasUsPrefix(baseCallsign) && isMainlandStateCode(suffix)) return US_MAINLAND_PREFIX;
  // Almost any two letters are allocated to some country, but most are event or upgrade markers (/HQ, /AG).
  return TWO_LETTER_PRIMARY_PREFIXES.includes(suffix) || SECONDARY_PREFIXES.includes(suffix) ? suffix : null;
}

/** A station on a ship or an aircraft is in no DXCC entity. */
export function isOnLand(operation: StationOperation): boolean {
  return operation !== 'maritimeMobile' && operation !== 'aeronauticalMobile';
}
