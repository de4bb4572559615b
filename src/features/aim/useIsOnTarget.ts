import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';

/** The gap between the two thresholds keeps sensor noise from repeating the haptic pulse. */
const ENTER_TOLERANCE_DEGREES = 3;
const EXIT_TOLERANCE_DEGREES = 6;

/** Returns whether the phone points at the station, and pulses the haptics when it starts to. */
export function useIsOnTarget(turnDegrees: number | null): boolean {
  const { haptics } = usePlatform();
  const [wasOnTarget, setWasOnTarget] = useState(false);
  const tolerance = wasOnTarget ? EXIT_TOLERANCE_DEGREES : ENTER_TOLERANCE_DEGREES;
  const isOnTarget = turnDegrees !== null && Math.abs(turnDegrees) <= tolerance;
  if (isOnTarget !== wasOnTarget) setWasOnTarget(isOnTarget);

  useEffect(() => {
    if (isOnTarget) haptics.triggerImpact();
  }, [isOnTarget, haptics]);
  return isOnTarget;
}
