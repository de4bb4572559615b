import {
  HOUR_MS,
  HOURS_PER_DAY,
  formatUtcTime,
  listOpenings,
  rateMargin,
  type AntennaType,
  type BandOutlook,
  type BandRecommendation,
  type HfBand,
  type OperatingSetup,
  type SolarInput,
} from '@callsign-lookup/core';
import { NO_BREAK_SPACE } from '../../ui/text';

export const ANTENNA_LABELS: Record<AntennaType, string> = { compromise: 'Whip', wire: 'Wire', beam: 'Beam' };

export function formatBand(band: HfBand): string {
  return band.replace('m', `${NO_BREAK_SPACE}m`);
}

/** Formats as "23:00 UTC". */
export function formatHour(hourUtc: number): string {
  return formatUtcTime(hourUtc * HOUR_MS);
}

export function formatBandList(bands: HfBand[]): string {
  return bands.map(formatBand).join(', ');
}

export function formatOpeningStart({ band, hourUtc }: { band: HfBand; hourUtc: number }): string {
  return `${formatBand(band)} at ${formatHour(hourUtc)}`;
}

export function formatRecommendation(recommendation: BandRecommendation): string {
  switch (recommendation.status) {
    case 'openNow':
      return `Best now: ${formatBandList(recommendation.bands)}`;
    case 'opensLater':
      return `Next opening: ${formatOpeningStart(recommendation)}`;
    case 'closed':
      return 'No opening expected with this setup';
  }
}

export function formatSetup({ mode, powerWatts, antenna }: OperatingSetup): string {
  return `${mode} · ${powerWatts}${NO_BREAK_SPACE}W · ${ANTENNA_LABELS[antenna]} antenna`;
}

/** Formats as "06:00–09:00, 22:00–02:00". Each range ends when its last open hour does. */
export function formatOpenings(marginsDb: number[]): string {
  const formatBoundary = (hour: number) =>
    `${String(hour > HOURS_PER_DAY ? hour - HOURS_PER_DAY : hour).padStart(2, '0')}:00`;
  const ranges = listOpenings(marginsDb).map(({ startHourUtc, hourCount }) =>
    hourCount === HOURS_PER_DAY
      ? 'All day'
      : `${formatBoundary(startHourUtc)}–${formatBoundary(startHourUtc + hourCount)}`,
  );
  return ranges.join(', ');
}

export function formatSolarInput({ smoothedSunspotNumber, source, isClamped }: SolarInput): string {
  const sourceText =
    source === 'forecast'
      ? "NOAA SWPC's prediction for this month"
      : 'the last solar flux, because no NOAA prediction is stored for this month';
  return `Smoothed sunspot number ${Math.round(smoothedSunspotNumber)}${isClamped ? " (the model's limit)" : ''}, from ${sourceText}.`;
}

/** Spells out the units and symbols that screen readers mispronounce. */
export function expandForSpeech(text: string): string {
  return text
    .replace(/(\d)\sm\b/g, '$1 meters')
    .replace(/(\d)\sW\b/g, '$1 watts')
    .replaceAll('–', ' to ')
    .replaceAll(' · ', ', ');
}

/** Returns the text equivalent of one row of the chart. */
export function describeBandOutlook({ band, marginsDb }: BandOutlook, currentHourUtc: number): string {
  const describeRow = (text: string) => expandForSpeech(`${formatBand(band)}: ${text}`);
  if (marginsDb === null) return describeRow('SSB is not allowed');
  const openings = formatOpenings(marginsDb);
  if (openings === '') return describeRow('closed all day');
  const bestHour = formatHour(marginsDb.indexOf(Math.max(...marginsDb)));
  return describeRow(
    `${rateMargin(marginsDb[currentHourUtc]!)} now. Open ${openings.toLowerCase()}, best at ${bestHour}`,
  );
}
