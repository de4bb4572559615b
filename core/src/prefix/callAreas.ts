import type { Position } from '../geo';

/** A circle that holds nearly all stations of a call area. The values are model-labelled. */
export interface CallArea {
  name: string;
  position: Position;
  radiusKm: number;
}

export const DXCC = {
  canada: 1,
  asiaticRussia: 15,
  europeanRussia: 54,
  brazil: 108,
  australia: 150,
  unitedStates: 291,
  china: 318,
} as const;

/**
 * `keys` is a space-separated list. A key is a call-area digit (7), a digit with the first letter of the suffix
 * (9H), or a whole prefix (VO1).
 */
type CallAreaRow = [keys: string, name: string, lat: number, lon: number, radiusKm: number];

const CALL_AREA_ROWS: Readonly<Record<number, readonly CallAreaRow[]>> = {
  [DXCC.unitedStates]: [
    ['1', 'New England', 43.4, -71.0, 510],
    ['2', 'New York and New Jersey', 41.9, -75.0, 420],
    ['3', 'Mid-Atlantic', 40.2, -77.3, 350],
    ['4', 'Southeast', 32.8, -82.6, 950],
    ['5', 'South Central', 32.3, -98.0, 1150],
    ['6', 'California', 36.8, -119.6, 720],
    ['7', 'Northwest and Mountain West', 41.6, -114.6, 1260],
    ['8', 'Michigan, Ohio and West Virginia', 42.0, -83.8, 800],
    ['9', 'Illinois, Indiana and Wisconsin', 41.8, -88.6, 640],
    ['0', 'North Central', 42.0, -98.5, 1080],
  ],
  [DXCC.canada]: [
    ['1', 'Nova Scotia and New Brunswick', 45.3, -64.0, 470],
    ['2', 'Quebec', 47.0, -72.0, 800],
    ['3', 'Ontario', 44.8, -80.3, 900],
    ['4', 'Manitoba', 50.5, -98.0, 620],
    ['5', 'Saskatchewan', 51.8, -106.0, 450],
    ['6', 'Alberta', 52.8, -113.8, 500],
    ['7', 'British Columbia', 50.8, -122.5, 700],
    ['8', 'Northwest Territories', 63.5, -119.0, 950],
    ['9', 'New Brunswick', 46.3, -66.2, 230],
    ['VO1 VD1 CH1 CY1 XJ1 XN1', 'Newfoundland', 48.5, -55.3, 380],
    ['VO2 VD2 CH2 CY2 XJ2 XN2', 'Labrador', 53.6, -61.8, 480],
    ['VY0 VF0 CI0 CZ0 XK0 XO0', 'Nunavut', 66.0, -86.0, 1400],
    ['VY1 VF1 CI1 CZ1 XK1 XO1', 'Yukon', 62.0, -135.8, 650],
    ['VY2 VF2 CI2 CZ2 XK2 XO2', 'Prince Edward Island', 46.4, -63.3, 120],
  ],
  [DXCC.europeanRussia]: [
    ['1', 'Northwest', 61.5, 34.5, 950],
    ['2 3 5', 'Central Russia', 55.0, 38.3, 620],
    ['4', 'Volga', 54.0, 48.5, 750],
    ['6 7', 'South and North Caucasus', 45.2, 42.0, 620],
    ['8 9', 'Perm and Komi', 61.5, 55.5, 800],
  ],
  [DXCC.asiaticRussia]: [
    ['8 9', 'Urals and Western Siberia', 56.5, 71.0, 1400],
    ['8A 8B 8C 8D 8Q 8R 8S 8T 8W 9A 9B 9C 9D 9Q 9R 9S 9T 9W', 'Urals', 55.2, 59.5, 650],
    ['8H 8I 8O 8P 8U 8V 8Y 8Z 9H 9I 9O 9P 9U 9V 9Y 9Z', 'Western Siberia', 54.5, 84.0, 650],
    ['0', 'Eastern Siberia and Far East', 56.0, 122.0, 3000],
    ['0A 0W 0Y', 'Central Siberia', 55.0, 92.5, 700],
    ['0B 0H', 'Northern Siberia', 67.0, 93.0, 900],
    ['0O 0R 0S 0T 0U 0V', 'Baikal', 53.0, 108.5, 850],
    ['0C 0D 0E 0F 0J 0L 0M 0N', 'Far East', 48.5, 135.0, 1000],
    ['0Q', 'Yakutia', 62.5, 128.0, 1300],
    ['0I 0K 0X 0Z', 'Kamchatka, Magadan and Chukotka', 59.0, 160.0, 1300],
  ],
  [DXCC.australia]: [
    ['1', 'Australian Capital Territory', -35.3, 149.1, 70],
    ['2', 'New South Wales', -33.0, 149.5, 780],
    ['3', 'Victoria', -37.2, 144.9, 450],
    ['4', 'Queensland', -23.5, 149.0, 1100],
    ['5', 'South Australia', -34.0, 138.0, 600],
    ['6', 'Western Australia', -29.0, 118.0, 1350],
    ['7', 'Tasmania', -42.0, 146.8, 350],
    ['8', 'Northern Territory', -17.5, 132.7, 900],
  ],
  [DXCC.brazil]: [
    ['1', 'Rio de Janeiro and Espírito Santo', -21.5, -42.3, 460],
    ['2', 'São Paulo, Goiás and Brasília', -20.5, -48.0, 850],
    ['PQ2', 'Tocantins', -9.7, -48.3, 500],
    ['3', 'Rio Grande do Sul', -29.9, -52.8, 480],
    ['4', 'Minas Gerais', -19.0, -44.8, 660],
    ['5', 'Paraná and Santa Catarina', -26.0, -50.7, 480],
    ['6', 'Bahia and Sergipe', -12.8, -40.5, 700],
    ['7', 'Northeast', -6.8, -37.7, 600],
    ['8', 'North', -4.0, -55.5, 2000],
    ['9', 'Mato Grosso and Mato Grosso do Sul', -17.0, -55.5, 900],
  ],
  [DXCC.china]: [
    ['1', 'Beijing', 40.0, 116.4, 130],
    ['2', 'Northeast', 44.0, 125.5, 850],
    ['3', 'North', 39.8, 114.8, 1150],
    ['4', 'Shanghai, Jiangsu and Shandong', 34.2, 119.0, 500],
    ['5', 'Zhejiang, Jiangxi and Fujian', 27.5, 118.0, 540],
    ['6', 'Anhui, Henan and Hubei', 32.4, 114.3, 620],
    ['7', 'South', 24.0, 111.5, 750],
    ['8', 'Southwest', 27.8, 104.0, 850],
    ['9', 'Northwest', 36.0, 105.0, 1050],
    ['0', 'Xinjiang and Tibet', 39.0, 86.0, 1450],
  ],
};

const MAX_DIGIT_CODE = '9'.charCodeAt(0);

const areaCache = new Map<number, Map<number, CallArea>>();

/** Packs up to three characters of `text` into an integer, so that a lookup allocates and hashes no substring. */
function encodeKey(text: string, start: number, end: number): number {
  let key = 0;
  for (let index = start; index < end && index < text.length; index++)
    key = (key << 7) | text.charCodeAt(index);
  return key;
}

function getAreasByKey(dxcc: number): Map<number, CallArea> {
  let areasByKey = areaCache.get(dxcc);
  if (!areasByKey) {
    const entries = CALL_AREA_ROWS[dxcc]?.flatMap(([keys, name, lat, lon, radiusKm]) => {
      const area = { name, position: { lat, lon }, radiusKm };
      return keys.split(' ').map((key) => [encodeKey(key, 0, key.length), area] as const);
    });
    areaCache.set(dxcc, (areasByKey = new Map(entries)));
  }
  return areasByKey;
}

function isDigitAt(text: string, index: number): boolean {
  return index < text.length && text.charCodeAt(index) <= MAX_DIGIT_CODE;
}

/** Returns the call area that `text`, a callsign or a prefix, names within the entity `dxcc`. */
export function findCallArea(dxcc: number, text: string): CallArea | null {
  const areasByKey = getAreasByKey(dxcc);
  if (areasByKey.size === 0) return null;
  const digitIndex = isDigitAt(text, 1) ? 1 : 2;
  // Several digits are an anniversary (VK100WIA), and VY9 is Canada's government prefix.
  if (!isDigitAt(text, digitIndex) || isDigitAt(text, digitIndex + 1) || text.startsWith('VY9')) return null;
  return (
    areasByKey.get(encodeKey(text, 0, digitIndex + 1)) ??
    areasByKey.get(encodeKey(text, digitIndex, digitIndex + 2)) ??
    areasByKey.get(text.charCodeAt(digitIndex)) ??
    null
  );
}
