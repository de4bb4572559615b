import {
  GUANTANAMO_BAY_CALLSIGN,
  hasUsPrefix,
  LOCATION_PREFIX,
  US_MAINLAND_PREFIX,
} from '../callsign/callsignGrammar';
import { isOnLand } from '../callsign/callsignSuffixes';
import { normalizeCallsignText } from '../callsign/normalizeCallsignText';
import { parseCallsign, type ParsedCallsign } from '../callsign/parseCallsign';
import { DXCC, findCallArea } from './callAreas';
import { BUNDLED_COUNTRY_TABLE, type CountryTable } from './countryTable';
import { createPrefixInfo, type PrefixInfo } from './PrefixInfo';

/** The characters before the call-area digit: R in R20AB, DL in DL1AB, S5 in S51A. */
const COUNTRY_PREFIX = /^(?:[BFGIKMNRUW](?=\d)|3DA|..)/;
/** Any US station can reserve any 1×1 callsign, so its digit is not a location. */
const US_SPECIAL_EVENT_LENGTH = 3;

function resolveText(text: string, table: CountryTable): PrefixInfo | null {
  const region = table.findPrefix(text);
  return region && createPrefixInfo(region, findCallArea(region.dxcc, text));
}

/** Applies the exact entry of `callsign`, if any. The call area stays only where the entry agrees with it. */
function applyExactEntry(callsign: string, info: PrefixInfo | null, table: CountryTable): PrefixInfo | null {
  const region = table.findCallsign(callsign);
  if (!region) return info;
  const isSameRegion =
    info?.dxcc === region.dxcc && info.cqZone === region.cqZone && info.ituZone === region.ituZone;
  return isSameRegion && info.estimatedPosition.precision === 'area' ? info : createPrefixInfo(region, null);
}

/** Returns the text whose longest prefix locates a station that signs `baseCallsign` alone. */
function getHomePrefix(baseCallsign: string): string {
  if (baseCallsign.length === US_SPECIAL_EVENT_LENGTH && hasUsPrefix(baseCallsign)) return US_MAINLAND_PREFIX;
  if (baseCallsign.startsWith('KG4') && !GUANTANAMO_BAY_CALLSIGN.test(baseCallsign))
    return `${US_MAINLAND_PREFIX}4`;
  return baseCallsign;
}

/** Returns the prefix that `baseCallsign`/`callArea` stands for. KH6AB/4 is in W4, not on Midway (KH4). */
function getCallAreaPrefix(baseCallsign: string, callArea: string, table: CountryTable): string {
  if (hasUsPrefix(baseCallsign)) return US_MAINLAND_PREFIX + callArea;
  if (table.findPrefix(baseCallsign)?.dxcc === DXCC.canada) return `VE${callArea}`;
  return COUNTRY_PREFIX.exec(baseCallsign)![0] + callArea;
}

function resolveHome(baseCallsign: string, table: CountryTable): PrefixInfo | null {
  return applyExactEntry(baseCallsign, resolveText(getHomePrefix(baseCallsign), table), table);
}

function resolveCompound(parsed: ParsedCallsign, table: CountryTable): PrefixInfo | null {
  const { callsign, baseCallsign, locationPrefix, callArea } = parsed;
  if (locationPrefix !== null) {
    const info = resolveText(locationPrefix, table);
    // A suffix that starts no country's prefix is an event marker. An incomplete prefix (VP2) has no answer.
    if (info || !callsign.startsWith(`${baseCallsign}/`) || table.hasPrefixSeries(locationPrefix))
      return info;
  }
  const areaInfo =
    callArea === null ? null : resolveText(getCallAreaPrefix(baseCallsign, callArea, table), table);
  return areaInfo ?? resolveHome(baseCallsign, table);
}

/**
 * Returns where the station that signs `callsign` is now. Returns `null` for text that holds no callsign, for an
 * unallocated prefix, and for a maritime or aeronautical mobile station.
 */
export function resolvePrefix(
  callsign: string | ParsedCallsign,
  table = BUNDLED_COUNTRY_TABLE,
): PrefixInfo | null {
  const parsed = typeof callsign === 'string' ? parseCallsign(callsign) : callsign;
  if (!parsed || !isOnLand(parsed.operation)) return null;
  if (parsed.callsign === parsed.baseCallsign) return resolveHome(parsed.callsign, table);
  return applyExactEntry(parsed.callsign, resolveCompound(parsed, table), table);
}

/** Like `resolvePrefix`, but also reads the start of a callsign that is still being typed: VE7, LA/HB, W1AW/. */
export function resolvePartialCallsign(text: string, table = BUNDLED_COUNTRY_TABLE): PrefixInfo | null {
  const normalizedText = normalizeCallsignText(text);
  const isUsCallsignStart = normalizedText.length === US_SPECIAL_EVENT_LENGTH && hasUsPrefix(normalizedText);
  const parsed = isUsCallsignStart ? null : parseCallsign(normalizedText);
  if (parsed) return resolvePrefix(parsed, table);
  const [firstPart = ''] = normalizedText.split('/');
  return LOCATION_PREFIX.test(firstPart) ? resolveText(firstPart, table) : null;
}
