import { computeGreatCirclePath, type Position } from '@callsign-lookup/core';
import { loadPlaces } from './tiles/baseMap';

const MAX_DISTANCE_KM = 40;
/** Covers `MAX_DISTANCE_KM` of longitude up to latitude 79°. */
const SEARCH_MARGIN_DEGREES = 2;

/** Returns the most prominent city within `MAX_DISTANCE_KM` of `position` that the map labels at `zoom`. */
export function findNearbyCity(position: Position, zoom: number): string | undefined {
  const bounds = {
    south: position.lat - SEARCH_MARGIN_DEGREES,
    west: position.lon - SEARCH_MARGIN_DEGREES,
    north: position.lat + SEARCH_MARGIN_DEGREES,
    east: position.lon + SEARCH_MARGIN_DEGREES,
  };
  return loadPlaces(bounds, zoom).find(
    ({ kind, coordinates: [lon, lat] }) =>
      kind === 'city' && computeGreatCirclePath(position, { lat, lon }).distanceKm <= MAX_DISTANCE_KM,
  )?.name;
}
