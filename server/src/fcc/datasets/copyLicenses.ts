import { buildCityKey } from '../../licenses/searchKeys';
import type { ArchiveReader } from '../archive/ArchiveReader';
import type { FccRecord } from '../archive/FccRecord';
import type { IngestSession } from '../runIngestSession';
import { CopyEncoder } from '../staging/CopyEncoder';
import { copyIntoStaging } from '../staging/copyIntoStaging';
import { copyNames } from './copyNames';
import type { LicenseJoin } from './LicenseJoin';
import { FILTER_COLUMNS } from './nameRows';
import { readLicenses } from './readLicenses';

const EN = {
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
const STATE_LENGTH = 2;
const ZIP_LENGTH = 5;

const LICENSE_COLUMNS = [
  ...FILTER_COLUMNS,
  ...['grant_date', 'expiry_date', 'cancellation_date', 'last_action_date'],
  ...['status', 'callsign', 'previous_callsign', 'trustee_callsign', 'trustee_name'],
  ...['name', 'applicant_type', 'street', 'po_box', 'attention_line', 'city', 'frn'],
];

/** Builds "Last Suffix, First M", the form that `entity_name` has for a person. */
function composeName(entity: FccRecord): string {
  return [
    `${entity.getText(EN.lastName)} ${entity.getText(EN.nameSuffix)}`.trim(),
    `${entity.getText(EN.firstName)} ${entity.getText(EN.middleInitial)}`.trim(),
  ]
    .filter(Boolean)
    .join(', ');
}

/** In some records `entity_name` omits the middle initial. */
function getSearchableName(entity: FccRecord): string {
  const name = entity.getText(EN.entityName) || composeName(entity);
  const isComplete = name[name.length - 2] === ' ' || entity.isEmpty(EN.middleInitial);
  return isComplete ? name : `${name} ${entity.getText(EN.middleInitial)}`;
}

function encodeFilterColumns(
  encoder: CopyEncoder,
  { columns }: LicenseJoin,
  rowIndex: number,
  entity: FccRecord,
  cityKey: string,
): void {
  encoder.writeInteger(columns.id.get(rowIndex));
  columns.operClass.writeText(rowIndex, encoder);
  encoder.writeText(entity.getCode(EN.state).slice(0, STATE_LENGTH));
  entity.writeText(EN.zip, encoder, ZIP_LENGTH);
  encoder.writeText(cityKey);
}

function encodeJoinColumns(encoder: CopyEncoder, { columns, trustees }: LicenseJoin, rowIndex: number): void {
  encoder.writeInteger(columns.grantDate.get(rowIndex));
  encoder.writeInteger(columns.expiryDate.get(rowIndex));
  encoder.writeInteger(columns.cancellationDate.get(rowIndex));
  encoder.writeInteger(columns.lastActionDate.get(rowIndex));
  columns.status.writeText(rowIndex, encoder);
  columns.callsign.writeText(rowIndex, encoder);
  if (columns.previousCallsign.isEmpty(rowIndex)) encoder.writeNull();
  else columns.previousCallsign.writeText(rowIndex, encoder);
  const trustee = columns.hasTrustee[rowIndex] ? trustees.get(rowIndex) : undefined;
  if (trustee?.callsign) encoder.writeText(trustee.callsign);
  else encoder.writeNull();
  if (trustee?.name) encoder.writeText(trustee.name);
  else encoder.writeNull();
}

function encodeEntityColumns(encoder: CopyEncoder, entity: FccRecord): void {
  if (entity.isEmpty(EN.entityName)) encoder.writeText(composeName(entity));
  else entity.writeText(EN.entityName, encoder);
  entity.writeText(EN.applicantType, encoder);
  entity.writeText(EN.street, encoder);
  if (entity.isEmpty(EN.poBox)) encoder.writeNull();
  else entity.writeText(EN.poBox, encoder);
  if (entity.isEmpty(EN.attentionLine)) encoder.writeNull();
  else entity.writeText(EN.attentionLine, encoder);
  entity.writeText(EN.city, encoder);
  entity.writeText(EN.frn, encoder);
}

function createLicenseEncoder(licenses: CopyEncoder, names: CopyEncoder) {
  return (join: LicenseJoin, rowIndex: number, entity: FccRecord): void => {
    const { columns } = join;
    const isSearchable = columns.status.get(rowIndex) === 'A' && !columns.callsign.isEmpty(rowIndex);
    const cityKey = isSearchable ? buildCityKey(entity.getText(EN.city)) : '';
    licenses.startRow(LICENSE_COLUMNS.length);
    const filtersStart = licenses.length;
    encodeFilterColumns(licenses, join, rowIndex, entity, cityKey);
    const filtersEnd = licenses.length;
    encodeJoinColumns(licenses, join, rowIndex);
    encodeEntityColumns(licenses, entity);
    if (!isSearchable) return;
    names.writeEncodedColumns(licenses.view, filtersStart, filtersEnd);
    names.writeText(getSearchableName(entity));
  };
}

/** Fills the staging `licenses` and `license_names` in one pass, on a connection each. Returns the license count. */
export function copyLicenses(session: IngestSession, reader: ArchiveReader): Promise<number> {
  const licenses = new CopyEncoder();
  const names = new CopyEncoder();
  return copyIntoStaging(session, 'licenses', LICENSE_COLUMNS, (sendLicenses) =>
    copyNames(session, reader.archive, (sendNames) =>
      readLicenses(reader, createLicenseEncoder(licenses, names), () =>
        Promise.all([sendLicenses(licenses.takeBytes()), sendNames(names.takeBytes())]),
      ),
    ),
  );
}
