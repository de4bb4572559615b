import type { Position } from '@callsign-lookup/core';
import { createFakeAdProvider } from '../../dev/fakes/createFakeAdProvider';
import { createFakePurchases } from '../../dev/fakes/createFakePurchases';
import type { LocationPermission, LocationProvider, Platform } from '../../src/platform/Platform';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestCompass } from './createTestCompass';
import { TestMapView } from './TestMapView';

const TEST_START_TIME = Date.parse('2027-01-07T12:00:00Z');

/** A location provider whose prompt grants access when there is a `position`, and denies it otherwise. */
export function createTestLocation(
  position: Position | null,
  permission: LocationPermission = position ? 'granted' : 'denied',
) {
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: jest.fn(() => {
      permission = position ? 'granted' : 'denied';
      return Promise.resolve(permission);
    }),
    getCurrentPosition: () =>
      position
        ? Promise.resolve({ accuracyMeters: 10, ...position })
        : Promise.reject(new Error('no position fix')),
    openSystemSettings: jest.fn(() => Promise.resolve()),
  } satisfies LocationProvider;
}

function createTestNetwork() {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setIsOnline: (value: boolean) => {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
  };
}

function createTestClock() {
  let time = TEST_START_TIME;
  return {
    now: () => time,
    setTime: (value: number) => {
      time = value;
    },
  };
}

/** In-memory adapters: online, in the United States, with location denied and a stopped clock. */
export function createTestPlatform(overrides: Partial<Platform> = {}) {
  const secureItems = new Map<string, string>();
  return {
    storage: createMemoryStorage(),
    secureStorage: {
      getItem: (key: string) => Promise.resolve(secureItems.get(key) ?? null),
      setItem: (key: string, value: string) => Promise.resolve(void secureItems.set(key, value)),
    },
    network: createTestNetwork(),
    location: createTestLocation(null),
    compass: createTestCompass(),
    haptics: { triggerImpact: jest.fn() },
    share: { shareText: jest.fn(() => Promise.resolve()) },
    region: { getCountryCode: () => 'US' },
    purchases: createFakePurchases(createMemoryStorage()),
    adProvider: createFakeAdProvider(),
    MapView: TestMapView,
    clock: createTestClock(),
    ...overrides,
  } satisfies Platform;
}
