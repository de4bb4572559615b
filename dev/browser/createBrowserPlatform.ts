import type { KeyValueStorage, NetworkStatus, Platform } from '../../src/platform/Platform';
import { createFakeAdProvider } from '../fakes/createFakeAdProvider';
import { createFakePurchases } from '../fakes/createFakePurchases';
import { browserLocation } from './browserLocation';
import { BrowserMapView } from './BrowserMapView';
import { createBrowserCompass } from './createBrowserCompass';
import { renderBrowserHeader } from './renderBrowserHeader';

const storage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

/** The store account is in a cookie, so that clearing localStorage acts as a reinstallation. */
const storeAccountStorage: Pick<KeyValueStorage, 'getString' | 'setString'> = {
  getString: (key) => new URLSearchParams(document.cookie.replaceAll('; ', '&')).get(key) ?? undefined,
  setString: (key, value) => {
    document.cookie = `${new URLSearchParams({ [key]: value }).toString()}; path=/; max-age=31536000`;
  },
};

const network: NetworkStatus = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) => {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline'])
      window.addEventListener(eventName, listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

export function createBrowserPlatform(): Platform {
  return {
    storage,
    secureStorage: {
      getItem: (key) => Promise.resolve(localStorage.getItem(`keychain/${key}`)),
      setItem: (key, value) => Promise.resolve().then(() => localStorage.setItem(`keychain/${key}`, value)),
    },
    network,
    location: browserLocation,
    compass: createBrowserCompass(),
    haptics: { triggerImpact: () => undefined },
    // The alert stands in for the system's share sheet.
    share: { shareText: (text) => Promise.resolve().then(() => window.alert(text)) },
    region: { getCountryCode: () => new Intl.Locale(navigator.language).maximize().region },
    purchases: createFakePurchases(storeAccountStorage),
    adProvider: createFakeAdProvider(),
    MapView: BrowserMapView,
    renderHeader: renderBrowserHeader,
    clock: { now: () => Date.now() },
  };
}
