import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { HF_BANDS, mapBands, type HfBand, type Circuit, type HourPrediction } from '@callsign-lookup/core';
import { parse } from 'csv-parse';
import { z } from 'zod';

/** VOACAP's predictions for some or all hours of one circuit. */
export interface ReferenceCircuit {
  circuit: Circuit;
  hours: HourPrediction[];
}

function createNumberSchema(numberSchema: z.ZodNumber) {
  return z.string().min(1).transform(Number).pipe(numberSchema);
}

const latitudeSchema = createNumberSchema(z.number().min(-90).max(90));
const longitudeSchema = createNumberSchema(z.number().min(-180).max(180));
const snrSchema = createNumberSchema(z.number());
const rowSchema = z.object({
  from_lat: latitudeSchema,
  from_lon: longitudeSchema,
  to_lat: latitudeSchema,
  to_lon: longitudeSchema,
  path: z.enum(['short', 'long']),
  month: createNumberSchema(z.number().int().min(1).max(12)),
  sunspot_number: createNumberSchema(z.number().min(0)),
  hour_utc: createNumberSchema(z.number().int().min(0).max(23)),
  muf_mhz: createNumberSchema(z.number().positive()),
  ...(Object.fromEntries(HF_BANDS.map((band) => [`snr_${band}`, snrSchema])) as Record<
    `snr_${HfBand}`,
    typeof snrSchema
  >),
});

function isGzipPath(csvPath: string): boolean {
  return csvPath.toLowerCase().endsWith('.gz');
}

/** Reads a CSV file, gzipped if its name ends in `.gz`, and groups its rows by circuit. */
export async function readReferenceCsv(csvPath: string): Promise<ReferenceCircuit[]> {
  const file = await readFile(csvPath);
  const records: AsyncIterable<unknown> = parse(isGzipPath(csvPath) ? gunzipSync(file) : file, {
    bom: true,
    columns: (names: string[]) => names.map((name) => name.toLowerCase()),
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  const referencesByCircuit = new Map<string, ReferenceCircuit>();
  let rowNumber = 0;
  for await (const record of records) {
    rowNumber++;
    const { data: row, error } = rowSchema.safeParse(record);
    if (error) throw new Error(`Invalid data row ${rowNumber} in ${csvPath}:\n${z.prettifyError(error)}`);
    const circuit: Circuit = {
      from: { lat: row.from_lat, lon: row.from_lon },
      to: { lat: row.to_lat, lon: row.to_lon },
      pathType: row.path,
      month: row.month,
      smoothedSunspotNumber: row.sunspot_number,
    };
    const circuitKey = JSON.stringify(circuit);
    const reference = referencesByCircuit.get(circuitKey) ?? { circuit, hours: [] };
    referencesByCircuit.set(circuitKey, reference);
    reference.hours.push({
      hourUtc: row.hour_utc,
      mufMhz: row.muf_mhz,
      snrByBand: mapBands((band) => row[`snr_${band}`]),
    });
  }
  if (rowNumber === 0) throw new Error(`${csvPath} has no data rows`);
  return [...referencesByCircuit.values()];
}

export async function writeReferenceCsv(csvPath: string, references: ReferenceCircuit[]): Promise<void> {
  const rows = references.flatMap(
    ({ circuit: { from, to, pathType, month, smoothedSunspotNumber }, hours }) => {
      const circuitFields = [from.lat, from.lon, to.lat, to.lon, pathType, month, smoothedSunspotNumber];
      return hours.map(({ hourUtc, mufMhz, snrByBand }) =>
        [...circuitFields, hourUtc, mufMhz.toFixed(1), ...HF_BANDS.map((band) => snrByBand[band])].join(','),
      );
    },
  );
  const text = `${Object.keys(rowSchema.shape).join(',')}\n${rows.join('\n')}\n`;
  await writeFile(csvPath, isGzipPath(csvPath) ? gzipSync(text) : text);
}
