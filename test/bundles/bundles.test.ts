import { buildBundle, compileBundle, PHONE_PLATFORMS } from './buildBundle';

const HERMES_BYTECODE_MAGIC = 0x1f1903c103bc1fc6n;
const TOOLING_PATH_PATTERN = /^(dev|test|bench|tools|server)\/|^(src|core)\/.*\.test\./;
const BROWSER_PACKAGE_PATTERN = /^node_modules\/(react-dom|react-native-web|maplibre-gl)\//;
const RELEASE_ONLY_PACKAGES = ['react-native-google-mobile-ads', 'react-native-iap'];

jest.setTimeout(600_000);

function listReleaseOnlyPackages(modulePaths) {
  return RELEASE_ONLY_PACKAGES.filter((name) =>
    modulePaths.some((path) => path.startsWith(`node_modules/${name}/`)),
  );
}

test.concurrent.each(PHONE_PLATFORMS)(
  'the %s release bundle compiles with Hermes and holds nothing from dev/ or test/',
  async (platform) => {
    const { bundlePath, modulePaths } = await buildBundle(platform, 'index.js');
    expect(modulePaths).toContain('src/app/App.tsx');
    expect(listReleaseOnlyPackages(modulePaths)).toEqual(RELEASE_ONLY_PACKAGES);
    expect(modulePaths.filter((path) => TOOLING_PATH_PATTERN.test(path))).toEqual([]);
    expect(modulePaths.filter((path) => BROWSER_PACKAGE_PATTERN.test(path))).toEqual([]);
    // The optimizer takes several times as long and rejects no additional source.
    expect((await compileBundle(bundlePath, ['-O0'])).readBigUInt64LE()).toBe(HERMES_BYTECODE_MAGIC);
  },
);

// This runs after the release bundles, so that Metro's cache is warm.
test("the debug entry point bundles the device adapters and the fakes, without the ad network's or store's code", async () => {
  const { modulePaths } = await buildBundle('android', 'dev/phone/index.tsx');
  expect(modulePaths).toEqual(
    expect.arrayContaining([
      'src/platform/native/createDeviceAdapters.ts',
      'dev/fakes/createFakeAdProvider.tsx',
      'dev/fakes/createFakePurchases.ts',
    ]),
  );
  expect(listReleaseOnlyPackages(modulePaths)).toEqual([]);
});
