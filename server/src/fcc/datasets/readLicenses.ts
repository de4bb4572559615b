import type { ArchiveReader } from '../archive/ArchiveReader';
import type { FccRecord } from '../archive/FccRecord';
import { FIELD_COUNTS } from '../archive/RecordParser';
import { LicenseJoin, type LicenseGrant } from './LicenseJoin';

const EN = {
  entityType: 6,
  entityName: 8,
  firstName: 9,
  middleInitial: 10,
  lastName: 11,
  nameSuffix: 12,
  street: 16,
  city: 17,
  state: 18,
  zip: 19,
  poBox: 20,
  attentionLine: 21,
  frn: 23,
  applicantType: 24,
};

const LICENSEE_ENTITY_TYPE = 'L';
const ZIP_LENGTH = 5;

const UNKNOWN_HOLDER = {
  name: '',
  street: '',
  city: '',
  state: '',
  zip: '',
  poBox: '',
  attentionLine: '',
  frn: '',
  applicantType: '',
};

/** The fields of a license that come from its EN record. */
export type LicenseHolder = typeof UNKNOWN_HOLDER;

/** Builds "Last Suffix, First M", the form that `entity_name` has for a person. */
function composeName(record: FccRecord): string {
  return [
    `${record.getText(EN.lastName)} ${record.getText(EN.nameSuffix)}`.trim(),
    `${record.getText(EN.firstName)} ${record.getText(EN.middleInitial)}`.trim(),
  ]
    .filter(Boolean)
    .join(', ');
}

function parseHolder(record: FccRecord): LicenseHolder {
  return {
    name: record.getText(EN.entityName) || composeName(record),
    street: record.getText(EN.street),
    city: record.getText(EN.city),
    state: record.getCode(EN.state),
    zip: record.getText(EN.zip).slice(0, ZIP_LENGTH),
    poBox: record.getText(EN.poBox),
    attentionLine: record.getText(EN.attentionLine),
    frn: record.getText(EN.frn),
    applicantType: record.getCode(EN.applicantType),
  };
}

/** Calls `onLicense` once for each license: HD left-joined with AM and EN. Returns the license count. */
export async function readLicenses(
  reader: ArchiveReader,
  onLicense: (grant: LicenseGrant, holder: LicenseHolder) => void,
  onChunkEnd: () => Promise<unknown>,
): Promise<number> {
  const headerByteCount = reader.archive.findMember('HD')?.entry.uncompressedSize ?? 0;
  if (reader.archive.period === 'weekly') reader.requireMembers(['HD', 'EN', 'AM']);

  // A record has at least one byte for each field.
  const join = new LicenseJoin(1 + Math.floor(headerByteCount / FIELD_COUNTS.HD));
  await reader.readRecords('HD', (record) => join.addHeaderRecord(record));
  await reader.readRecords('AM', (record) => join.addAmateurRecord(record));
  await reader.readRecords(
    'EN',
    (record) => {
      // Other entity types are contacts of the licensee.
      if ((record.getCode(EN.entityType) || LICENSEE_ENTITY_TYPE) === LICENSEE_ENTITY_TYPE)
        onLicense(join.joinEntityRecord(record), parseHolder(record));
    },
    onChunkEnd,
  );

  // The callsign is still assigned, so the license is kept without its holder.
  const unjoinedRows = join.listUnjoinedRows();
  reader.checkMalformedCount(unjoinedRows.length, join.licenseCount, 'licenses have no EN record');
  for (const rowIndex of unjoinedRows) onLicense(join.getGrant(rowIndex), UNKNOWN_HOLDER);
  if (unjoinedRows.length > 0)
    reader.warnings.push(`licenses without a usable EN record: ${unjoinedRows.length}`);
  return join.licenseCount;
}
