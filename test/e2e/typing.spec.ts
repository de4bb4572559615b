import { expect, getVisibleText, openTab, test } from './support';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Runs in the page. */
function insertTextAndPress(button, text) {
  document.execCommand('insertText', false, text);
  button.click();
}

/** Types the last character of `text` and presses the button in one task, before any deferred render can commit. */
async function typeAndPressInOneTask(page, fieldName, text, buttonName) {
  await getField(page, fieldName).fill(text.slice(0, -1));
  await page.getByRole('button', { name: buttonName, exact: true }).evaluate(insertTextAndPress, text.at(-1));
}

test.beforeEach(({ page }) => page.goto('/'));

test('lower-case letters are inserted at the caret', async ({ page }) => {
  const field = getField(page, 'Callsign');
  await field.pressSequentially('k1c');
  await field.press('ArrowLeft');
  await page.keyboard.type('ab');
  await expect(field).toHaveValue('K1ABC');
});

for (const buttonName of ['Look up', 'Look up in VFO B (DX)']) {
  test(`"${buttonName}" uses a character that was typed just before the press`, async ({ page }) => {
    await typeAndPressInOneTask(page, 'Callsign', 'G4XYZ', buttonName);
    await expect(getVisibleText(page, 'Golf Four X-ray Yankee Zulu')).toBeVisible();
  });
}

test('the other forms use a character that was typed just before the press', async ({ page }) => {
  await openTab(page, 'Search');
  const searchRequest = page.waitForRequest(/\/search\?/);
  await typeAndPressInOneTask(page, 'Name', 'Smith', 'Search');
  expect(new URL((await searchRequest).url()).searchParams.get('name')).toMatch(/^smith$/i);

  await page.getByRole('radio', { name: 'Vanity Check' }).click();
  const historyRequest = page.waitForRequest(/\/licenses\//);
  await typeAndPressInOneTask(page, 'Vanity call or pattern', 'W1AW', 'Check');
  expect((await historyRequest).url()).toMatch(/\/W1AW$/);

  await openTab(page, 'Settings');
  await typeAndPressInOneTask(page, 'My grid square', 'FN31PR', 'Set My grid square');
  await expect(page.getByText('Measuring from FN31pr.')).toBeVisible();
});

test('controls stay in position during a press on a short screen, where typing hides the title', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const field = getField(page, 'Callsign');
  await field.fill('JA');
  await expect(page.getByRole('heading', { name: 'Callsign Lookup' })).toBeHidden();
  await page.getByRole('button', { name: 'Clear' }).click({ delay: 100 });
  await expect(field).toHaveValue('');

  await field.fill('W1AW');
  await page.getByRole('button', { name: /^W 1 A W ARRL/ }).click({ delay: 100 });
  await expect(getVisibleText(page, 'Whiskey One Alfa Whiskey')).toBeVisible();
});

test('a press that follows the first edit of the saved grid does not erase it', async ({ page }) => {
  await openTab(page, 'Settings');
  const field = getField(page, 'My grid square');
  await field.fill('FN31');
  await field.press('Enter');
  await field.press('End');
  await page.getByRole('button', { name: 'Clear My grid square' }).evaluate(insertTextAndPress, 'PR');
  await expect(page.getByRole('button', { name: 'Set My grid square' })).toBeVisible();
  await expect(field).toHaveValue('FN31PR');
});
