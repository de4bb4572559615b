import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useSetting } from '../../store/hooks';
import { useDeviceLocationStore } from './DeviceLocationContext';

/**
 * Reads the device position when the screen gains focus, and when the app becomes active again, such as after a
 * visit to the system settings. Asks for permission unless "My grid square" supplies the origin.
 */
export function useLocationRefresh(): void {
  const store = useDeviceLocationStore();
  const canPrompt = useSetting('myGrid') === null;
  useFocusEffect(
    useCallback(() => {
      void store.refreshLocation({ canPrompt });
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void store.refreshLocation({ canPrompt });
      });
      return () => subscription.remove();
    }, [store, canPrompt]),
  );
}
