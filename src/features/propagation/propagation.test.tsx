import { MINUTE_MS } from '@callsign-lookup/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { formatSolarReport } from '../../../dev/services/solarReportXml';
import { createPropagationSnapshot } from '../../../test/support/createPropagationSnapshot';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { mockServices, TEST_CONFIG } from '../../../test/support/mockServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { setAppState } from '../../../test/support/setAppState';
import { createDeviceStore } from '../../store/createDeviceStore';
import { colors } from '../../ui/tokens';
import { PropagationGuideScreen } from './PropagationGuideScreen';
import { PropagationStrip } from './PropagationStrip';
import { FORECAST_DOCUMENT, SNAPSHOT_DOCUMENT } from './solarDocuments';
import { usePropagationAutoRefresh } from './usePropagationRefresh';

const REPORT = formatSolarReport({ updated: ' 07 Jan 2027 1148 GMT', solarFlux: '138' });

function RefreshedStrip() {
  usePropagationAutoRefresh();
  return <PropagationStrip />;
}

function createPlatformWithSnapshot(ageMinutes, overrides) {
  const platform = createTestPlatform();
  const snapshot = createPropagationSnapshot(platform.clock.now() - ageMinutes * MINUTE_MS, overrides);
  createDeviceStore(platform).documents.set(SNAPSHOT_DOCUMENT, snapshot);
  return platform;
}

function mockSolarServices(report) {
  const getReport = jest.fn(() => report);
  const getForecast = jest.fn(() => [{ 'time-tag': '2027-01', predicted_ssn: 88 }]);
  mockServices((url) => (url.origin === TEST_CONFIG.solarFeedUrl ? getReport() : getForecast()));
  return { getReport, getForecast };
}

function pressRefresh() {
  fireEvent.press(screen.getByRole('button', { name: 'Refresh band data' }));
}

describe('PropagationStrip', () => {
  test('shows a loading state, then the indices, the bands and the update time', async () => {
    let resolveReport;
    mockSolarServices(new Promise((resolve) => (resolveReport = resolve)));
    await renderScreen(RefreshedStrip);
    expect(screen.getByText('Loading band data…')).toBeOnTheScreen();
    resolveReport(REPORT);
    expect(await screen.findByText('Updated 11:48 UTC')).toBeOnTheScreen();
    expect(screen.getByText('138')).toHaveStyle({ color: colors.text });
    expect(screen.getAllByText(/^(Good|Fair|Poor)$/)).toHaveLength(8);
    expect(
      screen.getByRole('button', { name: /^80 to 40 meters: day Fair, night Good\. 30 to 20/ }),
    ).toBeOnTheScreen();
  });

  test('shows K = 0 as a value and "No Report" as a dash', async () => {
    mockSolarServices(formatSolarReport({ aIndex: 'No Report', kIndex: ' 0' }));
    await renderScreen(RefreshedStrip);
    expect(await screen.findByRole('button', { name: 'not reported' })).toHaveTextContent(/A—K0/);
  });

  test('marks a storm in words', async () => {
    await renderScreen(PropagationStrip, { platform: createPlatformWithSnapshot(0, { kIndex: 5 }) });
    expect(screen.getByText('Storm')).toBeOnTheScreen();
  });

  test('reads "Band data unavailable" without a snapshot, and recovers on refresh', async () => {
    await renderScreen(RefreshedStrip);
    expect(await screen.findByText('Band data unavailable')).toBeOnTheScreen();
    mockSolarServices(REPORT);
    pressRefresh();
    expect(await screen.findByText('138')).toBeOnTheScreen();
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
        'Updated 11:48 UTC',
        { queue: true },
      ),
    );
  });

  test.each([
    ['a network error', undefined],
    ['an HTTP error', new Response(REPORT, { status: 503 })],
    ['an HTML body', '<html><body>Maintenance</body></html>'],
    ['a truncated body', REPORT.slice(0, -30)],
  ])('keeps the last snapshot, grayed and dated, after %s', async (_name, response) => {
    mockSolarServices(response);
    const { platform } = await renderScreen(RefreshedStrip, {
      platform: createPlatformWithSnapshot(13 * 60),
    });
    expect(await screen.findByText('Could not refresh. Updated Jan 6, 2027 23:00 UTC')).toBeOnTheScreen();
    for (const text of ['101', 'Good', 'Poor'])
      expect(screen.getByText(text)).toHaveStyle({ color: colors.textMuted });
    expect(createDeviceStore(platform).documents.get(SNAPSHOT_DOCUMENT).solarFlux).toBe(101);
  });

  test('does not request the feed at launch within 60 minutes, but does on demand', async () => {
    const { getReport } = mockSolarServices(REPORT);
    await renderScreen(RefreshedStrip, { platform: createPlatformWithSnapshot(60) });
    expect(screen.getByText('Updated 11:00 UTC')).toBeOnTheScreen();
    expect(getReport).not.toHaveBeenCalled();
    pressRefresh();
    pressRefresh();
    expect(await screen.findByText('138')).toBeOnTheScreen();
    expect(getReport).toHaveBeenCalledTimes(1);
  });

  test.each([61, -600])('replaces a snapshot that is %d minutes old at launch', async (ageMinutes) => {
    mockSolarServices(REPORT);
    await renderScreen(RefreshedStrip, { platform: createPlatformWithSnapshot(ageMinutes) });
    expect(await screen.findByText('138')).toBeOnTheScreen();
  });

  test('refreshes on return to the foreground, and keeps the sunspot forecast', async () => {
    const { getForecast } = mockSolarServices(REPORT);
    const { platform } = await renderScreen(RefreshedStrip, { platform: createPlatformWithSnapshot(0) });
    await waitFor(() =>
      expect(createDeviceStore(platform).documents.get(FORECAST_DOCUMENT)?.sunspotNumberByMonth).toEqual({
        '2027-01': 88,
      }),
    );
    await setAppState('background');
    platform.clock.setTime(platform.clock.now() + 61 * MINUTE_MS);
    await setAppState('active');
    expect(await screen.findByText('138')).toBeOnTheScreen();
    expect(getForecast).toHaveBeenCalledTimes(1);
  });

  test('sends no request while offline, and refreshes on reconnection', async () => {
    const { getReport } = mockSolarServices(REPORT);
    const platform = createPlatformWithSnapshot(120);
    platform.network.setIsOnline(false);
    await renderScreen(RefreshedStrip, { platform });
    expect(await screen.findByText('Could not refresh. Updated 10:00 UTC')).toBeOnTheScreen();
    expect(getReport).not.toHaveBeenCalled();
    await act(async () => platform.network.setIsOnline(true));
    expect(await screen.findByText('Updated 11:48 UTC')).toBeOnTheScreen();
  });

  test('opens the guide', async () => {
    const { navigation } = await renderScreen(PropagationStrip, { platform: createPlatformWithSnapshot(0) });
    fireEvent.press(screen.getByRole('button', { name: 'K index' }));
    expect(navigation.getCurrentRoute().name).toBe('PropagationGuide');
  });
});

describe('PropagationGuideScreen', () => {
  test('marks the range of each latest reading', async () => {
    await renderScreen(PropagationGuideScreen, {
      platform: createPlatformWithSnapshot(0, { solarFlux: 150, aIndex: null, kIndex: 0 }),
    });
    expect(
      screen.getAllByLabelText(/includes the latest reading/).map(({ props }) => props.children.trim()),
    ).toEqual(['150+', '0–2']);
  });

  test('explains the indices without a snapshot', async () => {
    await renderScreen(PropagationGuideScreen);
    for (const name of ['Solar flux (SFI)', 'A index', 'K index'])
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Latest reading: none')).toHaveLength(3);
  });
});
