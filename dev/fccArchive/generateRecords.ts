import { addDays, type CalendarDate } from '@callsign-lookup/core';
import { getCallsign, LETTERS } from './callsigns';
import { sampleLocality } from './localities';
import { sampleClubName, sampleFirstName, sampleLastName, sampleStreet } from './names';
import { createRandom, sampleInteger, sampleItem, sampleRank, type Random } from './random';
import {
  createApplication,
  EMPTY_PERSONAL_FIELDS,
  formatFrn,
  type FccApplication,
  type FccClassCode,
  type FccLicense,
} from './records';

interface GeneratorOptions {
  count: number;
  seed: number;
  /** The day that the records describe. No action in them is later. */
  date: CalendarDate;
}

type GetDate = (dayOffset: number) => CalendarDate;

const FIRST_LICENSE_ID = 200_000;
const FIRST_APPLICATION_ID = 100_000_000;
const TERM_DAYS = 3_652;
const GRACE_DAYS = 731;
const HISTORY_DAYS = 9_000;
const PROCESSING_DAYS = 18;
/** Each letter is 4% of the licenses. */
const CLASS_CODES = 'TTTTTTTTTTTGGGGGGEEEEEANP'.split('') as FccClassCode[];

/** Returns an iterable that computes its items on each iteration and retains none. */
function createSequence<Item>(count: number, createItem: (index: number) => Item): Iterable<Item> {
  return {
    *[Symbol.iterator]() {
      for (let index = 0; index < count; index++) yield createItem(index);
    },
  };
}

function createDateCache(date: CalendarDate): GetDate {
  const datesByOffset = new Map<number, CalendarDate>();
  return (dayOffset) => {
    if (!datesByOffset.has(dayOffset)) datesByOffset.set(dayOffset, addDays(date, dayOffset));
    return datesByOffset.get(dayOffset)!;
  };
}

/** Adds the variants of real records, each at about its real frequency. */
function addVariants(license: FccLicense, random: Random): void {
  if (random() < 0.27) license.zip += String(1_000 + sampleInteger(random, 9_000));
  if (random() < 0.05) license.nameSuffix = sampleItem(random, ['Jr', 'JR', 'Sr', 'II', 'III']);
  if (random() < 0.002) license.state = license.state.toLowerCase();
  if (random() < 0.09) {
    license.poBox = String(1 + sampleInteger(random, 3_000));
    if (random() < 0.67) license.street = '';
  }
  if (random() < 0.39) {
    license.firstName = license.firstName.toUpperCase();
    license.lastName = license.lastName.toUpperCase();
    license.street = license.street.toUpperCase();
    license.city = license.city.toUpperCase();
  }
}

/** Even indexes are active and have distinct callsigns. A fifth of the ended licenses share such a callsign. */
function generateLicense(seed: number, index: number, getDate: GetDate): FccLicense {
  const random = createRandom(seed, index);
  const ordinal = index >> 1;
  const status = index % 2 === 0 ? 'A' : random() < 0.7 ? 'E' : 'C';
  const sharesCallsign = status !== 'A' && random() < 0.2;
  const activeGrantOffset = -sampleInteger(createRandom(~seed, ordinal), TERM_DAYS + GRACE_DAYS - 2);
  const endOffset = sharesCallsign
    ? activeGrantOffset - GRACE_DAYS - sampleInteger(random, TERM_DAYS)
    : -sampleInteger(random, HISTORY_DAYS);
  const heldDays = status === 'E' ? TERM_DAYS + GRACE_DAYS + 1 : sampleInteger(random, TERM_DAYS);
  const grantOffset = status === 'A' ? activeGrantOffset : endOffset - heldDays;
  const { city, state, zip, position } = sampleLocality(random);
  const hasPreviousCallsign = random() < 0.22;
  const license: FccLicense = {
    systemId: FIRST_LICENSE_ID + index,
    callsign: status === 'A' || sharesCallsign ? getCallsign(ordinal) : sampleEndedCallsign(random),
    status,
    grantDate: getDate(grantOffset),
    expiryDate: getDate(grantOffset + TERM_DAYS),
    cancellationDate: status === 'A' ? '' : getDate(endOffset),
    lastActionDate: getDate(status === 'A' ? grantOffset : endOffset),
    clubName: '',
    firstName: sampleFirstName(random),
    middleInitial: random() < 0.85 ? sampleItem(random, LETTERS) : '',
    lastName: sampleLastName(random),
    nameSuffix: '',
    street: sampleStreet(random),
    poBox: '',
    attentionLine: '',
    city,
    state,
    zip,
    frn: formatFrn(FIRST_LICENSE_ID + index),
    operatorClass: sampleItem(random, CLASS_CODES),
    previousCallsign: hasPreviousCallsign ? sampleEndedCallsign(random) : '',
    previousOperatorClass: hasPreviousCallsign ? 'T' : '',
    trusteeCallsign: '',
    trusteeName: '',
    hasAmateurRecord: status === 'A' || random() >= 2 / 750,
    position,
  };
  if (license.callsign.length === 4 || license.callsign.startsWith('A')) license.operatorClass = 'E';
  addVariants(license, random);
  if (random() >= 0.018) return license;
  return {
    ...license,
    ...EMPTY_PERSONAL_FIELDS,
    clubName: sampleClubName(random),
    trusteeCallsign: getCallsign(sampleInteger(random, ordinal)),
    trusteeName: `${license.lastName}, ${license.firstName}`,
  };
}

/** Draws from the ordinals above those of the active licenses of an archive of the real size. */
function sampleEndedCallsign(random: Random): string {
  return getCallsign(900_000 + sampleInteger(random, 3_000_000));
}

/** Returns the licenses of a weekly archive. A smaller `count` gives a prefix of the same sequence. */
export function generateLicenses({ count, seed, date }: GeneratorOptions): Iterable<FccLicense> {
  const getDate = createDateCache(date);
  return createSequence(count, (index) => generateLicense(seed, index, getDate));
}

/**
 * Returns the licenses of the daily archive of `date`: renewals and cancellations of `count` distinct active
 * licenses of `generateLicenses(weekly)`.
 */
export function generateLicenseChanges(
  weekly: GeneratorOptions,
  { count, date }: Omit<GeneratorOptions, 'seed'>,
): Iterable<FccLicense> {
  const activeCount = Math.ceil(weekly.count / 2);
  if (count > activeCount) throw new RangeError(`count ${count} exceeds the ${activeCount} active licenses`);
  const stride = Math.floor(activeCount / count);
  const getDate = createDateCache(weekly.date);
  return createSequence(count, (index) => {
    const random = createRandom(weekly.seed ^ Date.parse(date), index);
    const license = generateLicense(
      weekly.seed,
      2 * (index * stride + sampleInteger(random, stride)),
      getDate,
    );
    return random() < 0.8
      ? { ...license, grantDate: date, expiryDate: addDays(date, TERM_DAYS), lastActionDate: date }
      : { ...license, status: 'C', cancellationDate: date, lastActionDate: date };
  });
}

/** Returns the applications of an archive. One in seven is for a vanity callsign, and recent ones are pending. */
export function generateApplications({ count, seed, date }: GeneratorOptions): Iterable<FccApplication> {
  const getDate = createDateCache(date);
  return createSequence(count, (index) => {
    const systemId = FIRST_APPLICATION_ID + index;
    const random = createRandom(seed, systemId);
    const ageDays = sampleRank(random, HISTORY_DAYS, 500);
    const requestCount = random() < 1 / 7 ? 1 + sampleRank(random, 25, 0.1) : 0;
    return createApplication({
      systemId,
      purpose: requestCount > 0 ? 'MD' : sampleItem(random, ['NE', 'MD', 'RO'] as const),
      status: ageDays < PROCESSING_DAYS ? '2' : random() < 0.9 ? 'G' : 'D',
      receiptDate: getDate(-ageDays),
      requestedCallsigns: Array.from({ length: requestCount }, () =>
        getCallsign(sampleInteger(random, 1_500_000)),
      ),
    });
  });
}
