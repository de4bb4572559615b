import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { addDays, parseUsDate } from '@callsign-lookup/core';
import fc from 'fast-check';
import { ZipFile } from 'yazl';
import { buildArchive } from '../../../../dev/fccArchive';
import { runWithDownloadDirectory } from '../downloadArchive';
import { IngestError } from '../IngestError';
import { ArchiveReader } from './ArchiveReader';
import { parseDayNumber } from './FccRecord';
import { openArchive } from './openArchive';
import { parseCounts } from './parseCounts';
import { RecordParser } from './RecordParser';

fc.configureGlobal({ seed: 97, numRuns: 200 });

const COUNTS = 'File Creation Date: Wed Oct  1 08:00:23 EDT 2025\r\n';
const createdAt = new Date('2025-10-01T12:00:23Z');

function parseRecords(text, chunkLength = text.length) {
  const records = [];
  const faults = [];
  const parser = new RecordParser('VC', {
    onRecord: (record) =>
      records.push([record.getId(), ...[3, 4, 5, 6].map((position) => record.getText(position))]),
    onMalformed: (lineNumber, reason) => faults.push(`${lineNumber}: ${reason}`),
  });
  for (let offset = 0; offset < text.length; offset += chunkLength)
    parser.write(Buffer.from(text.slice(offset, offset + chunkLength), 'latin1'));
  parser.end();
  return { records, faults };
}

function buildZip(contentsByName, options = {}) {
  const zipFile = new ZipFile();
  for (const [name, content] of Object.entries(contentsByName))
    zipFile.addBuffer(Buffer.from(content), name, options);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

function readArchive(bytes, fileName = 'archive.zip') {
  return runWithDownloadDirectory(async (directory) => {
    await writeFile(path.join(directory, fileName), bytes);
    const archive = await openArchive(path.join(directory, fileName));
    const callsigns = [];
    await new ArchiveReader(archive, {}).readRecords('VC', (record) => callsigns.push(record.getText(6)));
    return { ...archive, callsigns };
  });
}

describe('RecordParser', () => {
  test.each([
    ['quotes and backslashes as data', 'VC|1|"|\\|""|\\N\r\n', [[1, '"', '\\', '""', '\\N']]],
    ['Latin-1', 'VC|1||||Mu\xf1oz\r\n', [[1, '', '', '', 'Muñoz']]],
    ['padded fields', 'VC| 1 | a |\t|| b c \r\n', [[1, 'a', '', '', 'b c']]],
    ['NUL as a space', 'VC|1||||a\0b\r\n', [[1, '', '', '', 'a b']]],
    ['a line break inside a field', 'VC|1|a\r\r\nb|||c\r\n', [[1, 'a b', '', '', 'c']]],
    [
      'LF, blank lines and no final terminator',
      '\nVC|1||||a\n\n \nVC|2||||b',
      [
        [1, '', '', '', 'a'],
        [2, '', '', '', 'b'],
      ],
    ],
  ])('reads %s', (_description, text, records) => {
    expect(parseRecords(text)).toEqual({ records, faults: [] });
  });

  test.each([
    ['VC|2|||17||', 'has 7 fields instead of 6'],
    ['VC|2|', 'has 3 fields instead of 6'],
    ['<html>', 'does not start with "VC|"'],
    ['VC|2x||||', 'field 2 is not an identifier of 1 to 9 digits'],
    ['VC|9999999999||||', 'field 2 is not an identifier of 1 to 9 digits'],
    [`VC|2||||${'x'.repeat(50_000)}`, 'is longer than 2000 bytes'],
  ])('reports malformed line %# and keeps its neighbors', (line, reason) => {
    const { records, faults } = parseRecords(`VC|1||||a\r\n${line}\r\nVC|3||||c\r\n`, 700);
    expect(records.map(([id]) => id)).toEqual([1, 3]);
    expect(faults).toEqual([`2: ${reason}`]);
  });

  test('returns the fields that were written, for any chunk length', () => {
    const field = fc.stringMatching(/^([!-{}~\xa1-\xff]([ -{}~]{0,9}[!-{}~\xa1-\xff])?)?$/);
    const record = fc.tuple(fc.nat(999_999_999), field, field, field, field);
    fc.assert(
      fc.property(fc.array(record), fc.integer({ min: 1, max: 80 }), (records, chunkLength) => {
        const text = records.map((fields) => `VC|${fields.join('|')}\r\n`).join('');
        expect(parseRecords(text, chunkLength)).toEqual({ records, faults: [] });
      }),
    );
  });

  test('reads arbitrary bytes alike for any chunk length, and the record after them', () => {
    const byte = fc.nat(255).map((code) => String.fromCharCode(code));
    const unit = fc.oneof(
      byte,
      fc.constantFrom('VC|', '|', '||', '7', '\r', '\n', '\r\n', '\0', 'x'.repeat(1_500)),
    );
    fc.assert(
      fc.property(
        fc.string({ unit, maxLength: 60, size: 'max' }),
        fc.integer({ min: 1, max: 900 }),
        (noise, chunkLength) => {
          const text = `${noise}\r\nVC|5||||W1AW\r\n`;
          const result = parseRecords(text, chunkLength);
          expect(result).toEqual(parseRecords(text));
          expect(result.records.at(-1)).toEqual([5, '', '', '', 'W1AW']);
        },
      ),
    );
  });
});

test('parseDayNumber agrees with the calendar', () => {
  const padNumber = (value, length) => String(value).padStart(length, '0');
  const year = fc.oneof(fc.integer({ min: 1, max: 9999 }), fc.constantFrom(1900, 2000, 2024, 2025, 2100));
  const dateText = fc
    .tuple(fc.oneof(fc.nat(13), fc.constant(2)), fc.oneof(fc.nat(32), fc.integer({ min: 28, max: 31 })), year)
    .map(([month, day, year]) => `${padNumber(month, 2)}/${padNumber(day, 2)}/${padNumber(year, 4)}`);
  fc.assert(
    fc.property(fc.oneof(dateText, fc.string()), (text) => {
      const dayNumber = parseDayNumber(Buffer.from(text), 0, text.length);
      expect(dayNumber === null ? null : addDays('2000-01-01', dayNumber)).toBe(parseUsDate(text));
    }),
    { numRuns: 2_000 },
  );
});

describe('parseCounts', () => {
  test('reads both US Eastern offsets and the line counts', () => {
    expect(parseCounts(COUNTS).createdAt).toEqual(createdAt);
    expect(
      parseCounts('File Creation Date: Sun Jan 12 17:16:11 EST 2025\r\n  12 /data/HD.dat\r\n  12 total\r\n'),
    ).toEqual({
      createdAt: new Date('2025-01-12T22:16:11Z'),
      lineCounts: new Map([['HD', 12]]),
      hasDailyPaths: false,
    });
  });

  test('returns a valid time or throws IngestError for any edit', () => {
    fc.assert(
      fc.property(
        fc.nat(COUNTS.length),
        fc.string({ unit: 'binary', maxLength: 3 }),
        (offset, replacement) => {
          let outcome;
          try {
            outcome = parseCounts(
              COUNTS.slice(0, offset) + replacement + COUNTS.slice(offset + 1),
            ).createdAt.getTime();
          } catch (error) {
            outcome = error;
          }
          expect(outcome instanceof IngestError || Number.isFinite(outcome)).toBe(true);
        },
      ),
    );
  });
});

describe('archive reader', () => {
  test.each([
    ['l_amat.zip', { counts: COUNTS, 'HD.dat': '' }, 'licenses', 'weekly'],
    ['L_AM_Wed (1).zip', { counts: COUNTS, 'HD.dat': '' }, 'licenses', 'daily'],
    ['renamed.zip', { counts: `${COUNTS}0 /data/licdayzipdata/HD.dat\r\n` }, 'licenses', 'daily'],
    [
      'renamed.zip',
      { 'a_amat/counts': COUNTS, 'a_amat/HD.dat': '', 'a_amat/ad.dat': '' },
      'applications',
      'weekly',
    ],
    ['a_am_sun.zip', { counts: COUNTS }, 'applications', 'daily'],
  ])('identifies %s, case %#', async (fileName, contents, dataset, period) => {
    expect(await readArchive(await buildZip(contents), fileName)).toMatchObject({
      dataset,
      period,
      createdAt,
    });
  });

  test.each([
    [{ counts: COUNTS, 'VC.dat': Buffer.alloc(3_000_000) }, /VC.dat expands from \d+ to 3000000 bytes/],
    [
      Object.fromEntries(Array.from({ length: 101 }, (_, index) => [`m${index}`, ''])),
      /101 members; the limit is 100/,
    ],
    [{ counts: COUNTS, 'a/VC.dat': '', 'b/VC.dat': '' }, /two members named VC.DAT/],
    [{ 'VC.dat': '' }, /no counts member/],
    [{ counts: 'undated' }, /counts has no line such as/],
    [
      { counts: `${COUNTS}2 /data/VC.dat\r\n`, 'VC.dat': 'VC|1||||a\r\n' },
      /has 1 lines and counts declares 2/,
    ],
    [{ counts: `${COUNTS}2 /data/VC.dat\r\n` }, /has 0 lines and counts declares 2/],
  ])('refuses archive %#', async (contents, message) => {
    await expect(readArchive(await buildZip(contents))).rejects.toThrow(message);
  });

  test('refuses a member that expands beyond its declared size', async () => {
    const bytes = await buildZip({ counts: COUNTS, 'VC.dat': Buffer.alloc(3_000_000) });
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(1_000, uncompressedSizeOffset);
    await expect(readArchive(bytes)).rejects.toThrow('its size differs from the declared 1000 bytes');
  });

  test('verifies the checksum of a stored ZIP64 member', async () => {
    const bytes = await buildZip(
      { counts: COUNTS, 'VC.dat': 'VC|1||||W1AW\r\n' },
      { compress: false, forceZip64Format: true },
    );
    expect((await readArchive(bytes)).callsigns).toEqual(['W1AW']);
    bytes.write('K', bytes.indexOf('W1AW'));
    await expect(readArchive(bytes)).rejects.toThrow('VC.dat is truncated or corrupt: its CRC-32 differs');
  });

  test('returns the original records or throws IngestError after any byte is changed or cut off', async () => {
    const original = await buildArchive({ createdAt, members: { VC: ['VC|1|||1|W1AW', 'VC|1|||2|K1ABC'] } });
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(original.length - 1)),
        fc.option(fc.nat(255)),
        async (offset, byte) => {
          const bytes =
            byte === null
              ? original.subarray(0, offset)
              : Buffer.from(original).fill(byte, offset, offset + 1);
          await readArchive(bytes).then(
            (result) => expect(result).toMatchObject({ createdAt, callsigns: ['W1AW', 'K1ABC'] }),
            (error) => expect(error).toBeInstanceOf(IngestError),
          );
        },
      ),
    );
  });
});
