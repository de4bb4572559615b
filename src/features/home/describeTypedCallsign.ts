import { CONTINENT_NAMES, isOnLand, parseCallsign, type PrefixInfo } from '@callsign-lookup/core';

interface PrefixDescription {
  flag: string;
  title: string;
  areaName: string | null;
  details: string[];
  /** Marks the answer as an estimate. */
  caption?: string;
}

/** Describes `info`, the resolved prefix of `text`, or why it is `null`. Returns `null` for an incomplete call. */
export function describeTypedCallsign(text: string, info: PrefixInfo | null): PrefixDescription | null {
  if (info) {
    const { flag, dxccName, areaName, continent, cqZone, ituZone } = info;
    // Until a digit follows the prefix, the zones are only the entity's defaults: W alone would read CQ 5.
    const zones = /.\d/.test(text) ? [`CQ ${cqZone}`, `ITU ${ituZone}`] : [];
    const caption = areaName === null ? 'Estimate from the prefix' : `Estimate: ${areaName}`;
    return { flag, title: dxccName, areaName, details: [CONTINENT_NAMES[continent], ...zones], caption };
  }
  const operation = parseCallsign(text)?.operation;
  if (operation === undefined) return null;
  if (isOnLand(operation)) {
    return { flag: '', title: 'Unknown prefix', areaName: null, details: ['Check the first characters'] };
  }
  const title = operation === 'maritimeMobile' ? 'Maritime mobile' : 'Aeronautical mobile';
  return { flag: '', title, areaName: null, details: ['No DXCC entity'] };
}
