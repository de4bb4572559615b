import appManifest from '../../app.json';
import { validateReleaseSettings } from './validateReleaseSettings';

function createManifest({ serverUrl = 'https://api.example.org', adUnitId = 'ca-app-pub-1/2' }) {
  return {
    release: {
      ...appManifest.release,
      services: { ...appManifest.release.services, serverUrl },
      bannerAdUnitIds: { android: 'ca-app-pub-1/3', ios: adUnitId },
    },
    'react-native-google-mobile-ads': { android_app_id: 'ca-app-pub-1~4', ios_app_id: 'ca-app-pub-1~5' },
  };
}

test.each(['https://api.example.org', 'https://example.org:8443/callsign/v1'])(
  'accepts serverUrl %s',
  (serverUrl) => {
    expect(validateReleaseSettings(createManifest({ serverUrl }))).toEqual([]);
  },
);

test.each([
  '',
  'api.example.org',
  'http://api.example.org',
  'https://api.example.org/',
  'https://api.example.org ',
  'https://api.example.org?key=1',
  'https://user:password@api.example.org',
])('rejects serverUrl %j and names the setting', (serverUrl) => {
  expect(validateReleaseSettings(createManifest({ serverUrl }))).toEqual([
    expect.stringMatching(/^error: app\.json release\.services\.serverUrl: expected an https URL/),
  ]);
});

test('rejects an app ID used as an ad unit ID', () => {
  expect(validateReleaseSettings(createManifest({ adUnitId: 'ca-app-pub-1~5' }))).toEqual([
    'error: app.json release.bannerAdUnitIds.ios: expected ca-app-pub-<digits>/<digits>',
  ]);
});

test('warns about a sample ad identifier', () => {
  const manifest = createManifest({ adUnitId: 'ca-app-pub-3940256099942544/2934735716' });
  expect(validateReleaseSettings(manifest)).toEqual([expect.stringMatching(/^warning: .* test ads$/)]);
});
