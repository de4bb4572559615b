import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { createLicenseSummary } from '../../../test/support/createLicenseSummary';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { listAnnouncements } from '../../../test/support/listAnnouncements';
import { mockServices, TEST_CONFIG } from '../../../test/support/mockServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { AdsProvider } from '../ads/AdsProvider';
import { HomeScreen } from './HomeScreen';

const HomeWithAds = () => (
  <AdsProvider>
    <HomeScreen />
  </AdsProvider>
);

const PENDING_RESPONSE = new Promise(() => undefined);

const renderHome = (platform = createTestPlatform()) => renderScreen(HomeWithAds, { platform });
const getField = () => screen.getByLabelText('Callsign');
const typeText = (text) => fireEvent.changeText(getField(), text);
const submitField = () => fireEvent(getField(), 'submitEditing');
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getVfo = (letter) => screen.getByRole('radio', { name: new RegExp(`VFO ${letter}`) });
const countRows = () => screen.queryAllByTestId('license-row').length;
const createResults = (...callsigns) => ({ results: callsigns.map(createLicenseSummary), hasMore: false });
const createUnavailableResponse = () => new Response('{"error":"unavailable"}', { status: 503 });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Types `text`, then lets the debounce delay pass and the response arrive. */
async function typeAndWait(text) {
  typeText(text);
  await advanceTime(250);
  await advanceTime(1);
}

/** Answers the app's own server with `getResponse`, and returns the list of requested paths. */
function mockServer(getResponse) {
  const requestedPaths = [];
  mockServices((url) => {
    if (url.origin !== TEST_CONFIG.serverUrl) return undefined;
    requestedPaths.push(url.pathname + url.search);
    return getResponse(url);
  });
  return requestedPaths;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('callsign field', () => {
  test('opens the normalized callsign in the selected VFO, and is then empty', async () => {
    const { navigation } = await renderHome();
    typeText(' kø abc/p');
    expect(getField()).toHaveDisplayValue(/KØ ABC\/P/);
    submitField();
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Station',
      params: { callsign: 'K0ABC/P', mode: 'US' },
    });
    await advanceTime(20);
    act(() => navigation.goBack());
    expect(getField()).toHaveDisplayValue('');
  });

  test.each(['', '///', 'W1@W'])('rejects %j until the text changes', async (text) => {
    const { navigation } = await renderHome();
    typeText(text);
    pressButton('Look up');
    expect(screen.getByText('Not a valid callsign')).toBeVisible();
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
    typeText('W');
    expect(screen.queryByText('Not a valid callsign')).toBeNull();
  });

  test('offers the digit for a look-alike letter', async () => {
    const { navigation } = await renderHome();
    typeText('wiaw');
    submitField();
    expect(listAnnouncements().slice(-2)).toEqual(['Not a valid callsign', 'Did you mean W 1 A W?']);
    fireEvent.press(screen.getByLabelText('W 1 A W'));
    expect(navigation.getCurrentRoute().params).toEqual({ callsign: 'W1AW', mode: 'US' });
  });

  test('gets the space of the title while the keyboard leaves little height', async () => {
    await renderHome();
    fireEvent(screen.getByTestId('tab-screen'), 'layout', { nativeEvent: { layout: { height: 308 } } });
    expect(screen.getByText('Callsign Lookup')).toBeVisible();
    fireEvent(getField(), 'focus');
    expect(screen.queryByText('Callsign Lookup')).toBeNull();
  });
});

describe('VFO control', () => {
  test('keeps its position across a restart', async () => {
    const { platform } = await renderHome();
    expect(getVfo('A')).toBeChecked();
    fireEvent.press(getVfo('B'));
    await screen.unmountAsync();
    await renderHome(platform);
    expect(getVfo('B')).toBeChecked();
  });

  test('a foreign call in VFO A opens in VFO B with one tap', async () => {
    const { navigation } = await renderHome();
    typeText('G4ABC');
    pressButton('Look up in VFO B (DX)');
    expect(navigation.getCurrentRoute().params).toEqual({ callsign: 'G4ABC', mode: 'DX' });
  });
});

describe('prefix answer', () => {
  test.each([
    ['ve7', /🇨🇦Canada.*North America · CQ 3 · ITU 2.*British Columbia/],
    ['LA/HB9HJQ', /Norway.*Europe · CQ 14 · ITU 18.*Estimate/],
    ['W', /United StatesNorth AmericaEstimate/],
    ['G4ABC/MM', /Maritime mobileNo DXCC entity/],
    ['Q1ABC', /Unknown prefix/],
  ])('describes %s at once, offline', async (text, expectedText) => {
    const platform = createTestPlatform();
    platform.network.setIsOnline(false);
    await renderHome(platform);
    typeText(text);
    expect(screen.getByTestId('prefix-readout')).toHaveTextContent(expectedText);
  });

  test('is announced when typing pauses', async () => {
    await renderHome();
    await typeAndWait('JA1');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Japan, Asia, CQ 25, ITU 45, Estimate from the prefix',
      { queue: true },
    );
  });

  test('reads the stored country table when the field gets the focus, not at launch', async () => {
    const platform = createTestPlatform();
    const getString = jest.spyOn(platform.storage, 'getString');
    await renderHome(platform);
    expect(getString).not.toHaveBeenCalledWith(expect.stringContaining('countryTable'));
    fireEvent(getField(), 'focus');
    expect(getString).toHaveBeenCalledWith(expect.stringContaining('countryTable'));
  });
});

describe('suggestions', () => {
  test('are requested once, 250 ms after the last keystroke, and open their station', async () => {
    const requestedPaths = mockServer(() => createResults('W1AA', 'W1AW'));
    const { navigation } = await renderHome();
    for (const text of ['w1', 'w1a']) {
      typeText(text);
      await advanceTime(249);
    }
    expect(requestedPaths).toEqual([]);
    await advanceTime(1);
    await advanceTime(1);
    expect(requestedPaths).toEqual(['/suggest?prefix=W1A']);
    expect(screen.getAllByText('Pat Sample · Springfield, IL')).toHaveLength(2);
    fireEvent.press(screen.getByLabelText('W 1 A W'));
    expect(navigation.getCurrentRoute().params).toEqual({ callsign: 'W1AW', mode: 'US' });
  });

  test('are not requested for one character or in VFO B', async () => {
    const requestedPaths = mockServer(() => createResults('W1AW'));
    await renderHome();
    await typeAndWait('W');
    fireEvent.press(getVfo('B'));
    await typeAndWait('W1A');
    expect(requestedPaths).toEqual([]);
  });

  test('narrow while an answer is pending, and clear silently after 3 s', async () => {
    mockServer((url) => (url.search === '?prefix=W1' ? createResults('W1AW', 'W1BB') : PENDING_RESPONSE));
    await renderHome();
    await typeAndWait('W1');
    expect(countRows()).toBe(2);
    await typeAndWait('W1A');
    await advanceTime(2_900);
    expect(countRows()).toBe(1);
    await advanceTime(200);
    expect(countRows()).toBe(0);
    expect(screen.queryByText(/Search unavailable|No active/)).toBeNull();
  });

  test('are hidden offline', async () => {
    const requestedPaths = mockServer(() => createResults('W1AW'));
    const { platform } = await renderHome();
    await typeAndWait('W1');
    act(() => platform.network.setIsOnline(false));
    await typeAndWait('W1A');
    expect(countRows()).toBe(0);
    expect(requestedPaths).toHaveLength(1);
  });

  test.each([
    ['Search unavailable', createUnavailableResponse],
    ['No active US license starts like this', () => createResults()],
  ])('give way to "%s"', async (expectedText, getResponse) => {
    mockServer(getResponse);
    await renderHome();
    await typeAndWait('K1ZZ');
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('wildcard matches', () => {
  test('say when more exist, and are still listed after a visit to a station', async () => {
    const requestedPaths = mockServer(() => ({ ...createResults('K1ABC', 'K1BBC'), hasMore: true }));
    const { navigation } = await renderHome();
    await typeAndWait('k1?bc');
    submitField();
    expect(requestedPaths).toEqual(['/match?pattern=K1%3FBC']);
    expect(screen.getByText(/More licenses match/)).toBeVisible();
    fireEvent.press(screen.getByText('K1BBC'));
    expect(navigation.getCurrentRoute().params).toEqual({ callsign: 'K1BBC', mode: 'US' });
    act(() => navigation.goBack());
    expect(countRows()).toBe(2);
  });

  test('are explained in a hint that spells the wildcards', async () => {
    await renderHome();
    expect(
      screen.getByLabelText(/Use question mark for .* star for .* K 1 question mark B C$/),
    ).toBeVisible();
  });

  test('need two literal characters', async () => {
    const requestedPaths = mockServer(() => createResults());
    await renderHome();
    await typeAndWait('K*');
    submitField();
    expect(screen.getByText('A pattern needs at least two letters or digits')).toBeVisible();
    expect(requestedPaths).toEqual([]);
  });

  test('distinguish a failure, which has a retry, from no match', async () => {
    mockServer(createUnavailableResponse);
    await renderHome();
    await typeAndWait('*1AW');
    expect(screen.getByText('Search unavailable')).toBeVisible();
    mockServer(() => createResults());
    pressButton('Try again');
    await advanceTime(1);
    expect(screen.getByText(/No active US license matches/)).toBeVisible();
  });

  test('are one tap away in VFO B', async () => {
    await renderHome();
    fireEvent.press(getVfo('B'));
    typeText('K1?BC');
    pressButton('Match US licenses in VFO A');
    expect(screen.getByRole('progressbar', { name: 'Matching…' })).toBeVisible();
  });
});

test('a pull requests the solar feed again', async () => {
  await renderHome();
  await advanceTime(1);
  const fetchMock = mockServices(() => undefined);
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(1);
  expect(fetchMock).toHaveBeenCalledWith(
    expect.stringContaining(TEST_CONFIG.solarFeedUrl),
    expect.anything(),
  );
});
