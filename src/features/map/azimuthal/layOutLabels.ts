import { clamp, formatDistance, type DistanceUnits } from '@callsign-lookup/core';
import { colors } from '../../../ui/tokens';
import type { MapMarker } from '../buildMapScene';
import {
  CHARACTER_WIDTH_EM,
  formatPlaceLabel,
  mapColors,
  MARKER_STYLE,
  PLACE_STYLES,
  toCoordinates,
} from '../mapLayers';
import { loadPlaces } from '../tiles/baseMap';
import { listRingDistances, type AzimuthalView } from './azimuthalView';

const LABEL_GAP_PX = 3;
const RING_FONT_SIZE = 9;

type Point = [x: number, y: number];

/** `x` and `y` are the center of the text. */
interface TextBox {
  text: string;
  x: number;
  y: number;
  fontSize: number;
}

export type Label = TextBox & { color: string };

export type ProjectedMarker = MapMarker & { point: Point };

function getHalfWidth({ text, fontSize }: TextBox): number {
  return (text.length * fontSize * CHARACTER_WIDTH_EM) / 2;
}

function areOverlapping(first: TextBox, second: TextBox): boolean {
  return (
    Math.abs(first.y - second.y) < (first.fontSize + second.fontSize) / 2 + LABEL_GAP_PX &&
    Math.abs(first.x - second.x) < getHalfWidth(first) + getHalfWidth(second) + LABEL_GAP_PX
  );
}

export function projectMarkers(
  { projection, radiusPx }: AzimuthalView,
  markers: MapMarker[],
): ProjectedMarker[] {
  return markers
    .map((marker) => ({ ...marker, point: projection(toCoordinates(marker.position))! }))
    .filter(({ point }) => Math.hypot(...point) <= radiusPx + 1);
}

function createMarkerLabel(
  { label: text, labelSide, kind, point: [x, y] }: ProjectedMarker,
  radiusPx: number,
): Label {
  const { fontSize, radius } = MARKER_STYLE;
  // The path is radial here, so the station's label goes outward unless the bearing scale is in the way.
  const isNearRim = Math.hypot(x, y) > radiusPx - 2 * fontSize;
  const isAbove = kind === 'origin' ? labelSide === 'above' : y < 0 !== isNearRim;
  const label = {
    text,
    x,
    y: y + (isAbove ? -1 : 1) * (radius + 0.8 * fontSize),
    fontSize,
    color: mapColors.origin,
  };
  const halfChordPx = Math.sqrt(Math.max(radiusPx ** 2 - label.y ** 2, 0));
  const maxX = Math.max(halfChordPx - getHalfWidth(label), 0);
  return { ...label, x: clamp(x, -maxX, maxX) };
}

/** `mapLabels` holds each distance ring and place whose label has room inside the disc. */
export function layOutLabels(
  view: AzimuthalView,
  markers: ProjectedMarker[],
  units: DistanceUnits,
): Record<'markerLabels' | 'mapLabels', Label[]> {
  const { projection, radiusPx, rangeKm, bounds, zoom } = view;
  const stationY = markers.find(({ kind }) => kind === 'station')?.point[1] ?? 0;
  const ringLabels = listRingDistances(rangeKm, units).map((distanceKm): Label => ({
    text: formatDistance(distanceKm, units),
    x: 0,
    y: ((stationY > 0 ? -1 : 1) * radiusPx * distanceKm) / rangeKm,
    fontSize: RING_FONT_SIZE,
    color: colors.textSecondary,
  }));
  const placeLabels = loadPlaces(bounds, zoom).map((place): Label => {
    const [x, y] = projection(place.coordinates)!;
    const label = { text: formatPlaceLabel(place), x, y, ...PLACE_STYLES[place.kind] };
    return place.kind === 'city' ? { ...label, x: x + getHalfWidth({ ...label, text: place.name }) } : label;
  });

  const markerLabels = markers.map((marker) => createMarkerLabel(marker, radiusPx));
  const occupiedBoxes: TextBox[] = [
    ...markerLabels,
    ...markers.map(({ point: [x, y] }) => ({ text: ' ', x, y, fontSize: MARKER_STYLE.fontSize })),
  ];
  const mapLabels = [];
  for (const label of [...ringLabels, ...placeLabels]) {
    const cornerDistance = Math.hypot(
      Math.abs(label.x) + getHalfWidth(label),
      Math.abs(label.y) + label.fontSize / 2,
    );
    if (cornerDistance > radiusPx || occupiedBoxes.some((box) => areOverlapping(label, box))) continue;
    occupiedBoxes.push(label);
    mapLabels.push(label);
  }
  return { markerLabels, mapLabels };
}
