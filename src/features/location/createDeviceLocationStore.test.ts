import { MINUTE_MS } from '@callsign-lookup/core';
import { createDeviceLocationStore } from './createDeviceLocationStore';

const POSITION = { lat: 41.7148, lon: -72.7272 };

function createStore(permission) {
  const provider = {
    getPermission: jest.fn().mockResolvedValue(permission),
    requestPermission: jest.fn().mockResolvedValue('denied'),
    getCurrentPosition: jest.fn().mockResolvedValue(POSITION),
  };
  const clock = { now: jest.fn(() => 0) };
  const store = createDeviceLocationStore(provider, clock);
  const refreshSnapshot = (canPrompt = true) => store.refreshLocation({ canPrompt }).then(store.getSnapshot);
  return { provider, clock, refreshSnapshot };
}

test('prompts once, although the system keeps reporting a refusal as undetermined', async () => {
  const { provider, refreshSnapshot } = createStore('undetermined');
  expect(await refreshSnapshot(false)).toEqual({ status: 'undetermined' });
  await Promise.all([refreshSnapshot(), refreshSnapshot()]);
  expect(await refreshSnapshot()).toEqual({ status: 'denied' });
  expect(provider.requestPermission).toHaveBeenCalledTimes(1);
  expect(provider.getCurrentPosition).not.toHaveBeenCalled();
});

test('discards the position when the permission is withdrawn', async () => {
  const { provider, refreshSnapshot } = createStore('granted');
  expect(await refreshSnapshot()).toEqual({ status: 'located', position: POSITION });
  provider.getPermission.mockResolvedValue('denied');
  expect(await refreshSnapshot()).toEqual({ status: 'denied' });
});

test('ignores receiver noise and follows a movement', async () => {
  const { provider, refreshSnapshot } = createStore('granted');
  const firstSnapshot = await refreshSnapshot();
  provider.getCurrentPosition.mockResolvedValue({ ...POSITION, lat: 41.71482 });
  expect(await refreshSnapshot()).toBe(firstSnapshot);
  provider.getCurrentPosition.mockResolvedValue({ ...POSITION, lat: 41.72 });
  expect((await refreshSnapshot()).position.lat).toBe(41.72);
});

test('keeps the last position through a failed fix for 15 minutes', async () => {
  const { provider, clock, refreshSnapshot } = createStore('granted');
  await refreshSnapshot();
  provider.getCurrentPosition.mockRejectedValue(new Error('timeout'));
  clock.now.mockReturnValue(15 * MINUTE_MS);
  expect(await refreshSnapshot()).toEqual({ status: 'located', position: POSITION });
  clock.now.mockReturnValue(16 * MINUTE_MS);
  expect(await refreshSnapshot()).toEqual({ status: 'unavailable' });
});
