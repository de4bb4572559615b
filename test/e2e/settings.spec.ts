import {
  expect,
  expectNoAccessibilityViolations,
  getVisibleText,
  lookUpCallsign,
  openTab,
  test,
} from './support';

test('acceptance check 12: Remove Ads', async ({ page }) => {
  const adSlot = page.getByTestId('ad-slot');
  await page.goto('/');
  await expect(adSlot).toBeVisible();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Remove Ads for $2.99' }).click();
  await expect(getVisibleText(page, 'Ads removed')).toBeVisible();
  await expect(adSlot).toHaveCount(0);

  // A reinstall deletes the device store and the keychain, and keeps the store account.
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await expect(adSlot).toBeVisible();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Restore Purchases' }).click();
  await expect(getVisibleText(page, 'Purchase restored')).toBeVisible();
  await expect(adSlot).toHaveCount(0);
  await expectNoAccessibilityViolations(page);

  await page.reload();
  await expect(getVisibleText(page, /This app is ad-free/)).toBeVisible();
  for (const tabName of ['Search', 'Favorites', 'History', 'Home']) await openTab(page, tabName);
  await lookUpCallsign(page, 'W1AW');
  await expect(getVisibleText(page, /FN31pr/).first()).toBeVisible();
  await expect(adSlot).toHaveCount(0);
});

test('ad consent can be granted and withdrawn', async ({ page }) => {
  const banner = page.getByTestId('ad-banner');
  await page.goto('/');
  await expect(banner).toHaveText('Sample ad (non-personalized)');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Allow' }).click();
  await expect(banner).toHaveText('Sample ad (personalized)');
  await page.getByRole('radio', { name: 'Decline' }).click();
  await expect(banner).toHaveText('Sample ad (non-personalized)');
});

test('Settings and its copyright notices have no accessibility violations', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: '$2.99' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Copyright notices' }).click();
  await expect(page.getByRole('dialog')).toContainText('Jim Reisert');
  await expectNoAccessibilityViolations(page);
});
