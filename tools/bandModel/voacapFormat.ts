/** VOACAP's input and output files. Both have fixed columns, mostly five characters wide. */
import {
  BAND_FREQUENCIES_MHZ,
  HF_BANDS,
  HOURS_PER_DAY,
  mapBands,
  SNR_FLOOR_DB_HZ,
  type Circuit,
  type HourPrediction,
  type Position,
} from '@callsign-lookup/core';

const FIELD_WIDTH = 5;

function formatField(value: number, decimalCount: number, width = FIELD_WIDTH): string {
  return value.toFixed(decimalCount).padStart(width);
}

function formatPosition({ lat, lon }: Position): string {
  return `${formatField(Math.abs(lat), 2)}${lat < 0 ? 'S' : 'N'}${formatField(Math.abs(lon), 2, 9)}${lon < 0 ? 'W' : 'E'}`;
}

export function formatVoacapInput({ from, to, pathType, month, smoothedSunspotNumber }: Circuit): string {
  return [
    'LINEMAX    9999',
    'COEFFS    CCIR',
    'TIME          1   24    1    1',
    // The year only labels the output.
    `MONTH      2000${formatField(month, 2)}`,
    `SUNSPOT   ${formatField(smoothedSunspotNumber, 1)}`,
    `CIRCUIT   ${formatPosition(from)}    ${formatPosition(to)}  ${pathType === 'short' ? 'S     0' : 'L     1'}`,
    // Man-made noise of -150 dBW/Hz at 3 MHz, and take-off angles from 3°.
    'SYSTEM       1. 150. 3.00  90. 24.0 3.00 0.10',
    // The E, F1 and F2 layers, without sporadic E.
    'FPROB      1.00 1.00 1.00 0.00',
    'ANTENNA       1    1    2   30     0.000[default/isotrope     ]  0.0    0.1000',
    'ANTENNA       2    2    2   30     0.000[default/isotrope     ]  0.0    0.0000',
    `FREQUENCY ${HF_BANDS.map((band) => formatField(BAND_FREQUENCIES_MHZ[band], 2)).join('')} 0.00 0.00`,
    'METHOD       30    0',
    'EXECUTE',
    'QUIT',
    '',
  ].join('\n');
}

/** Field 0 is the hour, field 1 belongs to the MUF, and the bands follow. */
function readField(line: string, fieldIndex: number): number {
  const value = Number.parseFloat(
    line.slice(1 + fieldIndex * FIELD_WIDTH, 1 + (fieldIndex + 1) * FIELD_WIDTH),
  );
  if (Number.isNaN(value)) throw new Error(`VOACAP output has no number in field ${fieldIndex} of "${line}"`);
  return value;
}

/** Reads the output of method 30. VOACAP's hour 24 becomes hour 0. */
export function parseVoacapOutput(output: string): HourPrediction[] {
  const frequencyLines = output.match(/^.* FREQ$/gm) ?? [];
  const snrLines = output.match(/^.* SNR *$/gm) ?? [];
  if (frequencyLines.length !== HOURS_PER_DAY || snrLines.length !== HOURS_PER_DAY) {
    throw new Error(
      `VOACAP output has ${frequencyLines.length} FREQ and ${snrLines.length} SNR lines; expected ${HOURS_PER_DAY}`,
    );
  }
  return frequencyLines
    .map((frequencyLine, lineIndex) => ({
      hourUtc: readField(frequencyLine, 0) % HOURS_PER_DAY,
      mufMhz: readField(frequencyLine, 1),
      snrByBand: mapBands((_, bandIndex) =>
        Math.max(SNR_FLOOR_DB_HZ, readField(snrLines[lineIndex]!, bandIndex + 2)),
      ),
    }))
    .sort((first, second) => first.hourUtc - second.hourUtc);
}
