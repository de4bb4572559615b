import { licenseStatusSchema } from '@callsign-lookup/core';
import { OPERATOR_CLASSES_BY_CODE } from '../../licenses/fccCodes';
import { MalformedRecordError, type FccRecord } from '../archive/FccRecord';
import { DateColumn, IdColumn, TextColumn } from './columns';

const HD = { callsign: 5, status: 6, grantDate: 8, expiryDate: 9, cancellationDate: 10, lastActionDate: 44 };
const AM = { operClass: 6, trusteeCallsign: 9, previousCallsign: 16, trusteeName: 18 };

const MAX_CALLSIGN_LENGTH = 10;
const MAX_ISSUED_CALLSIGN_LENGTH = 6;
/** A license can have no callsign. */
const CALLSIGN_PATTERN = new RegExp(`^(?:[A-Z0-9]{3,${MAX_CALLSIGN_LENGTH}})?$`);
const STATUS_CODES: readonly string[] = licenseStatusSchema.options;

/**
 * The build side of a hash join on the license identifier: the HD and AM fields of every license, in about 55
 * bytes each. The much larger EN member streams past it, so no member needs to be in any order.
 */
export class LicenseJoin {
  readonly columns;
  /** By row index. Only clubs have a trustee. */
  readonly trustees = new Map<number, { callsign: string; name: string }>();

  constructor(capacity: number) {
    this.columns = {
      id: new IdColumn(capacity),
      callsign: new TextColumn(capacity, MAX_CALLSIGN_LENGTH),
      previousCallsign: new TextColumn(capacity, MAX_ISSUED_CALLSIGN_LENGTH),
      status: new TextColumn(capacity, 1),
      operClass: new TextColumn(capacity, 1),
      grantDate: new DateColumn(capacity),
      expiryDate: new DateColumn(capacity),
      cancellationDate: new DateColumn(capacity),
      lastActionDate: new DateColumn(capacity),
      hasTrustee: new Uint8Array(capacity),
      hasAmateurRecord: new Uint8Array(capacity),
      hasEntityRecord: new Uint8Array(capacity),
    };
  }

  get licenseCount(): number {
    return this.columns.id.rowCount;
  }

  addHeaderRecord(record: FccRecord): void {
    const { columns } = this;
    const id = record.getId();
    const callsign = record.getCode(HD.callsign);
    const status = record.getCode(HD.status);
    const grantDate = record.getDate(HD.grantDate);
    const expiryDate = record.getDate(HD.expiryDate);
    const cancellationDate = record.getDate(HD.cancellationDate);
    const lastActionDate = record.getDate(HD.lastActionDate);
    if (!CALLSIGN_PATTERN.test(callsign))
      throw new MalformedRecordError(`field ${HD.callsign} is not a callsign`);
    if (!STATUS_CODES.includes(status))
      throw new MalformedRecordError(`field ${HD.status} is not a license status`);

    const duplicateIndex = columns.id.findRowIndex(id);
    if (
      duplicateIndex < 0 ||
      (lastActionDate ?? -Infinity) > (columns.lastActionDate.get(duplicateIndex) ?? -Infinity)
    ) {
      const rowIndex = duplicateIndex < 0 ? columns.id.add(id) : duplicateIndex;
      columns.callsign.set(rowIndex, callsign);
      columns.status.set(rowIndex, status);
      columns.grantDate.set(rowIndex, grantDate);
      columns.expiryDate.set(rowIndex, expiryDate);
      columns.cancellationDate.set(rowIndex, cancellationDate);
      columns.lastActionDate.set(rowIndex, lastActionDate);
    }
    if (duplicateIndex >= 0) throw new MalformedRecordError(`repeats license ${id}`);
  }

  addAmateurRecord(record: FccRecord): void {
    const operClass = record.getCode(AM.operClass);
    if (operClass && !OPERATOR_CLASSES_BY_CODE.has(operClass))
      throw new MalformedRecordError(`field ${AM.operClass} is not an operator class`);
    const rowIndex = this.matchRecord(record, this.columns.hasAmateurRecord);
    this.columns.operClass.set(rowIndex, operClass);
    const previousCallsign = record.getCode(AM.previousCallsign);
    if (previousCallsign.length <= MAX_ISSUED_CALLSIGN_LENGTH)
      this.columns.previousCallsign.set(rowIndex, previousCallsign);
    if (record.isEmpty(AM.trusteeCallsign) && record.isEmpty(AM.trusteeName)) return;
    this.columns.hasTrustee[rowIndex] = 1;
    this.trustees.set(rowIndex, {
      callsign: record.copyText(AM.trusteeCallsign).toUpperCase(),
      name: record.copyText(AM.trusteeName),
    });
  }

  /** Returns the row index of the license of `record`. */
  matchEntityRecord(record: FccRecord): number {
    return this.matchRecord(record, this.columns.hasEntityRecord);
  }

  listRowsWithoutEntity(): number[] {
    const rowIndexes = [];
    for (let rowIndex = 0; rowIndex < this.licenseCount; rowIndex++)
      if (!this.columns.hasEntityRecord[rowIndex]) rowIndexes.push(rowIndex);
    return rowIndexes;
  }

  /** Returns the row index of the license of `record`, and sets its flag in `matchFlags`. */
  private matchRecord(record: FccRecord, matchFlags: Uint8Array): number {
    const id = record.getId();
    const rowIndex = this.columns.id.findRowIndex(id);
    if (rowIndex < 0) throw new MalformedRecordError(`license ${id} has no HD record`);
    if (matchFlags[rowIndex]) throw new MalformedRecordError(`repeats license ${id}`);
    matchFlags[rowIndex] = 1;
    return rowIndex;
  }
}
