import type { CalendarDate } from '@callsign-lookup/core';
import type { FccApplication, FccLicense } from './records';

export function formatUsDate(date: CalendarDate): string {
  return date && `${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)}`;
}

/** Returns the `entity_name` field: the club's name, or "Last Suffix, First M". */
export function formatEntityName({
  clubName,
  firstName,
  middleInitial,
  lastName,
  nameSuffix,
}: FccLicense): string {
  return (
    clubName ||
    `${lastName}${nameSuffix && ` ${nameSuffix}`}, ${firstName}${middleInitial && ` ${middleInitial}`}`
  );
}

function formatNameFields({ firstName, middleInitial, lastName, nameSuffix }: FccLicense): string {
  return `${firstName}|${middleInitial}|${lastName}|${nameSuffix}`;
}

function formatHeaderRecord(license: FccLicense): string {
  const { systemId, callsign, status } = license;
  const fileNumber = systemId % 4 === 0 ? '' : license.frn;
  const lastActionDate = formatUsDate(license.lastActionDate);
  return (
    `HD|${systemId}|${fileNumber}||${callsign}|${status}|${license.previousCallsign ? 'HV' : 'HA'}|` +
    `${formatUsDate(license.grantDate)}|${formatUsDate(license.expiryDate)}|${formatUsDate(license.cancellationDate)}` +
    `|||||||||N||||||||||N||${formatNameFields(license)}|||||||||${lastActionDate}|${lastActionDate}|||||||||||||||`
  );
}

function formatEntityRecord(license: FccLicense): string {
  const { systemId, callsign, street, city, state, zip, poBox, attentionLine, frn } = license;
  return (
    `EN|${systemId}|||${callsign}|L|L${frn.slice(2)}|${formatEntityName(license)}|${formatNameFields(license)}||||` +
    `${street}|${city}|${state}|${zip}|${poBox}|${attentionLine}|000|${frn}|${license.clubName ? 'B' : 'I'}||||||`
  );
}

function formatAmateurRecord(license: FccLicense): string {
  const { systemId, callsign, operatorClass, trusteeCallsign, previousCallsign, trusteeName } = license;
  return (
    `AM|${systemId}|||${callsign}|${operatorClass}|||${trusteeCallsign}|||||${previousCallsign && 'E'}||` +
    `${previousCallsign}|${license.previousOperatorClass}|${trusteeName}`
  );
}

function formatApplicationRecord({
  systemId,
  fileNumber,
  purpose,
  status,
  receiptDate,
}: FccApplication): string {
  const date = formatUsDate(receiptDate);
  const originalPurpose = purpose === 'AM' || purpose === 'WD' ? 'MD' : purpose;
  return `AD|${systemId}|${fileNumber}||${purpose}|${status}|N|N|I||${date}||||N|${originalPurpose}|N||N|||${date}|||||||||`;
}

function formatRequestRecords({ systemId, fileNumber, requestedCallsigns }: FccApplication): string[] {
  return requestedCallsigns.map(
    (callsign, index) => `VC|${systemId}|${fileNumber}||${index + 1}|${callsign}`,
  );
}

function formatLazily<Item>(items: Iterable<Item>, formatLines: (item: Item) => string[]): Iterable<string> {
  return {
    *[Symbol.iterator]() {
      for (const item of items) for (const line of formatLines(item)) yield line;
    },
  };
}

/** Returns the lines of a license archive by record type. Each member iterates `licenses` once. */
export function formatLicenseMembers(licenses: Iterable<FccLicense>) {
  return {
    AM: formatLazily(licenses, (license) => (license.hasAmateurRecord ? [formatAmateurRecord(license)] : [])),
    EN: formatLazily(licenses, (license) => [formatEntityRecord(license)]),
    HD: formatLazily(licenses, (license) => [formatHeaderRecord(license)]),
  };
}

/** Returns the lines of an application archive by record type. Each member iterates `applications` once. */
export function formatApplicationMembers(applications: Iterable<FccApplication>) {
  return {
    AD: formatLazily(applications, (application) => [formatApplicationRecord(application)]),
    VC: formatLazily(applications, formatRequestRecords),
  };
}
