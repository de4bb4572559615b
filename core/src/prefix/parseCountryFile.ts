import { calendarDateSchema } from '../dates/calendarDate';
import { BUCKET_KEY_LENGTH, REGION_INDEX_RADIX, type CountryTableData } from './CountryTableData';
import { parseCountryRow, type CountryRow } from './parseCountryRow';

/** Big CTY has about 300,000 characters. */
const MAX_FILE_LENGTH = 2_000_000;
/** The DXCC list has 340 current entities, and loses about one in a decade. */
const MIN_ENTITY_COUNT = 335;
/** The file is sorted by primary prefix, and this entity (ZS8) has its last row. */
const LAST_ROW_DXCC = 201;
/** These entries identify the release and are not stations. */
const VERSION_ENTRY = /^VER(?:SION|\d{8})$/;
/** The file names this entity after its Asian part, which would misplace a station in Istanbul. */
const DXCC_NAME_OVERRIDES: Readonly<Record<number, string>> = { 390: 'Turkey' };

type Steps<Result> = Generator<undefined, Result>;

function* parseRows(text: string): Steps<CountryRow[]> {
  const rows: CountryRow[] = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    try {
      if (line.trim() !== '') rows.push(parseCountryRow(line));
    } catch (error) {
      throw new Error(`Country file, line ${index + 1}: ${(error as Error).message}`, { cause: error });
    }
    yield;
  }
  return rows;
}

function parseReleaseDate(text: string): string {
  const releaseDate = /=VER(\d{4})(\d\d)(\d\d)\b/.exec(text)?.slice(1).join('-');
  const result = calendarDateSchema.safeParse(releaseDate);
  if (!result.success) throw new Error('Country file has no =VERyyyymmdd entry with a valid release date');
  return result.data;
}

function indexEntityNames(entityRows: readonly CountryRow[]): Map<number, string> {
  const nameByDxcc = new Map<number, string>();
  for (const { dxcc, name } of entityRows) {
    if (nameByDxcc.has(dxcc)) throw new Error(`Country file has two rows for DXCC code ${dxcc}`);
    nameByDxcc.set(dxcc, DXCC_NAME_OVERRIDES[dxcc] ?? name);
  }
  if (nameByDxcc.size < MIN_ENTITY_COUNT) {
    throw new Error(
      `Country file is incomplete: ${nameByDxcc.size} entities, fewer than ${MIN_ENTITY_COUNT}`,
    );
  }
  if (!nameByDxcc.has(LAST_ROW_DXCC)) {
    throw new Error(`Country file is incomplete: its last row, DXCC code ${LAST_ROW_DXCC}, is missing`);
  }
  return nameByDxcc;
}

function* encodeRows(rows: readonly CountryRow[]): Steps<Omit<CountryTableData, 'releaseDate'>> {
  const entityRows = rows.filter((row) => !row.isWaeOnly);
  const nameByDxcc = indexEntityNames(entityRows);
  const regions: string[] = [];
  const entriesByKey: Record<string, string[]> = {};

  // A callsign can be in a WAE row and in its parent's row. The later entry wins, so the WAE rows go last.
  for (const row of [...entityRows, ...rows.filter(({ isWaeOnly }) => isWaeOnly)]) {
    const dxccName = nameByDxcc.get(row.dxcc);
    if (dxccName === undefined) throw new Error(`Country file has no parent entity for "${row.name}"`);
    const areaName = row.name === dxccName ? '' : row.name;
    const regionIndexByZones: Record<number, string> = {};
    const registerRegion = (cqZone: number, ituZone: number) =>
      (regionIndexByZones[cqZone * 100 + ituZone] ??= (
        regions.push(
          [row.dxcc, dxccName, areaName, row.continent, cqZone, ituZone, row.lat, row.lon].join(),
        ) - 1
      ).toString(REGION_INDEX_RADIX));

    registerRegion(row.cqZone, row.ituZone);
    for (const { text, isExact, cqZone, ituZone } of row.entries) {
      if (VERSION_ENTRY.test(text)) continue;
      (entriesByKey[text.slice(0, BUCKET_KEY_LENGTH)] ??= []).push(
        text.slice(BUCKET_KEY_LENGTH) + (isExact ? '=' : ':') + registerRegion(cqZone, ituZone),
      );
    }
    yield;
  }
  const buckets = Object.fromEntries(
    Object.entries(entriesByKey).map(([key, entries]) => [key, entries.join(' ')]),
  );
  return { regions, buckets };
}

/** `parseCountryFile` as a generator that pauses after each row, for a caller that shares its thread with a UI. */
export function* parseCountryFileIncrementally(text: string): Steps<CountryTableData> {
  if (text.length > MAX_FILE_LENGTH) {
    throw new Error(`Country file has ${text.length} characters, more than the limit of ${MAX_FILE_LENGTH}`);
  }
  const { regions, buckets } = yield* encodeRows(yield* parseRows(text));
  return { releaseDate: parseReleaseDate(text), regions, buckets };
}

/** Parses AD1C's cty.csv. Throws, with the line and the cause, unless the whole file is valid and complete. */
export function parseCountryFile(text: string): CountryTableData {
  const steps = parseCountryFileIncrementally(text);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
