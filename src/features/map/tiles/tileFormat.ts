/** `[longitude, latitude]` in degrees. */
export type Coordinates = [number, number];
export type Line = Coordinates[];

/** A polygon's exterior ring is clockwise and comes first, as d3-geo requires. */
export interface TileGeometry {
  land: Line[][];
  lakes: Line[][];
  countryBorders: Line[];
  stateBorders: Line[];
}

/** In descending order of label priority. */
export const PLACE_KINDS = ['country', 'state', 'city'] as const;

export interface Place {
  name: string;
  kind: (typeof PLACE_KINDS)[number];
  /** The lowest zoom level at which the label has room. */
  minZoom: number;
  coordinates: Coordinates;
}

/**
 * A tile is a string of the four geometry layers followed by the places. A line is a list of integers, in the
 * notation of the Encoded Polyline format: x and y offsets from the previous vertex, starting at the tile's
 * south-west corner. A place is the integers (kind index, minZoom, x, y) and its percent-encoded name:
 * one character outside ASCII would make Hermes store the whole string as UTF-16.
 */
export const SEPARATORS = { layer: '#', polygon: ',', line: ' ', place: ';', placeName: '=' };

/** An integer is a sequence of 5-bit groups, least significant first, with the sign in the lowest bit. */
export const FIRST_CHARACTER_CODE = 63;
export const GROUP_BIT_COUNT = 5;
export const CONTINUATION_BIT = 1 << GROUP_BIT_COUNT;
