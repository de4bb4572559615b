import { toFccDate, type LicenseRecord, type LicensesResponse } from '@callsign-lookup/core';

function joinPresentParts(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Converts the active license in the server's FCC data. Returns `null` when the callsign has none. */
export function createFccRecord(
  { licenses, updatedAt }: LicensesResponse,
  fetchedAt: number,
): LicenseRecord | null {
  const license = licenses.find(({ status }) => status === 'A');
  if (!license) return null;
  const { poBox, attentionLine, trusteeCallsign, trusteeName } = license;
  const poBoxLine = poBox === '' || /box/i.test(poBox) ? poBox : `P.O. Box ${poBox}`;
  return {
    callsign: license.callsign,
    status: 'VALID',
    type: license.type,
    name: license.name,
    operClass: license.operClass,
    addressLine1: joinPresentParts([license.street, poBoxLine], ', '),
    addressLine2: joinPresentParts([joinPresentParts([license.city, license.state], ', '), license.zip], ' '),
    attentionLine: attentionLine === '' ? null : `ATTN: ${attentionLine.replace(/^attn\b[.:\s]*/i, '')}`,
    lat: null,
    lon: null,
    grid: null,
    grantDate: license.grantDate,
    expiryDate: license.expiryDate,
    frn: license.frn,
    previousCallsign: license.previousCallsign,
    trustee: trusteeCallsign || trusteeName ? { callsign: trusteeCallsign, name: trusteeName } : null,
    source: 'fcc',
    sourceDate: toFccDate(Date.parse(updatedAt)),
    fetchedAt,
  };
}
