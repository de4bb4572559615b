import type { Position } from '../geo';
import { ZIP_CENTRE_GROUPS } from './generated/zipCentres';
import { decodeZipEntry, ZIP_GROUP_DIGIT_COUNT } from './zipCentreEncoding';

const TRAILING_ZIP_CODE_PATTERN = /(?:^|\D)(\d{5})(?:[- ]?\d{4}|-)?\s*$/;

/**
 * Returns the centre of the ZIP or ZIP+4 code that ends `addressLine`. Returns `null` when the line has no code,
 * and for unassigned and military codes, which have no fixed position.
 */
export function findZipCentre(addressLine: string): Position | null {
  const zipCode = TRAILING_ZIP_CODE_PATTERN.exec(addressLine)?.[1];
  if (zipCode === undefined) return null;
  return decodeZipEntry(zipCode, ZIP_CENTRE_GROUPS[Number(zipCode.slice(0, ZIP_GROUP_DIGIT_COUNT))]!);
}
