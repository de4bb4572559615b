import type { StationPosition } from '@callsign-lookup/core';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useOrigin } from '../location/useOrigin';
import { createPathReadout } from './pathReadout';

/** From the end of the summary to the bottom of the bearing, at the largest text size. */
const BEARING_HEIGHT = 110;

/** Returns the bearing as text when the summary above it is so tall that it is not in the first screenful. */
export function useOffscreenBearing(stationPosition: StationPosition | null) {
  const origin = useOrigin();
  const heights = useRef({ summary: 0, viewport: Infinity });
  const [isOffscreen, setIsOffscreen] = useState(false);

  function updateHeight(name: 'summary' | 'viewport', { nativeEvent }: LayoutChangeEvent): void {
    heights.current[name] = nativeEvent.layout.height;
    setIsOffscreen(heights.current.summary + BEARING_HEIGHT > heights.current.viewport);
  }

  const path =
    isOffscreen && origin && stationPosition
      ? createPathReadout(origin.position, stationPosition, 'km')
      : null;
  return { offscreenBearing: path?.heading?.text, updateHeight };
}
