import { normalizeBearing } from '@callsign-lookup/core';
import type { Compass } from '../../src/platform/Compass';

const KEY_TURNS_DEGREES: Partial<Record<string, number>> = { '[': -5, ']': 5 };

/** A stand-in that follows device orientation events, which DevTools can emulate, and the `[` and `]` keys. */
export function createBrowserCompass(): Compass {
  let magneticHeadingDegrees = 0;
  return {
    subscribe(listener) {
      function setHeading(degrees: number) {
        magneticHeadingDegrees = normalizeBearing(degrees);
        listener({ status: 'reliable', magneticHeadingDegrees });
      }
      function handleOrientation({ alpha }: DeviceOrientationEvent) {
        if (alpha === null) listener({ status: 'missing' });
        else setHeading(-alpha);
      }
      function handleKeyDown({ key }: KeyboardEvent) {
        const turnDegrees = KEY_TURNS_DEGREES[key];
        if (turnDegrees !== undefined) setHeading(magneticHeadingDegrees + turnDegrees);
      }

      const controller = new AbortController();
      window.addEventListener('deviceorientationabsolute', handleOrientation, { signal: controller.signal });
      window.addEventListener('keydown', handleKeyDown, { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
