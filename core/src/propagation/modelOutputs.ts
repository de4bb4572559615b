/** The outputs of the band model: the logarithm of the MUF, then one ratio per band. */
import { HF_BANDS, mapBands } from './bands';
import { type HourPrediction, SNR_FLOOR_DB_HZ } from './circuit';

const MUF_CENTER_MHZ = 14;
const UNITS_PER_LOG_MUF = 4;
const DECIBELS_PER_UNIT = 20;

export const SNR_FLOOR_OUTPUT = SNR_FLOOR_DB_HZ / DECIBELS_PER_UNIT;

export function encodeModelOutputs({ mufMhz, snrByBand }: HourPrediction): number[] {
  return [
    UNITS_PER_LOG_MUF * Math.log(mufMhz / MUF_CENTER_MHZ),
    ...HF_BANDS.map((band) => snrByBand[band] / DECIBELS_PER_UNIT),
  ];
}

export function decodeModelOutputs(outputs: ArrayLike<number>, hourUtc: number): HourPrediction {
  return {
    hourUtc,
    mufMhz: MUF_CENTER_MHZ * Math.exp(outputs[0]! / UNITS_PER_LOG_MUF),
    snrByBand: mapBands((_, bandIndex) =>
      Math.max(SNR_FLOOR_DB_HZ, DECIBELS_PER_UNIT * outputs[bandIndex + 1]!),
    ),
  };
}
