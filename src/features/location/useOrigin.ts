import { createGridPosition, encodeLocator, type PathEndpoint } from '@callsign-lookup/core';
import { useMemo } from 'react';
import { useSetting } from '../../store/hooks';
import { isApproximateFix } from './createDeviceLocationStore';
import { useDeviceLocation } from './DeviceLocationContext';

/** The start of every path. No part of it may be stored, sent, logged, shared or put in route parameters. */
export interface Origin extends PathEndpoint {
  /** Has four characters instead of six when the device's position is approximate. */
  grid: string;
  source: 'device' | 'myGrid';
}

/** Returns the device as an origin, whether or not "My grid square" overrides it. */
export function useDeviceOrigin(): Origin | null {
  const location = useDeviceLocation();
  const position = location.status === 'located' ? location.position : null;
  return useMemo(
    () =>
      position && {
        position,
        radiusKm: isApproximateFix(position) ? position.accuracyMeters / 1000 : 0,
        grid: encodeLocator(position, isApproximateFix(position) ? 4 : 6),
        source: 'device',
      },
    [position],
  );
}

/** "My grid square" has priority, because the antenna of a remote station is not where the device is. */
export function useOrigin(): Origin | null {
  const deviceOrigin = useDeviceOrigin();
  const grid = useSetting('myGrid') ?? '';
  const gridOrigin = useMemo((): Origin | null => {
    const gridSquare = createGridPosition(grid);
    return (
      gridSquare && { position: gridSquare.position, radiusKm: gridSquare.radiusKm, grid, source: 'myGrid' }
    );
  }, [grid]);
  return gridOrigin ?? deviceOrigin;
}
