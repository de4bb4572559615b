import { findStateCode } from '@callsign-lookup/core';
import type { LicenseRepository, SearchCriteria } from './LicenseRepository';
import { buildCityKey } from './searchKeys';

/**
 * Reads a `city` such as "Newington, CT" as a city and a state, unless another state is given. Without the comma
 * that state must have such a city, because "Santa Ma" is the beginning of Santa Maria.
 */
export async function resolveCityAndState(
  repository: LicenseRepository,
  criteria: SearchCriteria,
): Promise<SearchCriteria> {
  const text = criteria.city ?? '';
  const hasComma = text.includes(',');
  const separatorIndex = text.lastIndexOf(hasComma ? ',' : ' ');
  const city = text.slice(0, separatorIndex);
  const state = findStateCode(text.slice(separatorIndex + 1).trim());
  if (separatorIndex < 1 || !state || (criteria.state ?? state) !== state) return criteria;
  if (!hasComma) {
    const [license] = await repository.findByCriteria({ city, state }, 1, 0);
    if (!license || buildCityKey(license.city) !== buildCityKey(city)) return criteria;
  }
  return { ...criteria, city, state };
}
