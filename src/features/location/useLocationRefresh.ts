import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useSetting } from '../../store/hooks';
import { useDeviceLocationStore } from './DeviceLocationContext';

/**
 * Reads the device position when the screen gains focus, and asks for permission unless "My grid square" supplies
 * the origin. Reads it again whenever the app becomes active, such as after a visit to the system settings.
 */
export function useLocationRefresh(): void {
  const store = useDeviceLocationStore();
  const canPrompt = useSetting('myGrid') === null;
  useFocusEffect(useCallback(() => void store.refreshLocation({ canPrompt }), [store, canPrompt]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void store.refreshLocation({ canPrompt: false });
    });
    return () => subscription.remove();
  }, [store]);
}
