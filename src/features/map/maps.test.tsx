import { createGridPosition } from '@callsign-lookup/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { listAnnouncements } from '../../../test/support/listAnnouncements';
import { renderScreen } from '../../../test/support/renderScreen';
import { NativeMapView } from '../../platform/native/NativeMapView';
import { createDeviceStore } from '../../store/createDeviceStore';
import { useLocationRefresh } from '../location/useLocationRefresh';
import { MapScreen } from './MapScreen';
import { StationMap } from './StationMap';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Map: 'Map',
}));

const TOKYO_STATION = createGridPosition('PM95tq');
const JAPAN_STATION = {
  position: { lat: 36.4, lon: 138.38 },
  precision: 'country',
  grid: null,
  radiusKm: 800,
};

const getByTestId = (testId) => screen.getByTestId(testId, { includeHiddenElements: true });
const getMapProps = () => getByTestId('test-map-view').props;
const listFeatures = (sourceId) => getMapProps().mapStyle.sources[sourceId].data.features;
const listKinds = (sourceId) => listFeatures(sourceId).map(({ properties }) => properties.kind);
const pressControl = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

const InlineMapScreen = ({ route }) => <StationMap {...route.params} />;

async function renderMap(Screen, { stationPosition = TOKYO_STATION, myGrid = 'DM04vb', ...overrides } = {}) {
  const platform = createTestPlatform(overrides);
  createDeviceStore(platform).settings.update({ units: 'km', ...(myGrid && { myGrid }) });
  function ScreenWithLocation(props) {
    useLocationRefresh();
    return <Screen {...props} />;
  }
  const result = await renderScreen(ScreenWithLocation, {
    platform,
    params: { callsign: 'JA1XAA', stationPosition, pathType: 'short' },
  });
  const layout = { width: 390, height: Screen === MapScreen ? 550 : 190 };
  act(() => getByTestId('map-frame').props.onLayout({ nativeEvent: { layout } }));
  return result;
}

describe('StationMap', () => {
  test('draws the pin, the grid square and only the nearby land, and opens the full-screen map', async () => {
    const { navigation } = await renderMap(InlineMapScreen);
    expect(listFeatures('markers')).toMatchObject([
      { properties: { kind: 'station', label: 'PM95tq near Tokyo' } },
    ]);
    expect(listKinds('path')).toEqual(['stationArea', 'gridSquare']);
    const longitudes = listFeatures('base')[0]
      .geometry.coordinates.flat(2)
      .map(([lon]) => lon);
    expect(Math.min(...longitudes)).toBeGreaterThanOrEqual(120);

    pressControl('button', 'Open full-screen map. J A 1 X A A in grid square P M 9 5 T Q.');
    expect(navigation.getCurrentRoute().params).toEqual({
      callsign: 'JA1XAA',
      stationPosition: TOKYO_STATION,
      pathType: 'short',
    });
    expect(navigation.getCurrentRoute().name).toBe('Map');
  });

  test.each(['country', 'area'])('has no pin or grid square for precision %s', async (precision) => {
    await renderMap(InlineMapScreen, { stationPosition: { ...JAPAN_STATION, precision } });
    expect([...listKinds('markers'), ...listKinds('path')]).toEqual(['stationArea']);
    expect(screen.getByRole('button', { name: /Its exact position is unknown/ })).toBeOnTheScreen();
  });

  test('says when the map cannot be drawn', async () => {
    await renderMap(InlineMapScreen);
    act(() => getMapProps().onError());
    expect(getByTestId('map-failed')).toHaveTextContent('The map could not be drawn on this phone.');
  });
});

describe('MapScreen', () => {
  test('draws every layer on both projections, with a text equivalent', async () => {
    await renderMap(MapScreen);
    const kinds = ['base', 'night', 'path'].flatMap(listKinds);
    expect(kinds.join(' ')).toBe(
      'land lakes countryBorders stateBorders night terminator greyLine stationArea gridSquare path',
    );
    expect(listKinds('markers')).toEqual(['origin', 'station']);
    expect(JSON.stringify(getMapProps().mapStyle)).not.toContain('://');
    expect(screen.root).toHaveTextContent(/306° NW8,8\d\d kmFrom your grid \(DM04vb\) to PM95tq/);
    expect(
      screen.getByRole('img', { name: /P M 9 5 T Q\. At the station: Night\. At your end: Night\./ }),
    ).toBeVisible();

    pressControl('radio', /Azimuthal/);
    for (const kind of [...kinds, 'origin-pin', 'station-pin'])
      expect(screen.getAllByTestId(`azimuthal-${kind}`, { includeHiddenElements: true })).not.toEqual([]);
    expect(getByTestId('azimuthal-origin-pin').props).toMatchObject({
      cx: expect.closeTo(0),
      cy: expect.closeTo(0),
    });
  });

  test('the long path leaves in the opposite direction', async () => {
    await renderMap(MapScreen);
    pressControl('radio', 'Long path');
    expect(screen.root).toHaveTextContent(/126° SE31,2\d\d km/);
    expect(listAnnouncements().at(-1)).toMatch(/^Heading 126 degrees/);
    expect(screen.getByLabelText('From your grid (D M 0 4 V B) to P M 9 5 T Q')).toBeVisible();
    const [start, next] = listFeatures('path').at(-1).geometry.coordinates;
    expect([next[0] > start[0], next[1] < start[1]]).toEqual([true, true]);
  });

  test('a new minute replaces only the night side', async () => {
    jest.useFakeTimers();
    const { platform } = await renderMap(MapScreen);
    const { mapStyle, camera } = getMapProps();
    platform.clock.setTime(platform.clock.now() + 60_000);
    act(() => jest.advanceTimersByTime(5000));
    jest.useRealTimers();
    const changedIds = Object.keys(mapStyle.sources).filter(
      (id) => mapStyle.sources[id].data.features !== listFeatures(id),
    );
    expect(changedIds).toEqual(['night']);
    expect(getMapProps().camera).toBe(camera);
  });

  test('loads the places where a gesture ends, zooms from there and resets', async () => {
    await renderMap(MapScreen);
    const { camera } = getMapProps();
    act(() => getMapProps().onCameraChange({ center: { lat: 41.7, lon: -72.7 }, zoom: 9 }));
    expect(listFeatures('places').map(({ properties }) => properties.label)).toContain('•Hartford');
    expect(getMapProps().camera).toBe(camera);

    pressControl('button', 'Zoom in');
    expect(getMapProps().camera).toEqual({
      center: { lat: expect.closeTo(41.7), lon: expect.closeTo(-72.7) },
      zoom: 10,
    });
    pressControl('button', 'Reset view');
    expect(getMapProps().camera).toEqual(camera);
  });

  test('without an origin, shows the region around the station and asks for a location', async () => {
    await renderMap(MapScreen, { myGrid: null });
    expect(listKinds('markers')).toEqual(['station']);
    expect(getMapProps().camera.zoom).toBe(6.5);
    expect(screen.getByText('Enable location to see distance')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('the native adapter keeps all positions out of the style that iOS writes to disk', async () => {
    await renderMap(MapScreen, { MapView: NativeMapView });
    const { mapStyle } = screen.UNSAFE_getByType(NativeMapView).props;
    expect(screen.UNSAFE_getByType('Map').props.mapStyle).toEqual({
      version: 8,
      'font-faces': { 'GeistMono-Medium': expect.stringMatching(/^asset:/) },
      sources: {},
      layers: mapStyle.layers.slice(0, 1),
    });
    expect(screen.UNSAFE_getAllByType('Layer').map(({ props }) => props)).toEqual(mapStyle.layers.slice(1));
  });
});
