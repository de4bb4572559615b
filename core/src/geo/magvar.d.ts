declare module 'magvar' {
  /** `declination` is in degrees; `h` is the horizontal intensity in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    date: Date,
  ): { declination: number; h: number };

  /** The decimal year at which the bundled World Magnetic Model expires. */
  export const MODEL_VALID_UNTIL: number;
}
