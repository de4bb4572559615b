export type CompassState =
  | {
      /** `unreliable` means that the sensor reports a large error, from interference or missing calibration. */
      status: 'reliable' | 'unreliable';
      /** The direction of the screen's top edge, in degrees clockwise from magnetic north. */
      magneticHeadingDegrees: number;
    }
  | { status: 'missing' };

export interface Compass {
  /** Starts the sensor and returns the function that stops it. A sensor may never call `listener`. */
  subscribe: (listener: (state: CompassState) => void) => () => void;
}
