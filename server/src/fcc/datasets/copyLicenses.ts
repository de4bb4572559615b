import { buildCityKey, buildNameKeys } from '../../licenses/searchKeys';
import type { ArchiveReader } from '../archive/ArchiveReader';
import type { IngestSession } from '../runIngestSession';
import type { CopyEncoder } from '../staging/CopyEncoder';
import { copyIntoStaging } from '../staging/copyIntoStaging';
import type { LicenseGrant } from './LicenseJoin';
import { readLicenses, type LicenseHolder } from './readLicenses';

const FILTER_COLUMNS = ['id', 'oper_class', 'state', 'zip', 'city_key'];
const NAME_COLUMNS = [...FILTER_COLUMNS, 'name_key', 'shared_prefix_length'];
const LICENSE_COLUMNS = [
  ...FILTER_COLUMNS,
  ...['grant_date', 'expiry_date', 'cancellation_date', 'last_action_date'],
  ...['status', 'callsign', 'previous_callsign', 'trustee_callsign', 'trustee_name'],
  ...['name', 'applicant_type', 'street', 'po_box', 'attention_line', 'city', 'frn'],
];

function encodeFilterColumns(
  encoder: CopyEncoder,
  grant: LicenseGrant,
  holder: LicenseHolder,
  cityKey: string,
): void {
  encoder.writeInteger(grant.id);
  encoder.writeText(grant.operClass);
  encoder.writeText(holder.state);
  encoder.writeText(holder.zip);
  encoder.writeText(cityKey);
}

function encodeLicense(
  encoder: CopyEncoder,
  grant: LicenseGrant,
  holder: LicenseHolder,
  cityKey: string,
): void {
  encoder.startRow(LICENSE_COLUMNS.length);
  encodeFilterColumns(encoder, grant, holder, cityKey);
  encoder.writeInteger(grant.grantDate);
  encoder.writeInteger(grant.expiryDate);
  encoder.writeInteger(grant.cancellationDate);
  encoder.writeInteger(grant.lastActionDate);
  encoder.writeText(grant.status);
  encoder.writeText(grant.callsign);
  encoder.writeText(grant.previousCallsign);
  encoder.writeText(grant.trustee?.callsign ?? '');
  encoder.writeText(grant.trustee?.name ?? '');
  encoder.writeText(holder.name);
  encoder.writeText(holder.applicantType);
  encoder.writeText(holder.street);
  encoder.writeText(holder.poBox);
  encoder.writeText(holder.attentionLine);
  encoder.writeText(holder.city);
  encoder.writeText(holder.frn);
}

function encodeNames(
  encoder: CopyEncoder,
  grant: LicenseGrant,
  holder: LicenseHolder,
  cityKey: string,
): void {
  for (const { key, sharedPrefixLength } of buildNameKeys(holder.name)) {
    encoder.startRow(NAME_COLUMNS.length);
    encodeFilterColumns(encoder, grant, holder, cityKey);
    encoder.writeText(key);
    encoder.writeInteger(sharedPrefixLength);
  }
}

/** Fills the staging `licenses` and `license_names` in one pass, on a connection each. Returns the license count. */
export function copyLicenses(session: IngestSession, reader: ArchiveReader): Promise<number> {
  return copyIntoStaging(session, 'licenses', LICENSE_COLUMNS, (licenses) =>
    copyIntoStaging(session, 'license_names', NAME_COLUMNS, (names) =>
      readLicenses(
        reader,
        (grant, holder) => {
          const isSearchable = grant.status === 'A' && grant.callsign !== '';
          const cityKey = isSearchable ? buildCityKey(holder.city) : '';
          encodeLicense(licenses.encoder, grant, holder, cityKey);
          if (isSearchable) encodeNames(names.encoder, grant, holder, cityKey);
        },
        () => Promise.all([licenses.flush(), names.flush()]),
      ),
    ),
  );
}
