import { SAMPLE_CALLSIGNS } from '../../dev/fccArchive';
import {
  expect,
  expectNoAccessibilityViolations,
  getVisibleText,
  navigateBack,
  openTab,
  test,
} from './support';

async function openVanityCheck(page) {
  await page.goto('/search');
  await page.getByRole('radio', { name: /Vanity/ }).click();
}

async function checkVanityInput(page, text) {
  await openVanityCheck(page);
  const field = page.getByRole('textbox', { name: 'Vanity call or pattern' });
  await field.fill(text);
  await field.press('Enter');
}

async function expectAccessibleScreenWithoutAvailabilityClaim(page) {
  await expectNoAccessibilityViolations(page);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/\b(available|free)\b/i);
}

test('acceptance check 7: vanity check for an unassigned call', async ({ page }) => {
  await checkVanityInput(page, SAMPLE_CALLSIGNS.pendingApplications.toLowerCase());
  await expect(getVisibleText(page, 'Not in current records')).toBeVisible();
  await expect(getVisibleText(page, 'Recently expired calls may still be in a grace period.')).toBeVisible();
  await expect(getVisibleText(page, '3 pending applications for this call')).toBeVisible();
  await expectAccessibleScreenWithoutAvailabilityClaim(page);
});

test('a former callsign is not in current records and links to the new one', async ({ page }) => {
  await checkVanityInput(page, SAMPLE_CALLSIGNS.formerCallsign);
  await expect(getVisibleText(page, 'Not in current records')).toBeVisible();
  await page.getByRole('button', { name: /^Moved to/ }).click();
  await expect(page).toHaveURL(new RegExp(`/station/${SAMPLE_CALLSIGNS.person}`));
});

test('a pattern of too many callsigns is refused with narrower ones', async ({ page }) => {
  await checkVanityInput(page, '1x3 in area 4');
  await expect(getVisibleText(page, /^That covers 52,413 calls/)).toBeVisible();
  await expectAccessibleScreenWithoutAvailabilityClaim(page);
  await getVisibleText(page, 'K4???').click();
  await expect(getVisibleText(page, /^17,471 calls: /)).toBeVisible();
});

test('a pattern search filters, and keeps its results during the research of a row', async ({ page }) => {
  await openVanityCheck(page);
  await page.getByRole('button', { name: 'Browse by format' }).click();
  await expectAccessibleScreenWithoutAvailabilityClaim(page);
  await page.getByRole('button', { name: /^Area 4/ }).click();
  await expect(getVisibleText(page, /^2,028 calls: /)).toBeVisible();
  await page.getByRole('button', { name: /^Show/ }).click();
  await page.getByRole('radio', { name: 'In a waiting period' }).click();
  const row = page.getByRole('button', {
    name: /^W 4 S K Morse weight 46 Waiting period .* 1 pending application$/,
  });
  await expect(row).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessibleScreenWithoutAvailabilityClaim(page);
  await row.click();
  await expect(getVisibleText(page, /Kenmore/)).toBeVisible();
  await expect(getVisibleText(page, /^Cannot be reassigned before .* \(estimate\)$/)).toBeVisible();
  await navigateBack(page);
  await expect(row).toBeVisible();
});

test('Station Detail links to every holder of the callsign', async ({ page }) => {
  await page.goto(`/station/${SAMPLE_CALLSIGNS.threeHolders}`);
  await page.getByRole('button', { name: /^Callsign history/ }).click();
  await expect(getVisibleText(page, /^Assigned to HANA WHITLOCK, expires /)).toBeVisible();
  await expect(getVisibleText(page, '3 licenses')).toBeVisible();
  await expectAccessibleScreenWithoutAvailabilityClaim(page);
});

test('"No current license found" mentions an ended license', async ({ page }) => {
  await page.goto(`/station/${SAMPLE_CALLSIGNS.expired}`);
  await expect(getVisibleText(page, 'No current license found')).toBeVisible();
  await expect(getVisibleText(page, /^Expired .*, not renewed$/)).toBeVisible();
});

for (const [callsign, expectedFlag] of [
  [SAMPLE_CALLSIGNS.renewalWindow, /^Renewal window: expires /],
  [SAMPLE_CALLSIGNS.gracePeriod, /^Grace period until /],
]) {
  test(`Station Detail and Favorites flag the term of ${callsign}`, async ({ page }) => {
    await page.goto(`/station/${callsign}`);
    await expect(getVisibleText(page, expectedFlag)).toBeVisible();
    await page.getByRole('button', { name: /favorites/i }).click();
    await navigateBack(page);
    await openTab(page, 'Favorites');
    await expect(getVisibleText(page, expectedFlag)).toBeVisible();
  });
}
