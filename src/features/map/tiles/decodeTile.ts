import {
  CONTINUATION_BIT,
  FIRST_CHARACTER_CODE,
  GROUP_BIT_COUNT,
  PLACE_KINDS,
  SEPARATORS,
  type Line,
  type Place,
  type TileGeometry,
} from './tileFormat';
import { DETAIL_LEVELS, getTileBounds } from './tileGrid';

export interface Tile extends TileGeometry {
  places: Place[];
}

function decodeIntegers(text: string): number[] {
  const integers = [];
  let bits = 0;
  let shift = 0;
  for (let index = 0; index < text.length; index++) {
    const group = text.charCodeAt(index) - FIRST_CHARACTER_CODE;
    bits |= (group & ~CONTINUATION_BIT) << shift;
    shift += GROUP_BIT_COUNT;
    if (group < CONTINUATION_BIT) {
      integers.push(bits & 1 ? ~(bits >> 1) : bits >> 1);
      bits = shift = 0;
    }
  }
  return integers;
}

function splitItems(text: string | undefined, separator: string): string[] {
  return text ? text.split(separator) : [];
}

export function decodeTile(encodedTile: string, levelIndex: number, tileIndex: number): Tile {
  const { unitsPerDegree } = DETAIL_LEVELS[levelIndex]!;
  const { west, south } = getTileBounds(tileIndex);
  const originX = west * unitsPerDegree;
  const originY = south * unitsPerDegree;

  function decodeLine(text: string): Line {
    const offsets = decodeIntegers(text);
    const line: Line = [];
    for (let index = 0, x = originX, y = originY; index < offsets.length; index += 2) {
      x += offsets[index]!;
      y += offsets[index + 1]!;
      line.push([x / unitsPerDegree, y / unitsPerDegree]);
    }
    return line;
  }

  function decodePlace(text: string): Place {
    const [integers, name] = text.split(SEPARATORS.placeName) as [string, string];
    const [kindIndex, minZoom, x, y] = decodeIntegers(integers) as [number, number, number, number];
    return {
      name: decodeURIComponent(name),
      kind: PLACE_KINDS[kindIndex]!,
      minZoom,
      coordinates: [(originX + x) / unitsPerDegree, (originY + y) / unitsPerDegree],
    };
  }

  const decodeLines = (text?: string) => splitItems(text, SEPARATORS.line).map(decodeLine);
  const decodePolygons = (text?: string) => splitItems(text, SEPARATORS.polygon).map(decodeLines);

  const [land, lakes, countryBorders, stateBorders, places] = encodedTile.split(SEPARATORS.layer);
  return {
    land: decodePolygons(land),
    lakes: decodePolygons(lakes),
    countryBorders: decodeLines(countryBorders),
    stateBorders: decodeLines(stateBorders),
    places: splitItems(places, SEPARATORS.place).map(decodePlace),
  };
}
