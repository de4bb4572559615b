import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '../../ui/createRequiredContext';
import type { DeviceLocation, DeviceLocationStore } from './createDeviceLocationStore';

export const [DeviceLocationContext, useDeviceLocationStore] =
  createRequiredContext<DeviceLocationStore>('DeviceLocationContext');

export function useDeviceLocation(): DeviceLocation {
  const store = useDeviceLocationStore();
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
