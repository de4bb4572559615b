/** Degrees, north and east positive. */
export interface Position {
  lat: number;
  lon: number;
}

/** One end of a path. */
export interface PathEndpoint {
  position: Position;
  /** The typical largest distance between `position` and the true position. */
  radiusKm: number;
}

export interface StationPosition extends PathEndpoint {
  precision: 'address' | 'grid' | 'zip' | 'area' | 'country';
  /** `null` when `precision` is too coarse for a grid square. */
  grid: string | null;
}

/** Degrees. `west` is at most `east`, so a rectangle across the antimeridian has a longitude beyond ±180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Returns whether `position` is the center of a country or call area, which gets no pin and no grid square. */
export function isRegionCentre({ precision }: StationPosition): boolean {
  return precision === 'area' || precision === 'country';
}

/** Returns whether `position` is the center of a ZIP code, call area or country. */
export function isEstimatedPosition({ precision }: StationPosition): boolean {
  return precision !== 'address' && precision !== 'grid';
}
