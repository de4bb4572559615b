import type { Position } from '@callsign-lookup/core';
import { codes } from 'zipcodes';
import { sampleRank, type Random } from './random';

interface Locality {
  city: string;
  state: string;
  zip: string;
  position: Position | null;
}

const MAX_CITY_LENGTH = 20;
/** The freely associated states have ZIP codes, but the FCC does not license them. */
const EXCLUDED_STATES = ['FM', 'MH', 'PW'];
/** A prime larger than the number of ZIP codes, so that multiplying ranks by it permutes them. */
const RANK_STRIDE = 104_729;

export function getLocality(zip: string): Locality {
  const { city, state, latitude, longitude } = codes[zip]!;
  return {
    city: city.slice(0, MAX_CITY_LENGTH).trim(),
    state,
    zip,
    position: latitude === 0 ? null : { lat: latitude, lon: longitude },
  };
}

const LOCALITIES = Object.values(codes)
  .filter(({ country, state }) => country === 'US' && !EXCLUDED_STATES.includes(state))
  .map(({ zip }) => getLocality(zip));

/** Cities are skewed twice: a large city has many ZIP codes, and ZIP codes differ 30-fold in frequency. */
export function sampleLocality(random: Random): Locality {
  return LOCALITIES[(sampleRank(random, LOCALITIES.length, 1_500) * RANK_STRIDE) % LOCALITIES.length]!;
}
