/**
 * A licensed callsign. The alternatives are: prefix, digits and suffix (W1AW, 3DA0XY, DL60DARC); no separating
 * digit (5UAB); no suffix (TM2024).
 */
export const BASE_CALLSIGN = /^(?:[1-9]?[A-Z]{1,2}\d+[A-Z][A-Z0-9]*|[1-9][A-Z]{3,4}|[A-Z1-9][A-Z]\d{3,4})$/;

/** A prefix, a digit and up to four letters. Special-event callsigns can be longer. */
export const STANDARD_CALLSIGN = /^(?:[A-Z]\d|\d?[A-Z]{1,2})\d[A-Z]{1,4}$/;

/** A country prefix with an optional call area and subarea: F, DL, 9A5, KH6, T32, UA9X. */
export const LOCATION_PREFIX =
  /^(?:[A-Z](?:\d[A-Z])?|(?:[A-Z][A-Z0-9]|[1-9][A-Z]{1,2})(?:\d[A-Z]?)?|R1FJ|RI1AN)$/;

/** Location prefixes that end in a letter after the digit, and so also have the form of a base callsign. */
export const CALLSIGN_SHAPED_PREFIX =
  /^(?:(?:VP[268]|VK[09]|CE0|PY0|HK0|FT\d|3D2|4U1)[A-Z]|KH7K|KH8S|BV9P|C6A|R1FJ|RI1F|RI1AN)$/;

/** The formats that the FCC issues, from 1×1 to 2×3. */
export const US_CALLSIGN = /^(?:[KNW][A-Z]?|A[A-L])\d[A-Z]{1,3}$/;

/** The US Navy, not the FCC, issues KG4 callsigns with a two-letter suffix. */
export const GUANTANAMO_BAY_CALLSIGN = /^KG4[A-Z]{2}$/;

const US_PREFIX = /^(?:[KNW]|A[A-L])/;

export const US_MAINLAND_PREFIX = 'W';

export function hasUsPrefix(text: string): boolean {
  return US_PREFIX.test(text);
}
