// The entry point of debug builds. It reaches the services of `npm run dev` through the preview's proxy.
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import type { AppConfig } from '../../src/api/AppConfig';
import { App } from '../../src/app/App';
import { createDeviceAdapters } from '../../src/platform/native/createDeviceAdapters';
import { PROXY_PATHS } from '../browser/proxyPaths';
import { createFakeAdProvider } from '../fakes/createFakeAdProvider';
import { createFakePurchases } from '../fakes/createFakePurchases';
import { SampleDataFrame } from '../SampleDataFrame';

/** Android needs `adb reverse tcp:5173 tcp:5173`. */
const PREVIEW_ORIGIN = 'http://localhost:5173';

const config = { ...PROXY_PATHS };
for (const service of Object.keys(config) as (keyof AppConfig)[])
  config[service] = PREVIEW_ORIGIN + config[service];

const deviceAdapters = createDeviceAdapters();
const platform = {
  ...deviceAdapters,
  adProvider: createFakeAdProvider(),
  purchases: createFakePurchases(deviceAdapters.storage),
};

function DebugApp() {
  return (
    <SampleDataFrame>
      <App platform={platform} config={config} />
    </SampleDataFrame>
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);
