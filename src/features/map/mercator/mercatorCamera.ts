import {
  clamp,
  normalizeSignedAngle,
  RADIANS_PER_DEGREE,
  type Bounds,
  type Position,
} from '@callsign-lookup/core';
import type { MapCamera } from '../../../platform/MapView';
import type { MapScene } from '../buildMapScene';
import { CHARACTER_WIDTH_EM, MARKER_STYLE, type Size } from '../mapLayers';
import { WORLD_SIZE_PX } from '../tiles/tileGrid';

/** The bundled coastlines are accurate to about a kilometer, which is 30 px at this zoom. */
export const MAX_ZOOM = 11;
/** Shows about 700 km across, from the middle level of detail. */
export const INLINE_MAX_ZOOM = 5;
export const MAX_LATITUDE = 85.05;

const PADDING_PX = 48;
const MIN_PADDING_PX = 24;

type Range = [min: number, max: number];

/** Returns the Web Mercator y in the unit of longitude, so that the world spans ±180 on both axes. */
function projectLatitude(lat: number): number {
  return (
    Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE
  );
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function getDegreesPerPixel(zoom: number): number {
  return 360 / (WORLD_SIZE_PX * 2 ** zoom);
}

function getRange(values: number[]): Range {
  return [Math.min(...values), Math.max(...values)];
}

/** Follows `positions` in order, so the range continues across the antimeridian. */
function getLongitudeRange(positions: Position[]): Range {
  let lon = 0;
  return getRange(positions.map((position) => (lon += normalizeSignedAngle(position.lon - lon))));
}

function computeFitZoom([min, max]: Range, lengthPx: number, paddingPx: number): number {
  const availablePx = Math.max(lengthPx - 2 * paddingPx, lengthPx / 3);
  return Math.log2((availablePx * getDegreesPerPixel(0)) / (max - min));
}

/** MapLibre never shows the area beyond the poles, and its native builds stop at zoom 0. */
function getMinZoom({ height }: Size): number {
  return Math.max(0, Math.log2(height / WORLD_SIZE_PX));
}

/** Returns the camera that MapLibre shows when asked for `center` and `zoom`. */
export function constrainCamera({ center, zoom }: MapCamera, size: Size): MapCamera {
  const constrainedZoom = clamp(zoom, getMinZoom(size), MAX_ZOOM);
  const maxY = 180 - (size.height / 2) * getDegreesPerPixel(constrainedZoom);
  const lat = unprojectLatitude(clamp(projectLatitude(center.lat), -maxY, maxY));
  return { center: { lat, lon: normalizeSignedAngle(center.lon) }, zoom: constrainedZoom };
}

/** Frames the scene. A path too wide for the view leaves it on one side and returns on the other. */
export function fitCamera(
  { endPositions, pathPositions, markers }: MapScene,
  size: Size,
  maxZoom = MAX_ZOOM,
): MapCamera {
  // The origin starts both lists.
  const positions = pathPositions.length > 0 ? [...pathPositions, ...endPositions.slice(1)] : endPositions;
  const pathRange = getLongitudeRange(positions);
  const maxLongitudeSpan = (size.width - 2 * MIN_PADDING_PX) * getDegreesPerPixel(getMinZoom(size));
  const xRange = pathRange[1] - pathRange[0] > maxLongitudeSpan ? getLongitudeRange(endPositions) : pathRange;
  const yRange = getRange(positions.map(({ lat }) => projectLatitude(lat)));
  const labelWidthsPx = markers.map(
    ({ label }) => (label.length + 2) * CHARACTER_WIDTH_EM * MARKER_STYLE.fontSize,
  );
  const horizontalZoom = computeFitZoom(xRange, size.width, Math.max(2 * PADDING_PX, ...labelWidthsPx) / 2);
  const verticalZoom = computeFitZoom(yRange, size.height, markers.length > 0 ? PADDING_PX : MIN_PADDING_PX);
  return constrainCamera(
    {
      center: { lat: unprojectLatitude((yRange[0] + yRange[1]) / 2), lon: (xRange[0] + xRange[1]) / 2 },
      zoom: Math.min(horizontalZoom, verticalZoom, maxZoom),
    },
    size,
  );
}

export function getVisibleBounds({ center, zoom }: MapCamera, { width, height }: Size): Bounds {
  const halfWidth = (width / 2) * getDegreesPerPixel(zoom);
  const halfHeight = (height / 2) * getDegreesPerPixel(zoom);
  return {
    west: center.lon - halfWidth,
    east: center.lon + halfWidth,
    south: unprojectLatitude(projectLatitude(center.lat) - halfHeight),
    north: unprojectLatitude(projectLatitude(center.lat) + halfHeight),
  };
}
