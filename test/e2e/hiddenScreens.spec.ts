import {
  expect,
  expectNoAccessibilityViolations,
  lookUpCallsign,
  navigateBack,
  openTab,
  test,
} from './support';

/** Tries to focus each control of a hidden screen, and returns the names of those that took the focus. */
function listFocusableHiddenControls(page) {
  return page.locator('[aria-hidden=true] :is(button, input, [tabindex])').evaluateAll((controls) =>
    controls.flatMap((control) => {
      control.focus();
      return document.activeElement === control ? (control.ariaLabel ?? control.textContent) : [];
    }),
  );
}

test.beforeEach(({ page }) => page.goto('/'));

test('no control of a hidden tab or a covered screen takes the focus', async ({ page }) => {
  await openTab(page, 'Settings');
  await openTab(page, 'Home');
  await expect(page.getByText('Data credits')).toBeAttached();
  await expect(page.getByText('Data credits')).toBeHidden();
  expect(await listFocusableHiddenControls(page)).toEqual([]);

  await lookUpCallsign(page, 'W1AW');
  await expect(page.getByTestId('station-name')).toBeVisible();
  await expect(page.getByLabel('Lookup mode')).toBeAttached();
  await expect(page.getByLabel('Lookup mode')).toBeHidden();
  expect(await listFocusableHiddenControls(page)).toEqual([]);
});

test('a preloaded station leaves the field, the URL and the browser history unchanged', async ({ page }) => {
  const stationName = page.getByTestId('station-name');
  const callsignField = page.getByRole('textbox', { name: 'Callsign' });
  await lookUpCallsign(page, 'W1AW');
  await expect(stationName).toBeVisible();
  await navigateBack(page);
  await expect(stationName).not.toBeAttached();

  await callsignField.pressSequentially('w1aw');
  await expect(stationName).toBeAttached();
  await expect(stationName).toBeHidden();
  await expect(callsignField).toBeFocused();
  await expect(page).toHaveURL('/');
  expect(await listFocusableHiddenControls(page)).toEqual([]);
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Look up' }).click();
  await expect(stationName).toBeInViewport();
  await expect(page).toHaveURL(/\/station\/W1AW/);
  await expect(page.getByTestId('map-ready')).toBeAttached();
  await page.goBack();
  await expect(callsignField).toHaveValue('');
  await expect(stationName).not.toBeAttached();
});

test('a hidden screen keeps no text selection, and its field is editable when it returns', async ({
  page,
}) => {
  const callsignField = page.getByRole('textbox', { name: 'Callsign' });
  await lookUpCallsign(page, 'W1AW');
  await expect(page.getByTestId('map-ready')).toBeAttached();
  await navigateBack(page);
  await page.getByRole('button', { name: /^W 1 A W US/ }).click();
  await expect(page.getByTestId('station-name')).toBeVisible();
  expect(await page.evaluate(() => getSelection().rangeCount)).toBe(0);

  await navigateBack(page);
  await callsignField.pressSequentially('k1abc');
  await expect(callsignField).toHaveValue('K1ABC');
});
