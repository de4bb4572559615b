import { normalizeBearing } from '@callsign-lookup/core';
import untypedCompassHeading from 'react-native-compass-heading';
import type { Compass, CompassState } from '../Compass';

const MIN_HEADING_CHANGE_DEGREES = 1;
const MAX_RELIABLE_ERROR_DEGREES = 25;

/**
 * `heading` is magnetic, and can be negative on iOS in landscape. On iOS `accuracy` is the largest error in
 * degrees, or negative for an invalid heading; on Android it is always 1.
 */
interface HeadingEvent {
  heading: number;
  accuracy: number;
}

/** The library types its module as `any`. It keeps one listener, which suits one visible dial. */
const compassHeading = untypedCompassHeading as {
  start: (minChangeDegrees: number, listener: (event: HeadingEvent) => void) => Promise<unknown>;
  stop: () => Promise<void>;
  /** Implemented on Android only. */
  hasCompass?: () => Promise<boolean>;
};

function toCompassState({ heading, accuracy }: HeadingEvent): CompassState {
  const isReliable = accuracy >= 0 && accuracy <= MAX_RELIABLE_ERROR_DEGREES;
  return {
    status: isReliable ? 'reliable' : 'unreliable',
    magneticHeadingDegrees: normalizeBearing(heading),
  };
}

export const nativeCompass: Compass = {
  subscribe(listener) {
    const reportMissing = () => listener({ status: 'missing' });
    Promise.all([
      compassHeading.hasCompass?.(),
      compassHeading.start(MIN_HEADING_CHANGE_DEGREES, (event) => listener(toCompassState(event))),
    ]).then(([hasCompass]) => {
      if (hasCompass === false) reportMissing();
    }, reportMissing);
    return () => void compassHeading.stop();
  },
};
