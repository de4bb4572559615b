import { DAY_MS, parseUsDate } from '@callsign-lookup/core';

const PIPE = 0x7c;
const SLASH = 0x2f;
const DIGIT_ZERO = 0x30;
const MAX_ID_DIGITS = 9;
const DATE_LENGTH = 'MM/DD/YYYY'.length;
const POSTGRES_EPOCH_TIME = Date.UTC(2000, 0, 1);

/** Days since 2000-01-01, which is PostgreSQL's binary representation of a `date`. */
export type DayNumber = number;

/** Thrown while a record is handled, to report and skip that record. `message` quotes no personal data. */
export class MalformedRecordError extends Error {}

/**
 * A cursor over the fields of one record, valid until the next `load`. A field is decoded only when it is read.
 * Positions are 1-based, as in the FCC's table definitions.
 */
export class FccRecord {
  private bytes: Buffer = Buffer.alloc(0);
  private text = '';
  /** Field `position` lies between the offsets at `position - 1` and `position`, both exclusive. */
  private readonly delimiterOffsets: Int32Array;
  /** An archive repeats about 15,000 distinct dates millions of times. */
  private readonly dayNumbersByDigits = new Map<number, DayNumber>();

  constructor(maxLength: number) {
    this.delimiterOffsets = new Int32Array(maxLength + 2);
  }

  /** Moves to the record in [`start`, `end`) and returns its field count. `text` is `bytes` as Latin-1. */
  load(bytes: Buffer, text: string, start: number, end: number): number {
    this.bytes = bytes;
    this.text = text;
    const offsets = this.delimiterOffsets;
    let fieldCount = 1;
    offsets[0] = start - 1;
    for (let offset = start; offset < end; offset++) {
      // Branchless, because the processor cannot predict where a field ends.
      offsets[fieldCount] = offset;
      fieldCount += ((bytes[offset]! ^ PIPE) - 1) >>> 31;
    }
    offsets[fieldCount] = end;
    return fieldCount;
  }

  /** Returns the trimmed field. The string can retain the whole chunk: use `copyText` for one that is kept. */
  getText(position: number): string {
    const start = this.delimiterOffsets[position - 1]! + 1;
    const end = this.delimiterOffsets[position]!;
    return start === end ? '' : this.text.slice(start, end).trim();
  }

  copyText(position: number): string {
    return this.bytes
      .toString('latin1', this.delimiterOffsets[position - 1]! + 1, this.delimiterOffsets[position])
      .trim();
  }

  /** Returns the trimmed field in upper case. */
  getCode(position: number): string {
    const text = this.getText(position);
    return text && text.toUpperCase();
  }

  /** Returns `unique_system_identifier`, which is field 2 of every record type. */
  getId(): number {
    const start = this.delimiterOffsets[1]! + 1;
    const length = this.delimiterOffsets[2]! - start;
    const id = length > 0 && length <= MAX_ID_DIGITS ? this.parseDigits(start, length) : -1;
    if (id < 0)
      throw new MalformedRecordError(`field 2 is not an identifier of 1 to ${MAX_ID_DIGITS} digits`);
    return id;
  }

  getDate(position: number): DayNumber | null {
    const start = this.delimiterOffsets[position - 1]! + 1;
    const length = this.delimiterOffsets[position]! - start;
    if (length !== DATE_LENGTH || this.bytes[start + 2] !== SLASH || this.bytes[start + 5] !== SLASH)
      return this.getText(position) ? this.parseDate(position) : null;
    const digits =
      (this.parseDigits(start + 6, 4) << 14) |
      (this.parseDigits(start, 2) << 7) |
      this.parseDigits(start + 3, 2);
    let dayNumber = this.dayNumbersByDigits.get(digits);
    if (dayNumber === undefined) {
      dayNumber = this.parseDate(position);
      this.dayNumbersByDigits.set(digits, dayNumber);
    }
    return dayNumber;
  }

  private parseDate(position: number): DayNumber {
    const date = parseUsDate(this.getText(position));
    if (date === null)
      throw new MalformedRecordError(`field ${position} is not a date in the form MM/DD/YYYY`);
    return ((Date.parse(date) - POSTGRES_EPOCH_TIME) / DAY_MS) | 0;
  }

  /** Returns -1 if a byte is not a digit. */
  private parseDigits(start: number, length: number): number {
    let value = 0;
    for (let offset = start; offset < start + length; offset++) {
      const digit = this.bytes[offset]! - DIGIT_ZERO;
      if (digit < 0 || digit > 9) return -1;
      value = value * 10 + digit;
    }
    return value;
  }
}
