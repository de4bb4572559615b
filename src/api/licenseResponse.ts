import { OPERATOR_CLASSES, parseUsDate, type LicenseRecord } from '@callsign-lookup/core';
import { z } from 'zod';

export type LicenseAnswer =
  { status: 'found'; record: LicenseRecord } | { status: 'notFound' } | { status: 'updating' };

/** All scalar fields of the response are text, numbers included. Empty text means no value. */
const textSchema = z.string().trim();
const optionalTextSchema = textSchema.optional().transform((text) => text || null);

const validResponseSchema = z.object({
  status: z.literal('VALID'),
  type: textSchema,
  current: z.object({ callsign: textSchema.min(1).toUpperCase(), operClass: optionalTextSchema }),
  previous: z.object({ callsign: optionalTextSchema }),
  trustee: z.object({ callsign: optionalTextSchema, name: optionalTextSchema }).optional(),
  name: textSchema,
  address: z.object({ line1: textSchema, line2: textSchema, attn: optionalTextSchema }),
  location: z.object({ latitude: textSchema, longitude: textSchema, gridsquare: optionalTextSchema }),
  otherInfo: z.object({ grantDate: textSchema, expiryDate: textSchema, frn: textSchema }),
});

const responseSchema = z.discriminatedUnion('status', [
  validResponseSchema,
  z.object({ status: z.literal('INVALID') }),
  z.object({ status: z.literal('UPDATING') }),
]);

/** Returns `null` coordinates unless both are decimal numbers in range. Geocoders report a miss as 0, 0. */
function parseCoordinates(latitude: string, longitude: string): Pick<LicenseRecord, 'lat' | 'lon'> {
  const lat = Number(latitude);
  const lon = Number(longitude);
  const areDecimals = z.regexes.number.test(latitude) && z.regexes.number.test(longitude);
  const isValid = areDecimals && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isValid ? { lat, lon } : { lat: null, lon: null };
}

function toLicenseRecord(response: z.infer<typeof validResponseSchema>, fetchedAt: number): LicenseRecord {
  const { current, address, location, otherInfo, trustee } = response;
  return {
    callsign: current.callsign,
    status: 'VALID',
    type: response.type,
    // A name suffix arrives with a detached period: "PAT SAMPLE, JR .".
    name: response.name.replace(/ \.$/, '.'),
    operClass: OPERATOR_CLASSES.find((name) => name.toUpperCase() === current.operClass) ?? current.operClass,
    addressLine1: address.line1,
    addressLine2: address.line2,
    attentionLine: address.attn,
    ...parseCoordinates(location.latitude, location.longitude),
    grid: location.gridsquare,
    grantDate: parseUsDate(otherInfo.grantDate),
    expiryDate: parseUsDate(otherInfo.expiryDate),
    frn: otherInfo.frn,
    previousCallsign: response.previous.callsign,
    trustee: trustee?.callsign || trustee?.name ? trustee : null,
    source: 'callook',
    sourceDate: null,
    fetchedAt,
  };
}

/** Throws when `body` is not a complete JSON answer of the license service. */
export function parseLicenseResponse(body: string, fetchedAt: number): LicenseAnswer {
  const response = responseSchema.parse(JSON.parse(body));
  if (response.status === 'VALID') return { status: 'found', record: toLicenseRecord(response, fetchedAt) };
  return { status: response.status === 'INVALID' ? 'notFound' : 'updating' };
}
