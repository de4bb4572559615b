import { isRegionCentre, type BandOutlook } from '@callsign-lookup/core';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { getEstimateName } from '../map/describeMap';
import { expandForSpeech, formatBand, formatOpenings, formatSolarInput } from './outlookText';
import type { OutlookInputs } from './useBandOutlook';

export function OpeningHoursCard({ outlooks }: { outlooks: BandOutlook[] }) {
  const rows = outlooks
    .map(({ band, marginsDb }) => ({ band, openings: marginsDb ? formatOpenings(marginsDb) : '' }))
    .filter(({ openings }) => openings !== '')
    .reverse();
  if (rows.length === 0) return null;
  return (
    <Card title="Open hours, UTC">
      {rows.map(({ band, openings }) => (
        <DetailRow
          key={band}
          isMonospace
          label={formatBand(band)}
          value={openings.replaceAll(', ', '\n')}
          accessibleValue={expandForSpeech(openings)}
        />
      ))}
    </Card>
  );
}

export function AssumptionsCard({ inputs: { solarInput, stationPosition } }: { inputs: OutlookInputs }) {
  const paragraphs = [
    'A band counts as open when your signal should be readable on at least half of the days this month, at a quiet site with a dipole. Storms, flares and sporadic E are not included.',
    'The MUF is the highest frequency that the path supports on half of the days.',
    formatSolarInput(solarInput),
    ...(isRegionCentre(stationPosition)
      ? [
          `The station's position is not known, so the path ends at the center of its ${getEstimateName(stationPosition)!}.`,
        ]
      : []),
    'US limits are applied. 30\u00A0m: 200\u00A0W and no SSB. 60\u00A0m: 100\u00A0W ERP on the channels, and 9.15\u00A0W ERP for FT8.',
    'Calculated on this phone by a model fitted to VOACAP, so your position is not sent anywhere. Long-path estimates are the least reliable.',
  ];
  return (
    <Card title="About this estimate">
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="small" tone="secondary" aria-label={expandForSpeech(paragraph)}>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
