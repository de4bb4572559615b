import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { LocationProvider, PositionFix } from '../Platform';

const NETWORK_FIX_OPTIONS = { enableHighAccuracy: false, timeout: 5_000, maximumAge: 60_000 };
const SATELLITE_FIX_OPTIONS = { enableHighAccuracy: true, timeout: 30_000, maximumAge: 60_000 };

function requestFix(options: GeolocationOptions): Promise<PositionFix> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy }),
      ({ code, message }) => reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
      options,
    );
  });
}

export function createNativeLocationProvider(): LocationProvider {
  // Android 12 requires both in one request, and lets the user grant only the coarse one.
  const permissions: Permission[] =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getPermission() {
      const statuses = Object.values(await checkMultiple(permissions));
      if (statuses.includes('granted')) return 'granted';
      // The library's 'denied' means that a prompt is still possible, and its 'blocked' that it is not.
      return statuses.includes('denied') ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      return Object.values(await requestMultiple(permissions)).includes('granted') ? 'granted' : 'denied';
    },
    // Android uses one provider per request. The network provider fails without coverage, and GPS fails indoors.
    getCurrentPosition: () => requestFix(NETWORK_FIX_OPTIONS).catch(() => requestFix(SATELLITE_FIX_OPTIONS)),
    openSystemSettings: () => openSettings('application'),
  };
}
