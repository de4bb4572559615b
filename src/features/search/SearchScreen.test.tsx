import { MAX_SEARCH_PAGE } from '@callsign-lookup/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLicenseSummary } from '../../../test/support/createLicenseSummary';
import { mockServices } from '../../../test/support/mockServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { NearMisses } from './NearMisses';
import { SearchScreen } from './SearchScreen';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const countRows = () => screen.queryAllByTestId('license-row').length;
const createErrorResponse = (error, status) => new Response(JSON.stringify({ error }), { status });
const createPage = (page, hasMore, ...callsigns) => ({
  results: callsigns.map(createLicenseSummary),
  page,
  hasMore,
});

function searchByName(name = 'Sample') {
  fillField('Name', name);
  pressButton('Search');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Advanced Search', () => {
  test('rejects a blank form and a short ZIP without a request', async () => {
    const fetchMock = mockServices(() => undefined);
    await renderScreen(SearchScreen);
    searchByName('  ');
    expect(screen.getByText('Fill in at least one field')).toBeVisible();
    fillField('ZIP', '6111');
    pressButton('Search');
    expect(screen.getByText(/5-digit ZIP/)).toBeVisible();
    expect(screen.queryByText('Fill in at least one field')).toBeNull();
    expect(fetchMock).not.toHaveBeenCalled();
  });

  test('removes the previous results when the form is rejected', async () => {
    mockServices(() => createPage(1, false, 'K1AA'));
    await renderScreen(SearchScreen);
    searchByName();
    await screen.findByText('K1AA');
    fillField('ZIP', '061');
    searchByName('Ashgrove');
    expect(countRows()).toBe(0);
  });

  test('sends every field as text', async () => {
    const fetchMock = mockServices(() => createPage(1, false));
    await renderScreen(SearchScreen);
    fillField('City', 'St. Paul');
    fillField('ZIP', '06111-1400');
    pressButton('State: Any state');
    fireEvent.press(screen.getByText('Connecticut (CT)'));
    pressButton('Class: Any class');
    fireEvent.press(screen.getByText('Technician Plus'));
    searchByName(' O’Brien & 100% ');
    expect(screen.getByRole('progressbar', { name: 'Searching…' })).toBeVisible();
    expect(await screen.findByText('No active licenses match')).toBeVisible();
    expect(Object.fromEntries(new URL(fetchMock.mock.calls[0][0]).searchParams)).toEqual({
      name: 'O’Brien & 100%',
      city: 'St. Paul',
      state: 'CT',
      zip: '06111',
      operClass: 'Technician Plus',
      page: '1',
    });
  });

  test('keeps its rows when the next page fails, and appends each license once after a retry', async () => {
    const responses = [createPage(1, true, 'K1AA', 'K1BB'), undefined, createPage(2, false, 'K1BB', 'K1CC')];
    const fetchMock = mockServices(() => responses.shift());
    await renderScreen(SearchScreen);
    searchByName();
    fireEvent.press(await screen.findByText('Load more'));
    await screen.findByText('Search unavailable');
    expect(countRows()).toBe(2);
    pressButton('Try again');
    await screen.findByText('3 active licenses');
    expect(fetchMock.mock.lastCall[0]).toContain('page=2');
    expect(screen.queryByText('Load more')).toBeNull();
  });

  test('asks for a narrower search on the last permitted page', async () => {
    mockServices(() => createPage(MAX_SEARCH_PAGE, true, 'K1AA'));
    await renderScreen(SearchScreen);
    searchByName();
    expect(await screen.findByText('More licenses match')).toBeVisible();
    expect(screen.queryByText('Load more')).toBeNull();
  });

  test.each([
    ['a 503', () => createErrorResponse('unavailable', 503), /did not answer/],
    ['an HTML body', () => '<html>Sign in to this network</html>', /did not answer/],
    ['a 429', () => createErrorResponse('rate_limited', 429), /Too many searches/],
  ])(
    'shows "Search unavailable" after %s, and searches again on request',
    async (_description, getResponse, message) => {
      mockServices(getResponse);
      await renderScreen(SearchScreen);
      searchByName();
      expect(await screen.findByText('Search unavailable')).toBeVisible();
      expect(screen.getByText(message)).toBeVisible();
      mockServices(() => createPage(1, false, 'K1AA'));
      pressButton('Search');
      expect(await screen.findByText('1 active license')).toBeVisible();
    },
  );

  test('names the missing connection when offline', async () => {
    const { platform } = await renderScreen(SearchScreen);
    platform.network.setIsOnline(false);
    searchByName();
    expect(await screen.findByText(/You're offline/)).toBeVisible();
  });

  test('keeps its results during a visit to a station or to Vanity, until it is cleared', async () => {
    const fetchMock = mockServices(() => createPage(1, false, 'K1AA'));
    const { navigation } = await renderScreen(SearchScreen);
    searchByName();
    fireEvent.press(await screen.findByText('K1AA'));
    expect(navigation.getCurrentRoute().params).toEqual({ callsign: 'K1AA', mode: 'US' });
    act(() => navigation.goBack());

    fireEvent.press(screen.getByRole('radio', { name: 'Vanity Check' }));
    expect(countRows()).toBe(0);
    fillField(/^Vanity call/, 'K1VAN');
    fireEvent.press(screen.getByRole('radio', { name: 'Advanced Search' }));
    expect(countRows()).toBe(1);
    expect(screen.getByDisplayValue('K1VAN', { includeHiddenElements: true })).not.toBeVisible();
    expect(fetchMock).toHaveBeenCalledTimes(1);

    pressButton('Clear');
    expect(countRows()).toBe(0);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('NearMisses', () => {
  const NearMissesOfK1ABD = () => <NearMisses callsign="K1ABD" />;

  test("lists the server's order, and opens a call on top of the current station", async () => {
    mockServices((url) =>
      url.pathname === '/near-misses/K1ABD' ? createPage(1, false, 'K1BAD', 'K1ABC') : undefined,
    );
    const params = { callsign: 'K1ABD' };
    const { navigation } = await renderScreen(NearMissesOfK1ABD, { routeName: 'Station', params });
    const [firstRow] = await screen.findAllByTestId('license-row');
    fireEvent.press(firstRow);
    expect(navigation.getRootState().routes.map((route) => route.params.callsign)).toEqual([
      'K1ABD',
      'K1BAD',
    ]);
  });

  test.each([
    ['no result', createPage(1, false)],
    ['a failure', undefined],
  ])('renders nothing after %s', async (_description, response) => {
    const fetchMock = mockServices(() => response);
    await renderScreen(NearMissesOfK1ABD);
    await waitFor(() => expect(fetchMock).toHaveBeenCalled());
    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(screen.queryByText(/./)).toBeNull();
  });
});
