import {
  computeBandOutlooks,
  getPathCoverage,
  predictBands,
  recommendBands,
  selectSolarInput,
  type OperatingSetup,
  type PathCoverage,
  type PathType,
  type Position,
  type SolarInput,
  type StationPosition,
} from '@callsign-lookup/core';
import { useMemo } from 'react';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import { useDocument, useSetting } from '../../store/hooks';
import { useOrigin } from '../location/useOrigin';
import { FORECAST_DOCUMENT, SNAPSHOT_DOCUMENT } from '../propagation/solarDocuments';

export interface OutlookInputs {
  status: 'ready';
  from: Position;
  stationPosition: StationPosition;
  coverage: PathCoverage;
  solarInput: SolarInput;
  time: Date;
}

export type OutlookUnavailableReason = 'noOrigin' | 'insideRegion' | 'tooClose' | 'noSolarData';

/** Returns what a prediction for `stationPosition` needs, or the reason why there can be none. */
export function useOutlookInputs(
  stationPosition: StationPosition,
): OutlookInputs | { status: OutlookUnavailableReason } {
  const origin = useOrigin();
  const now = useCurrentMinute();
  const solarInput = selectSolarInput(useDocument(FORECAST_DOCUMENT), useDocument(SNAPSHOT_DOCUMENT), now);
  if (!origin) return { status: 'noOrigin' };
  const coverage = getPathCoverage(origin.position, stationPosition);
  if (coverage === 'insideRegion' || coverage === 'tooClose') return { status: coverage };
  if (!solarInput) return { status: 'noSolarData' };
  return {
    status: 'ready',
    from: origin.position,
    stationPosition,
    coverage,
    solarInput,
    time: new Date(now),
  };
}

export function useBandOutlook(
  { from, stationPosition, solarInput, time }: OutlookInputs,
  pathType: PathType,
) {
  const setup: OperatingSetup = {
    mode: useSetting('outlookMode'),
    powerWatts: useSetting('outlookPowerWatts'),
    antenna: useSetting('outlookAntenna'),
  };
  const { lat, lon } = stationPosition.position;
  const { smoothedSunspotNumber } = solarInput;
  const month = time.getUTCMonth() + 1;
  const currentHourUtc = time.getUTCHours();
  const predictions = useMemo(
    () => predictBands({ from, to: { lat, lon }, pathType, month, smoothedSunspotNumber }),
    [from, lat, lon, pathType, month, smoothedSunspotNumber],
  );
  const outlooks = computeBandOutlooks(predictions, setup);
  return {
    setup,
    currentHourUtc,
    predictions,
    outlooks,
    recommendation: recommendBands(outlooks, currentHourUtc),
  };
}
