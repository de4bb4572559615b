import { BUNDLED_COUNTRY_TABLE } from '../prefix/countryTable';
import {
  BASE_CALLSIGN,
  CALLSIGN_SHAPED_PREFIX,
  GUANTANAMO_BAY_CALLSIGN,
  LOCATION_PREFIX,
} from './callsignGrammar';
import { normalizeCallsignText } from './normalizeCallsignText';

export type StationOperation = 'home' | 'portable' | 'mobile' | 'maritimeMobile' | 'aeronauticalMobile';

export interface ParsedCallsign {
  /** The whole normalized callsign, without a packet SSID. */
  callsign: string;
  /** The licensed callsign: HB9HJQ in LA/HB9HJQ/P. */
  baseCallsign: string;
  /** The part, before or after the base callsign, that has the form of a country prefix. */
  locationPrefix: string | null;
  /** The digit of a suffix such as /7. */
  callArea: string | null;
  operation: StationOperation;
  /** Whether the callsign states that the station is not at its licensed address. */
  isAwayFromHome: boolean;
}

export const MAX_CALLSIGN_LENGTH = 20;

const PARTS_WITH_SSID = /^([A-Z0-9]+(?:\/[A-Z0-9]+)*)(?:-\d{1,2})?$/;
const US_PREFIX = /^(?:[KNW]|A[A-L])/;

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

/** Suffixes that resemble a country prefix: the FCC's upgrade indicators (47 CFR 97.119), and YL. */
const STATUS_SUFFIXES = new Set(['KT', 'AG', 'AA', 'AE', 'YL']);

/** Returns how likely `part` is the base callsign, or 0 when it cannot be. */
function scoreBaseCallsign(part: string): number {
  if (BASE_CALLSIGN.test(part)) return CALLSIGN_SHAPED_PREFIX.test(part) ? 2 : part.length;
  // A few historical callsigns follow no grammar and are known only from the country file.
  return BUNDLED_COUNTRY_TABLE.findCallsign(part) ? 1 : 0;
}

/** Returns -1 when no part is a callsign. A tie goes to the later part, because a prefix normally comes first. */
function findBaseIndex(parts: readonly string[]): number {
  const scores = parts.map(scoreBaseCallsign);
  const bestScore = Math.max(...scores);
  return bestScore === 0 ? -1 : scores.lastIndexOf(bestScore);
}

function parseCompoundCallsign(callsign: string): ParsedCallsign | null {
  const parts = callsign.split('/');
  const baseIndex = findBaseIndex(parts);
  const baseCallsign = parts[baseIndex];
  if (baseCallsign === undefined) return null;

  let locationPrefix = parts.slice(0, baseIndex).find((part) => LOCATION_PREFIX.test(part)) ?? null;
  let callArea: string | null = null;
  let operation: StationOperation = 'home';
  for (const suffix of parts.slice(baseIndex + 1)) {
    const suffixOperation = OPERATION_BY_SUFFIX.get(suffix);
    if (suffixOperation) {
      if (isOnLand(operation)) operation = suffixOperation;
    } else if (suffix.length === 1) {
      // A single letter is a province or a station type (LU1AA/F, OK0EU/B), never a country.
      if (suffix <= '9') callArea = suffix;
    } else if (LOCATION_PREFIX.test(suffix) && !STATUS_SUFFIXES.has(suffix)) {
      locationPrefix ??= suffix;
    }
  }
  if (operation === 'home' && (locationPrefix !== null || callArea !== null)) operation = 'portable';
  return {
    callsign,
    baseCallsign,
    locationPrefix,
    callArea,
    operation,
    isAwayFromHome: operation !== 'home',
  };
}

/** Reads a simple or compound callsign in any letter case. Returns `null` when `text` holds no callsign. */
export function parseCallsign(text: string): ParsedCallsign | null {
  if (text.length <= MAX_CALLSIGN_LENGTH && BASE_CALLSIGN.test(text)) {
    return {
      callsign: text,
      baseCallsign: text,
      locationPrefix: null,
      callArea: null,
      operation: 'home',
      isAwayFromHome: false,
    };
  }
  const normalizedText = normalizeCallsignText(text);
  if (normalizedText.length > MAX_CALLSIGN_LENGTH) return null;
  const callsign = PARTS_WITH_SSID.exec(normalizedText)?.[1];
  return callsign === undefined ? null : parseCompoundCallsign(callsign);
}

/** A station on a ship or an aircraft is in no DXCC entity. */
export function isOnLand(operation: StationOperation): boolean {
  return operation !== 'maritimeMobile' && operation !== 'aeronauticalMobile';
}

export function hasUsPrefix(baseCallsign: string): boolean {
  return US_PREFIX.test(baseCallsign);
}

/** Whether the FCC is the issuer of the base callsign: true for F/W1AW, false for W1/G4ABC. */
export function isUsCallsign(text: string): boolean {
  const baseCallsign = parseCallsign(text)?.baseCallsign;
  return (
    baseCallsign !== undefined && hasUsPrefix(baseCallsign) && !GUANTANAMO_BAY_CALLSIGN.test(baseCallsign)
  );
}
