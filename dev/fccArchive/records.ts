import type { CalendarDate, Position } from '@callsign-lookup/core';

export type FccClassCode = 'N' | 'T' | 'P' | 'G' | 'A' | 'E';

/** One license with the FCC's own codes. An absent value is the empty string, as in the archives. */
export interface FccLicense {
  systemId: number;
  callsign: string;
  /** Active, expired, canceled or terminated. */
  status: 'A' | 'E' | 'C' | 'T';
  grantDate: CalendarDate;
  expiryDate: CalendarDate;
  cancellationDate: CalendarDate;
  lastActionDate: CalendarDate;
  /** A license with a `clubName` is a club station, and its personal name fields are empty. */
  clubName: string;
  firstName: string;
  middleInitial: string;
  lastName: string;
  nameSuffix: string;
  street: string;
  poBox: string;
  attentionLine: string;
  city: string;
  state: string;
  /** Five or nine digits. */
  zip: string;
  frn: string;
  operatorClass: FccClassCode | '';
  previousCallsign: string;
  previousOperatorClass: FccClassCode | '';
  trusteeCallsign: string;
  trusteeName: string;
  /** `false` omits the AM record, as the FCC does for about one license in 750. */
  hasAmateurRecord: boolean;
  /** The geocoded address for the license service stand-in. Archives hold no coordinates. */
  position: Position | null;
}

/** One version of an application. An amendment or a withdrawal has a new `systemId` and the same `fileNumber`. */
export interface FccApplication {
  systemId: number;
  fileNumber: string;
  /** New, modification, renewal, amendment or withdrawal. */
  purpose: 'NE' | 'MD' | 'RO' | 'AM' | 'WD';
  /** Pending, granted, dismissed, returned or withdrawn. */
  status: '2' | 'G' | 'D' | 'R' | 'W';
  receiptDate: CalendarDate;
  /** In order of preference. Empty unless the application is for a vanity callsign. */
  requestedCallsigns: readonly string[];
}

export const EMPTY_PERSONAL_FIELDS = {
  firstName: '',
  middleInitial: '',
  lastName: '',
  nameSuffix: '',
  operatorClass: '',
  previousOperatorClass: '',
} as const;

/** Returns an active license of an invented holder, with `fields` replacing the defaults. */
export function createLicense(
  fields: Pick<FccLicense, 'systemId' | 'callsign'> & Partial<FccLicense>,
): FccLicense {
  return {
    status: 'A',
    grantDate: '2022-03-14',
    expiryDate: '2032-03-14',
    cancellationDate: '',
    lastActionDate: fields.cancellationDate ?? fields.grantDate ?? '2022-03-14',
    clubName: '',
    ...EMPTY_PERSONAL_FIELDS,
    ...(fields.clubName ? {} : { firstName: 'Pat', lastName: 'Sample', operatorClass: 'E' }),
    street: '12 Elm St',
    poBox: '',
    attentionLine: '',
    city: 'Springfield',
    state: 'IL',
    zip: '62701',
    frn: formatFrn(fields.systemId),
    previousCallsign: '',
    trusteeCallsign: '',
    trusteeName: '',
    hasAmateurRecord: true,
    position: { lat: 39.78, lon: -89.65 },
    ...fields,
  };
}

/** Returns a pending application, with `fields` replacing the defaults. */
export function createApplication(
  fields: Pick<FccApplication, 'systemId'> & Partial<FccApplication>,
): FccApplication {
  return {
    fileNumber: String(fields.systemId).padStart(10, '0'),
    purpose: 'MD',
    status: '2',
    receiptDate: '2025-09-23',
    requestedCallsigns: [],
    ...fields,
  };
}

/** Returns a ten-digit registration number above the range that the FCC has issued. */
export function formatFrn(systemId: number): string {
  return String(90_000_000 + systemId).padStart(10, '0');
}
