import {
  MONTH_ABBREVIATIONS,
  propagationSnapshotSchema,
  type PropagationSnapshot,
} from '@callsign-lookup/core';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const MAX_REPORT_LENGTH = 100_000;
const MAX_BAND_COUNT = 32;
const UPDATE_TIME_PATTERN = /^(\d{1,2})\s+([a-z]{3})\s+(\d{4})\s+(\d\d):?(\d\d)\s*(?:GMT|UTC)$/i;

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

/** Converts "09 Sep 2026 0322 GMT" to ISO 8601. `Date` would read it as midnight. */
function convertUpdateTime(text: string): string | null {
  const [, day, monthName, year, hour, minute] = UPDATE_TIME_PATTERN.exec(text) ?? [];
  if (!day || !monthName || !year || !hour || !minute) return null;
  const month = String(MONTH_ABBREVIATIONS.indexOf(capitalizeWord(monthName)) + 1);
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}T${hour}:${minute}:00Z`;
}

function convertNumber(text: string): number | null {
  return /^\d+(\.\d+)?$/.test(text) ? Number(text) : null;
}

/** An element that is absent, empty, out of range or a text such as "No Report" becomes `null`. */
function createElementSchema<Value>(
  valueSchema: z.ZodType<Value | null>,
  convertText: (text: string) => unknown,
) {
  return z.string().transform(convertText).pipe(valueSchema).catch(null);
}

const snapshotFields = propagationSnapshotSchema.shape;
const bandFields = snapshotFields.bands.element.shape;

const bandSchema = z
  .object({
    '@_name': bandFields.range,
    '@_time': z.string().toLowerCase().pipe(bandFields.time),
    '#text': createElementSchema(bandFields.condition, capitalizeWord),
  })
  .transform((band) => ({ range: band['@_name'], time: band['@_time'], condition: band['#text'] }));

const reportSchema = z.object({
  solar: z.object({
    solardata: z.object({
      updated: createElementSchema(snapshotFields.updatedAt, convertUpdateTime),
      solarflux: createElementSchema(snapshotFields.solarFlux, convertNumber),
      aindex: createElementSchema(snapshotFields.aIndex, convertNumber),
      kindex: createElementSchema(snapshotFields.kIndex, convertNumber),
      calculatedconditions: z
        .union([
          z.object({ band: z.array(bandSchema).max(MAX_BAND_COUNT) }).transform(({ band }) => band),
          z.string().transform(() => []),
        ])
        .default([]),
    }),
  }),
});

/** Reads the HamQSL.com XML report. Throws when `xml` is malformed, is another document or holds no value. */
export function parseSolarReport(xml: string, fetchedAt: number): PropagationSnapshot {
  if (xml.length > MAX_REPORT_LENGTH)
    throw new Error(`solar report is too long: length=${xml.length}, limit=${MAX_REPORT_LENGTH}`);
  const parser = new XMLParser({
    ignoreAttributes: (name) => name !== 'name' && name !== 'time',
    parseTagValue: false,
    isArray: (tagName) => tagName === 'band',
  });
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- Without validation, truncated XML is accepted.
  const report = reportSchema.parse(parser.parse(xml.trim(), true)).solar.solardata;
  const { solarflux: solarFlux, aindex: aIndex, kindex: kIndex, calculatedconditions: bands } = report;
  if ([solarFlux, aIndex, kIndex, ...bands.map((band) => band.condition)].every((value) => value === null))
    throw new Error('solar report has no index and no band condition');
  return { solarFlux, aIndex, kIndex, bands, updatedAt: report.updated, fetchedAt };
}
