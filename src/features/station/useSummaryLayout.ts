import type { StationPosition } from '@callsign-lookup/core';
import { useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useOrigin } from '../location/useOrigin';
import { createPathReadout } from './pathReadout';

/** From the end of the summary to the bottom of the bearing, at the largest text size. */
const BEARING_HEIGHT = 110;
/** The part of the window that is under the header. Unlike the viewport, it does not change with the keyboard. */
const CONTENT_HEIGHT_RATIO = 0.8;

/**
 * Keeps the first screenful complete at large text sizes. `offscreenBearing` is the bearing as text when the summary
 * above it pushes it out of view. `isSummaryTall` is true when the summary itself does not fit.
 */
export function useSummaryLayout(stationPosition: StationPosition | null) {
  const origin = useOrigin();
  const heights = useRef({ summary: 0, viewport: Infinity });
  const [isOffscreen, setIsOffscreen] = useState(false);
  const [isSummaryTall, setIsSummaryTall] = useState(false);
  const contentHeight = useWindowDimensions().height * CONTENT_HEIGHT_RATIO;

  function updateHeight(name: 'summary' | 'viewport', { nativeEvent }: LayoutChangeEvent): void {
    heights.current[name] = nativeEvent.layout.height;
    setIsOffscreen(heights.current.summary + BEARING_HEIGHT > heights.current.viewport);
    setIsSummaryTall(heights.current.summary > contentHeight);
  }

  const path =
    isOffscreen && origin && stationPosition ? createPathReadout(origin, stationPosition, 'km') : null;
  return { offscreenBearing: path?.heading?.text, isSummaryTall, updateHeight };
}
