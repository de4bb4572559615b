import { BUNDLED_COUNTRY_TABLE } from '../prefix/countryTable';
import {
  BASE_CALLSIGN,
  CALLSIGN_SHAPED_PREFIX,
  GUANTANAMO_BAY_CALLSIGN,
  hasUsPrefix,
} from './callsignGrammar';
import { findSuffixLocation, findSuffixOperation, isOnLand, type StationOperation } from './callsignSuffixes';
import { normalizeCallsignText } from './normalizeCallsignText';

export interface ParsedCallsign {
  /** The whole normalized callsign, without a packet SSID. */
  callsign: string;
  /** The licensed callsign: HB9HJQ in LA/HB9HJQ/P. */
  baseCallsign: string;
  /** The prefix of the place of operation, from a part before or after the base callsign. */
  locationPrefix: string | null;
  /** The digit of a suffix such as /7. */
  callArea: string | null;
  operation: StationOperation;
  /** Whether the callsign states that the station is not at its licensed address. */
  isAwayFromHome: boolean;
}

export const MAX_CALLSIGN_LENGTH = 20;

const MIN_CALLSIGN_LENGTH = 3;
const CALLSIGN_PARTS = /^[A-Z0-9]+(?:\/[A-Z0-9]+)*$/;
/** A slash typed by mistake, or a packet SSID. */
const IGNORED_ENDING = /(?:\/|-\d{1,2})$/;

function hasValidParts(text: string): boolean {
  return text.length <= MAX_CALLSIGN_LENGTH && CALLSIGN_PARTS.test(text);
}

/** Equals `callsign.split('/')`, which V8 runs outside compiled code at several times the cost. */
function splitParts(callsign: string): string[] {
  const parts: string[] = [];
  let start = 0;
  for (let index = 0; index <= callsign.length; index++) {
    if (index < callsign.length && callsign[index] !== '/') continue;
    parts.push(callsign.slice(start, index));
    start = index + 1;
  }
  return parts;
}

/** Returns how likely `part` is the base callsign, or 0 when it cannot be. */
function scoreBaseCallsign(part: string): number {
  if (part.length < MIN_CALLSIGN_LENGTH) return 0;
  if (BASE_CALLSIGN.test(part)) return CALLSIGN_SHAPED_PREFIX.test(part) ? 2 : part.length;
  // A few historical callsigns follow no grammar and are known only from the country file.
  return BUNDLED_COUNTRY_TABLE.findCallsign(part) ? 1 : 0;
}

/** Returns -1 when no part is a callsign. A tie goes to the later part, because a prefix normally comes first. */
function findBaseIndex(parts: readonly string[]): number {
  let baseIndex = -1;
  let bestScore = 1;
  for (let index = 0; index < parts.length; index++) {
    const score = scoreBaseCallsign(parts[index]!);
    if (score < bestScore) continue;
    baseIndex = index;
    bestScore = score;
  }
  return baseIndex;
}

function parseCompoundCallsign(callsign: string): ParsedCallsign | null {
  const parts = splitParts(callsign);
  const baseIndex = findBaseIndex(parts);
  if (baseIndex === -1) return null;
  const baseCallsign = parts[baseIndex]!;

  let locationPrefix = baseIndex > 0 ? parts[0]! : null;
  let callArea: string | null = null;
  let operation: StationOperation = 'home';
  for (let index = baseIndex + 1; index < parts.length; index++) {
    const suffix = parts[index]!;
    if (suffix.length === 1 && suffix <= '9') callArea = suffix;
    if (isOnLand(operation)) operation = findSuffixOperation(suffix) ?? operation;
    locationPrefix ??= findSuffixLocation(suffix, baseCallsign);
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
  if (hasValidParts(text)) return parseCompoundCallsign(text);
  const callsign = normalizeCallsignText(text).replace(IGNORED_ENDING, '');
  return hasValidParts(callsign) ? parseCompoundCallsign(callsign) : null;
}

/** Whether the FCC is the issuer of the base callsign: true for F/W1AW, false for W1/G4ABC. */
export function isUsCallsign(text: string): boolean {
  const baseCallsign = parseCallsign(text)?.baseCallsign;
  return (
    baseCallsign !== undefined && hasUsPrefix(baseCallsign) && !GUANTANAMO_BAY_CALLSIGN.test(baseCallsign)
  );
}
