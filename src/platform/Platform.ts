import type { Position } from '@callsign-lookup/core';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { AdProvider } from './AdProvider';
import type { Compass } from './Compass';
import type { MapView } from './MapView';
import type { Purchases } from './Purchases';

/** Synchronous persistent storage. `setString` and `remove` throw when the write fails. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  remove: (key: string) => void;
  listKeys: () => string[];
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface NetworkStatus {
  /** Returns `true` while the state is still unknown, so that a request is attempted. */
  isOnline: () => boolean;
  /** Returns the function that removes `listener`. */
  subscribe: (listener: () => void) => () => void;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface PositionFix extends Position {
  /** The radius of uncertainty. It is some kilometers when the user grants only an approximate location. */
  accuracyMeters: number;
}

export interface LocationProvider {
  /** Reads the permission without showing a prompt. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** Rejects when no position fix is available. */
  getCurrentPosition: () => Promise<PositionFix>;
  openSystemSettings: () => Promise<void>;
}

interface Haptics {
  triggerImpact: () => void;
}

interface TextSharing {
  shareText: (text: string) => Promise<void>;
}

export interface Region {
  /** Returns the ISO 3166-1 alpha-2 code of the device's region setting. */
  getCountryCode: () => string | undefined;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now: () => number;
}

/** Every device capability that the app uses. Each entry point supplies its own implementations. */
export interface Platform {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkStatus;
  location: LocationProvider;
  compass: Compass;
  haptics: Haptics;
  share: TextSharing;
  region: Region;
  purchases: Purchases;
  adProvider: AdProvider;
  MapView: MapView;
  /** Replaces the navigation bar. Phones omit it and show the system's. */
  renderHeader?: NativeStackNavigationOptions['header'];
  clock: Clock;
}
