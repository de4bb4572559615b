import { MINUTE_MS } from '@callsign-lookup/core';
import type { Clock, LocationProvider, PositionFix } from '../../platform/Platform';

/** An older fix is discarded, because a mobile operator can be in another grid square by then. */
const MAX_FIX_AGE_MS = 15 * MINUTE_MS;
/** About 10 m. A smaller change is receiver noise, and does not justify recomputing every path. */
const MIN_MOVEMENT_DEGREES = 0.0001;
/** A subsquare is 4.6 km from south to north, so a less accurate fix often lies in a neighboring one. */
const MAX_PRECISE_FIX_RADIUS_METERS = 500;

export type DeviceLocation =
  | { status: 'locating' | 'undetermined' | 'denied' | 'unavailable' }
  | { status: 'located'; position: PositionFix };

export interface DeviceLocationStore {
  getSnapshot: () => DeviceLocation;
  subscribe: (listener: () => void) => () => void;
  /** Rereads the permission and the position. Never rejects. The system prompt appears at most once. */
  refreshLocation: (options: { canPrompt: boolean }) => Promise<void>;
}

export function isApproximateFix({ accuracyMeters }: PositionFix): boolean {
  return accuracyMeters > MAX_PRECISE_FIX_RADIUS_METERS;
}

function hasFixChanged(from: PositionFix, to: PositionFix): boolean {
  return (
    isApproximateFix(from) !== isApproximateFix(to) ||
    Math.hypot(to.lat - from.lat, to.lon - from.lon) >= MIN_MOVEMENT_DEGREES
  );
}

/** The only holder of the device position. The position stays in this closure: it is never stored or sent. */
export function createDeviceLocationStore(provider: LocationProvider, clock: Clock): DeviceLocationStore {
  const listeners = new Set<() => void>();
  let snapshot: DeviceLocation = { status: 'locating' };
  let fixTime = 0;
  let wasPromptRefused = false;
  let pendingRefresh: Promise<void> | null = null;

  function publishSnapshot(nextSnapshot: DeviceLocation): void {
    if (nextSnapshot.status === snapshot.status && nextSnapshot.status !== 'located') return;
    snapshot = nextSnapshot;
    for (const listener of listeners) listener();
  }

  async function resolvePermission(canPrompt: boolean) {
    const permission = await provider.getPermission();
    if (permission !== 'undetermined') return permission;
    // Android reports a refused permission as undetermined.
    if (wasPromptRefused) return 'denied';
    if (!canPrompt) return permission;
    publishSnapshot({ status: permission });
    const answer = await provider.requestPermission();
    wasPromptRefused = answer === 'denied';
    return answer;
  }

  async function updateLocation(canPrompt: boolean): Promise<void> {
    if (snapshot.status === 'located' && clock.now() - fixTime > MAX_FIX_AGE_MS)
      publishSnapshot({ status: 'locating' });
    try {
      const permission = await resolvePermission(canPrompt);
      if (permission !== 'granted') {
        publishSnapshot({ status: permission });
        return;
      }
      if (snapshot.status !== 'located') publishSnapshot({ status: 'locating' });
      const position = await provider.getCurrentPosition();
      fixTime = clock.now();
      if (snapshot.status !== 'located' || hasFixChanged(snapshot.position, position))
        publishSnapshot({ status: 'located', position });
    } catch {
      if (snapshot.status !== 'located') publishSnapshot({ status: 'unavailable' });
    }
  }

  return {
    getSnapshot: () => snapshot,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refreshLocation: ({ canPrompt }) =>
      (pendingRefresh ??= updateLocation(canPrompt).finally(() => {
        pendingRefresh = null;
      })),
  };
}
