import type { PathType, Position } from '../geo';
import type { HfBand } from './bands';

export const HOURS_PER_DAY = 24;

/** The ranges that the training data covers. Model inputs are clamped to them. */
export const TRAINED_DISTANCE_KM = { min: 60, max: 32_000 };
export const TRAINED_SUNSPOT_NUMBER = { min: 1, max: 190 };

/** Lower ratios are reported as this value, in the training data and in predictions. */
export const SNR_FLOOR_DB_HZ = -30;

/** A transmitter, a receiver and the conditions between them. */
export interface Circuit {
  from: Position;
  to: Position;
  pathType: PathType;
  /** 1 to 12. */
  month: number;
  smoothedSunspotNumber: number;
}

/** Monthly medians for one hour of a circuit. */
export interface HourPrediction {
  hourUtc: number;
  mufMhz: number;
  /** In dB-Hz, for 100 W and isotropic antennas. */
  snrByBand: Record<HfBand, number>;
}
