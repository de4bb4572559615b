// The native projects repeat these names as strings, which no compiler checks.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appManifest from '../../app.json';
import { fontFamilies } from '../../src/ui/tokens';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main/java/app/callsignlookup';

const resolvePath = (relativePath) => path.join(__dirname, '../..', relativePath);
const readProjectFile = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');

const androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readProjectFile('ios/CallsignLookup/Info.plist');
const sceneDelegate = readProjectFile('ios/CallsignLookup/SceneDelegate.swift');

test('both projects start the registered component, and request the debug entry point from Metro', () => {
  expect(sceneDelegate).toContain(`withModuleName: "${appManifest.name}"`);
  expect(sceneDelegate).toContain('forBundleRoot: "dev/phone/index"');
  expect(readProjectFile(`${ANDROID_SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(`= "${appManifest.name}"`);
  expect(readProjectFile(`${ANDROID_SOURCE_DIRECTORY}/MainApplication.kt`)).toContain('= "dev/phone/index"');
});

test('both projects declare the deep link scheme and only foreground location access', () => {
  expect(androidManifest).toContain('android:scheme="callsignlookup"');
  expect(infoPlist).toContain('<string>callsignlookup</string>');
  expect(androidManifest.match(/\w+_LOCATION/g)).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']);
  expect(infoPlist.match(/NSLocation\w+|UIBackgroundModes/g)).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test.each(['android/app/fonts.gradle', 'ios/CallsignLookup.xcodeproj/project.pbxproj'])(
  '%s references an installed file for each bundled font family',
  (buildFile) => {
    const fontPaths = readProjectFile(buildFile).match(/\w+\/\w+\.ttf/g);
    const familyNames = fontPaths.map((fontPath) => path.basename(fontPath, '.ttf').replace(/_\d+/, '-'));
    expect(familyNames).toEqual(Object.values(fontFamilies).filter((name) => name !== 'System'));
    for (const fontPath of fontPaths) {
      expect(existsSync(resolvePath(`node_modules/@expo-google-fonts/geist-mono/${fontPath}`))).toBe(true);
      expect(infoPlist).toContain(`<string>${path.basename(fontPath)}</string>`);
    }
  },
);
