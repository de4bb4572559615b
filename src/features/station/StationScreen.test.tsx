import { DAY_MS, HOUR_MS } from '@callsign-lookup/core';
import { StackActions } from '@react-navigation/native';
import { act, fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { createTestLocation, createTestPlatform } from '../../../test/support/createTestPlatform';
import { createLicenseServiceBody } from '../../../test/support/licenseServiceBodies';
import { listAnnouncements } from '../../../test/support/listAnnouncements';
import { listHistory } from '../../../test/support/listHistory';
import { mockServices } from '../../../test/support/mockServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { setAppState } from '../../../test/support/setAppState';
import { createDxRecord, createLicenseRecord } from '../../../test/support/stationRecords';
import { createDeviceStore } from '../../store/createDeviceStore';
import { StationScreen } from './StationScreen';

const SEATTLE = { lat: 47.6062, lon: -122.3321 };
const NO_COORDINATES = { latitude: '', longitude: '', gridsquare: '' };

const FCC_RESPONSE = {
  updatedAt: '2027-01-06T13:00:00Z',
  licenses: [
    {
      ...{ id: 1, callsign: 'K9ZZQ', status: 'A', type: 'PERSON', name: 'Sample, Pat', operClass: 'Extra' },
      ...{ street: '', poBox: '41', attentionLine: '', city: 'Springfield', state: 'IL', zip: '62701' },
      ...{ grantDate: '2022-03-14', expiryDate: '2032-03-14', cancellationDate: null, lastActionDate: null },
      ...{
        frn: '',
        previousCallsign: null,
        successorCallsign: null,
        trusteeCallsign: null,
        trusteeName: null,
      },
    },
  ],
};

const createErrorResponse = (error, status) => () => new Response(JSON.stringify({ error }), { status });
const createLocatedPlatform = () => createTestPlatform({ location: createTestLocation(SEATTLE) });

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** `responses` is keyed by `license` or by the server route's first segment, and can change during a test. */
async function openStation(params, responses = {}, platform = createTestPlatform()) {
  const fetchMock = mockServices((url) => {
    const response = responses[url.host === 'license.test' ? 'license' : url.pathname.split('/')[1]];
    return typeof response === 'function' ? response(url) : response;
  });
  return { fetchMock, ...(await renderScreen(StationScreen, { platform, routeName: 'Station', params })) };
}

async function submitGrid(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await fireEventAsync(screen.getByLabelText(label), 'submitEditing');
}

function expectRecordRows(rows) {
  for (const [label, value] of Object.entries(rows))
    expect(screen.getByTestId('record-card')).toHaveTextContent(label + value, { exact: false });
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe('a US record', () => {
  test('shows every field, is announced, and is added to the cache and the history', async () => {
    const { platform } = await openStation(
      { callsign: 'K9ZZQ', mode: 'US' },
      {
        license: createLicenseServiceBody({
          location: { latitude: '39.78', longitude: '-89.65', gridsquare: 'EN59dt' },
        }),
        lotw: { callsign: 'K9ZZQ', lastUploadDate: '2027-01-04' },
      },
    );
    await screen.findByText('Jan 4, 2027');
    expect(screen.getByRole('heading', { name: 'K 9 Z Z Q' })).toHaveTextContent('K9ZZQ');
    expect(screen.getByText('Kilo Nine Zulu Zulu Quebec')).toBeOnTheScreen();
    expectRecordRows({
      Class: 'Extra',
      Address: '12 ELM ST SPRINGFIELD, IL 62701',
      Grid: 'EM59es',
      Granted: 'Mar 14, 2022',
      Expires: 'Mar 14, 2032',
      FRN: '0000000000',
      'Previous call': 'KD9XYZ',
    });
    expect(screen.queryByText(/Cached|Expired|Estimate/)).toBeNull();
    expect(listAnnouncements()).toContain('K 9 Z Z Q, PAT SAMPLE, SPRINGFIELD, IL');
    await screen.findByRole('button', { name: /full-screen map/ });
    expect(listHistory(platform)).toMatchObject([{ callsign: 'K9ZZQ', mode: 'US', found: true }]);
    expect(createDeviceStore(platform).lookups.getCachedRecord('US', 'K9ZZQ').name).toBe('PAT SAMPLE');
  });

  test('of an expired club has its badge, and links to its trustee and its history', async () => {
    const license = createLicenseServiceBody({
      type: 'CLUB',
      current: { callsign: 'K9ZZQ', operClass: '' },
      trustee: { callsign: 'K1ABC', name: 'Ashgrove, Robin' },
      otherInfo: { grantDate: '11/04/2016', expiryDate: '11/04/2026', frn: '' },
    });
    const { navigation } = await openStation({ callsign: 'K9ZZQ' }, { license });
    await screen.findByText('Expired');
    expect(listAnnouncements()).toContain('Expired. Grace period until Nov 4, 2028');
    await screen.findByText('FRN');
    expectRecordRows({ Class: 'Club', FRN: '—' });
    await pressButton(/Callsign history/);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CallsignResearch',
      params: { callsign: 'K9ZZQ' },
    });
    await act(async () => navigation.goBack());
    await pressButton(/Ashgrove, Robin/);
    expect(navigation.getCurrentRoute().params).toEqual({ callsign: 'K1ABC', mode: 'US' });
  });

  test('found by a former callsign names the new call, which the star toggles', async () => {
    const { platform } = await openStation({ callsign: 'KD9XYZ' }, { license: createLicenseServiceBody() });
    await screen.findByText("KD9XYZ is a former callsign. Showing its holder's new call, K9ZZQ.");
    expect(listAnnouncements()).toContainEqual(
      expect.stringMatching(/^K D 9 X Y Z is a former.*K 9 Z Z Q.*PAT SAMPLE/),
    );
    await pressButton('Add to favorites');
    expect(createDeviceStore(platform).favorites.list()).toMatchObject([{ callsign: 'K9ZZQ', mode: 'US' }]);
    await pressButton('Remove from favorites');
    expect(createDeviceStore(platform).favorites.list()).toEqual([]);
    expect(platform.haptics.triggerImpact).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['EM59es', 'SPRINGFIELD, IL 62701', /Center of the listed gridEM59es$/],
    ['', 'SPRINGFIELD, IL 62701-0001', /Approximate: ZIP code centerEM59$/],
    ['JJ00aa', 'SPRINGFIELD, IL 62701', /Approximate: ZIP code centerEM59$/],
    ['', 'APO, AE 09012', /Position unknown/],
    ['', '', /United States.*Estimate from the prefixGrid$/],
  ])('without coordinates is located by grid %j and address %j', async (gridsquare, line2, expectedText) => {
    const license = createLicenseServiceBody({
      location: { ...NO_COORDINATES, gridsquare },
      address: { line1: '', line2 },
    });
    await openStation({ callsign: 'K9ZZQ' }, { license });
    await screen.findByText('PAT SAMPLE');
    expect(screen.getByTestId('station-location')).toHaveTextContent(expectedText);
  });
});

describe('a DX record', () => {
  test('shows every field, the QSL routes and the credit line', async () => {
    await openStation(
      { callsign: 'DL1XQQ' },
      { dx: createDxRecord({ qslManager: 'DL2XQQ' }), lotw: { callsign: 'DL1XQQ', lastUploadDate: null } },
    );
    await screen.findByText('None listed');
    expectRecordRows({
      Country: 'Germany',
      DXCC: '230 · Fed. Rep. of Germany',
      'CQ zone': '14',
      'ITU zone': '28',
      Grid: 'JO30lw',
      'QSL manager': 'DL2XQQ',
      'QSL routes': 'Bureau',
      'No QSL by': 'Direct',
    });
    expect(screen.getByText('Data provided by HamQTH.com')).toBeOnTheScreen();
  });

  test('shows a dash for each empty field, and does not report a failed LoTW request as no upload', async () => {
    const qslRoutes = { bureau: null, direct: null, eqsl: null };
    const emptyFields = { name: null, grid: null, dxcc: 0, dxccName: '', cqZone: 0, ituZone: 0, qslRoutes };
    await openStation({ callsign: 'DL1XQQ' }, { dx: createDxRecord(emptyFields) });
    await screen.findByText('Could not check');
    expectRecordRows({
      DXCC: '—',
      'CQ zone': '—',
      'ITU zone': '—',
      Grid: '—',
      'QSL manager': '—',
      'QSL routes': '—',
    });
    expect(screen.getByTestId('station-location')).toHaveTextContent(/Estimate from the prefix/);
  });

  test("from the server's old cache is labeled", async () => {
    await openStation(
      { callsign: 'DL1XQQ' },
      { dx: createDxRecord({ fetchedAt: Date.parse('2027-01-02') }) },
    );
    expect(await screen.findByText('Cached Jan 2, 2027 00:00 UTC')).toBeOnTheScreen();
  });
});

describe('a compound call', () => {
  test.each([
    ['K9ZZQ/P', 'https://license.test/K9ZZQ/json', /Illinois.*their home call areaGrid$/],
    ['K9ZZQ/6', 'https://license.test/K9ZZQ/json', /California.*Estimate from the prefixGrid$/],
    ['K9ZZQ/MM', 'https://license.test/K9ZZQ/json', /^Maritime mobile.*Position unknown/],
    ['KH6/K9ZZQ', 'https://license.test/K9ZZQ/json', /Hawaii.*CQ 31.*Estimate from the prefixGrid$/],
    ['LA/DL1XQQ', 'https://server.test/dx/LA%2FDL1XQQ', /Norway.*Estimate from the prefixGrid$/],
    ['DL1XQQ/MM', 'https://server.test/dx/DL1XQQ%2FMM', /^Maritime mobileNo DXCC entityPosition unknown/],
  ])('%s is not located at its home', async (callsign, expectedUrl, expectedLocation) => {
    const responses = { license: createLicenseServiceBody(), dx: createDxRecord() };
    const { fetchMock } = await openStation({ callsign }, responses);
    await screen.findByText(/^Holder of (K9ZZQ|DL1XQQ), away from home$/);
    expect(fetchMock).toHaveBeenCalledWith(expectedUrl, expect.anything());
    expect(screen.getByTestId('station-location')).toHaveTextContent(expectedLocation);
    expect(screen.getByText('Home grid')).toBeOnTheScreen();
  });

  test.each([
    ['STAMFORD, CT 06902', /New England/, /~0[78]\d° E/],
    ['HILO, HI 96720', /Hawaii/, /~2[34]\d° SW/],
  ])(
    'with /P is estimated near its home in %s, not by its digit',
    async (line2, expectedArea, expectedHeading) => {
      const license = createLicenseServiceBody({ address: { line1: '12 ELM ST', line2 } });
      await openStation({ callsign: 'K9ZZQ/P' }, { license }, createLocatedPlatform());
      await screen.findByText(/^Holder of/);
      expect(screen.getByTestId('station-location')).toHaveTextContent(expectedArea);
      expect(screen.getByTestId('path-panel')).toHaveTextContent(expectedHeading);
    },
  );

  test('with a power suffix stays at home until a grid is typed', async () => {
    await openStation({ callsign: 'K9ZZQ/QRP' }, { license: createLicenseServiceBody() });
    await screen.findByText('Holder of K9ZZQ');
    expect(screen.getByTestId('station-location')).toHaveTextContent(/SPRINGFIELD, IL.*EM59es/);
    await pressButton(/^Grid/);
    await submitGrid('Their grid', 'DM04');
    expect(screen.getByTestId('station-location')).toHaveTextContent(/^Home: SPRINGFIELD, IL.*DM04/);
  });
});

describe('a lookup without a record', () => {
  test.each([
    ['K9ZZQ', 'Database is refreshing, try again shortly', { license: { status: 'UPDATING' } }],
    [
      'K9ZZQ',
      'Lookup service unavailable',
      { license: '<html>', licenses: { ...FCC_RESPONSE, licenses: [] } },
    ],
    ['DL1XQQ', 'DX lookup unavailable', { dx: createErrorResponse('upstream', 502) }],
    ['DL1XQQ', 'DX lookup unavailable', { dx: () => new Response('<html>Not Found', { status: 404 }) }],
  ])(
    'of %s shows %j above the estimate, stores nothing and retries',
    async (callsign, message, responses) => {
      const { platform } = await openStation({ callsign }, responses);
      await screen.findByText(message);
      await screen.findByRole('button', { name: /full-screen map/ });
      expect(screen.getByTestId('station-location')).toHaveTextContent(/Estimate from the prefix/);
      expect(platform.storage.listKeys().filter((key) => key.includes(callsign))).toEqual([]);

      Object.assign(responses, { license: createLicenseServiceBody(), dx: createDxRecord() });
      await pressButton('Try again');
      await screen.findByTestId('record-card');
      expect(screen.queryByText(message)).toBeNull();
    },
  );

  test('shows the estimate before any answer, with a rounded distance', async () => {
    await openStation({ callsign: 'JA1XQQ' }, { dx: new Promise(() => {}) }, createLocatedPlatform());
    expect(screen.getByRole('progressbar', { name: 'Looking up…' })).toBeOnTheScreen();
    expect(screen.getByTestId('station-location')).toHaveTextContent(/JapanAsia · CQ 25 · ITU 45Estimate/);
    expect(screen.getByTestId('path-panel')).toHaveTextContent(/True heading~30\d° NWDistance~4,800 mi/);
  });

  test('has no heading to an area that is too close', async () => {
    await openStation({ callsign: 'W7XZZ' }, {}, createLocatedPlatform());
    await screen.findByText('Lookup service unavailable');
    expect(screen.getByTestId('path-panel')).toHaveTextContent(
      /True heading—Distance<[\d,]+0 miTheir area is too large for a heading/,
    );
    expect(listAnnouncements()).toContainEqual(
      expect.stringMatching(/^Distance less than.*too large for a heading/),
    );
  });

  test('that is INVALID enters the history as not found and removes the cached record', async () => {
    const platform = createTestPlatform();
    createDeviceStore(platform).lookups.saveRecord('US', 'K9ZZQ', createLicenseRecord());
    await openStation({ callsign: 'K9ZZQ' }, { license: { status: 'INVALID' } }, platform);
    await screen.findByText('No current license found');
    expect(screen.queryByText('PAT SAMPLE')).toBeNull();
    await waitFor(() => expect(listHistory(platform)).toMatchObject([{ callsign: 'K9ZZQ', found: false }]));
    expect(createDeviceStore(platform).lookups.getCachedRecord('US', 'K9ZZQ')).toBeUndefined();
  });
});

describe('a stored record', () => {
  function createOfflinePlatform(ageMs, seedStore) {
    const platform = createTestPlatform();
    seedStore(createDeviceStore(platform));
    platform.clock.setTime(platform.clock.now() + ageMs);
    platform.network.setIsOnline(false);
    return platform;
  }
  const cacheRecord = ({ lookups }) => lookups.saveRecord('US', 'K9ZZQ', createLicenseRecord());
  const starRecord = ({ favorites }) =>
    favorites.toggle('US', 'K9ZZQ', createLicenseRecord({ name: 'OLD NAME' }));

  test('answers offline for 24 hours without a request, and its age does not restart', async () => {
    const platform = createOfflinePlatform(23 * HOUR_MS, cacheRecord);
    const { fetchMock } = await openStation({ callsign: 'K9ZZQ' }, {}, platform);
    expect(screen.getByText('Cached Jan 7, 2027 11:00 UTC')).toBeOnTheScreen();
    expect(listAnnouncements()).toContain('Cached Jan 7, 2027 11:00 UTC');
    expect(screen.queryByText("You're offline")).toBeNull();
    await waitFor(() => expect(listHistory(platform)).toHaveLength(1));
    expect(fetchMock).not.toHaveBeenCalled();
    platform.clock.setTime(platform.clock.now() + HOUR_MS);
    expect(createDeviceStore(platform).lookups.getCachedRecord('US', 'K9ZZQ')).toBeUndefined();
  });

  test('expires after 24 hours, and the lookup runs on reconnection', async () => {
    const platform = createOfflinePlatform(DAY_MS, cacheRecord);
    await openStation({ callsign: 'K9ZZQ' }, { license: createLicenseServiceBody() }, platform);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    await act(async () => platform.network.setIsOnline(true));
    expect(await screen.findByText('PAT SAMPLE')).toBeOnTheScreen();
  });

  test('appears at once and stays under the message when the service fails', async () => {
    const platform = createTestPlatform();
    cacheRecord(createDeviceStore(platform));
    let failRequest;
    await openStation(
      { callsign: 'K9ZZQ' },
      { license: new Promise((resolve) => (failRequest = resolve)) },
      platform,
    );
    expect(screen.getByText('PAT SAMPLE')).toBeOnTheScreen();
    failRequest(undefined);
    await screen.findByText('Lookup service unavailable');
    expect(screen.getByText('Cached Jan 7, 2027 11:00 UTC')).toBeOnTheScreen();
  });

  test('of a favorite never expires, and an answer refreshes it', async () => {
    const platform = createOfflinePlatform(400 * DAY_MS, starRecord);
    await openStation({ callsign: 'K9ZZQ' }, { license: createLicenseServiceBody() }, platform);
    expect(screen.getByText('OLD NAME')).toBeOnTheScreen();
    expect(screen.getByText('Cached Jan 7, 2027 11:00 UTC')).toBeOnTheScreen();
    await act(async () => platform.network.setIsOnline(true));
    await screen.findByText('PAT SAMPLE');
    await waitFor(() =>
      expect(createDeviceStore(platform).favorites.get('US', 'K9ZZQ').snapshot.name).toBe('PAT SAMPLE'),
    );
  });

  test('of a favorite stays on screen after the star is removed', async () => {
    await openStation({ callsign: 'K9ZZQ' }, {}, createOfflinePlatform(0, starRecord));
    await pressButton('Remove from favorites');
    expect(screen.getByText('OLD NAME')).toBeOnTheScreen();
  });
});

describe("the server's FCC copy", () => {
  test.each([
    ['Lookup service unavailable', undefined],
    ['Database is refreshing, try again shortly', { status: 'UPDATING' }],
  ])('appears under %j with its source and date', async (message, license) => {
    await openStation({ callsign: 'K9ZZQ' }, { license, licenses: FCC_RESPONSE });
    await screen.findByText('Sample, Pat');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('FCC data Jan 6, 2027')).toBeOnTheScreen();
    expectRecordRows({ Address: 'P.O. Box 41 Springfield, IL 62701', 'Grid (approx.)': 'EM59' });
  });

  test("appears while the service is slow, until the service's answer replaces it", async () => {
    let sendAnswer;
    const license = new Promise((resolve) => (sendAnswer = resolve));
    await openStation({ callsign: 'K9ZZQ' }, { license, licenses: FCC_RESPONSE });
    await screen.findByText('Sample, Pat');
    sendAnswer(createLicenseServiceBody());
    await screen.findByText('PAT SAMPLE');
    expect(screen.queryByText('FCC data Jan 6, 2027')).toBeNull();
  });
});

test('an answer that arrives under a later lookup does not precede it in the history', async () => {
  let sendAnswer;
  const responses = { license: new Promise((resolve) => (sendAnswer = resolve)), dx: createDxRecord() };
  const { navigation, platform } = await openStation({ callsign: 'K9ZZQ' }, responses);
  await act(async () => navigation.dispatch(StackActions.push('Station', { callsign: 'DL1XQQ' })));
  await screen.findByRole('button', { name: /full-screen map/ });
  sendAnswer(createLicenseServiceBody());
  await screen.findByText('PAT SAMPLE', { includeHiddenElements: true });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(listHistory(platform)[0].callsign).toBe('DL1XQQ');
});

test('a slow answer does not replace a later lookup', async () => {
  let sendAnswer;
  const responses = { license: new Promise((resolve) => (sendAnswer = resolve)), dx: createDxRecord() };
  const { navigation, platform, fetchMock } = await openStation({ callsign: 'K9ZZQ' }, responses);
  await act(async () => navigation.navigate('Station', { callsign: 'DL1XQQ' }));
  await screen.findByText('Jürgen Beispiel');
  sendAnswer(createLicenseServiceBody());
  await screen.findByRole('button', { name: /full-screen map/ });
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
  expect(screen.getByTestId('station-name')).toHaveTextContent('Jürgen Beispiel');
  expect(listHistory(platform)).toMatchObject([{ callsign: 'DL1XQQ' }]);
});

describe('route parameters from a link', () => {
  test.each([
    [{ callsign: ' k9zzq ' }, 'US'],
    [{ callsign: 'dl1xqq' }, 'DX'],
    [{ callsign: 'F/K9ZZQ', mode: 'constructor' }, 'US'],
    [{ callsign: 'K9ZZQ', mode: 'dx' }, 'DX'],
    [{ callsign: 'DL1XQQ', mode: ['US', 'DX'] }, 'DX'],
  ])('%j select mode %s', async (params, expectedMode) => {
    const { navigation } = await openStation(params);
    await screen.findByText(expectedMode === 'US' ? 'Lookup service unavailable' : 'DX lookup unavailable');
    expect(navigation.getCurrentRoute().params.mode).toBe(expectedMode);
  });

  test.each(['', '../../healthz', '<script>', 'K9ZZQ'.repeat(5)])(
    '%j is refused without a request',
    async (callsign) => {
      const { fetchMock } = await openStation({ callsign });
      expect(screen.getByText('Not a valid callsign')).toBeOnTheScreen();
      expect(fetchMock).not.toHaveBeenCalled();
    },
  );
});

describe('the origin', () => {
  const openSample = (platform) =>
    openStation({ callsign: 'K9ZZQ' }, { license: createLicenseServiceBody() }, platform);

  test('is the device once the prompt is accepted', async () => {
    const { platform } = await openSample(
      createTestPlatform({ location: createTestLocation(SEATTLE, 'undetermined') }),
    );
    await screen.findByText('PAT SAMPLE');
    expect(platform.location.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('path-panel')).toHaveTextContent(
      'True heading096° EDistance1,705 miFrom this phoneYou are in CN87uo',
    );
  });

  test('has no subsquare when the position is approximate', async () => {
    await openSample(
      createTestPlatform({ location: createTestLocation({ ...SEATTLE, accuracyMeters: 3_000 }) }),
    );
    expect(await screen.findByText('You are in or near CN87')).toBeOnTheScreen();
  });

  test('appears after the permission is granted in the system settings', async () => {
    const location = createTestLocation(SEATTLE, 'denied');
    await openSample(createTestPlatform({ location }));
    await screen.findByText('Enable location to see distance');
    await pressButton('Open settings');
    expect(location.openSystemSettings).toHaveBeenCalled();
    expect(location.requestPermission).not.toHaveBeenCalled();

    location.getPermission = async () => 'granted';
    await setAppState('active');
    expect(await screen.findByText('You are in CN87uo')).toBeOnTheScreen();
  });

  test('can be typed when there is no position fix', async () => {
    const { platform } = await openSample(
      createTestPlatform({ location: createTestLocation(null, 'granted') }),
    );
    await screen.findByText(/This phone has no position/);
    await pressButton('Type my grid');
    expect(screen.getByLabelText('My grid square')).toHaveDisplayValue('');
    await submitGrid('My grid square', ' fn 31 PR');
    expect(
      within(screen.getByTestId('path-panel')).getByText('From the center of your grid FN31pr'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/You are in/)).toBeNull();
    expect(createDeviceStore(platform).settings.get('myGrid')).toBe('FN31pr');
  });

  test.each([
    ['granted', 'True heading267° WDistance895 miFrom the center of your grid FN31prYou are in CN87uo'],
    ['undetermined', 'True heading267° WDistance895 miFrom the center of your grid FN31pr'],
  ])('is "My grid square", without a prompt, when the permission is %s', async (permission, expectedText) => {
    const platform = createTestPlatform({ location: createTestLocation(SEATTLE, permission) });
    createDeviceStore(platform).settings.update({ myGrid: 'FN31pr' });
    await openSample(platform);
    await screen.findByText('PAT SAMPLE');
    expect(screen.getByTestId('path-panel')).toHaveTextContent(expectedText);
    expect(platform.location.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['EM59', /heading—Distance<10\d miToo close for a heading\. You could be anywhere in your grid\./],
    ['EM58', /heading~339° NDistance~95 miOnly a rough heading this close\. You could be anywhere/],
    ['EM55', /heading~353° NDistance~298 miFrom/],
    ['CN87', /heading096° EDistance1,735 miFrom/],
  ])('%s limits the precision of the path', async (myGrid, expectedText) => {
    const platform = createTestPlatform();
    createDeviceStore(platform).settings.update({ myGrid });
    await openSample(platform);
    await screen.findByText('PAT SAMPLE');
    expect(screen.getByTestId('path-panel')).toHaveTextContent(expectedText);
  });
});

test('a typed grid replaces the position until it is cleared, and invalid text replaces nothing', async () => {
  await openStation({ callsign: 'K9ZZQ' }, { license: createLicenseServiceBody() }, createLocatedPlatform());
  await screen.findByText('PAT SAMPLE');
  await pressButton(/^Grid .*, edit$/);
  await submitGrid('Their grid', 'cn86uo');
  expect(screen.getByTestId('station-location')).toHaveTextContent(/the grid you typedCN86uo$/);
  expect(screen.getByTestId('path-panel')).toHaveTextContent(/178° SDistance69 mi/);

  await pressButton(/^Grid .*, edit$/);
  await submitGrid('Their grid', 'ZZ99');
  expect(screen.getByText(/two letters from A to R/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Their grid')).toHaveDisplayValue('ZZ99');
  expect(screen.getByTestId('path-panel')).toHaveTextContent(/69 mi/);

  await submitGrid('Their grid', '');
  expect(screen.getByTestId('path-panel')).toHaveTextContent(/1,705 mi/);
});

describe('share', () => {
  test.each([
    [
      'K9ZZQ',
      'K9ZZQ|Kilo Nine Zulu Zulu Quebec|PAT SAMPLE|Class: Extra|Address: 12 ELM ST, SPRINGFIELD, IL 62701|' +
        'Grid: EM59es|Expires: Mar 14, 2032|FCC data provided by callook.info',
    ],
    [
      'DL1XQQ',
      'DL1XQQ|Delta Lima One X-ray Quebec Quebec|Jürgen Beispiel|Country: Germany|DXCC: 230 · Fed. Rep. of Germany|' +
        'CQ zone: 14|ITU zone: 28|Grid: JO30lw|QSL routes: Bureau|No QSL by: Direct|Data provided by HamQTH.com',
    ],
  ])('sends the record of %s and nothing about the path', async (callsign, expectedLines) => {
    const responses = { license: createLicenseServiceBody(), dx: createDxRecord() };
    const { platform } = await openStation({ callsign }, responses, createLocatedPlatform());
    await screen.findByTestId('record-card');
    await pressButton('Share');
    expect(platform.share.shareText).toHaveBeenCalledWith(expectedLines.replaceAll('|', '\n'));
  });

  test('reports a failure', async () => {
    const platform = createTestPlatform({
      share: { shareText: () => Promise.reject(new Error('no activity')) },
    });
    await openStation({ callsign: 'DL1XQQ' }, { dx: createDxRecord() }, platform);
    await screen.findByTestId('record-card');
    await pressButton('Share');
    expect(await screen.findByText('Could not share')).toBeOnTheScreen();
  });
});
