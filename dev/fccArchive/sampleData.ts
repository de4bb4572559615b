import { addDays, addYears, toCalendarDate, type CalendarDate } from '@callsign-lookup/core';
import { generateApplications, generateLicenses } from './generateRecords';
import { getLocality } from './localities';
import { sampleFirstName, sampleLastName, sampleStreet } from './names';
import { createRandom, sampleInteger } from './random';
import { createApplication, createLicense, type FccApplication, type FccLicense } from './records';

export interface SampleData {
  licenses: FccLicense[];
  applications: FccApplication[];
}

type LicenseFields = Pick<FccLicense, 'callsign'> & Partial<FccLicense>;

/** The sample's special cases. Every person in the sample is invented. */
export const SAMPLE_CALLSIGNS = {
  club: 'W1AW',
  person: 'K9ZZQ',
  formerCallsign: 'KD9XYZ',
  withoutCoordinates: 'N7NOC',
  renewalWindow: 'K4REN',
  gracePeriod: 'K5GRC',
  expired: 'N2END',
  waitingPeriod: 'W4SK',
  threeHolders: 'K3HX',
  pendingApplications: 'K1VAN',
  longClubName: 'W6LNG',
  neverLicensed: 'K1ZZZ',
} as const;

const SEED = 1;
const CONNECTICUT_ZIP_CODES = ['06111', '06103', '06511', '06902', '06320', '06457', '06702'];

function createTerm(expiryDate: CalendarDate) {
  return { grantDate: addYears(expiryDate, -10), expiryDate };
}

function createExpiredTerm(expiryDate: CalendarDate) {
  const cancellationDate = addDays(addYears(expiryDate, 2), 1);
  return { ...createTerm(expiryDate), status: 'E', cancellationDate } as const;
}

function createHolder(callsign: string, firstName: string, lastName: string, zip: string) {
  return { callsign, firstName, lastName, ...getLocality(zip) };
}

function listSpecialCases(today: CalendarDate): LicenseFields[] {
  const calls = SAMPLE_CALLSIGNS;
  const createCanceledTerm = (ageDays: number) =>
    ({
      ...createTerm(addDays(today, 1_000 - ageDays)),
      status: 'C',
      cancellationDate: addDays(today, -ageDays),
    }) as const;
  const createGrantedTerm = (ageDays: number) => createTerm(addYears(addDays(today, -ageDays), 10));
  return [
    {
      callsign: calls.club,
      clubName: 'ARRL HQ OPERATORS CLUB',
      street: '225 MAIN ST',
      ...getLocality('06111'),
      position: { lat: 41.714707, lon: -72.728411 },
      attentionLine: 'Robin T Ashgrove',
      trusteeCallsign: 'K1ABC',
      trusteeName: 'Ashgrove, Robin T',
    },
    { ...createHolder('K1ABC', 'Robin', 'Ashgrove', '06111'), middleInitial: 'T' },
    { ...createHolder('K1BBC', 'Maeve', "O'Brien", '02139'), operatorClass: 'G' },
    { ...createHolder('KP4JM', 'José', 'Muñoz', '00901'), operatorClass: 'A' },
    { ...createHolder('W0STP', 'Ingrid', 'Rell-Adeyo', '55102'), city: 'St. Paul' },
    { ...createHolder('KH6XX', 'Noelani', 'Kealoha', '96813'), street: '', poBox: '73' },
    createHolder('KL7AK', 'Tomas', 'Tessmark', '99701'),
    {
      callsign: calls.person,
      frn: '0099000001',
      previousCallsign: calls.formerCallsign,
      previousOperatorClass: 'G',
      ...createGrantedTerm(400),
    },
    { callsign: calls.formerCallsign, frn: '0099000001', operatorClass: 'G', ...createCanceledTerm(400) },
    { ...createHolder(calls.withoutCoordinates, 'Casey', 'Norwick', '97703'), position: null },
    { ...createHolder(calls.renewalWindow, 'Renata', 'Dunmore', '30303'), ...createTerm(addDays(today, 45)) },
    { ...createHolder(calls.gracePeriod, 'Graham', 'Telford', '78701'), ...createTerm(addDays(today, -200)) },
    { ...createHolder(calls.expired, 'Edna', 'Varley', '12207'), ...createExpiredTerm(addYears(today, -5)) },
    { ...createHolder(calls.waitingPeriod, 'Silas', 'Kenmore', '37203'), ...createCanceledTerm(300) },
    { ...createHolder(calls.threeHolders, 'Hana', 'Whitlock', '19103'), ...createGrantedTerm(500) },
    {
      ...createHolder(calls.threeHolders, 'Marcus', 'Oyelaran', '21201'),
      frn: '0099000002',
      ...createCanceledTerm(1_500),
    },
    {
      ...createHolder('W3MO', 'Marcus', 'Oyelaran', '21201'),
      frn: '0099000002',
      previousCallsign: calls.threeHolders,
      ...createGrantedTerm(1_500),
    },
    {
      ...createHolder(calls.threeHolders, 'Walter', 'Penhale', '15222'),
      ...createExpiredTerm(addYears(today, -16)),
    },
    {
      callsign: calls.longClubName,
      clubName:
        'Greater San Bernardino Mountains and High Desert Emergency Communications and Amateur Television Experimenters Association',
      ...getLocality('90012'),
      trusteeCallsign: calls.person,
      trusteeName: 'Sample, Pat',
    },
  ];
}

/** Returns 60 Extras in Connecticut, 15 of them with a callsign that starts with W1A. */
function listConnecticutExtras(today: CalendarDate): LicenseFields[] {
  return ['W1A', 'K1C', 'N1D', 'W1E']
    .flatMap((stem) => 'ABCDEFGHJKLMNPR'.split('').map((letter) => stem + letter))
    .map((callsign, index) => {
      const random = createRandom(SEED + 1, index);
      const zip = CONNECTICUT_ZIP_CODES[index % CONNECTICUT_ZIP_CODES.length]!;
      return {
        ...createHolder(callsign, sampleFirstName(random), sampleLastName(random), zip),
        street: sampleStreet(random),
        ...createTerm(addDays(today, 200 + sampleInteger(random, 3_000))),
      };
    });
}

/** Returns about 5,000 licenses and 2,000 applications. Dates are relative to `today`, so no case goes stale. */
export function createSampleData(today: CalendarDate = toCalendarDate(Date.now())): SampleData {
  const { pendingApplications, waitingPeriod } = SAMPLE_CALLSIGNS;
  const fixedLicenses = [...listSpecialCases(today), ...listConnecticutExtras(today)].map((fields, index) =>
    createLicense({ systemId: 1 + index, ...createTerm(addDays(today, 1_500)), ...fields }),
  );
  const fixedApplications = [
    { receiptDate: addDays(today, -9), requestedCallsigns: [pendingApplications] },
    { receiptDate: addDays(today, -4), requestedCallsigns: [waitingPeriod, pendingApplications] },
    { receiptDate: addDays(today, -4), requestedCallsigns: [pendingApplications] },
  ].map((fields, index) => createApplication({ systemId: 1 + index, ...fields }));

  const reservedCallsigns = new Set([
    ...Object.values(SAMPLE_CALLSIGNS),
    ...fixedLicenses.map(({ callsign }) => callsign),
  ]);
  const isUnreserved = (callsign: string) => !reservedCallsigns.has(callsign);
  const generatedLicenses = [...generateLicenses({ count: 5_000, seed: SEED, date: today })].filter(
    ({ callsign, previousCallsign }) => isUnreserved(callsign) && isUnreserved(previousCallsign),
  );
  const generatedApplications = [...generateApplications({ count: 2_000, seed: SEED, date: today })].filter(
    ({ requestedCallsigns }) => requestedCallsigns.every(isUnreserved),
  );
  return {
    licenses: [...fixedLicenses, ...generatedLicenses],
    applications: [...fixedApplications, ...generatedApplications],
  };
}
