import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline, type Readable, type TransformOptions } from 'node:stream';
import { text } from 'node:stream/consumers';
import { crc32, createInflateRaw, type ZlibOptions } from 'node:zlib';
import { openPromise, type Entry } from 'yauzl';
import { IngestError } from '../IngestError';

const DEFLATE_METHOD = 8;
const MAX_MEMBER_COUNT = 100;
const MAX_MEMBER_BYTES = 2 ** 32;
/** FCC members expand about ten times at most. */
const MAX_EXPANSION_RATIO = 100;
/** A member of at most this size may have any ratio. */
const SMALL_MEMBER_BYTES = 2 ** 20;
/** Below the size at which V8 allocates the decoded string as a large object. */
const CHUNK_BYTES = 120 * 1024;
/** The high-water mark lets zlib's thread inflate ahead while the main thread parses. */
const INFLATE_OPTIONS: ZlibOptions & TransformOptions = {
  chunkSize: CHUNK_BYTES,
  highWaterMark: 8 * CHUNK_BYTES,
};

export interface ZipMember {
  archivePath: string;
  entry: Entry;
  dataOffset: number;
}

function checkEntry(entry: Entry): void {
  const { fileName, compressedSize, uncompressedSize } = entry;
  if (!entry.canDecodeFileData())
    throw new IngestError(`${fileName} is encrypted or not compressed with deflate`);
  if (
    uncompressedSize >
    Math.min(MAX_MEMBER_BYTES, Math.max(SMALL_MEMBER_BYTES, MAX_EXPANSION_RATIO * compressedSize))
  )
    throw new IngestError(
      `${fileName} expands from ${compressedSize} to ${uncompressedSize} bytes; ` +
        `the limits are ${MAX_EXPANSION_RATIO} times and ${MAX_MEMBER_BYTES} bytes`,
    );
}

async function checkSignature(archivePath: string): Promise<void> {
  const start = await text(createReadStream(archivePath, { end: 255 })).catch((error: unknown) => {
    throw new IngestError(`cannot read the file: ${(error as Error).message}`);
  });
  if (start.trimStart().startsWith('<')) throw new IngestError('the file is an HTML page, not a ZIP archive');
  if (!start.startsWith('PK')) throw new IngestError('the file is not a ZIP archive');
}

function createCorruptionError(subject: string, error: unknown): IngestError {
  if (error instanceof IngestError) return error;
  return new IngestError(`${subject} is truncated or corrupt: ${(error as Error).message}`);
}

/** Returns the members by upper-case base name, having checked their declared sizes against the limits. */
export async function listZipMembers(archivePath: string): Promise<Map<string, ZipMember>> {
  await checkSignature(archivePath);
  const members = new Map<string, ZipMember>();
  try {
    const zipFile = await openPromise(archivePath);
    for await (const entry of zipFile.eachEntry()) {
      if (zipFile.entryCount > MAX_MEMBER_COUNT)
        throw new IngestError(
          `the archive has ${zipFile.entryCount} members; the limit is ${MAX_MEMBER_COUNT}`,
        );
      checkEntry(entry);
      const name = path.posix.basename(entry.fileName).toUpperCase();
      if (entry.fileName.endsWith('/')) continue;
      if (members.has(name)) throw new IngestError(`the archive has two members named ${name}`);
      const { fileDataStart } = await zipFile.readLocalFileHeaderPromise(entry, { minimal: true });
      members.set(name, { archivePath, entry, dataOffset: fileDataStart });
    }
  } catch (error) {
    throw createCorruptionError('the archive', error);
  }
  return members;
}

/**
 * Yields the content of a member, and throws if it differs from the declared size or CRC-32. yauzl's own stream
 * verifies no checksum, and its 16 KiB chunks leave the parser waiting for zlib.
 */
export async function* readZipMember({ archivePath, entry, dataOffset }: ZipMember): AsyncGenerator<Buffer> {
  if (entry.uncompressedSize === 0) return;
  let byteCount = 0;
  let checksum = 0;
  try {
    const end = dataOffset + entry.compressedSize - 1;
    const stored = createReadStream(archivePath, { start: dataOffset, end, highWaterMark: 4 * CHUNK_BYTES });
    // The iteration below receives the pipeline's error.
    const content: Readable =
      entry.compressionMethod === DEFLATE_METHOD
        ? pipeline(stored, createInflateRaw(INFLATE_OPTIONS), () => undefined)
        : stored;
    for await (const chunk of content as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > entry.uncompressedSize) break;
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (byteCount !== entry.uncompressedSize)
      throw new RangeError(`its size differs from the declared ${entry.uncompressedSize} bytes`);
    if (checksum !== entry.crc32) throw new RangeError('its CRC-32 differs from the declared one');
  } catch (error) {
    throw createCorruptionError(entry.fileName, error);
  }
}
