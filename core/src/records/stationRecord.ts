import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';

export const lookupModeSchema = z.enum(['US', 'DX']);

export const licenseRecordSchema = z.object({
  /** The holder's current callsign. It differs from the query when a former callsign was looked up. */
  callsign: z.string().min(1),
  status: z.literal('VALID'),
  type: z.string(),
  name: z.string(),
  operClass: z.string().nullable(),
  addressLine1: z.string(),
  addressLine2: z.string(),
  attentionLine: z.string().nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  grid: z.string().nullable(),
  grantDate: calendarDateSchema.nullable(),
  expiryDate: calendarDateSchema.nullable(),
  frn: z.string(),
  previousCallsign: z.string().nullable(),
  trustee: z.object({ callsign: z.string().nullable(), name: z.string().nullable() }).nullable(),
  source: z.enum(['callook', 'fcc']),
  /** The date of the FCC data when `source` is `fcc`. */
  sourceDate: calendarDateSchema.nullable(),
  fetchedAt: z.number(),
});

export const dxRecordSchema = z.object({
  callsign: z.string().min(1),
  name: z.string().nullable(),
  qth: z.string().nullable(),
  country: z.string(),
  dxcc: z.number().int(),
  dxccName: z.string(),
  cqZone: z.number().int(),
  ituZone: z.number().int(),
  grid: z.string().nullable(),
  qslManager: z.string().nullable(),
  /** `null` means that the callbook does not state the route. */
  qslRoutes: z.object({
    bureau: z.boolean().nullable(),
    direct: z.boolean().nullable(),
    eqsl: z.boolean().nullable(),
  }),
  source: z.literal('hamqth'),
  /** The attribution that the provider requires next to its data. */
  credit: z.string(),
  fetchedAt: z.number(),
});

export const stationRecordSchema = z.discriminatedUnion('source', [licenseRecordSchema, dxRecordSchema]);

export type LookupMode = z.infer<typeof lookupModeSchema>;
export type LicenseRecord = z.infer<typeof licenseRecordSchema>;
export type DxRecord = z.infer<typeof dxRecordSchema>;
export type StationRecord = LicenseRecord | DxRecord;

export function isDxRecord(record: StationRecord): record is DxRecord {
  return record.source === 'hamqth';
}
