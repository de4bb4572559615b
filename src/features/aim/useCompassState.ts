import { useEffect, useState } from 'react';
import type { CompassState } from '../../platform/Compass';
import { usePlatform } from '../../platform/PlatformContext';

/** iOS sends no event at all when the sensor is absent or uncalibrated, or location services are off. */
const FIRST_READING_TIMEOUT_MS = 3_000;

export type DialState = CompassState | { status: 'waiting' | 'timedOut' };

const WAITING_STATE: DialState = { status: 'waiting' };

/** Runs the compass while `isEnabled`. A reading never outlives the subscription that produced it. */
export function useCompassState(isEnabled: boolean): DialState {
  const { compass } = usePlatform();
  const [state, setState] = useState<DialState>(WAITING_STATE);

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
      setState(WAITING_STATE);
    };
  }, [compass, isEnabled]);

  return state;
}
