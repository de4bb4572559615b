import { useState, type PropsWithChildren } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { createDeviceLocationStore } from './createDeviceLocationStore';
import { DeviceLocationContext } from './DeviceLocationContext';

/** Does not access the device location: that starts when a screen calls `useLocationRefresh`. */
export function OriginProvider({ children }: PropsWithChildren) {
  const { location, clock } = usePlatform();
  const [store] = useState(() => createDeviceLocationStore(location, clock));
  return <DeviceLocationContext value={store}>{children}</DeviceLocationContext>;
}
