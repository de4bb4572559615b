import { FccRecord, MalformedRecordError } from './FccRecord';

const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
/** More than the sum of the maximum field lengths of any record type below. */
const MAX_RECORD_LENGTH = 2_000;

export const FIELD_COUNTS = { HD: 59, EN: 30, AM: 18, AD: 31, VC: 6 };

export type RecordType = keyof typeof FIELD_COUNTS;

export function createEmptyRecord(recordType: RecordType): FccRecord {
  const text = '|'.repeat(FIELD_COUNTS[recordType] - 1);
  const record = new FccRecord(text.length);
  record.load(Buffer.from(text), text, 0, text.length);
  return record;
}

interface RecordHandlers {
  /** May throw `MalformedRecordError`. */
  onRecord: (record: FccRecord) => void;
  onMalformed: (lineNumber: number, reason: string) => void;
}

/**
 * Splits the Latin-1 bytes of a member into records, in constant memory. Fields are separated by `|` without
 * quoting. A record with too few fields continues on the next line unless that line starts a record.
 */
export class RecordParser {
  lineCount = 0;
  private recordLineNumber = 0;
  /** The end of the previous chunk. */
  private partialLine = '';
  private partialRecord: { text: string; reason: string } | null = null;
  private readonly record = new FccRecord(MAX_RECORD_LENGTH);
  private readonly recordPrefix: string;
  private readonly expectedFieldCount: number;
  private readonly handlers: RecordHandlers;

  constructor(recordType: RecordType, handlers: RecordHandlers) {
    this.recordPrefix = `${recordType}|`;
    this.expectedFieldCount = FIELD_COUNTS[recordType];
    this.handlers = handlers;
  }

  /** Overwrites each NUL in `chunk` with a space, because PostgreSQL's text type cannot hold one. */
  write(chunk: Buffer): void {
    for (let offset = chunk.indexOf(0); offset >= 0; offset = chunk.indexOf(0, offset)) chunk[offset] = SPACE;
    const text = chunk.toString('latin1');
    let start = 0;
    for (let end = text.indexOf('\n'); end >= 0; start = end + 1, end = text.indexOf('\n', start)) {
      if (this.partialLine) this.completePartialLine(text.slice(0, end));
      else this.parseLine(chunk, text, start, end);
    }
    // The excess of an overlong line is discarded; the rest is still too long to be a record.
    if (this.partialLine.length <= 2 * MAX_RECORD_LENGTH) this.partialLine += text.slice(start);
  }

  end(): void {
    if (this.partialLine) this.completePartialLine('');
    if (this.partialRecord) this.reportMalformed(this.partialRecord.reason);
  }

  private completePartialLine(remainder: string): void {
    const line = this.partialLine + remainder;
    this.partialLine = '';
    this.parseLine(Buffer.from(line, 'latin1'), line, 0, line.length);
  }

  private parseLine(bytes: Buffer, text: string, start: number, lineEnd: number): void {
    this.lineCount++;
    let end = lineEnd;
    while (end > start && bytes[end - 1] === CARRIAGE_RETURN) end--;
    const { partialRecord } = this;
    if (partialRecord) {
      this.partialRecord = null;
      if (!text.startsWith(this.recordPrefix, start)) {
        const joined = `${partialRecord.text} ${text.slice(start, end)}`;
        this.parseRecord(Buffer.from(joined, 'latin1'), joined, 0, joined.length);
        return;
      }
      this.reportMalformed(partialRecord.reason);
    }
    this.recordLineNumber = this.lineCount;
    if (text.startsWith(this.recordPrefix, start)) this.parseRecord(bytes, text, start, end);
    else if (text.slice(start, end).trim())
      this.reportMalformed(`does not start with "${this.recordPrefix}"`);
  }

  private parseRecord(bytes: Buffer, text: string, start: number, end: number): void {
    if (end - start > MAX_RECORD_LENGTH) {
      this.reportMalformed(`is longer than ${MAX_RECORD_LENGTH} bytes`);
      return;
    }
    const fieldCount = this.record.load(bytes, text, start, end);
    if (fieldCount !== this.expectedFieldCount) {
      const reason = `has ${fieldCount} fields instead of ${this.expectedFieldCount}`;
      if (fieldCount > this.expectedFieldCount) this.reportMalformed(reason);
      else this.partialRecord = { text: text.slice(start, end), reason };
      return;
    }
    try {
      this.handlers.onRecord(this.record);
    } catch (error) {
      if (!(error instanceof MalformedRecordError)) throw error;
      this.reportMalformed(error.message);
    }
  }

  private reportMalformed(reason: string): void {
    this.handlers.onMalformed(this.recordLineNumber, reason);
  }
}
