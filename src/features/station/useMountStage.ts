import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { scheduleAfterPaint } from '../../ui/scheduleAfterPaint';

/**
 * Counts from 0 to `lastStage` while `isEnabled` and the screen is focused, at most one step per painted frame. Each
 * step is a transition, so a touch or a service answer interrupts the rendering of the content that it mounts.
 */
export function useMountStage(lastStage: number, isEnabled: boolean): number {
  const [stage, setStage] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (isEnabled && stage < lastStage)
        return scheduleAfterPaint(() => startTransition(() => setStage(stage + 1)));
    }, [isEnabled, stage, lastStage]),
  );
  return stage;
}
