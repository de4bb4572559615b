export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Maps an angle to [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Maps an angle to [-180, 180). */
export function normalizeSignedAngle(degrees: number): number {
  return normalizeBearing(degrees + 180) - 180;
}
