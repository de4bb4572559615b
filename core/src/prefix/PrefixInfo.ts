import type { StationPosition } from '../geo';
import type { CallArea } from './callAreas';
import type { CountryRegion } from './countryTable';

/** What a callsign alone says about a station's location. `position` is the center of `estimatedPosition`. */
export interface PrefixInfo extends Omit<CountryRegion, 'radiusKm'> {
  estimatedPosition: StationPosition;
}

export function createPrefixInfo(region: CountryRegion, callArea: CallArea | null): PrefixInfo {
  const position = callArea ? callArea.position : region.position;
  return {
    dxcc: region.dxcc,
    dxccName: region.dxccName,
    areaName: callArea ? callArea.name : region.areaName,
    flag: region.flag,
    continent: region.continent,
    cqZone: region.cqZone,
    ituZone: region.ituZone,
    position,
    estimatedPosition: {
      position,
      precision: callArea ? 'area' : 'country',
      grid: null,
      radiusKm: callArea ? callArea.radiusKm : region.radiusKm,
    },
  };
}
