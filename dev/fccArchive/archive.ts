import { createWriteStream } from 'node:fs';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

interface ArchiveContent {
  /** Written to the `counts` member in US Eastern time, to the second. */
  createdAt: Date;
  /** Re-iterable lines by record type: `HD` becomes `HD.dat`. A `Buffer` is written unchanged. */
  members: Record<string, Iterable<string> | Buffer>;
}

const CHUNK_LENGTH = 256 * 1024;
const LINE_TERMINATOR = '\r\n';

/** Formats as the `date` command does: "Wed Oct  1 08:00:23 EDT 2025". */
function formatCreationTime(time: Date): string {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/New_York',
    timeZoneName: 'short',
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(time);
  const getPart = (type: Intl.DateTimeFormatPartTypes) => parts.find((part) => part.type === type)!.value;
  return (
    `${getPart('weekday')} ${getPart('month')} ${getPart('day').padStart(2)} ` +
    `${getPart('hour')}:${getPart('minute')}:${getPart('second')} ${getPart('timeZoneName')} ${getPart('year')}`
  );
}

/** Yields `lines` as Latin-1 chunks and returns the line count. */
function* encodeLines(lines: Iterable<string> | Buffer): Generator<Buffer, number> {
  if (Buffer.isBuffer(lines)) {
    yield lines;
    return lines.toString('latin1').split('\n').length - 1;
  }
  let lineCount = 0;
  let chunk = '';
  for (const line of lines) {
    lineCount++;
    chunk += line + LINE_TERMINATOR;
    if (chunk.length >= CHUNK_LENGTH) {
      yield Buffer.from(chunk, 'latin1');
      chunk = '';
    }
  }
  yield Buffer.from(chunk, 'latin1');
  return lineCount;
}

/** Returns a ZIP archive in the FCC's layout, in constant memory. As at the FCC, an empty member is omitted. */
function streamArchive({ createdAt, members }: ArchiveContent): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const lineCounts = new Map<string, number>();

  function addMember(name: string, generateChunks: () => Iterable<Buffer>): void {
    zipFile.addReadStreamLazy(name, { mtime: createdAt, compressionLevel: 1 }, (callback) => {
      const input = Readable.from(generateChunks(), { objectMode: false });
      callback(
        null,
        input.on('error', (error) => output.destroy(error)),
      );
    });
  }

  for (const [recordType, lines] of Object.entries(members)) {
    if (lines[Symbol.iterator]().next().done) continue;
    addMember(`${recordType}.dat`, function* () {
      lineCounts.set(`/generated/${recordType}.dat`, yield* encodeLines(lines));
    });
  }
  // `counts` is the last member because the line counts are known only after the others are written.
  addMember('counts', () => {
    const totalCount = [...lineCounts.values()].reduce((sum, count) => sum + count, 0);
    if (totalCount > 0) lineCounts.set('total', totalCount);
    return encodeLines([
      `File Creation Date: ${formatCreationTime(createdAt)}`,
      ...[...lineCounts].map(([path, count]) => `${String(count).padStart(9)} ${path}`),
    ]);
  });
  zipFile.end();
  return output;
}

export function buildArchive(content: ArchiveContent): Promise<Buffer> {
  return buffer(streamArchive(content));
}

export function writeArchive(outputPath: string, content: ArchiveContent): Promise<void> {
  return pipeline(streamArchive(content), createWriteStream(outputPath));
}
