import {
  computeDestination,
  computeGreatCirclePath,
  RADIANS_PER_DEGREE,
  TRAINED_DISTANCE_KM,
  TRAINED_SUNSPOT_NUMBER,
  type Circuit,
  type Position,
} from '@callsign-lookup/core';
import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

const POPULATED_REGION_PROBABILITY = 0.6;
const REGIONAL_CIRCUIT_PROBABILITY = 0.3;
const MAX_REGIONAL_DISTANCE_KM = 6000;
const LONG_PATH_PROBABILITY = 0.25;

/** Where most operators live. Each region is listed `weight` times. */
const POPULATED_REGIONS = [
  { name: 'North America', weight: 4, south: 25, north: 52, west: -125, east: -65 },
  { name: 'Europe', weight: 3, south: 36, north: 64, west: -10, east: 40 },
  { name: 'East Asia', weight: 1, south: 20, north: 45, west: 105, east: 145 },
  { name: 'South America', weight: 1, south: -40, north: 10, west: -78, east: -38 },
  { name: 'Oceania', weight: 1, south: -46, north: -5, west: 105, east: 178 },
].flatMap((region) => Array.from({ length: region.weight }, () => region));

function sampleUniform(generator: RandomGenerator, min = 0, max = 1): number {
  return min + ((max - min) * unsafeUniformIntDistribution(0, 2 ** 30 - 1, generator)) / 2 ** 30;
}

function samplePosition(generator: RandomGenerator): Position {
  if (sampleUniform(generator) >= POPULATED_REGION_PROBABILITY)
    return {
      lat: Math.asin(sampleUniform(generator, -1, 1)) / RADIANS_PER_DEGREE,
      lon: sampleUniform(generator, -180, 180),
    };
  const region = POPULATED_REGIONS[unsafeUniformIntDistribution(0, POPULATED_REGIONS.length - 1, generator)]!;
  return {
    lat: sampleUniform(generator, region.south, region.north),
    lon: sampleUniform(generator, region.west, region.east),
  };
}

function sampleNearbyPosition(generator: RandomGenerator, from: Position): Position {
  const logDistance = sampleUniform(
    generator,
    Math.log(TRAINED_DISTANCE_KM.min),
    Math.log(MAX_REGIONAL_DISTANCE_KM),
  );
  return computeDestination(from, sampleUniform(generator, 0, 360), Math.exp(logDistance));
}

/** VOACAP's input has two decimals. */
function roundPosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

function sampleCircuit(generator: RandomGenerator): Circuit {
  const from = roundPosition(samplePosition(generator));
  const isRegional = sampleUniform(generator) < REGIONAL_CIRCUIT_PROBABILITY;
  const to = roundPosition(isRegional ? sampleNearbyPosition(generator, from) : samplePosition(generator));
  const canUseLongPath = computeGreatCirclePath(from, to).longPathDistanceKm <= TRAINED_DISTANCE_KM.max;
  return {
    from,
    to,
    pathType: canUseLongPath && sampleUniform(generator) < LONG_PATH_PROBABILITY ? 'long' : 'short',
    month: unsafeUniformIntDistribution(1, 12, generator),
    smoothedSunspotNumber: unsafeUniformIntDistribution(
      TRAINED_SUNSPOT_NUMBER.min,
      TRAINED_SUNSPOT_NUMBER.max,
      generator,
    ),
  };
}

/** Returns random circuits that cover the model's input ranges. Equal arguments give equal circuits. */
export function sampleCircuits(circuitCount: number, seed: number): Circuit[] {
  const generator = xoroshiro128plus(seed);
  // The first outputs for neighboring seeds are nearly equal; a jump decorrelates them.
  generator.unsafeJump?.();
  return Array.from({ length: circuitCount }, () => sampleCircuit(generator));
}
