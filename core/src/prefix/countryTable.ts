import type { Position } from '../geo';
import {
  BUCKET_KEY_LENGTH,
  REGION_INDEX_RADIX,
  type Continent,
  type CountryTableData,
} from './CountryTableData';
import { COUNTRY_TABLE_DATA } from './generated/countryTableData';
import { ENTITY_METADATA } from './generated/entityMetadata';

/** The part of a DXCC entity that shares one pair of zones. */
export interface CountryRegion {
  dxcc: number;
  dxccName: string;
  /** Set for a region that only the Worked All Europe award counts separately, such as Sicily. */
  areaName: string | null;
  /** An emoji. It is empty for an entity without a flag. */
  flag: string;
  continent: Continent;
  cqZone: number;
  ituZone: number;
  position: Position;
  /** The distance from `position` to the entity's farthest land. */
  radiusKm: number;
}

export interface CountryTable {
  releaseDate: string;
  /** Returns the region of an exact-callsign entry. */
  findCallsign: (callsign: string) => CountryRegion | null;
  /** Returns the region of the longest prefix entry that `text` starts with. */
  findPrefix: (text: string) => CountryRegion | null;
  /** Whether a prefix entry starts with the same two characters as `text`. */
  hasPrefixSeries: (text: string) => boolean;
  /** Returns the entity with its default zones. */
  findEntity: (dxcc: number) => CountryRegion | null;
}

/** A trie node. `children` is indexed by character code. */
interface PrefixNode {
  region: CountryRegion | null;
  children: Map<number, PrefixNode> | null;
}

interface Bucket {
  regionByCallsign: Map<string, CountryRegion>;
  /** The node of the bucket's own key. */
  prefixRoot: PrefixNode;
}

/** For an entity that was created after this build. */
const DEFAULT_METADATA = ['', 500] as const;

function decodeRegion(encodedRegion: string): CountryRegion {
  const [dxcc, dxccName = '', areaName = '', continent, cqZone, ituZone, lat, lon] = encodedRegion.split(',');
  const [flag, radiusKm] = ENTITY_METADATA[Number(dxcc)] ?? DEFAULT_METADATA;
  return {
    dxcc: Number(dxcc),
    dxccName,
    areaName: areaName === '' ? null : areaName,
    flag,
    continent: continent as Continent,
    cqZone: Number(cqZone),
    ituZone: Number(ituZone),
    position: { lat: Number(lat), lon: Number(lon) },
    radiusKm,
  };
}

function insertPrefix(root: PrefixNode, remainder: string, region: CountryRegion): void {
  let node = root;
  for (let index = 0; index < remainder.length; index++) {
    const code = remainder.charCodeAt(index);
    const child = node.children?.get(code) ?? { region: null, children: null };
    (node.children ??= new Map()).set(code, child);
    node = child;
  }
  node.region = region;
}

/** Takes constant time: each bucket is decoded by the first lookup that reads it. */
export function createCountryTable(data: CountryTableData): CountryTable {
  const regionCache = new Map<number, CountryRegion>();
  const bucketCache = new Map<number, Bucket>();

  function getRegion(index: number): CountryRegion {
    let region = regionCache.get(index);
    if (!region) regionCache.set(index, (region = decodeRegion(data.regions[index]!)));
    return region;
  }

  function decodeBucket(key: string, encodedEntries: string): Bucket {
    const bucket: Bucket = { regionByCallsign: new Map(), prefixRoot: { region: null, children: null } };
    for (const entry of encodedEntries.split(' ')) {
      const isExact = entry.includes('=');
      const separatorIndex = entry.indexOf(isExact ? '=' : ':');
      const remainder = entry.slice(0, separatorIndex);
      const region = getRegion(parseInt(entry.slice(separatorIndex + 1), REGION_INDEX_RADIX));
      if (isExact) bucket.regionByCallsign.set(key + remainder, region);
      else insertPrefix(bucket.prefixRoot, remainder, region);
    }
    return bucket;
  }

  function getBucket(text: string): Bucket | undefined {
    // A numeric cache key avoids allocating and hashing a substring. A missing second character counts as 0.
    const cacheKey = (text.charCodeAt(0) << 16) | text.charCodeAt(1);
    let bucket = bucketCache.get(cacheKey);
    if (bucket) return bucket;
    const key = text.slice(0, BUCKET_KEY_LENGTH);
    const encodedEntries = data.buckets[key];
    if (encodedEntries !== undefined) bucketCache.set(cacheKey, (bucket = decodeBucket(key, encodedEntries)));
    return bucket;
  }

  function findPrefix(text: string): CountryRegion | null {
    let region: CountryRegion | null = null;
    let node = getBucket(text)?.prefixRoot;
    for (let index = BUCKET_KEY_LENGTH; node; index++) {
      region = node.region ?? region;
      node = index < text.length ? node.children?.get(text.charCodeAt(index)) : undefined;
    }
    // A one-letter prefix has a bucket of its own.
    return region ?? (text.length > 1 ? findPrefix(text.charAt(0)) : null);
  }

  return {
    releaseDate: data.releaseDate,
    findCallsign: (callsign) => getBucket(callsign)?.regionByCallsign.get(callsign) ?? null,
    findPrefix,
    hasPrefixSeries(text) {
      const root = getBucket(text)?.prefixRoot;
      return Boolean(root?.region ?? root?.children);
    },
    findEntity(dxcc) {
      const index = data.regions.findIndex((region) => region.startsWith(`${dxcc},`));
      return index === -1 ? null : getRegion(index);
    },
  };
}

export const BUNDLED_COUNTRY_TABLE = createCountryTable(COUNTRY_TABLE_DATA);
