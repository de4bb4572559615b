import type { Locator, Page } from '@playwright/test';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Submits `text` on Home, which must be showing. */
export async function lookUpCallsign(page: Page, text: string, vfo: 'A' | 'B' = 'A'): Promise<void> {
  await page.getByRole('radio', { name: `VFO ${vfo}` }).click();
  const field = page.getByRole('textbox', { name: 'Callsign' });
  await field.fill(text);
  await field.press('Enter');
}

export async function navigateBack(page: Page): Promise<void> {
  await page
    .getByLabel(/^(go )?back$|, back$/i)
    .filter({ visible: true })
    .click();
}

/** Inactive screens stay in the document, so text queries must ignore hidden elements. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
