import {
  expect,
  expectNoAccessibilityViolations,
  getVisibleText,
  lookUpCallsign,
  navigateBack,
  openTab,
  test,
} from './support';

const DEVICE_POSITION = { latitude: 37.7712, longitude: -122.4134 };
const DEVICE_GRID = 'CM87ts';
const MY_GRID = 'QF56od';
/** Each pattern matches the coordinates from two decimals on, and the grid from four characters on. */
const DEVICE_PATTERN = /37\.77|122\.41|CM87/i;
const MY_GRID_PATTERN = /33\.85|151\.2[01]|QF56/i;

/** Every permitted service request. It holds only what the test types, so a derived value cannot pass either. */
const SERVICE_REQUEST_PATTERN = new RegExp(
  `^GET /services/(${[
    'license/W1AW/json',
    'server/(dx|lotw|licenses|vanity/applications)/(W1AW|JA1XAA)',
    'server/suggest\\?prefix=W1AW',
    'server/search\\?name=sample&page=1',
    'server/country-file',
    'solar/solarxml\\.php',
    'space-weather/json/solar-cycle/predicted-solar-cycle\\.json',
  ].join('|')})$`,
);

/** Collects everything that leaves the app's memory, except what it stores. */
function recordOutputs(page) {
  const outputs = { requests: [], shareTexts: [], logLines: [] };
  page.context().on('request', (request) => outputs.requests.push(request));
  page.on('framenavigated', (frame) => outputs.logLines.push(frame.url()));
  page.on('console', (message) => outputs.logLines.push(message.text()));
  page.on('dialog', (dialog) => {
    outputs.shareTexts.push(dialog.message());
    return dialog.dismiss();
  });
  return outputs;
}

async function listStoredEntries(page) {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const pageState = await page.evaluate(() => [{ ...sessionStorage }, history.state]);
  const originEntries = origins.flatMap((origin) => [...origin.localStorage, ...origin.indexedDB]);
  return [...cookies, ...originEntries, ...pageState].map((entry) => JSON.stringify(entry));
}

async function expectNoDisclosure(page, { requests, shareTexts, logLines }) {
  const requestTexts = requests.map((request) =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  const sentTexts = [...requestTexts, ...shareTexts, ...logLines];
  expect(sentTexts.filter((text) => DEVICE_PATTERN.test(text) || MY_GRID_PATTERN.test(text))).toEqual([]);
  expect(shareTexts.filter((text) => /°|\d (mi|km)\b/.test(text))).toEqual([]);
  expect((await listStoredEntries(page)).filter((entry) => DEVICE_PATTERN.test(entry))).toEqual([]);

  const serviceRequests = requests
    .map((request) => `${request.method()} ${request.url().replace(new URL(page.url()).origin, '')}`)
    .filter((requestLine) => requestLine.includes('/services/'));
  expect(serviceRequests).toContain('GET /services/license/W1AW/json');
  expect(serviceRequests.filter((requestLine) => !SERVICE_REQUEST_PATTERN.test(requestLine))).toEqual([]);
}

async function submitField(page, name, text) {
  await page.getByRole('textbox', { name }).fill(text);
  await page.keyboard.press('Enter');
}

/** From Station Detail, shares the record and opens each screen that uses the origin. */
async function visitPathScreens(page) {
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Open full-screen map' }).click();
  await page.getByRole('radio', { name: 'Azimuthal' }).click();
  await expect(page.getByTestId('azimuthal-map')).toBeAttached();
  await navigateBack(page);
  await page.getByTestId('band-outlook-card').getByRole('button').click();
  await expect(page.getByRole('radio', { name: 'FT8' })).toBeVisible();
  await navigateBack(page);
}

test.use({ geolocation: DEVICE_POSITION });

test('acceptance check 5: Location denied', async ({ page }) => {
  const outputs = recordOutputs(page);
  await page.goto('/station/W1AW');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(getVisibleText(page, 'Enable location to see distance')).toBeVisible();
  await expect(page.getByTestId('station-location')).toContainText('FN31pr');
  await expect(page.getByTestId('map-ready')).toBeAttached();

  await page.getByRole('button', { name: 'Type my grid' }).click();
  await expectNoAccessibilityViolations(page);
  await submitField(page, 'My grid square', MY_GRID);
  await expect(page.getByTestId('path-panel')).toHaveText(/10,0\d\d miFrom the center of your grid QF56od$/);
  await expectNoDisclosure(page, outputs);
});

test('acceptance check 5: with location granted, no screen discloses the origin', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  const outputs = recordOutputs(page);
  await page.goto('/');
  await lookUpCallsign(page, 'W1AW');
  await expect(page.getByTestId('path-panel')).toContainText(`From this phoneYou are in ${DEVICE_GRID}`);
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await visitPathScreens(page);
  await page.getByRole('button', { name: 'Callsign history' }).click();
  await expect(getVisibleText(page, /^Assigned to/)).toBeVisible();
  await navigateBack(page);
  await navigateBack(page);

  await page.getByRole('button', { name: /^Solar flux/ }).click();
  await navigateBack(page);
  await openTab(page, 'Search');
  await submitField(page, 'Name', 'sample');
  await expect(page.getByTestId('license-row').first()).toBeVisible();
  await page.getByRole('radio', { name: 'Vanity' }).click();
  await submitField(page, 'Vanity call', 'W1AW');
  await expect(getVisibleText(page, /^Assigned to/)).toBeVisible();
  for (const tabName of ['Favorites', 'History', 'Settings']) await openTab(page, tabName);

  await expect(page.getByRole('textbox', { name: 'My grid square' })).toHaveValue('');
  await submitField(page, 'My grid square', MY_GRID);
  await openTab(page, 'Home');
  await lookUpCallsign(page, 'JA1XAA', 'B');
  await expect(page.getByTestId('path-panel')).toContainText(
    `From the center of your grid ${MY_GRID}You are in ${DEVICE_GRID}`,
  );
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await visitPathScreens(page);

  expect(outputs.shareTexts).toEqual([expect.stringContaining('FN31pr'), expect.stringContaining('PM95uq')]);
  await expectNoDisclosure(page, outputs);
  const myGridEntries = (await listStoredEntries(page)).filter((entry) => MY_GRID_PATTERN.test(entry));
  expect(myGridEntries).toEqual([expect.stringContaining('settings/myGrid')]);
});
