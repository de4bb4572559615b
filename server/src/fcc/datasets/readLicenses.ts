import type { ArchiveReader } from '../archive/ArchiveReader';
import type { FccRecord } from '../archive/FccRecord';
import { createEmptyRecord, FIELD_COUNTS } from '../archive/RecordParser';
import { LicenseJoin } from './LicenseJoin';

const EN = { entityType: 6 };
const LICENSEE_ENTITY_TYPE = 'L';

/**
 * Calls `onLicense` once for each license, which is HD left-joined with AM and EN, and awaits `flushLicenses` after
 * each batch of them. Returns the license count.
 */
export async function readLicenses(
  reader: ArchiveReader,
  onLicense: (join: LicenseJoin, rowIndex: number, entity: FccRecord) => void,
  flushLicenses: () => Promise<unknown>,
): Promise<number> {
  if (reader.archive.period === 'weekly') reader.requireMembers(['HD', 'EN', 'AM']);

  // A record has at least one byte for each field.
  const join = new LicenseJoin(1 + Math.floor(reader.archive.getMemberSize('HD') / FIELD_COUNTS.HD));
  await reader.readRecords('HD', (record) => join.addHeaderRecord(record));
  await reader.readRecords('AM', (record) => join.addAmateurRecord(record));
  await reader.readRecords(
    'EN',
    (record) => {
      // Other entity types are contacts of the licensee.
      if ((record.getCode(EN.entityType) || LICENSEE_ENTITY_TYPE) === LICENSEE_ENTITY_TYPE)
        onLicense(join, join.matchEntityRecord(record), record);
    },
    flushLicenses,
  );

  // The callsign is still assigned, so the license is kept without its holder.
  const unmatchedRows = join.listRowsWithoutEntity();
  reader.checkMalformedCount(unmatchedRows.length, join.licenseCount, 'licenses have no EN record');
  const emptyEntity = createEmptyRecord('EN');
  for (const rowIndex of unmatchedRows) onLicense(join, rowIndex, emptyEntity);
  await flushLicenses();
  if (unmatchedRows.length > 0)
    reader.warnings.push(`licenses without a usable EN record: ${unmatchedRows.length}`);
  return join.licenseCount;
}
