import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../routes';

/** Returns a stable function that opens Station Detail for a US license, on top of the current screen. */
export function useOpenLicense(): (callsign: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (callsign) => {
      Keyboard.dismiss();
      navigation.push('Station', { callsign, mode: 'US' });
    },
    [navigation],
  );
}
