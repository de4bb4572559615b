import fc from 'fast-check';
import { insertText } from '../../../test/support/insertText';
import { renderCountryFile } from '../../../tools/countryTable/renderCountryFile';
import { BUNDLED_COUNTRY_TABLE, createCountryTable, parseCountryFile } from '.';
import { COUNTRY_TABLE_DATA } from './generated/countryTableData';
import { parseCountryRow } from './parseCountryRow';

const COUNTRY_FILE = renderCountryFile();
const LINES = COUNTRY_FILE.trimEnd().split('\r\n');

test('the bundled table is the output of its generator', () => {
  expect(parseCountryFile(COUNTRY_FILE)).toEqual(COUNTRY_TABLE_DATA);
});

test('a byte order mark, other line endings, blank lines and padding change nothing', () => {
  const text = `\uFEFF${LINES.map((line) => `${line.replaceAll(',', ', ')} `).join('\n\n')}`;
  expect(parseCountryFile(text)).toEqual(COUNTRY_TABLE_DATA);
});

test('typographic spaces and apostrophes in names change nothing', () => {
  const text = COUNTRY_FILE.replace("Cote d'Ivoire", 'Cote\u00A0d’Ivoire');
  expect(parseCountryFile(text)).toEqual(COUNTRY_TABLE_DATA);
});

test('the version entries give the release date and are not stations', () => {
  const table = createCountryTable(parseCountryFile(renderCountryFile('2027-01-05')));
  expect(table.releaseDate).toBe('2027-01-05');
  expect(['VERSION', 'VER20270105'].map(table.findCallsign)).toEqual([null, null]);
});

test('findEntity returns the parent of a WAE region, with its default zones', () => {
  expect(BUNDLED_COUNTRY_TABLE.findEntity(206)).toMatchObject({ dxccName: 'Austria', areaName: null });
  expect(BUNDLED_COUNTRY_TABLE.findEntity(291)).toMatchObject({ cqZone: 5, ituZone: 8 });
  expect(BUNDLED_COUNTRY_TABLE.findEntity(2)).toBeNull();
});

test('a table reads no bucket until a lookup, and then only the one that it needs', () => {
  const readKeys = [];
  const buckets = new Proxy(COUNTRY_TABLE_DATA.buckets, {
    get: (target, key) => readKeys.push(key) && target[key],
  });
  const table = createCountryTable({ ...COUNTRY_TABLE_DATA, buckets });
  expect(readKeys).toEqual([]);
  table.findPrefix('VE7ABC');
  table.findCallsign('VE3ABC');
  expect(readKeys).toEqual(['VE']);
});

test.each([
  ['an empty body', '', /incomplete: 0 entities/],
  [
    'an HTML page',
    '<!doctype html>\n<title>Maintenance</title>',
    /line 1: expected 10 comma-separated columns/,
  ],
  ['a file without its last row', LINES.slice(0, -1).join('\n'), /incomplete: its last row/],
  ['a file cut inside a row', COUNTRY_FILE.slice(0, -5), /line 346: the entry list does not end/],
  ['a file sent twice', COUNTRY_FILE + COUNTRY_FILE, /two rows for DXCC code 246/],
  ['an oversized body', 'x'.repeat(2_000_001), /more than the limit/],
  ['a missing release date', COUNTRY_FILE.replace(/=VER\d{8}/, ''), /release date/],
  ['an impossible release date', renderCountryFile('2027-02-30'), /release date/],
  ['a zone out of range', COUNTRY_FILE.replace('(3)', '(41)'), /CQ zone must be an integer from 1 to 40/],
  ['an unknown continent', COUNTRY_FILE.replace(',EU,', ',XX,'), /line 1: continent "XX"/],
  ['a control character in a name', COUNTRY_FILE.replace('Monaco', 'Monaco\0'), /line 3: name must be/],
  ['an empty latitude', COUNTRY_FILE.replace(',41.9,', ',,'), /line 1: latitude/],
  ['a malformed entry', COUNTRY_FILE.replace('1A;', '1A#;'), /line 1: entry "1A#"/],
  [
    'a WAE row without a parent',
    COUNTRY_FILE.replace('Sicily,248', 'Sicily,999'),
    /no parent entity for "Sicily"/,
  ],
])('rejects %s', (_description, text, expectedMessage) => {
  expect(() => parseCountryFile(text)).toThrow(expectedMessage);
});

test('rejects a file that is truncated at any offset', () => {
  const property = fc.property(fc.nat(COUNTRY_FILE.trimEnd().length - 1), (length) => {
    expect(() => parseCountryFile(COUNTRY_FILE.slice(0, length))).toThrow(/^Country file/);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

describe('arbitrary text', () => {
  const [firstLine] = LINES;
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'A09 ,;=*-./()[]\n'), maxLength: 2 }),
  );
  const insertionArbitrary = fc
    .tuple(textArbitrary, fc.nat(firstLine.length))
    .map(([text, index]) => insertText(firstLine, index, text));

  function isValidRegion({ dxcc, continent, cqZone, ituZone }) {
    const isInRange = (value, maximum) => Number.isInteger(value) && value >= 1 && value <= maximum;
    return isInRange(dxcc, 999) && isInRange(cqZone, 40) && isInRange(ituZone, 90) && continent === 'EU';
  }

  test('as a row or in a row gives valid values or an error that names the column', () => {
    const property = fc.property(fc.oneof(textArbitrary, insertionArbitrary), (line) => {
      try {
        const row = parseCountryRow(line);
        return (
          Math.abs(row.lat) <= 90 &&
          Math.abs(row.lon) <= 180 &&
          /^[^\p{Cc},"]+$/u.test(row.name) &&
          row.entries.every((entry) => /^[A-Z\d/]+$/.test(entry.text) && isValidRegion({ ...row, ...entry }))
        );
      } catch (error) {
        return /^(expected 10|name|continent|(the )?entry|(CQ|ITU) zone|DXCC code|latitude|longitude) /.test(
          error.message,
        );
      }
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });

  test('in a file gives a readable table or a country file error', () => {
    // One entry in each row keeps the file complete and quick to parse.
    const otherRows = LINES.slice(1)
      .map((line) => line.replace(/[^,]*$/, '=VER20270105;'))
      .join('\n');
    const parseWithRow = (line) => createCountryTable(parseCountryFile(`${line}\n${otherRows}`));
    expect(parseWithRow(firstLine).findEntity(246)).not.toBeNull();
    const property = fc.property(insertionArbitrary, (line) => {
      try {
        return isValidRegion(parseWithRow(line).findEntity(246));
      } catch (error) {
        return error.message.startsWith('Country file');
      }
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
