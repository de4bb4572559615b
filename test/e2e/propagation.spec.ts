import { formatSolarReport } from '../../dev/services/solarReportXml';
import {
  expect,
  expectNoAccessibilityViolations,
  getVisibleText,
  lookUpCallsign,
  navigateBack,
  test,
} from './support';

const SOLAR_FEED_PATTERN = '**/services/solar/**';
const MUTED_COLOR = 'rgb(143, 156, 170)';

test('acceptance check 11: Propagation feed unreachable', async ({ page }) => {
  const strip = page.getByTestId('propagation-strip');
  const startTime = new Date('2027-01-07T12:00:00Z').getTime();
  let isFeedReachable = false;
  await page.route(SOLAR_FEED_PATTERN, (route) =>
    isFeedReachable
      ? route.fulfill({ body: formatSolarReport({ updated: ' 07 Jan 2027 1148 GMT', solarFlux: '138' }) })
      : route.abort(),
  );
  await page.clock.setSystemTime(startTime);
  await page.goto('/');
  await expect(strip.getByText('Band data unavailable')).toBeVisible();

  isFeedReachable = true;
  await page.getByRole('button', { name: 'Refresh band data' }).click();
  await expect(getVisibleText(page, 'Updated 11:48 UTC')).toBeVisible();
  await expect(strip.getByText('138')).not.toHaveCSS('color', MUTED_COLOR);

  isFeedReachable = false;
  await page.clock.setSystemTime(startTime + 2 * 3_600_000);
  await page.reload();
  await expect(strip.getByText('Could not refresh. Updated 11:48 UTC')).toBeVisible();
  await expect(strip.getByText('138')).toHaveCSS('color', MUTED_COLOR);
  await expect(strip.getByText('Poor')).toHaveCSS('color', MUTED_COLOR);
  await expectNoAccessibilityViolations(page);
});

test('the strip opens the explanation of SFI, A and K', async ({ page }) => {
  await page.goto('/');
  await page
    .getByRole('button', { name: /^Solar flux \(SFI\) 138 A index 7 K index 2 .*80 to 40 meters: day Fair/ })
    .click();
  await expect(page.getByRole('heading', { name: 'K index' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test.describe('with location granted in Connecticut', () => {
  test.use({ geolocation: { latitude: 41.71, longitude: -72.73 }, permissions: ['geolocation'] });

  test('the band outlook remembers its setup and works without any service', async ({ page }) => {
    const card = page.getByTestId('band-outlook-card');
    await page.goto('/');
    await lookUpCallsign(page, 'DL1XAB', 'B');
    await card.getByText('SSB · 100 W · Wire antenna').click();
    await expect(page.getByText(/^Smoothed sunspot number 90, from NOAA/)).toBeVisible();
    await expect(page.getByRole('img', { name: '30 meters: SSB is not allowed' })).toBeVisible();
    for (const name of ['FT8', '500 watts', 'Beam'])
      await page.getByRole('radio', { name, exact: true }).click();
    await expect(page.getByRole('img', { name: /^30 meters: .* Open / })).toBeVisible();
    await expectNoAccessibilityViolations(page);

    await navigateBack(page);
    await expect(card).toBeVisible();
    await page.route('**/services/**', (route) => route.abort());
    await page.reload();
    await expect(card.getByText('FT8 · 500 W · Beam antenna')).toBeVisible();
    await expect(card.getByText(/^(Best now|Next opening): \d\d\u00A0m/)).toBeVisible();
    await expect(getVisibleText(page, 'Monthly estimate for the short path')).toBeVisible();
  });
});
