import { buildNameKeys } from '../../licenses/searchKeys';
import type { CopyEncoder } from '../staging/CopyEncoder';

/** The columns that `licenses` and `license_names` have in common. */
export const FILTER_COLUMNS = ['id', 'oper_class', 'state', 'zip', 'city_key'];
export const NAME_COLUMNS = [...FILTER_COLUMNS, 'name_key', 'shared_prefix_length'];

const LENGTH_BYTES = 4;

/** Converts `batch`, which holds the encoded `FILTER_COLUMNS` and name of each license, to `license_names` rows. */
export function encodeNameRows(batch: Uint8Array, encoder: CopyEncoder): Uint8Array {
  const bytes = Buffer.from(batch.buffer, batch.byteOffset, batch.length);
  const view = new DataView(batch.buffer, batch.byteOffset, batch.length);
  for (let start = 0; start < batch.length;) {
    let filtersEnd = start;
    for (let index = 0; index < FILTER_COLUMNS.length; index++)
      filtersEnd += LENGTH_BYTES + view.getInt32(filtersEnd);
    const nameStart = filtersEnd + LENGTH_BYTES;
    const nameEnd = nameStart + view.getInt32(filtersEnd);
    for (const { key, sharedPrefixLength } of buildNameKeys(bytes.toString('utf8', nameStart, nameEnd))) {
      encoder.startRow(NAME_COLUMNS.length);
      encoder.writeEncodedColumns(view, start, filtersEnd);
      encoder.writeText(key);
      encoder.writeInteger(sharedPrefixLength);
    }
    start = nameEnd;
  }
  return encoder.takeBytes();
}
