import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { name as appName, release } from './app.json';
import { App } from './src/app/App';
import { createDeviceAdapters } from './src/platform/native/createDeviceAdapters';
import { createNativeAdProvider } from './src/platform/native/createNativeAdProvider';
import { createNativePurchases } from './src/platform/native/createNativePurchases';

const platform = {
  ...createDeviceAdapters(),
  adProvider: createNativeAdProvider(release.bannerAdUnitIds[Platform.OS]),
  purchases: createNativePurchases(release.removeAdsProductId),
};

function ReleaseApp() {
  return createElement(App, { platform, config: release.services });
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
