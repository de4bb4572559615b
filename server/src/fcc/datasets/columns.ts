// Typed-array columns of a fixed capacity. The operating system commits memory only to the pages that are written.

import type { DayNumber, TextSink } from '../archive/FccRecord';

const NULL_DAY_NUMBER = -(2 ** 30);

export class DateColumn {
  private readonly values: Int32Array;

  constructor(capacity: number) {
    this.values = new Int32Array(capacity);
  }

  get(rowIndex: number): DayNumber | null {
    const value = this.values[rowIndex]!;
    return value === NULL_DAY_NUMBER ? null : value;
  }

  set(rowIndex: number, value: DayNumber | null): void {
    this.values[rowIndex] = value ?? NULL_DAY_NUMBER;
  }
}

/** Holds Latin-1 text, cut to `width` characters and terminated by NUL if shorter. An unset row is empty. */
export class TextColumn {
  private readonly bytes: Uint8Array;
  private readonly view: DataView;

  constructor(
    capacity: number,
    private readonly width: number,
  ) {
    this.bytes = new Uint8Array(capacity * width);
    this.view = new DataView(this.bytes.buffer);
  }

  isEmpty(rowIndex: number): boolean {
    return this.bytes[rowIndex * this.width] === 0;
  }

  get(rowIndex: number): string {
    const { bytes, width } = this;
    let text = '';
    for (let offset = rowIndex * width; text.length < width && bytes[offset] !== 0; offset++)
      text += String.fromCharCode(bytes[offset]!);
    return text;
  }

  writeText(rowIndex: number, sink: TextSink): void {
    const start = rowIndex * this.width;
    let end = start;
    while (end < start + this.width && this.bytes[end] !== 0) end++;
    sink.writeLatin1(this.view, start, end);
  }

  set(rowIndex: number, text: string): void {
    const { bytes, width } = this;
    const length = Math.min(text.length, width);
    for (let index = 0; index < length; index++) bytes[rowIndex * width + index] = text.charCodeAt(index);
    if (length < width) bytes[rowIndex * width + length] = 0;
  }
}

/**
 * Assigns consecutive row indexes to identifiers: a chained hash table that takes a quarter of a `Map`'s memory.
 * Links are row indexes plus one, so that zero ends a chain.
 */
export class IdColumn {
  rowCount = 0;
  private readonly ids: Int32Array;
  private readonly firstLinks: Int32Array;
  private readonly nextLinks: Int32Array;

  constructor(private readonly capacity: number) {
    this.ids = new Int32Array(capacity);
    this.firstLinks = new Int32Array(capacity);
    this.nextLinks = new Int32Array(capacity);
  }

  get(rowIndex: number): number {
    return this.ids[rowIndex]!;
  }

  /** Returns -1 for an `id` that was not added. */
  findRowIndex(id: number): number {
    let rowIndex = this.firstLinks[id % this.capacity]! - 1;
    while (rowIndex >= 0 && this.ids[rowIndex] !== id) rowIndex = this.nextLinks[rowIndex]! - 1;
    return rowIndex;
  }

  /** Returns the index of the new row. */
  add(id: number): number {
    const rowIndex = this.rowCount++;
    this.ids[rowIndex] = id;
    this.nextLinks[rowIndex] = this.firstLinks[id % this.capacity]!;
    this.firstLinks[id % this.capacity] = rowIndex + 1;
    return rowIndex;
  }
}
