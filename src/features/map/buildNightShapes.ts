import {
  computeSubsolarPoint,
  GREY_LINE_ALTITUDE_DEGREES,
  SUNRISE_ALTITUDE_DEGREES,
} from '@callsign-lookup/core';
import { geoCircle } from 'd3-geo';
import type { NightShapes } from './mapLayers';

export function buildNightShapes(date: Date): NightShapes {
  const { lat, lon } = computeSubsolarPoint(date);
  const antisolarCircle = geoCircle().center([lon + 180, -lat]);
  const buildAltitudeRing = (altitudeDegrees: number) =>
    antisolarCircle.radius(90 + altitudeDegrees)().coordinates[0]!;

  const horizonRing = buildAltitudeRing(SUNRISE_ALTITUDE_DEGREES);
  return {
    night: { type: 'Polygon', coordinates: [horizonRing] },
    terminator: { type: 'LineString', coordinates: horizonRing },
    greyLine: {
      type: 'Polygon',
      coordinates: [
        buildAltitudeRing(GREY_LINE_ALTITUDE_DEGREES),
        buildAltitudeRing(-GREY_LINE_ALTITUDE_DEGREES).reverse(),
      ],
    },
  };
}
