import { SAMPLE_CALLSIGNS } from '../../dev/fccArchive';
import {
  applyLargeText,
  expect,
  expectNoAccessibilityViolations,
  getVisibleText,
  listClippedTexts,
  listUndersizedControls,
  lookUpCallsign,
  navigateBack,
  openTab,
  test,
} from './support';

/** 20 characters, with the sample's longest name. */
const LONGEST_CALLSIGN = `VP2E/${SAMPLE_CALLSIGNS.longClubName}/QRPP/LGHT`;

test.use({
  viewport: { width: 320, height: 568 },
  geolocation: { latitude: 34.05, longitude: -118.24 },
  permissions: ['geolocation'],
});

test('every screen and dialog fits a 320×568 phone at 200% text', async ({ page }) => {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  const selectOption = (name) => page.getByRole('radio', { name }).click();

  async function expectValidLayout(expectedText) {
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    await applyLargeText(page);
    expect.soft(await listClippedTexts(page), `clipped texts beside ${expectedText}`).toEqual([]);
    expect.soft(await listUndersizedControls(page), `undersized controls beside ${expectedText}`).toEqual([]);
  }

  async function expectValidDialog(buttonName, expectedText) {
    await pressButton(buttonName);
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectValidLayout(expectedText);
    await expectNoAccessibilityViolations(page);
    await pressButton(/^Close$/);
  }

  await test.step('Home and the propagation guide', async () => {
    await page.goto('/');
    await page.getByRole('textbox', { name: 'Callsign' }).fill('W6LN');
    await expectValidLayout('Suggestions');
    await pressButton(/^Solar flux/);
    await expectValidLayout('K index');
    await navigateBack(page);
  });

  await test.step('Station Detail and the screens that it opens', async () => {
    await lookUpCallsign(page, SAMPLE_CALLSIGNS.expired);
    await expectValidLayout(/not renewed$/);
    await navigateBack(page);
    await lookUpCallsign(page, LONGEST_CALLSIGN);
    await expectValidLayout('Sun and gray line');
    await pressButton('Add to favorites');
    await page.evaluate(() => {
      window.alert = () => {
        throw new Error('Share sheet unavailable');
      };
    });
    await expectValidDialog('Share', 'Could not share');
    for (const [buttonName, expectedText] of [
      ['Open full-screen map', 'Azimuthal'],
      ['Wire antenna', 'MUF now'],
      ['Callsign history', '1 license'],
    ]) {
      await pressButton(buttonName);
      await expectValidLayout(expectedText);
      await navigateBack(page);
    }
    await navigateBack(page);
    await expectValidLayout(LONGEST_CALLSIGN);
  });

  await test.step('Search', async () => {
    await openTab(page, 'Search');
    await expectValidDialog('State:', 'Connecticut (CT)');
    await page.getByRole('textbox', { name: 'Name' }).fill('Greater San Bernardino');
    await page.keyboard.press('Enter');
    await expectValidLayout('1 active license');
    await selectOption('Vanity Check');
    await expectValidDialog('Browse by format', 'Area 4');
    for (const [input, expectedText] of [
      [SAMPLE_CALLSIGNS.waitingPeriod, '1 license'],
      ['W4S?', /^26 calls/],
    ]) {
      await page.getByRole('textbox', { name: 'Vanity call' }).fill(input);
      await page.keyboard.press('Enter');
      await expectValidLayout(expectedText);
    }
  });

  await test.step('Favorites, History and Settings', async () => {
    await openTab(page, 'Favorites');
    await pressButton('Edit');
    await expectValidLayout('Done');
    await openTab(page, 'History');
    await expectValidDialog('Clear all', 'Clear all history?');
    await openTab(page, 'Settings');
    await expectValidLayout(/^Remove Ads for/);
    for (const title of ['Privacy policy', 'Copyright notices']) await expectValidDialog(title, title);
  });
});

test("Station Detail's first screenful has the name, location and bearing at 200% text", async ({ page }) => {
  await page.goto(`/station/${SAMPLE_CALLSIGNS.person}`);
  await expect(getVisibleText(page, '068° E')).toBeVisible();
  await applyLargeText(page);
  await expect(page.getByRole('heading', { name: '068° E' })).toBeInViewport({ ratio: 1 });
  for (const text of ['PAT SAMPLE', 'SPRINGFIELD, IL'])
    await expect(getVisibleText(page, text)).toBeInViewport({ ratio: 1 });
  // The browser stores the title in its history.
  expect(await page.title()).toBe('VFO A (US)');
});

for (const [description, path, location] of [
  ['a 20-character call', `VP2E/${SAMPLE_CALLSIGNS.person}/QRPP/LGHT?mode=US`, /Anguilla$/],
  ['a 67-character name', 'PY2XAL', /Campos, Brazil$/],
  ['the longest name', SAMPLE_CALLSIGNS.longClubName, /^LOS ANGELES, CA$/],
]) {
  test(`the first screenful at 200% text also has the location of ${description}`, async ({ page }) => {
    await page.goto(`/station/${path}`);
    await expect(page.getByTestId('station-name')).toBeVisible();
    await expect(getVisibleText(page, 'From this phone')).toBeVisible();
    await applyLargeText(page);
    await expect(page.getByRole('heading', { name: /\d{3}°/ })).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('station-location').getByText(location)).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('station-name')).toBeInViewport({ ratio: 0.4 });
  });
}

test('a location without a grid has the full width at 200% text', async ({ page }) => {
  await page.goto(`/station/${SAMPLE_CALLSIGNS.person}/P`);
  const caption = getVisibleText(page, /their home call area/);
  await expect(caption).toBeVisible();
  await applyLargeText(page);
  expect((await caption.boundingBox()).width).toBe(
    (await page.getByTestId('station-location').boundingBox()).width,
  );
});

test('a field error of Search is in view above the keyboard at 200% text', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('radio', { name: 'Vanity Check' }).click();
  await page.getByRole('textbox', { name: 'Vanity call' }).fill('WIAW');
  await page.setViewportSize({ width: 320, height: 358 });
  await page.keyboard.press('Enter');
  await applyLargeText(page);
  await expect(getVisibleText(page, 'Not a valid callsign')).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'W 1 A W' }).click();
  await expect(page.getByRole('radio', { name: 'Advanced Search' })).toBeVisible();
});
