import { HF_BANDS, type HfBand } from './bands';
import { type HourPrediction, HOURS_PER_DAY } from './circuit';
import { computeOpeningThreshold, type OperatingSetup } from './operatingSetup';

const MAX_RECOMMENDED_BAND_COUNT = 2;
const FAIR_MARGIN_DB = 6;
const GOOD_MARGIN_DB = 12;

export interface BandOutlook {
  band: HfBand;
  /** Decibels above the mode's threshold, indexed by UTC hour; `null` where the mode is not permitted. */
  marginsDb: number[] | null;
}

export type SignalRating = 'closed' | 'weak' | 'fair' | 'good';

export type BandRecommendation =
  | { status: 'openNow'; bands: HfBand[] }
  | { status: 'opensLater'; band: HfBand; hourUtc: number }
  | { status: 'closed' };

/** Consecutive open hours, which can continue past midnight. */
export interface BandOpening {
  startHourUtc: number;
  hourCount: number;
}

export function computeBandOutlooks(predictions: HourPrediction[], setup: OperatingSetup): BandOutlook[] {
  return HF_BANDS.map((band) => {
    const threshold = computeOpeningThreshold(band, setup);
    return {
      band,
      marginsDb: threshold === null ? null : predictions.map(({ snrByBand }) => snrByBand[band] - threshold),
    };
  });
}

function isOpen(marginDb: number): boolean {
  return marginDb >= 0;
}

export function rateMargin(marginDb: number): SignalRating {
  if (!isOpen(marginDb)) return 'closed';
  if (marginDb < FAIR_MARGIN_DB) return 'weak';
  return marginDb < GOOD_MARGIN_DB ? 'fair' : 'good';
}

/** Returns the bands that are open at `hourUtc`, strongest first. */
function listOpenBands(outlooks: BandOutlook[], hourUtc: number): HfBand[] {
  return outlooks
    .map(({ band, marginsDb }) => ({ band, marginDb: marginsDb?.[hourUtc] ?? -Infinity }))
    .filter(({ marginDb }) => isOpen(marginDb))
    .sort((first, second) => second.marginDb - first.marginDb)
    .map(({ band }) => band);
}

export function recommendBands(outlooks: BandOutlook[], currentHourUtc: number): BandRecommendation {
  const bands = listOpenBands(outlooks, currentHourUtc).slice(0, MAX_RECOMMENDED_BAND_COUNT);
  if (bands.length > 0) return { status: 'openNow', bands };
  for (let hourOffset = 1; hourOffset < HOURS_PER_DAY; hourOffset++) {
    const hourUtc = (currentHourUtc + hourOffset) % HOURS_PER_DAY;
    const [band] = listOpenBands(outlooks, hourUtc);
    if (band) return { status: 'opensLater', band, hourUtc };
  }
  return { status: 'closed' };
}

export function listOpenings(marginsDb: number[]): BandOpening[] {
  if (marginsDb.every(isOpen)) return [{ startHourUtc: 0, hourCount: HOURS_PER_DAY }];
  const isOpenAt = (hour: number) => isOpen(marginsDb[(hour + HOURS_PER_DAY) % HOURS_PER_DAY]!);
  return marginsDb.flatMap((_, startHourUtc) => {
    if (!isOpenAt(startHourUtc) || isOpenAt(startHourUtc - 1)) return [];
    let hourCount = 1;
    while (isOpenAt(startHourUtc + hourCount)) hourCount++;
    return [{ startHourUtc, hourCount }];
  });
}
