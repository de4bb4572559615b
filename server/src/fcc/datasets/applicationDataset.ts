import { ArchiveReader } from '../archive/ArchiveReader';
import { MalformedRecordError, type DayNumber, type FccRecord } from '../archive/FccRecord';
import { findWeeklyRecordCount } from '../ingestLog';
import { CopyEncoder } from '../staging/CopyEncoder';
import { copyIntoStaging } from '../staging/copyIntoStaging';
import { STAGING_SCHEMA } from '../staging/stagingSchema';
import type { Dataset } from './Dataset';

const AD = { fileNumber: 3, status: 6, receiptDate: 11 };
const VC = { requestedCallsign: 6 };

/** Pending at level 1 or 2, or returned to the applicant for an amendment. */
const PENDING_STATUS_CODES = ['1', '2', 'R'];
const REQUEST_COLUMNS = ['file_number', 'callsign', 'receipt_date'];

interface PendingApplication {
  id: number;
  receiptDate: DayNumber;
  callsigns: Set<string>;
}

function parsePendingApplication(record: FccRecord): PendingApplication | null {
  const id = record.getId();
  if (!PENDING_STATUS_CODES.includes(record.getCode(AD.status))) return null;
  const receiptDate = record.getDate(AD.receiptDate);
  if (receiptDate === null || record.isEmpty(AD.fileNumber))
    throw new MalformedRecordError(`pending application ${id} has no receipt date or no file number`);
  return { id, receiptDate, callsigns: new Set() };
}

/**
 * An amendment or a withdrawal is a new AD record with the same file number and a higher identifier, and the
 * record that it replaces keeps its pending status. Two passes find the replaced records while only the few
 * pending ones are in memory.
 */
async function readApplications(reader: ArchiveReader) {
  const pendingByFileNumber = new Map<string, PendingApplication>();
  const changedFileNumbers: string[] = [];
  let recordCount = 0;
  await reader.readRecords('AD', (record) => {
    const application = parsePendingApplication(record);
    recordCount++;
    if (reader.archive.period === 'daily') changedFileNumbers.push(record.copyText(AD.fileNumber));
    if (application && application.id > (pendingByFileNumber.get(record.getText(AD.fileNumber))?.id ?? -1))
      pendingByFileNumber.set(record.copyText(AD.fileNumber), application);
  });
  // A second reader, so that a malformed record is reported once.
  await new ArchiveReader(reader.archive, reader.controls).readRecords('AD', (record) => {
    const fileNumber = record.getText(AD.fileNumber);
    if (record.getId() > (pendingByFileNumber.get(fileNumber)?.id ?? Infinity))
      pendingByFileNumber.delete(fileNumber);
  });

  const callsignsById = new Map(
    [...pendingByFileNumber.values()].map(({ id, callsigns }) => [id, callsigns]),
  );
  await reader.readRecords('VC', (record) => {
    if (!record.isEmpty(VC.requestedCallsign))
      callsignsById.get(record.getId())?.add(record.copyText(VC.requestedCallsign).toUpperCase());
  });
  return { recordCount, pendingByFileNumber, changedFileNumbers };
}

export const applicationDataset: Dataset = {
  tables: ['vanity_requests'],
  derivationStatements: [],
  countServedRecords: (pool) => findWeeklyRecordCount(pool, 'applications'),
  async stageRecords(session, reader) {
    if (reader.archive.period === 'weekly') reader.requireMembers(['AD']);
    const { recordCount, pendingByFileNumber, changedFileNumbers } = await readApplications(reader);
    await copyIntoStaging(session, 'vanity_requests', REQUEST_COLUMNS, (sendRows) => {
      const encoder = new CopyEncoder();
      for (const [fileNumber, { callsigns, receiptDate }] of pendingByFileNumber) {
        for (const callsign of callsigns) {
          encoder.startRow(REQUEST_COLUMNS.length);
          encoder.writeText(fileNumber);
          encoder.writeText(callsign);
          encoder.writeInteger(receiptDate);
        }
      }
      return sendRows(encoder.takeBytes());
    });
    return {
      recordCount,
      async mergeChanges(client) {
        await client.query('DELETE FROM vanity_requests WHERE file_number = ANY($1)', [changedFileNumbers]);
        await client.query(`INSERT INTO vanity_requests SELECT * FROM ${STAGING_SCHEMA}.vanity_requests`);
        return 0;
      },
    };
  },
};
