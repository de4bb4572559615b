import {
  formatCalendarDate,
  isDxRecord,
  parseCallsign,
  spellCallsign,
  type CalendarDate,
  type DxRecord,
  type LicenseRecord,
  type ParsedCallsign,
  type StationRecord,
} from '@callsign-lookup/core';
import { locateRecord } from './locateStation';

const LICENSE_TYPE_NAMES = new Map([
  ['CLUB', 'Club'],
  ['MILITARY', 'Military recreation'],
  ['RECREATION', 'Military recreation'],
  ['RACES', 'RACES'],
]);

const QSL_ROUTES = [
  ['bureau', 'Bureau'],
  ['direct', 'Direct'],
  ['eqsl', 'eQSL'],
] as const;

/** One row of the record card. The share text repeats the rows that have `isShared` and a value. */
interface RecordField {
  label: string;
  value: string | null;
  isShared?: boolean;
  isMonospace?: boolean;
  accessibleValue?: string;
}

/** A station license has no operator class, so its type is shown instead. */
export function formatLicenseClass({ operClass, type }: LicenseRecord): string | null {
  return operClass ?? LICENSE_TYPE_NAMES.get(type) ?? null;
}

function createCodeField(label: string, code: string | null): RecordField {
  return { label, value: code, isMonospace: true, accessibleValue: spellCallsign(code ?? '') };
}

function createDateField(label: string, date: CalendarDate | null): RecordField {
  return { label, value: date && formatCalendarDate(date) };
}

/** The server sends 0 for an unknown entity or zone. */
function createNumberField(label: string, value: number): RecordField {
  return { label, value: value === 0 ? null : String(value), isMonospace: true };
}

function createGridField(query: ParsedCallsign, record: StationRecord): RecordField {
  const position = locateRecord(record);
  const awayLabel = record.callsign === query.callsign ? 'Listed grid' : 'Home grid';
  const label = query.isAwayFromHome ? awayLabel : 'Grid';
  return createCodeField(
    position?.precision === 'zip' ? `${label} (approx.)` : label,
    position?.grid ?? null,
  );
}

function listLicenseFields(query: ParsedCallsign, record: LicenseRecord): RecordField[] {
  const address = [record.attentionLine, record.addressLine1, record.addressLine2].filter(Boolean).join('\n');
  return [
    { label: 'Class', value: formatLicenseClass(record), isShared: true },
    { label: query.isAwayFromHome ? 'Home address' : 'Address', value: address, isShared: true },
    { ...createGridField(query, record), isShared: true },
    createDateField('Granted', record.grantDate),
    { ...createDateField('Expires', record.expiryDate), isShared: true },
    createCodeField('FRN', record.frn),
    createCodeField('Previous call', record.previousCallsign),
  ];
}

function formatQslRoutes(routes: DxRecord['qslRoutes'], isAccepted: boolean): string {
  return QSL_ROUTES.flatMap(([route, name]) => (routes[route] === isAccepted ? name : [])).join(', ');
}

function listDxFields(query: ParsedCallsign, record: DxRecord): RecordField[] {
  const { qslManager, qslRoutes } = record;
  const refusedRoutes = formatQslRoutes(qslRoutes, false);
  const isHomeRecord = query.isAwayFromHome && record.callsign !== query.callsign;
  const labelPrefix = isHomeRecord ? 'Home ' : '';
  return [
    { label: isHomeRecord ? 'Home country' : 'Country', value: record.country },
    { label: `${labelPrefix}DXCC`, value: [record.dxcc, record.dxccName].filter(Boolean).join(' · ') },
    createNumberField(`${labelPrefix}CQ zone`, record.cqZone),
    createNumberField(`${labelPrefix}ITU zone`, record.ituZone),
    createGridField(query, record),
    // The manager field is free text, such as "LoTW only".
    parseCallsign(qslManager ?? '')?.callsign === qslManager
      ? createCodeField('QSL manager', qslManager)
      : { label: 'QSL manager', value: qslManager },
    { label: 'QSL routes', value: formatQslRoutes(qslRoutes, true) },
    ...(refusedRoutes === '' ? [] : [{ label: 'No QSL by', value: refusedRoutes }]),
  ].map((field) => ({ ...field, isShared: true }));
}

export function listRecordFields(query: ParsedCallsign, record: StationRecord): RecordField[] {
  return isDxRecord(record) ? listDxFields(query, record) : listLicenseFields(query, record);
}

export function formatRecordCredit(record: StationRecord): string {
  if (isDxRecord(record)) return record.credit;
  return record.sourceDate === null
    ? 'FCC data provided by callook.info'
    : `FCC database copy of ${formatCalendarDate(record.sourceDate)}`;
}
