import type { Position } from '../geo';

/** The leading digits of a ZIP code that select its group. An entry holds the remaining digits. */
export const ZIP_GROUP_DIGIT_COUNT = 3;

const SUFFIX_LENGTH = 2;
const COORDINATE_LENGTH = 3;
const ENTRY_LENGTH = SUFFIX_LENGTH + 2 * COORDINATE_LENGTH;
const RADIX = 36;
const STEPS_PER_DEGREE = 100;
const STEP_OFFSET = 180 * STEPS_PER_DEGREE;

function encodeCoordinate(degrees: number): string {
  const stepCount = Math.round(degrees * STEPS_PER_DEGREE) + STEP_OFFSET;
  return stepCount.toString(RADIX).padStart(COORDINATE_LENGTH, '0');
}

function decodeCoordinate(group: string, offset: number): number {
  return (parseInt(group.slice(offset, offset + COORDINATE_LENGTH), RADIX) - STEP_OFFSET) / STEPS_PER_DEGREE;
}

/** Encodes a five-digit `zipCode` and its centre, rounded to 0.01°, as one fixed-width entry of its group. */
export function encodeZipEntry(zipCode: string, { lat, lon }: Position): string {
  return zipCode.slice(ZIP_GROUP_DIGIT_COUNT) + encodeCoordinate(lat) + encodeCoordinate(lon);
}

/** Returns the centre of `zipCode` from the concatenated entries in `group`, or `null` without an entry. */
export function decodeZipEntry(zipCode: string, group: string): Position | null {
  const suffix = zipCode.slice(ZIP_GROUP_DIGIT_COUNT);
  for (let offset = 0; offset < group.length; offset += ENTRY_LENGTH) {
    if (!group.startsWith(suffix, offset)) continue;
    return {
      lat: decodeCoordinate(group, offset + SUFFIX_LENGTH),
      lon: decodeCoordinate(group, offset + SUFFIX_LENGTH + COORDINATE_LENGTH),
    };
  }
  return null;
}
