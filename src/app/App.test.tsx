import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { TEST_CONFIG } from '../../test/support/mockServices';
import { App } from './App';
import { linking } from './linking';

const getLinkedRoutes = (path) => linking.getStateFromPath(path, linking.config)?.routes;

jest.useFakeTimers();

describe('deep links', () => {
  test.each([
    ['station/W1AW', { callsign: 'W1AW' }],
    ['/Station/w1aw/', { callsign: 'w1aw' }],
    ['station/LA%2FHB9HJQ', { callsign: 'LA/HB9HJQ' }],
    ['station/LA/HB9HJQ/P?mode=DX', { callsign: 'LA/HB9HJQ/P', mode: 'DX' }],
  ])('%s opens Station Detail above the tabs', (path, params) => {
    expect(getLinkedRoutes(path)).toMatchObject([{ name: 'Tabs' }, { name: 'Station', params }]);
  });

  test('a screen that needs a station position has no link', () => {
    expect(getLinkedRoutes('Map?callsign=W1AW')).toBeUndefined();
  });

  test('arbitrary text after the station path gives a text callsign or no route', () => {
    const suffix = fc.string({
      unit: fc.constantFrom('W1AW', '%', '%2F', '%E0', '/', '?', '#', '&', 'callsign=', ' '),
    });
    const property = fc.property(suffix, (text) => {
      const stationRoute = getLinkedRoutes(`station/${text}`)?.[1] ?? { params: { callsign: '' } };
      expect(typeof stationRoute.params.callsign).toBe('string');
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('the user is told of unreadable data and of a failed write', async () => {
  const platform = createTestPlatform();
  platform.storage.setString('history/US:W1AW', '{"id":');
  await renderAsync(<App platform={platform} config={TEST_CONFIG} />);
  await screen.findByText('Some saved data could not be read');
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  expect(screen.queryByText('Some saved data could not be read')).toBeNull();

  platform.storage.setString = () => {
    throw new Error('storage is full');
  };
  fireEvent.press(screen.getByRole('radio', { name: /VFO B/ }));
  expect(await screen.findByText('Your last change could not be saved')).toBeOnTheScreen();
});

test('hidden tabs render in the background, but not while a text field has the focus', async () => {
  async function advanceIdleTime() {
    for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(250));
  }
  const querySettings = () => screen.queryByText('Data credits', { includeHiddenElements: true });
  await renderAsync(<App platform={createTestPlatform()} config={TEST_CONFIG} />);
  fireEvent.press(await screen.findByRole('button', { name: /^Search, tab/ }));
  fireEvent(screen.getByLabelText('Name'), 'focus');
  await advanceIdleTime();
  expect(querySettings()).toBeNull();

  fireEvent(screen.getByLabelText('Name'), 'blur');
  await advanceIdleTime();
  expect(querySettings()).not.toBeNull();
});
