import type { PropagationSnapshot } from '@callsign-lookup/core';

/** Returns a snapshot that the feed updated at `fetchedAt`. */
export function createPropagationSnapshot(
  fetchedAt: number,
  overrides: Partial<PropagationSnapshot> = {},
): PropagationSnapshot {
  return {
    solarFlux: 101,
    aIndex: 12,
    kIndex: 3,
    bands: [
      { range: '30m-20m', time: 'day', condition: 'Good' },
      { range: '30m-20m', time: 'night', condition: 'Poor' },
    ],
    updatedAt: new Date(fetchedAt).toISOString(),
    fetchedAt,
    ...overrides,
  };
}
