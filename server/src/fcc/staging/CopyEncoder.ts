import type { TextSink } from '../archive/FccRecord';

const NULL_LENGTH = -1;
const MAX_ASCII_CODE = 0x7f;
const NON_ASCII_BITS = 0x80808080 | 0;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Encodes rows in the binary format of PostgreSQL's COPY, which needs no escaping and no parsing of dates. */
export class CopyEncoder implements TextSink {
  private buffer = Buffer.alloc(2 ** 16);
  view = new DataView(this.buffer.buffer);
  /** The offset of the next byte. `takeBytes` resets it. */
  length = 0;

  startRow(columnCount: number): void {
    this.reserveBytes(2);
    this.view.setInt16(this.length, columnCount);
    this.length += 2;
  }

  /** Writes an `integer`, or a `date` as its `DayNumber`. */
  writeInteger(value: number | null): void {
    this.reserveBytes(8);
    this.view.setInt32(this.length, value === null ? NULL_LENGTH : 4);
    this.view.setInt32(this.length + 4, value ?? 0);
    this.length += value === null ? 4 : 8;
  }

  /** PostgreSQL reads a NULL faster than an empty text. */
  writeNull(): void {
    this.writeInteger(null);
  }

  writeText(text: string): void {
    this.reserveBytes(4 + MAX_BYTES_PER_CODE_UNIT * text.length);
    const { buffer } = this;
    const start = this.length + 4;
    // For short ASCII text this loop is several times faster than a call of `buffer.write`.
    let codeBits = 0;
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      buffer[start + index] = code;
      codeBits |= code;
    }
    const byteCount = codeBits > MAX_ASCII_CODE ? buffer.write(text, start) : text.length;
    this.view.setInt32(this.length, byteCount);
    this.length = start + byteCount;
  }

  writeLatin1(source: DataView, start: number, end: number): void {
    const byteCount = end - start;
    this.reserveBytes(4 + byteCount);
    if (this.copyBytes(source, start, byteCount, this.length + 4) & NON_ASCII_BITS) {
      this.writeText(Buffer.from(source.buffer, source.byteOffset + start, byteCount).toString('latin1'));
      return;
    }
    this.view.setInt32(this.length, byteCount);
    this.length += 4 + byteCount;
  }

  /** Repeats the columns that lie in another encoder's `view` between two values of its `length`. */
  writeEncodedColumns(source: DataView, start: number, end: number): void {
    this.reserveBytes(end - start);
    this.copyBytes(source, start, end - start, this.length);
    this.length += end - start;
  }

  /** Returns the bytes that were encoded since the previous call. */
  takeBytes(): Buffer {
    const bytes = Buffer.from(this.buffer.subarray(0, this.length));
    this.length = 0;
    return bytes;
  }

  /** Faster than `Buffer.copy` for a few dozen bytes. Returns the bitwise OR of the words that it copied. */
  private copyBytes(source: DataView, sourceStart: number, byteCount: number, targetStart: number): number {
    const { view } = this;
    let bits = 0;
    let index = 0;
    for (; index + 4 <= byteCount; index += 4) {
      const word = source.getInt32(sourceStart + index, true);
      view.setInt32(targetStart + index, word, true);
      bits |= word;
    }
    for (; index < byteCount; index++) {
      const byte = source.getUint8(sourceStart + index);
      view.setUint8(targetStart + index, byte);
      bits |= byte;
    }
    return bits;
  }

  private reserveBytes(byteCount: number): void {
    if (this.length + byteCount > this.buffer.length) this.growBuffer(2 * (this.length + byteCount));
  }

  private growBuffer(capacity: number): void {
    const buffer = Buffer.alloc(capacity);
    this.buffer.copy(buffer);
    this.buffer = buffer;
    this.view = new DataView(buffer.buffer);
  }
}
