import type { IngestControls } from '../IngestControls';
import { IngestError } from '../IngestError';
import type { FccRecord } from './FccRecord';
import type { Archive } from './openArchive';
import { RecordParser, type RecordType } from './RecordParser';
import { readZipMember } from './zipMembers';

const MAX_EXAMPLE_COUNT = 20;
/** More malformed records than both limits mean that the layout changed, not that some rows are bad. */
const MAX_MALFORMED_FRACTION = 0.1;
const MAX_MALFORMED_COUNT = 100;

/** Streams the records of an archive and keeps account of the malformed ones. */
export class ArchiveReader {
  malformedCount = 0;
  /** The first malformed records, and other faults that do not stop the ingest. */
  readonly warnings: string[] = [];

  constructor(
    readonly archive: Archive,
    readonly controls: IngestControls,
  ) {}

  requireMembers(recordTypes: RecordType[]): void {
    const missingType = recordTypes.find((recordType) => this.archive.getMemberSize(recordType) === 0);
    if (missingType)
      throw new IngestError(`${missingType}.dat is missing or empty in this ${this.archive.period} archive`);
  }

  /** Throws if `malformedCount` of `totalCount` records is too many to skip. */
  checkMalformedCount(malformedCount: number, totalCount: number, description: string): void {
    const limit = Math.max(MAX_MALFORMED_COUNT, MAX_MALFORMED_FRACTION * totalCount);
    if (malformedCount > limit || (malformedCount > 1 && malformedCount === totalCount))
      throw new IngestError(`${malformedCount} of ${totalCount} ${description}`);
  }

  /** Calls `onRecord` for each well-formed record, and awaits `onChunkEnd` between chunks. A member may be absent. */
  async readRecords(
    recordType: RecordType,
    onRecord: (record: FccRecord) => void,
    onChunkEnd?: () => Promise<unknown>,
  ): Promise<void> {
    const memberName = `${recordType}.dat`;
    const initialMalformedCount = this.malformedCount;
    let firstFault = '';
    const parser = new RecordParser(recordType, {
      onRecord,
      onMalformed: (lineNumber, reason) => {
        firstFault ||= `line ${lineNumber}: ${reason}`;
        if (this.malformedCount++ < MAX_EXAMPLE_COUNT)
          this.warnings.push(`${memberName} line ${lineNumber}: ${reason}`);
      },
    });
    const member = this.archive.findMember(recordType);
    if (member) {
      let byteCount = 0;
      for await (const chunk of readZipMember(member)) {
        this.controls.signal?.throwIfAborted();
        parser.write(chunk);
        await onChunkEnd?.();
        byteCount += chunk.length;
        this.controls.onProgress?.(`Reading ${memberName}`, byteCount / member.entry.uncompressedSize);
      }
    }
    parser.end();

    // Whether the FCC counts lines or records, a complete member has at least that many lines.
    const declaredCount = this.archive.lineCounts.get(recordType) ?? 0;
    if (parser.lineCount < declaredCount)
      throw new IngestError(
        `${memberName} is truncated: it has ${parser.lineCount} lines and counts declares ${declaredCount}`,
      );
    this.checkMalformedCount(
      this.malformedCount - initialMalformedCount,
      parser.lineCount,
      `lines of ${memberName} are malformed (${firstFault})`,
    );
  }
}
