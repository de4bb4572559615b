import type {
  FilterSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { MapStyle } from '../../../platform/MapView';
import { fontFamilies } from '../../../ui/tokens';
import {
  BASE_LAYERS,
  CHARACTER_WIDTH_EM,
  listPathLayers,
  mapColors,
  MARKER_STYLE,
  NIGHT_LAYERS,
  PLACE_STYLES,
  type ShapeLayer,
} from '../mapLayers';
import { PLACE_KINDS } from '../tiles/tileFormat';

/** In drawing order. */
const SOURCE_IDS = ['base', 'night', 'places', 'path', 'markers'] as const;
type SourceId = (typeof SOURCE_IDS)[number];

/** Wide enough for the widest line. MapLibre's default of 128 doubles the geometry that it processes. */
const TILE_BUFFER_PX = 8;

const LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': ['get', 'label'],
  'text-font': [fontFamilies.mono],
  'text-max-width': 40,
};
const LABEL_HALO = { 'text-halo-color': mapColors.halo, 'text-halo-width': 1.2 };

function createFilter(value: string, property = 'kind'): FilterSpecification {
  return ['==', ['get', property], value];
}

function buildShapeLayers(source: SourceId, layers: ShapeLayer[]): LayerSpecification[] {
  return layers.map(({ shape, color, opacity = 1, strokeWidth }) =>
    strokeWidth === undefined
      ? {
          id: `${shape}-fill`,
          type: 'fill',
          source,
          filter: createFilter(shape),
          // Antialiasing would draw a seam along every tile edge and along the antimeridian.
          paint: { 'fill-color': color, 'fill-opacity': opacity, 'fill-antialias': false },
        }
      : {
          id: `${shape}-line`,
          type: 'line',
          source,
          filter: createFilter(shape),
          paint: { 'line-color': color, 'line-opacity': opacity, 'line-width': strokeWidth },
        },
  );
}

/** MapLibre places the labels of later layers first. */
const PLACE_LAYERS = [...PLACE_KINDS].reverse().map((kind): LayerSpecification => ({
  id: `${kind}-label`,
  type: 'symbol',
  source: 'places',
  filter: createFilter(kind),
  layout: {
    ...LABEL_LAYOUT,
    'text-size': PLACE_STYLES[kind].fontSize,
    ...(kind === 'city' && { 'text-anchor': 'left', 'text-offset': [-CHARACTER_WIDTH_EM / 2, 0] }),
  },
  paint: { ...LABEL_HALO, 'text-color': PLACE_STYLES[kind].color },
}));

function buildMarkerLayers(accentColor: string): LayerSpecification[] {
  const pinLayers = Object.entries({ origin: mapColors.origin, station: accentColor }).map(
    ([kind, color]): LayerSpecification => ({
      id: `${kind}-pin`,
      type: 'circle',
      source: 'markers',
      filter: createFilter(kind),
      paint: {
        'circle-color': color,
        'circle-radius': MARKER_STYLE.radius,
        'circle-stroke-color': mapColors.halo,
        'circle-stroke-width': MARKER_STYLE.outlineWidth,
      },
    }),
  );
  const labelLayers = ['above', 'below'].map((labelSide): LayerSpecification => ({
    id: `marker-label-${labelSide}`,
    type: 'symbol',
    source: 'markers',
    filter: createFilter(labelSide, 'labelSide'),
    layout: {
      ...LABEL_LAYOUT,
      'text-size': MARKER_STYLE.fontSize,
      'text-anchor': labelSide === 'above' ? 'bottom' : 'top',
      'text-offset': [0, labelSide === 'above' ? -0.7 : 0.7],
      'text-allow-overlap': true,
      // Keeps place labels off the pin.
      'text-padding': 14,
    },
    paint: { ...LABEL_HALO, 'text-halo-width': 2, 'text-color': mapColors.origin },
  }));
  return [...pinLayers, ...labelLayers];
}

/** Builds the style that the inline and the full-screen map draw, on phones and in the browser. */
export function buildMapStyle(
  sourceData: Record<SourceId, FeatureCollection>,
  accentColor: string,
): MapStyle {
  return {
    version: 8,
    // Simplifying the tiles separately would open gaps between them.
    sources: Object.fromEntries(
      SOURCE_IDS.map((id) => [
        id,
        { type: 'geojson', data: sourceData[id], tolerance: 0, buffer: TILE_BUFFER_PX },
      ]),
    ),
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': mapColors.water } },
      ...buildShapeLayers('base', BASE_LAYERS),
      ...buildShapeLayers('night', NIGHT_LAYERS),
      ...PLACE_LAYERS,
      ...buildShapeLayers('path', listPathLayers(accentColor)),
      ...buildMarkerLayers(accentColor),
    ],
  };
}
