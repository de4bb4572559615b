import { useEffect, useState } from 'react';
import type { CompassState } from '../../platform/Compass';
import { usePlatform } from '../../platform/PlatformContext';

/** iOS sends no event at all when the sensor is absent or uncalibrated, or location services are off. */
const FIRST_READING_TIMEOUT_MS = 3_000;

export interface DialState {
  status: CompassState['status'] | 'waiting' | 'timedOut';
  magneticHeadingDegrees?: number;
}

/** Runs the compass while `isEnabled`. Stopping discards the heading and keeps the status. */
export function useCompassState(isEnabled: boolean): DialState {
  const { compass } = usePlatform();
  const [state, setState] = useState<DialState>({ status: 'waiting' });

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => setState({ status: 'timedOut' }), FIRST_READING_TIMEOUT_MS);
    const unsubscribe = compass.subscribe((compassState) => {
      clearTimeout(timer);
      setState(compassState);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      setState(({ status }) => ({ status }));
    };
  }, [compass, isEnabled]);

  return state;
}
