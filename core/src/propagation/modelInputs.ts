/**
 * The inputs of the band model, each scaled to a magnitude of about 1. Training and prediction share
 * this module: any change to a value requires new weights (docs/band-outlook.md).
 */
import { RADIANS_PER_DEGREE } from '../geo/angles';
import { EARTH_RADIUS_KM } from '../geo/greatCircle';
import type { Position } from '../geo/position';
import { type Circuit, HOURS_PER_DAY, TRAINED_DISTANCE_KM, TRAINED_SUNSPOT_NUMBER } from './circuit';
import { clamp } from '../clamp';

interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface ModelInputs {
  /** The inputs that are equal in all hours. */
  circuitInputs: number[];
  /** The remaining inputs, indexed by UTC hour. */
  inputsByHour: number[][];
}

const OBLIQUITY_SINE = 0.3978;
const GEOMAGNETIC_POLE: Position = { lat: 78.5, lon: -69 };

function convertToUnitVector({ lat, lon }: Position): Vector {
  const latitudeCosine = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: latitudeCosine * Math.cos(lon * RADIANS_PER_DEGREE),
    y: latitudeCosine * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function computeDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

function combineVectors(first: Vector, firstFactor: number, second: Vector, secondFactor: number): Vector {
  return {
    x: first.x * firstFactor + second.x * secondFactor,
    y: first.y * firstFactor + second.y * secondFactor,
    z: first.z * firstFactor + second.z * secondFactor,
  };
}

/**
 * Returns the path's length and the points at which the ionosphere is sampled: the E and F layer
 * reflection points nearest to each end, the quartiles, and the receiver, which determines the noise.
 */
function samplePath({ from, to, pathType }: Circuit): { distanceKm: number; points: Vector[] } {
  const start = convertToUnitVector(from);
  const end = convertToUnitVector(to);
  const arcCosine = clamp(computeDotProduct(start, end), -1, 1);
  const shortArc = Math.acos(arcCosine);
  const arcSine = Math.sin(shortArc);
  // Every great circle joins coincident or antipodal points; the meridian is used for them.
  const tangent =
    arcSine < 1e-6
      ? convertToUnitVector({ lat: from.lat + 90, lon: from.lon })
      : combineVectors(end, 1 / arcSine, start, -arcCosine / arcSine);
  const direction = pathType === 'short' ? 1 : -1;
  const distanceKm = EARTH_RADIUS_KM * (pathType === 'short' ? shortArc : 2 * Math.PI - shortArc);
  const eLayerOffsetKm = Math.min(1000, distanceKm / 2);
  const fLayerOffsetKm = Math.min(2000, distanceKm / 2);
  const points = [
    eLayerOffsetKm,
    fLayerOffsetKm,
    distanceKm * 0.25,
    distanceKm * 0.5,
    distanceKm * 0.75,
    distanceKm - fLayerOffsetKm,
    distanceKm - eLayerOffsetKm,
    distanceKm,
  ].map((offsetKm) => {
    const arc = offsetKm / EARTH_RADIUS_KM;
    return combineVectors(start, Math.cos(arc), tangent, direction * Math.sin(arc));
  });
  return { distanceKm, points };
}

/** Maps `min`..`max` to -1..1 and saturates outside that range. */
function normalizeToRange(value: number, min: number, max: number): number {
  return (2 * (clamp(value, min, max) - min)) / (max - min) - 1;
}

export function computeModelInputs(circuit: Circuit): ModelInputs {
  const { distanceKm, points } = samplePath(circuit);
  const yearAngle = (2 * Math.PI * (clamp(circuit.month, 1, 12) - 0.5)) / 12;
  // 1 at the June solstice and -1 at the December solstice, which is 0.17 rad before the year starts.
  const season = -Math.cos(yearAngle + 0.17);
  const declinationSine = OBLIQUITY_SINE * season;
  const declinationCosine = Math.sqrt(1 - declinationSine * declinationSine);
  const geomagneticPole = convertToUnitVector(GEOMAGNETIC_POLE);
  const { min: minDistanceKm, max: maxDistanceKm } = TRAINED_DISTANCE_KM;

  const circuitInputs = [
    2 * normalizeToRange(Math.log(distanceKm), Math.log(minDistanceKm), Math.log(maxDistanceKm)),
    2 * normalizeToRange(distanceKm, minDistanceKm, maxDistanceKm),
    // The ranges of one E hop, one F hop and two F hops, then VOACAP's transition to its long-path model.
    normalizeToRange(distanceKm, minDistanceKm, 2000),
    normalizeToRange(distanceKm, 2000, 4000),
    normalizeToRange(distanceKm, 4000, 7000),
    normalizeToRange(distanceKm, 7000, 10_000),
    Math.cos(yearAngle),
    Math.sin(yearAngle),
    Math.cos(2 * yearAngle),
    Math.sin(2 * yearAngle),
    2 *
      normalizeToRange(circuit.smoothedSunspotNumber, TRAINED_SUNSPOT_NUMBER.min, TRAINED_SUNSPOT_NUMBER.max),
  ];
  for (const point of points) {
    const geomagneticSine = computeDotProduct(point, geomagneticPole);
    circuitInputs.push(
      point.x,
      point.y,
      point.z,
      point.z * season,
      geomagneticSine,
      3 * Math.abs(geomagneticSine) - 1.5,
    );
  }

  const inputsByHour = Array.from({ length: HOURS_PER_DAY }, (_, hourUtc) => {
    const sun = convertToUnitVector({ lat: 0, lon: 180 - 15 * hourUtc });
    const inputs: number[] = [];
    for (const { x, y, z } of points) {
      // Both are multiplied by cos(latitude), so that local time has no effect at the poles.
      const hourAngleCosine = x * sun.x + y * sun.y;
      const hourAngleSine = y * sun.x - x * sun.y;
      const zenithCosine = hourAngleCosine * declinationCosine + z * declinationSine;
      inputs.push(
        1.5 * hourAngleCosine,
        1.5 * hourAngleSine,
        zenithCosine > 0 ? 2 * zenithCosine - 0.5 : -0.5,
        clamp(2 * zenithCosine, -0.5, 0.5),
      );
    }
    return inputs;
  });

  return { circuitInputs, inputsByHour };
}
