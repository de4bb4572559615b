import type { LocationProvider, PositionFix } from '../../src/platform/Platform';

const POSITION_TIMEOUT_MS = 15_000;

function getCurrentPosition(): Promise<PositionFix> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy }),
      reject,
      { timeout: POSITION_TIMEOUT_MS },
    ),
  );
}

export const browserLocation: LocationProvider = {
  getCurrentPosition,
  getPermission: async () => {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  // A browser prompts only when a position is requested.
  requestPermission: () =>
    getCurrentPosition().then(
      () => 'granted',
      (error: unknown) =>
        (error as GeolocationPositionError).code === GeolocationPositionError.PERMISSION_DENIED
          ? 'denied'
          : 'granted',
    ),
  openSystemSettings: () => {
    window.alert('A phone opens its settings here. In a browser, allow location in the site settings.');
    return Promise.resolve();
  },
};
