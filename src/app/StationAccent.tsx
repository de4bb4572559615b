import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StackParams } from '../features/routes';
import { AccentProvider } from '../ui/tone';

/** Gives a screen the accent of the Station Detail that opened it. */
export function StationAccent({ children }: { children: ReactNode }) {
  const stationParams = useNavigationState(
    ({ routes }) =>
      routes.findLast(({ name }) => name === 'Station')?.params as StackParams['Station'] | undefined,
  );
  return <AccentProvider mode={stationParams?.mode === 'DX' ? 'DX' : 'US'}>{children}</AccentProvider>;
}
