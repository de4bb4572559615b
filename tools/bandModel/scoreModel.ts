import {
  HF_BANDS,
  OPERATING_MODES,
  REQUIRED_SNR_DB_HZ,
  type Circuit,
  type HourPrediction,
  type OperatingMode,
} from '@callsign-lookup/core';
import type { ReferenceCircuit } from './referenceCsv';

interface ModeScore {
  mode: OperatingMode;
  /** The fraction of band-hours on which the model and VOACAP agree about open or closed. */
  agreement: number;
  precision: number;
  recall: number;
  /** The agreement of a model that always answers "closed". */
  baselineAgreement: number;
}

interface ModelScore {
  modes: ModeScore[];
  mufRmsErrorMhz: number;
  /** Over the band-hours for which VOACAP gives at least 0 dB-Hz. */
  snrMeanAbsoluteErrorDb: number;
}

function computeMean<Item>(items: Item[], getValue: (item: Item) => number | boolean): number {
  return items.reduce((sum, item) => sum + Number(getValue(item)), 0) / items.length;
}

export function scoreModel(
  predictHours: (circuit: Circuit) => HourPrediction[],
  references: ReferenceCircuit[],
): ModelScore {
  const hourPairs = references.flatMap(({ circuit, hours }) => {
    const predictions = predictHours(circuit);
    return hours.map((expected) => ({ expected, actual: predictions[expected.hourUtc]! }));
  });
  const snrPairs = hourPairs.flatMap(({ expected, actual }) =>
    HF_BANDS.map((band) => ({ expected: expected.snrByBand[band], actual: actual.snrByBand[band] })),
  );
  return {
    modes: OPERATING_MODES.map((mode) => {
      const outcomes = snrPairs.map(({ expected, actual }) => ({
        isExpectedOpen: expected >= REQUIRED_SNR_DB_HZ[mode],
        isPredictedOpen: actual >= REQUIRED_SNR_DB_HZ[mode],
      }));
      const predictedOpen = outcomes.filter((outcome) => outcome.isPredictedOpen);
      const expectedOpen = outcomes.filter((outcome) => outcome.isExpectedOpen);
      return {
        mode,
        agreement: computeMean(outcomes, (outcome) => outcome.isExpectedOpen === outcome.isPredictedOpen),
        precision: computeMean(predictedOpen, (outcome) => outcome.isExpectedOpen),
        recall: computeMean(expectedOpen, (outcome) => outcome.isPredictedOpen),
        baselineAgreement: 1 - expectedOpen.length / outcomes.length,
      };
    }),
    mufRmsErrorMhz: Math.sqrt(
      computeMean(hourPairs, ({ expected, actual }) => (actual.mufMhz - expected.mufMhz) ** 2),
    ),
    snrMeanAbsoluteErrorDb: computeMean(
      snrPairs.filter(({ expected }) => expected >= 0),
      ({ expected, actual }) => Math.abs(actual - expected),
    ),
  };
}

function formatPercentage(fraction: number): string {
  return Number.isNaN(fraction) ? 'n/a' : `${(100 * fraction).toFixed(1)}%`;
}

export function formatScore({ modes, mufRmsErrorMhz, snrMeanAbsoluteErrorDb }: ModelScore): string {
  return [
    ...modes.map(
      ({ mode, agreement, precision, recall, baselineAgreement }) =>
        `${mode.padEnd(3)}  agreement ${formatPercentage(agreement)}  precision ${formatPercentage(precision)}` +
        `  recall ${formatPercentage(recall)}  always closed ${formatPercentage(baselineAgreement)}`,
    ),
    `MUF  ${mufRmsErrorMhz.toFixed(2)} MHz rms error`,
    `SNR  ${snrMeanAbsoluteErrorDb.toFixed(2)} dB mean absolute error where VOACAP gives at least 0 dB-Hz`,
  ].join('\n');
}
