import { CONTINENT_NAMES } from './CountryTableData';

interface CountryEntry {
  text: string;
  isExact: boolean;
  cqZone: number;
  ituZone: number;
}

export interface CountryRow {
  /** Whether only the Worked All Europe award counts the row. It then carries its parent's DXCC code. */
  isWaeOnly: boolean;
  name: string;
  dxcc: number;
  continent: string;
  cqZone: number;
  ituZone: number;
  lat: number;
  /** East positive. The file's value is west positive. */
  lon: number;
  entries: CountryEntry[];
}

const COLUMN_COUNT = 10;
/** Excludes control characters, the double quote and the replacement character of a wrong encoding. */
const ENTITY_NAME = /^[ !#-~\u00A1-\uFFFC]{1,60}$/;
const ENTRY = /^(=?)([A-Z0-9/]{1,20})(?:\((\d+)\))?(?:\[(\d+)\])?$/;

function parseInteger(name: string, text: string, maximum: number): number {
  const value = Number(text);
  if (/^\d+$/.test(text) && value >= 1 && value <= maximum) return value;
  throw new Error(`${name} must be an integer from 1 to ${maximum}, but is "${text}"`);
}

function parseDecimal(name: string, text: string, maxMagnitude: number): number {
  const value = Number(text);
  if (/^-?\d+(?:\.\d+)?$/.test(text) && Math.abs(value) <= maxMagnitude) return value;
  throw new Error(`${name} must be a number from -${maxMagnitude} to ${maxMagnitude}, but is "${text}"`);
}

const parseCqZone = (text: string) => parseInteger('CQ zone', text, 40);
const parseItuZone = (text: string) => parseInteger('ITU zone', text, 90);

function parseEntry(entry: string, cqZone: number, ituZone: number): CountryEntry {
  const match = ENTRY.exec(entry);
  if (!match) throw new Error(`entry "${entry.slice(0, 40)}" is neither a prefix nor an exact callsign`);
  return {
    text: match[2]!,
    isExact: match[1] === '=',
    cqZone: match[3] === undefined ? cqZone : parseCqZone(match[3]),
    ituZone: match[4] === undefined ? ituZone : parseItuZone(match[4]),
  };
}

/** Parses one line of cty.csv, which has no quoting. Throws an error that names the invalid column. */
export function parseCountryRow(line: string): CountryRow {
  const columns = line.split(',');
  if (columns.length !== COLUMN_COUNT) {
    throw new Error(`expected ${COLUMN_COUNT} comma-separated columns, but found ${columns.length}`);
  }
  const getColumn = (index: number) => columns[index]!.trim();
  const name = getColumn(1).normalize('NFKC').replace(/[‘’]/g, "'").replace(/[–—]/g, '-');
  const continent = getColumn(3);
  const entryList = getColumn(9);
  if (!ENTITY_NAME.test(name)) {
    throw new Error(
      `name must be 1 to 60 printable characters without quotes, but is "${name.slice(0, 80)}"`,
    );
  }
  if (!Object.keys(CONTINENT_NAMES).includes(continent))
    throw new Error(`continent "${continent}" is unknown`);
  if (!entryList.endsWith(';')) throw new Error('the entry list does not end in ";"');
  const cqZone = parseCqZone(getColumn(4));
  const ituZone = parseItuZone(getColumn(5));
  return {
    isWaeOnly: getColumn(0).startsWith('*'),
    name,
    dxcc: parseInteger('DXCC code', getColumn(2), 999),
    continent,
    cqZone,
    ituZone,
    lat: parseDecimal('latitude', getColumn(6), 90),
    lon: -parseDecimal('longitude', getColumn(7), 180),
    entries: (entryList.slice(0, -1).match(/\S+/g) ?? []).map((entry) => parseEntry(entry, cqZone, ituZone)),
  };
}
