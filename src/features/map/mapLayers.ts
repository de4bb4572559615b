import type { Position } from '@callsign-lookup/core';
import type { Geometry } from 'geojson';
import { colors } from '../../ui/tokens';
import type { BaseShapes } from './tiles/baseMap';
import type { Coordinates, Place } from './tiles/tileFormat';

/** Spherical geometry, with the winding that d3-geo requires. */
export type NightShapes = Partial<Record<'night' | 'greyLine' | 'terminator', Geometry>>;
export type PathShapes = Partial<Record<'stationArea' | 'gridSquare' | 'path', Geometry>>;
export type MapShapes = Partial<BaseShapes> & NightShapes & PathShapes;

/** A layer fills its shape, or strokes it when `strokeWidth` is set. */
export interface ShapeLayer {
  shape: keyof MapShapes;
  color: string;
  opacity?: number;
  strokeWidth?: number;
}

export interface Size {
  width: number;
  height: number;
}

export const mapColors = {
  water: '#15293A',
  land: '#3A4853',
  coast: '#647A8E',
  countryBorder: '#93A3B3',
  stateBorder: '#718191',
  night: '#000208',
  greyLine: '#C9D3DD',
  halo: colors.background,
  origin: colors.text,
} as const;

/** A coast is stroked before its land is filled, so the fill covers the strokes along tile edges. */
export const BASE_LAYERS: ShapeLayer[] = [
  { shape: 'land', color: mapColors.coast, strokeWidth: 1.5 },
  { shape: 'land', color: mapColors.land },
  { shape: 'lakes', color: mapColors.water },
  { shape: 'stateBorders', color: mapColors.stateBorder, strokeWidth: 0.8 },
  { shape: 'countryBorders', color: mapColors.countryBorder, strokeWidth: 0.7 },
];

export const NIGHT_LAYERS: ShapeLayer[] = [
  { shape: 'night', color: mapColors.night, opacity: 0.48 },
  { shape: 'greyLine', color: mapColors.greyLine, opacity: 0.26 },
  { shape: 'terminator', color: mapColors.greyLine, opacity: 0.45, strokeWidth: 0.8 },
];

export function listPathLayers(accentColor: string): ShapeLayer[] {
  return [
    { shape: 'gridSquare', color: accentColor, opacity: 0.55, strokeWidth: 1 },
    { shape: 'stationArea', color: accentColor, opacity: 0.14 },
    { shape: 'path', color: accentColor, strokeWidth: 2.5 },
  ];
}

export const PLACE_STYLES: Record<Place['kind'], { color: string; fontSize: number }> = {
  country: { color: '#CBD4DD', fontSize: 10.5 },
  state: { color: colors.textSecondary, fontSize: 9.5 },
  city: { color: '#CBD4DD', fontSize: 10.5 },
};

/** The advance of every glyph of the label font. */
export const CHARACTER_WIDTH_EM = 0.6;

export const MARKER_STYLE = { radius: 5.5, outlineWidth: 2, fontSize: 13 } as const;

/** A city's dot is the first character of its label, so a label that has no room hides its dot too. */
export function formatPlaceLabel({ kind, name }: Place): string {
  return kind === 'city' ? `•${name}` : name;
}

export function toCoordinates({ lat, lon }: Position): Coordinates {
  return [lon, lat];
}
