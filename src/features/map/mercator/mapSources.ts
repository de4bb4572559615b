import type { FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import type { MapMarker } from '../buildMapScene';
import { formatPlaceLabel, toCoordinates, type MapShapes } from '../mapLayers';
import type { Place } from '../tiles/tileFormat';

function createCollection(entries: [Geometry, GeoJsonProperties][]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: entries.map(([geometry, properties]) => ({ type: 'Feature', geometry, properties })),
  };
}

export function collectShapes(shapes: MapShapes): FeatureCollection {
  return createCollection(
    Object.entries(shapes)
      .filter(([, geometry]) => geometry.type !== 'GeometryCollection' && geometry.coordinates.length > 0)
      .map(([kind, geometry]) => [geometry, { kind }]),
  );
}

export function collectPlaces(places: Place[]): FeatureCollection {
  return createCollection(
    places.map((place) => [
      { type: 'Point', coordinates: place.coordinates },
      { kind: place.kind, label: formatPlaceLabel(place) },
    ]),
  );
}

export function collectMarkers(markers: MapMarker[]): FeatureCollection {
  return createCollection(
    markers.map(({ position, ...properties }) => [
      { type: 'Point', coordinates: toCoordinates(position) },
      properties,
    ]),
  );
}
