import { createFullStore } from '../support/createFullStore';
import {
  expect,
  expectNoAccessibilityViolations,
  getVisibleText,
  lookUpCallsign,
  navigateBack,
  openTab,
  test,
} from './support';

const EMPTY_FAVORITES_MESSAGE = 'No favorites yet — tap the star on any station';

async function swipeLeft(page, row, distance, runBeforeRelease) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 8 });
  await expect(getVisibleText(page, 'Delete')).toBeVisible();
  await runBeforeRelease?.();
  await page.mouse.up();
}

test('acceptance check 1: fresh install', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Favorites');
  await expect(getVisibleText(page, EMPTY_FAVORITES_MESSAGE)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'No lookups yet')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('acceptance check 9: favorites', async ({ page }) => {
  await page.goto('/station/K9ZZQ');
  await page.getByRole('button', { name: /favorites/i }).click();
  await page.goto('/');
  await openTab(page, 'Favorites');
  const row = page.getByRole('button', { name: /PAT.*SAMPLE/i });
  await expect(row).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await swipeLeft(page, row, 60);
  await expect(getVisibleText(page, 'Delete')).toBeHidden();
  await expect(row).toBeVisible();

  await swipeLeft(page, row, 240);
  await page.getByRole('button', { name: 'Undo' }).click();
  await swipeLeft(page, row, 240);
  await expect(getVisibleText(page, EMPTY_FAVORITES_MESSAGE)).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, EMPTY_FAVORITES_MESSAGE)).toBeVisible();
});

test('"Clear all" empties the history after a confirmation', async ({ page }) => {
  await page.goto('/');
  await lookUpCallsign(page, 'K1ZZZ');
  await expect(getVisibleText(page, 'No current license found')).toBeVisible();
  await navigateBack(page);
  await openTab(page, 'History');
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('button', { name: /Not found/ })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Clear all' }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Clear history' }).click();
  await expect(getVisibleText(page, 'No lookups yet')).toBeVisible();
});

test('a swipe is cancelled when the filter gives its row another station', async ({ page }) => {
  await page.addInitScript(
    (entries) => entries.forEach(({ name, value }) => localStorage.setItem(name, value)),
    createFullStore(),
  );
  await page.goto('/favorites');
  const filter = page.getByRole('textbox', { name: 'Filter favorites' });
  const firstRow = page.getByRole('button', { name: /^W B/ }).first();
  await filter.fill('WB1');
  await expect(firstRow).toContainText('WB1QJJ');
  await swipeLeft(page, firstRow, 240, async () => {
    await filter.fill('WB2');
    await expect(firstRow).toContainText('WB2QJJ');
  });
  await expect(firstRow).toBeEnabled();
  await expect(firstRow).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, /^Deleted/)).toBeHidden();

  await swipeLeft(page, firstRow, 240);
  await expect(getVisibleText(page, 'Deleted WB2QJJ')).toBeVisible();
  await expect(firstRow).toContainText('WB2QJI');
  await expect(firstRow).toBeInViewport({ ratio: 1 });
});
