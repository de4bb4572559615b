import type { LicenseDetail, OperatorClass } from '@callsign-lookup/core';

export const OPERATOR_CLASSES_BY_CODE: ReadonlyMap<string, OperatorClass> = new Map([
  ['N', 'Novice'],
  ['T', 'Technician'],
  ['P', 'Technician Plus'],
  ['G', 'General'],
  ['A', 'Advanced'],
  ['E', 'Extra'],
]);

/** Every other `applicant_type_code` is shown as `PERSON`. */
export const LICENSE_TYPES_BY_CODE: ReadonlyMap<string, LicenseDetail['type']> = new Map([
  ['B', 'CLUB'],
  ['M', 'MILITARY'],
  ['R', 'RACES'],
]);

export function getOperatorClassCode(operClass: OperatorClass): string {
  return [...OPERATOR_CLASSES_BY_CODE].find(([, name]) => name === operClass)![0];
}
