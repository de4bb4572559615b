import { compileCallsignPattern, type LicenseDetail, type LicenseSummary } from '@callsign-lookup/core';
import type { FccLicense } from '../../dev/fccArchive';
import { formatEntityName } from '../../dev/fccArchive/formatMembers';
import { OPERATOR_CLASSES_BY_CODE } from '../../server/src/licenses/fccCodes';
import type { LicenseRepository, SearchCriteria } from '../../server/src/licenses/LicenseRepository';
import { buildCityKey, buildNameKeys, parseNameQuery } from '../../server/src/licenses/searchKeys';

function compareText(a: string, b: string): number {
  return Buffer.compare(Buffer.from(a), Buffer.from(b));
}

function compareCurrentFirst(a: FccLicense, b: FccLicense): number {
  return (
    Number(b.status === 'A') - Number(a.status === 'A') ||
    compareText(b.grantDate, a.grantDate) ||
    b.systemId - a.systemId
  );
}

function toSummary(license: FccLicense): LicenseSummary {
  return {
    callsign: license.callsign,
    name: formatEntityName(license),
    city: license.city,
    state: license.state.toUpperCase(),
    zip: license.zip.slice(0, 5),
    operClass: (license.hasAmateurRecord && OPERATOR_CLASSES_BY_CODE.get(license.operatorClass)) || null,
    status: license.status,
    expiryDate: license.expiryDate || null,
  };
}

function toDetail(license: FccLicense, allLicenses: readonly FccLicense[]): LicenseDetail {
  const { callsign, frn, hasAmateurRecord } = license;
  const successor = allLicenses.find(
    (other) =>
      other.hasAmateurRecord &&
      other.previousCallsign === callsign &&
      other.callsign !== callsign &&
      other.frn === frn &&
      other.grantDate >= license.grantDate,
  );
  return {
    ...toSummary(license),
    id: license.systemId,
    type: license.clubName ? 'CLUB' : 'PERSON',
    street: license.street,
    poBox: license.poBox,
    attentionLine: license.attentionLine,
    frn,
    grantDate: license.grantDate || null,
    cancellationDate: license.cancellationDate || null,
    lastActionDate: license.lastActionDate || null,
    previousCallsign: (hasAmateurRecord && license.previousCallsign) || null,
    successorCallsign: (license.status !== 'A' && frn && successor?.callsign) || null,
    trusteeCallsign: (hasAmateurRecord && license.trusteeCallsign) || null,
    trusteeName: (hasAmateurRecord && license.trusteeName) || null,
  };
}

/** Returns the key by which `name` sorts if each of `queryWords`, longest first, starts a word of its own. */
function findMatchingNameKey(name: string, queryWords: string[]): string | undefined {
  const key = buildNameKeys(name).find(({ key }) => queryWords[0] && key.startsWith(queryWords[0]))?.key;
  const unusedWords = key?.split(' ') ?? [];
  for (const queryWord of queryWords) {
    const index = unusedWords.findIndex((word) => word.startsWith(queryWord));
    if (index < 0) return undefined;
    unusedWords.splice(index, 1);
  }
  return key;
}

/** `licenses` must be in callsign order. */
function filterLicenses(
  licenses: FccLicense[],
  { name, city, ...exactFields }: SearchCriteria,
): LicenseSummary[] {
  let matches = licenses;
  if (city) {
    const cityKey = buildCityKey(city);
    const exactMatches = licenses.filter((license) => buildCityKey(license.city) === cityKey);
    matches = (exactMatches.length > 0 ? exactMatches : licenses)
      .filter((license) => cityKey && buildCityKey(license.city).startsWith(cityKey))
      .sort((a, b) => compareText(buildCityKey(a.city), buildCityKey(b.city)));
  }
  if (name) {
    const wordLists = parseNameQuery(name);
    matches = matches
      .map((license) => ({
        license,
        key:
          wordLists
            .flatMap((words) => findMatchingNameKey(formatEntityName(license), words) ?? [])
            .sort(compareText)[0] ?? '',
      }))
      .filter(({ key }) => key)
      .sort((a, b) => compareText(a.key, b.key) || a.license.systemId - b.license.systemId)
      .map(({ license }) => license);
  }
  return matches
    .map(toSummary)
    .filter((summary) =>
      (['state', 'zip', 'operClass'] as const).every(
        (field) => !exactFields[field] || exactFields[field] === summary[field],
      ),
    );
}

/** Answers from an array as the PostgreSQL repository does after an ingest of it. `null` is an empty database. */
export function createMemoryLicenseRepository(
  licenses: readonly FccLicense[] | null,
  updatedAt = new Date('2025-10-01T13:00:00Z'),
): LicenseRepository {
  const allLicenses = (licenses ?? []).toSorted(
    (a, b) => compareText(a.callsign, b.callsign) || compareCurrentFirst(a, b),
  );
  const activeLicenses = allLicenses.filter(
    ({ status, callsign }, index) =>
      status === 'A' && callsign && callsign !== allLicenses[index - 1]?.callsign,
  );
  const summaries = activeLicenses.map(toSummary);
  const summariesByCallsign = new Map(summaries.map((summary) => [summary.callsign, summary]));
  return {
    findUpdatedAt: () => Promise.resolve(licenses && updatedAt),
    findByPrefix: (prefix, limit) =>
      Promise.resolve(summaries.filter(({ callsign }) => callsign.startsWith(prefix)).slice(0, limit)),
    findByPattern(pattern, limit) {
      const expression = compileCallsignPattern(pattern);
      return Promise.resolve(summaries.filter(({ callsign }) => expression.test(callsign)).slice(0, limit));
    },
    findByCallsigns: (callsigns, limit) =>
      Promise.resolve(
        callsigns.flatMap((callsign) => summariesByCallsign.get(callsign) ?? []).slice(0, limit),
      ),
    findByCriteria: (criteria, limit, offset) =>
      Promise.resolve(filterLicenses(activeLicenses, criteria).slice(offset, offset + limit)),
    findHistory: (callsign) =>
      Promise.resolve(
        allLicenses
          .filter((license) => license.callsign === callsign)
          .map((license) => toDetail(license, allLicenses)),
      ),
  };
}
