import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { mockServices } from '../../../test/support/mockServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { CallsignResearchScreen } from './CallsignResearchScreen';
import { EndedLicenseNotice } from './EndedLicenseNotice';
import { LicenseTermBadge } from './LicenseTermBadge';
import { VanityPanel } from './VanityPanel';

const AVAILABILITY_CLAIM = /\b(availab\w*|free|vacant|unassigned)\b/i;
const UPDATED_AT = '2027-01-06T13:00:00.000Z';
const GRACE_PERIOD_NOTE = 'Recently expired calls may still be in a grace period.';

function createServiceRecord(callsign, expiryDate = '03/14/2032') {
  return {
    status: 'VALID',
    type: 'PERSON',
    current: { callsign, operClass: 'EXTRA' },
    previous: { callsign: '', operClass: '' },
    name: 'PAT SAMPLE',
    address: { line1: '12 ELM ST', line2: 'SPRINGFIELD, IL 62701' },
    location: { latitude: '', longitude: '', gridsquare: '' },
    otherInfo: { grantDate: '03/14/2012', expiryDate, frn: '0000000000' },
  };
}

function createLicenseDetail(fields = {}) {
  // prettier-ignore
  return {
    id: 1, callsign: 'K9ZZQ', type: 'PERSON', name: 'Sample, Pat', operClass: 'Extra', status: 'A', frn: '',
    street: '', poBox: '', attentionLine: '', city: 'Springfield', state: 'IL', zip: '62701',
    grantDate: '2022-03-14', expiryDate: '2032-03-14', cancellationDate: null, lastActionDate: null,
    previousCallsign: null, successorCallsign: null, trusteeCallsign: null, trusteeName: null,
    ...fields,
  };
}

function createSearchPage(results, fields = {}) {
  const defaults = { expiryDate: null, reassignmentDate: null, morseWeight: 48, pendingApplicationCount: 0 };
  return {
    results: results.map((result) => ({ state: 'notInRecords', ...defaults, ...result })),
    page: 1,
    hasMore: false,
    stateCounts: { assigned: 2_000, waiting: 27, notInRecords: 1 },
    updatedAt: UPDATED_AT,
    applicationsUpdatedAt: UPDATED_AT,
    ...fields,
  };
}

/** Returns the mutable responses. A `null` response is a network error. */
function mockVanityServices(overrides = {}) {
  const responses = {
    answer: { status: 'INVALID' },
    licenses: [],
    receipts: [],
    searchPage: null,
    ...overrides,
  };
  const searchQueries = [];
  const fetchMock = mockServices(({ pathname, searchParams }) => {
    const { answer, licenses, receipts, searchPage } = responses;
    if (pathname.endsWith('/json')) return answer ?? undefined;
    if (pathname.startsWith('/licenses/')) return licenses ? { licenses, updatedAt: UPDATED_AT } : undefined;
    if (pathname.startsWith('/vanity/applications/'))
      return receipts ? { receipts, updatedAt: UPDATED_AT } : undefined;
    searchQueries.push(Object.fromEntries(searchParams));
    return searchPage ?? undefined;
  });
  return { responses, searchQueries, fetchMock };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitText(text) {
  fireEvent.changeText(screen.getByLabelText('Vanity call or pattern'), text);
  pressButton('Check');
}

async function renderAndSubmit(text, options) {
  const rendered = await renderScreen(VanityPanel, options);
  submitText(text);
  return rendered;
}

/** Waits for `text`, then asserts that no text or accessible name on the screen makes an availability claim. */
async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
  const texts = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').flatMap((node) => [
    node.props['aria-label'] ?? node.props.accessibilityLabel,
    ...node.children.filter((child) => typeof child === 'string'),
  ]);
  expect(texts.join('\n')).not.toMatch(AVAILABILITY_CLAIM);
}

test('no source file of the feature contains an availability claim', () => {
  const sourcePaths = [__dirname, path.join(__dirname, '../../../core/src/vanity')]
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((sourcePath) => !sourcePath.includes('.test.'));
  expect(sourcePaths).toContain(path.join(__dirname, 'VanityPanel.tsx'));
  expect(
    sourcePaths.filter((sourcePath) => AVAILABILITY_CLAIM.test(readFileSync(sourcePath, 'utf8'))),
  ).toEqual([]);
});

describe('verdict', () => {
  test('names the holder of an assigned callsign and opens the station', async () => {
    mockVanityServices({ answer: createServiceRecord('K9ZZQ') });
    const { navigation } = await renderAndSubmit(' k9zzq/p ');
    await expectText('Assigned to PAT SAMPLE, expires Mar 14, 2032');
    await expectText(GRACE_PERIOD_NOTE);
    pressButton('Open station');
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Station', params: { callsign: 'K9ZZQ' } });
  });

  test.each([
    ['an unknown callsign', { status: 'INVALID' }],
    ['a former callsign', createServiceRecord('K9ZZQ')],
  ])('%s is not in current records', async (_, answer) => {
    mockVanityServices({ answer });
    await renderAndSubmit('KD9XYZ');
    await expectText('Not in current records');
    await expectText(GRACE_PERIOD_NOTE);
  });

  test.each([
    ['an update', { status: 'UPDATING' }, 'Database is refreshing, try again shortly'],
    ['a network error', null, 'Lookup service unavailable'],
    ['an HTML body', '<html>', 'Lookup service unavailable'],
  ])('%s gives no verdict until a retry succeeds', async (_, answer, expectedMessage) => {
    const { responses } = mockVanityServices({ answer });
    await renderAndSubmit('K1ZZZ');
    await expectText(expectedMessage);
    expect(screen.queryByText('Not in current records')).toBeNull();
    responses.answer = { status: 'INVALID' };
    pressButton('Try again');
    await expectText('Not in current records');
  });

  test('a repeated check that fails removes the previous verdict', async () => {
    const { responses } = mockVanityServices();
    await renderAndSubmit('K1ZZZ');
    await expectText('Not in current records');
    responses.answer = null;
    pressButton('Check');
    await expectText('Lookup service unavailable');
    expect(screen.queryByText('Not in current records')).toBeNull();
  });

  test('a slow answer does not replace that of a later check', async () => {
    let resolveSlowAnswer;
    const { responses } = mockVanityServices({
      answer: new Promise((resolve) => (resolveSlowAnswer = resolve)),
    });
    await renderAndSubmit('K1ZZZ');
    await expectText('Checking the license…');
    responses.answer = createServiceRecord('K9ZZQ');
    submitText('K9ZZQ');
    await expectText(/^Assigned to/);
    await act(async () => resolveSlowAnswer({ status: 'INVALID' }));
    expect(screen.queryByText('Not in current records')).toBeNull();
  });

  test('offline, it shows the format and the sound, and checks on reconnection', async () => {
    const { fetchMock } = mockVanityServices();
    const platform = createTestPlatform();
    platform.network.setIsOnline(false);
    await renderAndSubmit('KP4AA', { platform });
    await expectText("You're offline");
    for (const text of [
      'Group B, 2×2',
      'Advanced or higher',
      'Must be in Puerto Rico',
      'Kilo Papa Four Alfa Alfa',
      '56',
      '9',
    ])
      await expectText(text);
    expect(screen.getByRole('img', { name: /^Morse code: dah dit dah, dit dah dah dit,/ })).toBeOnTheScreen();
    expect(fetchMock).not.toHaveBeenCalled();
    act(() => platform.network.setIsOnline(true));
    await expectText('Not in current records');
  });

  test('invalid input sends no request and offers a correction', async () => {
    const { fetchMock } = mockVanityServices();
    await renderAndSubmit('KISOS');
    await expectText('Not a valid callsign');
    expect(fetchMock).not.toHaveBeenCalled();
    pressButton('K 1 S O S');
    await expectText('Not in current records');
    await expectText('Never assigned as a vanity call');
    await expectText('SOS is the distress signal.');
  });
});

describe('research', () => {
  function renderResearch() {
    return renderScreen(CallsignResearchScreen, {
      routeName: 'CallsignResearch',
      params: { callsign: 'K9ZZQ' },
    });
  }

  test('lists each holder with how the license ended, and opens a successor callsign', async () => {
    const licenses = [
      createLicenseDetail(),
      createLicenseDetail({ id: 2, status: 'C', cancellationDate: '2019-06-01', successorCallsign: 'W3MO' }),
      createLicenseDetail({ id: 3, status: 'E', expiryDate: '2011-01-22', cancellationDate: '2013-01-23' }),
    ];
    mockVanityServices({ answer: createServiceRecord('K9ZZQ'), licenses });
    const { navigation } = await renderResearch();
    await expectText('3 licenses');
    expect(
      screen.getAllByText(/^(Current holder|Canceled|Expired)/).map(({ props }) => props.children),
    ).toEqual(['Current holder', 'Canceled Jun 1, 2019 for a new call', 'Expired Jan 22, 2011, not renewed']);
    expect(screen.getAllByText('FCC data as of Jan 6, 2027')).toHaveLength(2);
    pressButton(/W 3 M O/);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Station', params: { callsign: 'W3MO' } });
  });

  test('gives the end of a grace period and the estimate', async () => {
    mockVanityServices({ licenses: [createLicenseDetail({ expiryDate: '2025-05-03' })] });
    await renderResearch();
    await expectText(/^Expired May 3, 2025\. In its grace period until May 3, 2027/);
    await expectText('Cannot be reassigned before May 4, 2027 (estimate)');
  });

  test('does not describe a license whose termination is pending as active', async () => {
    mockVanityServices({ licenses: [createLicenseDetail({ status: 'X' })] });
    await renderResearch();
    await expectText('Termination pending: the call stays assigned until the FCC decides.');
  });

  test('applies the 30-day rule to a backdated cancellation', async () => {
    const license = createLicenseDetail({
      status: 'C',
      cancellationDate: '2025-01-11',
      lastActionDate: '2026-12-31',
    });
    mockVanityServices({ licenses: [license] });
    await renderResearch();
    await expectText('Cannot be reassigned before Jan 31, 2027 (estimate)');
  });

  test.each([
    [
      'an active license after its grace period',
      { expiryDate: '2022-03-20' },
      /no reassignment date can be estimated/,
    ],
    [
      'a license that ended long ago',
      { status: 'C', cancellationDate: '2020-01-01' },
      /^No dates on record apply/,
    ],
    ['a callsign that is never assigned', { callsign: 'WR4AAA' }, /^The FCC lists an active license/],
  ])('gives no reassignment date for %s', async (_, fields, expectedText) => {
    mockVanityServices({ licenses: [createLicenseDetail(fields)] });
    await renderResearch();
    await expectText(expectedText);
    expect(screen.queryByText(/reassigned before/)).toBeNull();
  });

  test('counts pending applications under the verdict', async () => {
    const receipts = [
      { receiptDate: '2026-12-29', applicationCount: 1 },
      { receiptDate: '2027-01-04', applicationCount: 2 },
    ];
    mockVanityServices({ receipts });
    await renderResearch();
    for (const text of [
      'Not in current records',
      '3 pending applications for this call',
      'Received Jan 4, 2027',
    ])
      await expectText(text);
  });

  test.each([
    ['licenses', 'FCC records could not be loaded', /^No holder/],
    ['receipts', 'Pending applications could not be loaded', /^None on record/],
  ])('a failed request for %s is not shown as an empty result', async (name, expectedMessage, emptyText) => {
    const { responses } = mockVanityServices({ [name]: null });
    await renderResearch();
    await expectText(expectedMessage);
    expect(screen.queryByText(emptyText)).toBeNull();
    responses[name] = [];
    pressButton('Reload');
    await expectText(emptyText);
  });
});

describe('pattern search', () => {
  test('shows each state and opens the research of a row', async () => {
    const searchPage = createSearchPage([
      { callsign: 'KA7A', state: 'assigned', expiryDate: '2032-03-14', reassignmentDate: '2034-03-15' },
      { callsign: 'KB7A', state: 'assigned', expiryDate: '2026-03-14', reassignmentDate: '2028-03-15' },
      { callsign: 'KC7A', state: 'assigned', expiryDate: '2022-03-20' },
      { callsign: 'KD7A', state: 'waiting', reassignmentDate: '2027-10-31' },
      { callsign: 'KL7A', pendingApplicationCount: 2 },
    ]);
    mockVanityServices({ searchPage });
    const { navigation } = await renderAndSubmit('k?7a');
    await expectText('2,028 calls: 2,000 assigned, 27 in a waiting period, 1 not in current records');
    await expectText('Assigned, expires Mar 14, 2032');
    await expectText('Assigned, grace period until Mar 14, 2028');
    await expectText('Assigned, still listed after its grace period');
    await expectText('Waiting period until Oct 31, 2027 (estimate)');
    await expectText('2 pending applications');
    await expectText('Needs an address in Alaska');
    pressButton(/^K L 7 A/);
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CallsignResearch',
      params: { callsign: 'KL7A' },
    });
  });

  test('dates the list by the older of the licenses and the applications', async () => {
    const applicationsUpdatedAt = '2026-12-20T13:00:00.000Z';
    mockVanityServices({ searchPage: createSearchPage([{ callsign: 'K1AA' }], { applicationsUpdatedAt }) });
    await renderAndSubmit('K1??');
    await expectText(/FCC data as of Dec 20, 2026/);
  });

  test('sends the format, the area, the filters and the order', async () => {
    const { searchQueries } = mockVanityServices({
      searchPage: createSearchPage([], { applicationsUpdatedAt: null }),
    });
    await renderScreen(VanityPanel);
    for (const [buttonName, ...optionNames] of [
      ['Browse by format', '2 by 1'],
      [/^Alaska/],
      [/^Show/, 'In a waiting period'],
      [/^Your class/, 'General'],
      [/^Sort by/, 'Soonest date'],
    ]) {
      pressButton(buttonName);
      for (const name of optionNames) fireEvent.press(screen.getByRole('radio', { name }));
    }
    await expectText('No calls match these filters');
    await expectText(/^Pending applications are not loaded/);
    expect(searchQueries.at(-1)).toEqual({
      pattern: '2×1INALASKA',
      state: 'waiting',
      operClass: 'General',
      sort: 'date',
      page: '1',
    });
  });

  test('keeps its rows when the next page fails, and appends that page on a retry', async () => {
    const { responses, searchQueries } = mockVanityServices({
      searchPage: createSearchPage([{ callsign: 'K1AA' }], { hasMore: true }),
    });
    await renderAndSubmit('K1??');
    await expectText('K1AA');
    responses.searchPage = null;
    pressButton('Load more');
    await expectText('Search unavailable');
    responses.searchPage = createSearchPage([{ callsign: 'K1BY' }], { page: 2 });
    pressButton('Try again');
    await expectText('K1BY');
    await expectText('K1AA');
    expect(searchQueries.map(({ page }) => page)).toEqual(['1', '2', '2']);
    expect(screen.queryByText('Load more')).toBeNull();
  });

  test('refuses a wide pattern without a request, and searches a narrower one', async () => {
    const { searchQueries } = mockVanityServices({ searchPage: createSearchPage([{ callsign: 'N4AAA' }]) });
    await renderAndSubmit('?4???');
    await expectText(/^That covers 52,413 calls/);
    pressButton(/^N 4 question mark/);
    await expectText('N4AAA');
    expect(searchQueries.map(({ pattern }) => pattern)).toEqual(['N4???']);
  });

  test('says that it is offline', async () => {
    const platform = createTestPlatform();
    platform.network.setIsOnline(false);
    await renderAndSubmit('K1??', { platform });
    await expectText("You're offline");
  });
});

test.each([
  ['2027-04-08', []],
  [null, []],
  ['2027-04-07', ['Renewal window: expires Apr 7, 2027']],
  ['2027-01-07', ['Renewal window: expires Jan 7, 2027']],
  ['2027-01-06', ['Expired', 'Grace period until Jan 6, 2029']],
  ['2025-01-06', ['Expired']],
])('LicenseTermBadge for expiry date %s shows %j', async (expiryDate, expectedLabels) => {
  await renderScreen(() => <LicenseTermBadge expiryDate={expiryDate} />);
  expect(screen.queryAllByText(/./).map(({ props }) => props.children)).toEqual(expectedLabels);
});

test('EndedLicenseNotice appears only for a callsign whose last license has ended', async () => {
  const endedLicense = createLicenseDetail({ status: 'T', cancellationDate: '2026-02-03' });
  const licensesByPath = { '/licenses/K1AA': [], '/licenses/K1AB': [createLicenseDetail(), endedLicense] };
  mockServices(({ pathname }) => ({
    licenses: licensesByPath[pathname] ?? [endedLicense],
    updatedAt: UPDATED_AT,
  }));
  const { navigation } = await renderScreen(() =>
    ['K1AA', 'K1AB', 'K1AC'].map((callsign) => <EndedLicenseNotice key={callsign} callsign={callsign} />),
  );
  await expectText('Terminated Feb 3, 2026');
  pressButton(/^Callsign history/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CallsignResearch',
    params: { callsign: 'K1AC' },
  });
});

test('EndedLicenseNotice shows the grace period of a license that the FCC still lists as active', async () => {
  mockVanityServices({ licenses: [createLicenseDetail({ expiryDate: '2025-05-03' })] });
  await renderScreen(() => <EndedLicenseNotice callsign="K9ZZQ" />);
  await expectText('Grace period until May 3, 2027');
});
