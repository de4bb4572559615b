import { Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry } from 'react-native-localize';
import type { Platform } from '../Platform';
import { createNativeLocationProvider } from './createNativeLocationProvider';
import { createNativeNetworkStatus } from './createNativeNetworkStatus';
import { createNativeStorage } from './createNativeStorage';
import { nativeCompass } from './nativeCompass';
import { NativeMapView } from './NativeMapView';
import { nativeSecureStorage } from './nativeSecureStorage';

/** Returns the adapters that release and debug builds share. */
export function createDeviceAdapters(): Omit<Platform, 'adProvider' | 'purchases'> {
  return {
    storage: createNativeStorage(),
    secureStorage: nativeSecureStorage,
    network: createNativeNetworkStatus(),
    location: createNativeLocationProvider(),
    compass: nativeCompass,
    haptics: { triggerImpact: () => trigger('impactLight') },
    share: {
      async shareText(message) {
        await Share.share({ message });
      },
    },
    region: { getCountryCode: getCountry },
    MapView: NativeMapView,
    clock: { now: () => Date.now() },
  };
}
