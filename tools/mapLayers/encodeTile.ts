import type { Tile } from '../../src/features/map/tiles/decodeTile';
import {
  CONTINUATION_BIT,
  FIRST_CHARACTER_CODE,
  GROUP_BIT_COUNT,
  PLACE_KINDS,
  SEPARATORS,
  type Line,
  type Place,
} from '../../src/features/map/tiles/tileFormat';
import { DETAIL_LEVELS, getTileBounds } from '../../src/features/map/tiles/tileGrid';

function encodeInteger(integer: number): string {
  let text = '';
  let bits = integer < 0 ? ~(integer << 1) : integer << 1;
  for (; bits >= CONTINUATION_BIT; bits >>= GROUP_BIT_COUNT)
    text += String.fromCharCode(FIRST_CHARACTER_CODE + CONTINUATION_BIT + (bits % CONTINUATION_BIT));
  return text + String.fromCharCode(FIRST_CHARACTER_CODE + bits);
}

export function encodeTile(tile: Tile, levelIndex: number, tileIndex: number): string {
  const { unitsPerDegree } = DETAIL_LEVELS[levelIndex]!;
  const { west, south } = getTileBounds(tileIndex);
  const encodeOffset = (degrees: number) => encodeInteger(Math.round(degrees * unitsPerDegree));

  function encodeLine(line: Line): string {
    return line
      .map(([lon, lat], index) => {
        const [previousLon, previousLat] = line[index - 1] ?? [west, south];
        return encodeOffset(lon - previousLon) + encodeOffset(lat - previousLat);
      })
      .join('');
  }

  function encodePlace({ name, kind, minZoom, coordinates }: Place): string {
    const integers =
      encodeInteger(PLACE_KINDS.indexOf(kind)) + encodeInteger(minZoom) + encodeLine([coordinates]);
    return integers + SEPARATORS.placeName + encodeURIComponent(name).replaceAll('%20', ' ');
  }

  const encodeLines = (lines: Line[]) => lines.map(encodeLine).join(SEPARATORS.line);
  const encodePolygons = (polygons: Line[][]) => polygons.map(encodeLines).join(SEPARATORS.polygon);

  return [
    encodePolygons(tile.land),
    encodePolygons(tile.lakes),
    encodeLines(tile.countryBorders),
    encodeLines(tile.stateBorders),
    tile.places.map(encodePlace).join(SEPARATORS.place),
  ].join(SEPARATORS.layer);
}
