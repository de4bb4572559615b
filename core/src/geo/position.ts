import { z } from 'zod';

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const stationPositionSchema = z.object({
  position: positionSchema,
  precision: z.enum(['address', 'grid', 'zip', 'area', 'country']),
  /** `null` when `precision` is too coarse for a grid square. */
  grid: z.string().nullable(),
  /** The typical largest distance between `position` and the station. */
  radiusKm: z.number().nonnegative(),
});

/** Degrees, north and east positive. */
export type Position = z.infer<typeof positionSchema>;

export type StationPosition = z.infer<typeof stationPositionSchema>;

/** Returns whether `position` is the centre of a country or call area, which gets no pin and no grid square. */
export function isRegionCentre({ precision }: StationPosition): boolean {
  return precision === 'area' || precision === 'country';
}
