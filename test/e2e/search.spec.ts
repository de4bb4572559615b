import { renderCountryFile } from '../../tools/countryTable/renderCountryFile';
import {
  expect,
  expectNoAccessibilityViolations,
  getVisibleText,
  lookUpCallsign,
  navigateBack,
  openTab,
  test,
} from './support';

const getField = (page) => page.getByRole('textbox', { name: 'Callsign' });
const getRows = (page) => page.getByTestId('license-row').filter({ visible: true });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function selectOption(page, fieldName, optionName) {
  await page.getByRole('button', { name: `${fieldName}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('acceptance check 3: online, suggestions', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await getField(page).waitFor();
  // The page's clock is stopped and advanced by at most 1 s in all, so machine load cannot affect the result.
  await page.clock.pauseAt(Date.now() + 600_000);
  await getField(page).pressSequentially('w1a');
  let elapsedMs = 0;
  await expect(async () => {
    await page.clock.runFor(elapsedMs < 1_000 ? 50 : 0);
    elapsedMs += 50;
    expect(await getRows(page).count()).toBe(10);
  }).toPass({ intervals: [20, 20, 20, 20, 20, 100, 250, 500, 1_000], timeout: 30_000 });
  await expect(getRows(page)).toHaveText(Array(10).fill(/^W1A.* · .+, [A-Z]{2}$/));

  await page.clock.resume();
  await expectNoAccessibilityViolations(page);
  await getField(page).pressSequentially('w');
  await page.getByRole('button', { name: /^W 1 A W ARRL/ }).click();
  await expect(getVisibleText(page, 'Whiskey One Alfa Whiskey')).toBeVisible();
});

test('acceptance check 8: Advanced Search', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Search');
  await getButton(page, 'Search').click();
  await expect(getVisibleText(page, 'Fill in at least one field')).toBeVisible();

  await selectOption(page, 'State', 'Connecticut (CT)');
  await selectOption(page, 'Class', 'Extra');
  await getButton(page, 'Search').click();
  await expect(getRows(page)).toHaveCount(25);
  const firstPage = await getRows(page).allTextContents();
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Load more').click();
  await expect(getRows(page)).toHaveText(Array(50).fill(/Extra.*, CT$/));
  const bothPages = await getRows(page).allTextContents();
  expect(bothPages.slice(0, 25)).toEqual(firstPage);
  expect(new Set(bothPages).size).toBe(50);

  await test.step('the results and the scroll position survive a visit to a station', async () => {
    const row = getRows(page).nth(40);
    await row.scrollIntoViewIfNeeded();
    const expectedBox = await row.boundingBox();
    await row.click();
    await expect(getVisibleText(page, 'FRN')).toBeVisible();
    await navigateBack(page);
    await expect(getRows(page)).toHaveText(bothPages);
    expect(await row.boundingBox()).toEqual(expectedBox);
  });
});

test('a wildcard lists the matching active licenses', async ({ page }) => {
  await page.goto('/');
  await lookUpCallsign(page, 'k1?bc');
  await expect(getRows(page)).toHaveText([/^K1ABC/, /^K1BBC/]);
  await expectNoAccessibilityViolations(page);

  await getField(page).fill('*1AW');
  await page.getByRole('button', { name: /^W 1 A W ARRL/ }).click();
  await expect(getVisibleText(page, 'Whiskey One Alfa Whiskey')).toBeVisible();
});

test('a call without a license offers its near misses', async ({ page }) => {
  await page.goto('/');
  await lookUpCallsign(page, 'K1BAC');
  await expect(getVisibleText(page, 'No current license found')).toBeVisible();
  await expect(getRows(page).first()).toHaveText(/^K1ABC/);
  await expect(getRows(page).filter({ hasText: 'K1BBC' })).toBeVisible();
  await getRows(page).first().click();
  await expect(getVisibleText(page, 'Kilo One Alfa Bravo Charlie')).toBeVisible();
});

test('the prefix answer and a suggestion fit above the keyboard of a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 316 });
  await page.goto('/');
  await getField(page).fill('W1A');
  for (const element of [getField(page), page.getByTestId('prefix-readout'), getRows(page).first()]) {
    await expect(element).toBeInViewport({ ratio: 0.5 });
  }
});

test('a downloaded country file answers after a restart, offline', async ({ page, context }) => {
  const today = new Date().toISOString().slice(0, 10);
  const body = renderCountryFile(today).replace(/^(GM,.*);/m, '$1 =G4QQQ;');
  await page.route('**/country-file', (route) => route.fulfill({ contentType: 'text/csv', body }));
  await page.clock.install();
  await page.goto('/');
  await getField(page).fill('G4QQQ');
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('prefix-readout')).toContainText('Scotland');

  await page.reload();
  await getField(page).waitFor();
  await context.setOffline(true);
  await getField(page).fill('G4QQQ');
  await expect(page.getByTestId('prefix-readout')).toContainText('Scotland');
});
