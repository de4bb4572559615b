declare module 'd3-geo-projection' {
  import type { GeoStreamWrapper } from 'd3-geo';
  import type { Geometry } from 'geojson';

  /** Returns the projected geometry, or `null` when clipping removes all of it. */
  export function geoProject(geometry: Geometry, projection: GeoStreamWrapper): Geometry | null;
}
