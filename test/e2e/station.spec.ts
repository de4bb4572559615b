import { createLicenseServiceBody } from '../support/licenseServiceBodies';
import {
  expect,
  expectNoAccessibilityViolations,
  getVisibleText,
  lookUpCallsign,
  navigateBack,
  openTab,
  test,
} from './support';

const LICENSE_SERVICE_PATTERN = '**/services/license/**';
const DATE_PATTERN = '[A-Z][a-z]{2} \\d{1,2}, \\d{4}';

const getName = (page) => page.getByTestId('station-name');
const getLocation = (page) => page.getByTestId('station-location');
const getPath = (page) => page.getByTestId('path-panel');
const getRecord = (page) => page.getByTestId('record-card');

test.use({ geolocation: { latitude: 47.6062, longitude: -122.3321 }, permissions: ['geolocation'] });

test('acceptance check 2: Online, VFO A, lookup', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await lookUpCallsign(page, 'w1aw');
  await expect(page.getByRole('heading', { name: 'W 1 A W' })).toHaveText('W1AW');
  await expect(getVisibleText(page, 'Whiskey One Alfa Whiskey')).toBeVisible();
  await expect(getRecord(page)).toHaveText(
    new RegExp(
      `ClassClub[^]*GridFN31prGranted${DATE_PATTERN}Expires${DATE_PATTERN}FRN\\d{10}.*upload${DATE_PATTERN}`,
    ),
  );
  for (const section of [getName(page), getLocation(page), getPath(page)])
    await expect(section).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('map-ready')).toBeAttached();
  await expectNoAccessibilityViolations(page);

  await navigateBack(page);
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /^W 1 A W.*ARRL/ })).toBeVisible();
});

test('acceptance check 4: Location granted, device at 0,0, station at 0,1', async ({ page, context }) => {
  await context.setGeolocation({ latitude: 0, longitude: 0 });
  const json = createLicenseServiceBody({ location: { latitude: '0', longitude: '1', gridsquare: '' } });
  await page.route(LICENSE_SERVICE_PATTERN, (route) => route.fulfill({ json }));
  await page.goto('/');
  for (const [unitName, expectedDistance] of [
    [/kilomet/i, '111 km'],
    [/miles/i, '69 mi'],
  ]) {
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: unitName }).click();
    await openTab(page, 'Home');
    await lookUpCallsign(page, 'K9ZZQ');
    await expect(getPath(page)).toContainText(`heading090° EDistance${expectedDistance}`);
    await navigateBack(page);
  }
});

test('acceptance check 6: VFO B, known DX call', async ({ page }) => {
  await page.goto('/');
  await lookUpCallsign(page, 'DL1XAB', 'B');
  await expect(getRecord(page)).toHaveText(
    /CountryGermanyDXCC230 · .*GermanyCQ zone14ITU zone28GridJN58sdQSL managerDL2XAC.*Data provided by HamQTH\.com/,
  );
  await expectNoAccessibilityViolations(page);

  await navigateBack(page);
  await lookUpCallsign(page, 'LU1XAN', 'B');
  await expect(getRecord(page)).toHaveText(/DXCC100 · Argentina.*Grid—QSL manager—/);
});

test('acceptance check 10: Airplane mode', async ({ page, context }) => {
  await page.goto('/');
  await lookUpCallsign(page, 'K9ZZQ');
  await expect(getName(page)).toHaveText(/SAMPLE/);
  await page.goto('/');
  await context.setOffline(true);
  await lookUpCallsign(page, 'K9ZZQ');
  await expect(getName(page)).toHaveText(/SAMPLE/);
  await expect(getVisibleText(page, new RegExp(`^Cached ${DATE_PATTERN}`))).toBeVisible();

  await navigateBack(page);
  await lookUpCallsign(page, 'W1AW');
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getLocation(page)).toHaveText(
    /New EnglandNorth America\s· CQ\s5\s· ITU\s8Estimate from the prefix/,
  );
  await expect(getPath(page)).toHaveText(/~0\d\d° EDistance~2,500 mi/);
  await expectNoAccessibilityViolations(page);

  await context.setOffline(false);
  await expect(getRecord(page)).toContainText('NEWINGTON, CT');
});

test('a compound call from a link shows its holder abroad, and takes the grid that it sent', async ({
  page,
}) => {
  await page.goto('/station/la/hb9hjq');
  await expect(getName(page)).toHaveText('Reto Amstalden');
  await expect(getLocation(page)).toHaveText(/Norway.*Estimate from the prefixGrid\u00A0{2}$/);
  await expect(getRecord(page)).toContainText('Home gridJN36rw');

  await page.getByRole('button', { name: 'Grid unknown' }).click();
  await page.getByRole('textbox', { name: 'Their grid' }).fill('jp99 lp');
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Set Their grid' }).click();
  await expect(getLocation(page)).toHaveText(/Norway.*the grid you typedJP99lp$/);
  await expect(getPath(page)).toContainText('heading015° NDistance4,102 mi');
});

test('the FCC copy answers while the license service is down', async ({ page }) => {
  await page.route(LICENSE_SERVICE_PATTERN, (route) =>
    route.fulfill({ status: 502, body: '<html>Bad Gateway' }),
  );
  await page.goto('/station/K9ZZQ');
  await expect(getVisibleText(page, 'Lookup service unavailable')).toBeVisible();
  await expect(getName(page)).toHaveText(/^Sample, Pat/);
  await expect(getRecord(page)).toHaveText(new RegExp(`FCC database copy of ${DATE_PATTERN}$`));
  await expect(getLocation(page)).toHaveText(/Approximate: ZIP code centerEM59\u00A0{2}$/);

  await page.unroute(LICENSE_SERVICE_PATTERN);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getLocation(page)).toHaveText(/License addressEM59es$/);
});

test('the wrong VFO costs one tap', async ({ page }) => {
  await page.goto('/');
  await lookUpCallsign(page, 'JA1XAA', 'A');
  await expect(getVisibleText(page, 'No current license found')).toBeVisible();
  await expect(getVisibleText(page, 'VFO A has US calls only.')).toBeVisible();
  await page.getByRole('button', { name: 'Look up in VFO B' }).click();
  await expect(getName(page)).toHaveText('Haruki Morisawa');

  await navigateBack(page);
  await lookUpCallsign(page, 'K9ZZQ', 'B');
  await expect(getVisibleText(page, 'Not in the DX callbook')).toBeVisible();
  await page.getByRole('button', { name: 'Look up in VFO A' }).click();
  await expect(getName(page)).toHaveText(/SAMPLE/);
});

test('a link without a valid callsign offers a correction', async ({ page }) => {
  await page.goto('/station/wiaw?mode=x');
  await expect(getVisibleText(page, 'Not a valid callsign')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Did you mean' }).click();
  await expect(getName(page)).toHaveText(/ARRL/);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('license dates show the day that the service sent', async ({ page }) => {
      await page.route(LICENSE_SERVICE_PATTERN, (route) =>
        route.fulfill({ json: createLicenseServiceBody() }),
      );
      await page.goto('/station/K9ZZQ');
      await expect(getRecord(page)).toContainText('GrantedMar 14, 2022ExpiresMar 14, 2032');
    });
  });
}
