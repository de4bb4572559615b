import { findDelimiters } from './findDelimiters';

const SPACE = 0x20;
const LOWER_CASE_A = 0x61;
const MAX_ID_DIGITS = 9;
const SLASH = 0x2f;
const DIGIT_ZERO = 0x30;
const DATE_LENGTH = 'MM/DD/YYYY'.length;
/** The number of days from 0000-03-01 to 2000-01-01. */
const EPOCH_OFFSET = 730_425;

/** Days since 2000-01-01, which is PostgreSQL's binary representation of a `date`. */
export type DayNumber = number;

/** Returns -1 if a byte is not a digit. */
function parseDigits(bytes: Buffer, start: number, length: number): number {
  let value = 0;
  for (let offset = start; offset < start + length; offset++) {
    const digit = bytes[offset]! - DIGIT_ZERO;
    if (digit < 0 || digit > 9) return -1;
    value = value * 10 + digit;
  }
  return value;
}

/** Counts years from March, so that the leap day is the last day of a year. `month` is 1 to 13. */
function getMonthStart(year: number, month: number): DayNumber {
  const yearCount = month < 3 ? year - 1 : year;
  const leapDayCount = (yearCount >> 2) - ((yearCount / 100) | 0) + ((yearCount / 400) | 0);
  return 365 * yearCount + leapDayCount + (((153 * ((month + 9) % 12) + 2) / 5) | 0) - EPOCH_OFFSET;
}

/** Converts `MM/DD/YYYY` without allocating. Returns `null` for other bytes and for a day that does not exist. */
export function parseDayNumber(bytes: Buffer, start: number, end: number): DayNumber | null {
  if (end - start !== DATE_LENGTH || bytes[start + 2] !== SLASH || bytes[start + 5] !== SLASH) return null;
  const month = parseDigits(bytes, start, 2);
  const day = parseDigits(bytes, start + 3, 2);
  const year = parseDigits(bytes, start + 6, 4);
  if (month < 1 || month > 12 || day < 1 || year < 1) return null;
  const dayNumber = getMonthStart(year, month) + day - 1;
  return day <= 28 || dayNumber < getMonthStart(year, month + 1) ? dayNumber : null;
}

/** Thrown while a record is handled, to report and skip that record. `message` quotes no personal data. */
export class MalformedRecordError extends Error {}

/** Receives text as bytes, which costs a fraction of building and reading a string. */
export interface TextSink {
  writeLatin1: (source: DataView, start: number, end: number) => void;
}

/**
 * A cursor over the fields of one record, valid until the next `load`. A field is decoded only when it is read,
 * without its leading and trailing white space. Positions are 1-based, as in the FCC's table definitions.
 */
export class FccRecord {
  private bytes: Buffer = Buffer.alloc(0);
  private view: DataView = new DataView(this.bytes.buffer);
  private text = '';
  /** Field `position` lies between the offsets at `position - 1` and `position`, both exclusive. */
  private readonly delimiterOffsets: Int32Array;

  constructor(maxLength: number) {
    this.delimiterOffsets = new Int32Array(maxLength + 2);
  }

  /** Moves to the record in [`start`, `end`) and returns its field count. `text` is `bytes` as Latin-1. */
  load(bytes: Buffer, text: string, start: number, end: number): number {
    if (bytes !== this.bytes) {
      this.bytes = bytes;
      this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
      this.text = text;
    }
    const offsets = this.delimiterOffsets;
    const fieldCount = findDelimiters(this.view, start, end, offsets);
    offsets[0] = start - 1;
    offsets[fieldCount] = end;
    return fieldCount;
  }

  isEmpty(position: number): boolean {
    return this.getStart(position) === this.delimiterOffsets[position];
  }

  /** The string can retain the whole chunk: use `copyText` for one that is kept. */
  getText(position: number): string {
    const start = this.getStart(position);
    return this.text.slice(start, this.getEnd(position, start));
  }

  copyText(position: number): string {
    const start = this.getStart(position);
    return this.bytes.toString('latin1', start, this.getEnd(position, start));
  }

  writeText(position: number, sink: TextSink, maxLength = this.bytes.length): void {
    const start = this.getStart(position);
    sink.writeLatin1(this.view, start, Math.min(this.getEnd(position, start), start + maxLength));
  }

  /** Returns the field in upper case. */
  getCode(position: number): string {
    const text = this.getText(position);
    // Nearly every code is in upper case already, and `toUpperCase` is a call into the runtime.
    for (let index = 0; index < text.length; index++)
      if (text.charCodeAt(index) >= LOWER_CASE_A) return text.toUpperCase();
    return text;
  }

  /** Returns `unique_system_identifier`, which is field 2 of every record type. */
  getId(): number {
    const start = this.getStart(2);
    const length = this.getEnd(2, start) - start;
    const id = length > 0 && length <= MAX_ID_DIGITS ? parseDigits(this.bytes, start, length) : -1;
    if (id < 0)
      throw new MalformedRecordError(`field 2 is not an identifier of 1 to ${MAX_ID_DIGITS} digits`);
    return id;
  }

  getDate(position: number): DayNumber | null {
    const start = this.getStart(position);
    const end = this.getEnd(position, start);
    if (start === end) return null;
    const dayNumber = parseDayNumber(this.bytes, start, end);
    if (dayNumber === null)
      throw new MalformedRecordError(`field ${position} is not a date in the form MM/DD/YYYY`);
    return dayNumber;
  }

  private getStart(position: number): number {
    const end = this.delimiterOffsets[position]!;
    let start = this.delimiterOffsets[position - 1]! + 1;
    while (start < end && this.bytes[start]! <= SPACE) start++;
    return start;
  }

  private getEnd(position: number, start: number): number {
    let end = this.delimiterOffsets[position]!;
    while (end > start && this.bytes[end - 1]! <= SPACE) end--;
    return end;
  }
}
