import { computeDestination, createGridPosition } from '@callsign-lookup/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createTestLocation, createTestPlatform } from '../../../test/support/createTestPlatform';
import { renderScreen } from '../../../test/support/renderScreen';
import { setAppState } from '../../../test/support/setAppState';
import { useLocationRefresh } from '../location/useLocationRefresh';
import { AimCard } from './AimCard';
import { HeadingDial } from './HeadingDial';
import { SunCard } from './SunCard';

/** The declination here is 23.0° E on the test clock's date. */
const NEW_ZEALAND = { lat: -40.82, lon: 175 };
const APPROXIMATE_FIX = { ...NEW_ZEALAND, accuracyMeters: 5_000 };
const CONNECTICUT = { lat: 41.7148, lon: -72.7272 };
const LONDON = { lat: 51.5074, lon: -0.1278 };
const SVALBARD = { lat: 78.2232, lon: 15.6267 };

const createAddress = (position) => ({ position, precision: 'address', grid: null, radiusKm: 0 });
const DUE_EAST_STATION = createAddress(computeDestination(NEW_ZEALAND, 90, 9000));

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const getNeedle = () => screen.getByTestId('dial-needle', { includeHiddenElements: true });

function scrollDialTo(y) {
  View.prototype.measureInWindow.mockImplementation((callback) => callback(0, y, 300, 280));
  advanceTimers(300);
}

async function renderCards({
  origin = NEW_ZEALAND,
  stationPosition = DUE_EAST_STATION,
  time = '2027-01-07T12:00Z',
} = {}) {
  const platform = createTestPlatform({ location: createTestLocation(origin) });
  platform.clock.setTime(Date.parse(time));
  function Cards() {
    useLocationRefresh();
    const [selectedPathType, onSelectPathType] = useState('short');
    return [AimCard, SunCard].map((Card, index) => (
      <Card key={index} callsign="K1ABC" {...{ stationPosition, selectedPathType, onSelectPathType }} />
    ));
  }
  const { navigation } = await renderScreen(Cards, { platform });
  const emitHeading = (magneticHeadingDegrees, status = 'reliable') =>
    act(() => platform.compass.emitState({ status, magneticHeadingDegrees }));
  return { ...platform, navigation, emitHeading };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('AimCard', () => {
  test('with a declination of 23° E, 090° true reads 067° magnetic and the dial agrees', async () => {
    const { emitHeading } = await renderCards();
    expect(screen.getByText(/declination at your end: 23.0° E/)).toBeVisible();
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'Short path090° true067° magnetic5,592 mi',
    );
    scrollDialTo(0);

    emitHeading(90);
    expect(screen.getByRole('img', { name: /Turn left 23°.*67 degrees, northeast/ })).toBeVisible();
    expect(getNeedle()).toHaveStyle({ transform: [{ rotate: '-23.0deg' }] });

    emitHeading(67);
    expect(screen.getByText('On target')).toBeVisible();
    expect(getNeedle()).toHaveStyle({ transform: [{ rotate: '0.0deg' }] });
  });

  test('selecting the long path reverses the dial, which turns the shorter way through north', async () => {
    const { emitHeading } = await renderCards();
    fireEvent.press(screen.getByRole('radio', { name: /Long path/ }));
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'Long path270° true247° magnetic19,281 mi',
    );
    scrollDialTo(0);
    emitHeading(10);
    expect(screen.getByText('Turn left 123°')).toBeVisible();
  });

  test('reaching the target pulses once and is announced, despite sensor noise', async () => {
    const { emitHeading, haptics } = await renderCards();
    scrollDialTo(0);
    [50, 64, 63, 65, 62, 67].forEach((heading) => emitHeading(heading));
    expect(haptics.triggerImpact).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('On target', {
      queue: true,
    });
  });

  test('a compass reading renders nothing outside the dial, and none of its SVG', async () => {
    const { emitHeading } = await renderCards();
    scrollDialTo(0);
    emitHeading(120);
    const dialNodes = new Set(screen.UNSAFE_getByType(HeadingDial).children[0].findAll(() => true));
    const nodes = screen.UNSAFE_root.findAll(
      (node) => !dialNodes.has(node) || String(node.type).startsWith('RNSVG'),
    );
    const previousProps = nodes.map((node) => node.props);

    emitHeading(130);
    expect(screen.getByText('Facing 130° magnetic')).toBeVisible();
    expect(
      nodes.filter((node, index) => node.props !== previousProps[index]).map(({ type }) => type),
    ).toEqual([]);
  });

  test('the compass runs only while the dial is in view, in the foreground and on the focused screen', async () => {
    const { compass, navigation, emitHeading } = await renderCards();
    scrollDialTo(5000);
    expect(compass.isRunning()).toBe(false);
    scrollDialTo(100);
    expect(compass.isRunning()).toBe(true);
    emitHeading(120);
    scrollDialTo(-300);
    expect(compass.isRunning()).toBe(false);
    scrollDialTo(100);
    expect(screen.queryByText(/Facing/)).toBeNull();

    await setAppState('background');
    expect(compass.isRunning()).toBe(false);
    await setAppState('active');
    expect(compass.isRunning()).toBe(true);
    await act(async () => navigation.navigate('PropagationGuide'));
    expect(compass.isRunning()).toBe(false);
  });

  test('says when the compass sends nothing, is unreliable or is missing', async () => {
    const { compass, emitHeading } = await renderCards();
    scrollDialTo(0);
    advanceTimers(3000);
    expect(screen.getByText(/^No compass reading/)).toBeVisible();
    emitHeading(67, 'unreliable');
    expect(screen.getByText(/^Compass unreliable\. Move away/)).toBeVisible();
    expect(screen.getByText('Roughly on target')).toBeVisible();
    act(() => compass.emitState({ status: 'missing' }));
    expect(screen.getByText(/^This phone has no compass/)).toBeVisible();
    expect(getNeedle()).toHaveStyle({ transform: [{ rotate: '67.0deg' }] });
  });

  test('warns near the magnetic pole, whatever the sensor reports', async () => {
    const { emitHeading } = await renderCards({ origin: { lat: 82.5, lon: -62.35 } });
    scrollDialTo(0);
    emitHeading(10);
    expect(screen.getByText(/close to the magnetic pole/)).toBeVisible();
  });

  test('rounds the distances to a country and states the error of its heading', async () => {
    await renderCards({ stationPosition: { ...DUE_EAST_STATION, precision: 'country', radiusKm: 1100 } });
    expect(screen.getByText('~5,600 mi')).toBeVisible();
    expect(screen.getByText('~19,000 mi')).toBeVisible();
    expect(screen.getByText(/can be 10° off/)).toBeVisible();
  });

  test.each([
    ['the same position', createAddress(NEW_ZEALAND)],
    [
      'the surrounding country',
      { position: { lat: -41, lon: 173 }, precision: 'country', grid: null, radiusKm: 700 },
    ],
    ['the antipode', createAddress({ lat: 40.82, lon: -5 })],
  ])('is omitted for %s, which has no heading', async (_, stationPosition) => {
    await renderCards({ stationPosition });
    expect(screen.getByText('Sun and gray line')).toBeVisible();
    expect(screen.queryByText('Aim the antenna')).toBeNull();
  });

  test.each([
    [
      'an approximate origin',
      APPROXIMATE_FIX,
      computeDestination(NEW_ZEALAND, 0, 102),
      /could be in any direction/,
    ],
    ['the antipode', NEW_ZEALAND, { lat: 40.5, lon: -5 }, /opposite you on the globe/],
  ])('qualifies the heading to a grid square that overlaps %s', async (_, origin, position, expectedText) => {
    const stationPosition = { position, precision: 'grid', grid: null, radiusKm: 100 };
    await renderCards({ origin, stationPosition });
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('states the heading error that an approximate origin causes', async () => {
    const stationPosition = createAddress(computeDestination(NEW_ZEALAND, 90, 20));
    await renderCards({ origin: APPROXIMATE_FIX, stationPosition });
    expect(screen.getByText(/^Your exact position is unknown.* 14° off/)).toBeVisible();
  });
});

describe('SunCard', () => {
  test('shows the sun at both ends and the next common darkness', async () => {
    await renderCards({
      origin: CONNECTICUT,
      stationPosition: createAddress(LONDON),
      time: '2027-06-21T20:30Z',
    });
    expect(screen.root).toHaveTextContent(/Your endDay09:16 UTC sunrise00:29 UTC sunset/);
    expect(screen.root).toHaveTextContent(/Their endNight, gray line03:43 UTC sunrise20:2[12] UTC sunset/);
    expect(screen.root).toHaveTextContent(/in the gray lineNot in the next 24 hours/);
    expect(screen.root).toHaveTextContent(/in darkness00:29–03:43 UTC, in\s3\sh\s59\smin/);
  });

  test('follows the clock into a common gray line', async () => {
    const { clock } = await renderCards({
      origin: CONNECTICUT,
      stationPosition: createGridPosition('FN42'),
      time: '2027-01-07T11:30Z',
    });
    expect(screen.root).toHaveTextContent(/in the gray line11:4\d–\d\d:\d\d UTC, in\s1\d\smin/);
    clock.setTime(Date.parse('2027-01-07T12:00Z'));
    advanceTimers(5000);
    expect(screen.root).toHaveTextContent(/in the gray lineNow, until \d\d:\d\d UTC/);
  });

  test.each([
    [
      'polar day',
      SVALBARD,
      '2027-06-21T00:00Z',
      /Their endDayPolar dayNo sunset today.*darknessNot in the next 24 hours/,
    ],
    ['polar night', SVALBARD, '2027-12-21T11:00Z', /Their endNightPolar nightNo sunrise today/],
    [
      'the last sunrise before polar day',
      { lat: 72, lon: 0 },
      '2026-05-08T12:00Z',
      /00:2\d UTC sunriseNo sunset today/,
    ],
  ])('describes %s', async (_, position, time, expectedText) => {
    await renderCards({ stationPosition: createAddress(position), time });
    expect(screen.root).toHaveTextContent(expectedText);
  });

  test('without an origin, only the sun at the station is shown', async () => {
    await renderCards({ origin: null });
    expect(screen.getByText('Their end')).toBeVisible();
    expect(screen.queryByText(/Your end|Both ends|Aim the antenna/)).toBeNull();
  });
});
