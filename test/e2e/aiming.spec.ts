import { mapColors } from '../../src/features/map/mapLayers';
import { accentColors } from '../../src/ui/tokens';
import { createLicenseServiceBody } from '../support/licenseServiceBodies';
import { expect, expectNoAccessibilityViolations, getVisibleText, test } from './support';

test.use({ permissions: ['geolocation'], locale: 'en-NZ' });

async function openStation(page, origin, station) {
  await page.context().setGeolocation(origin);
  const json = createLicenseServiceBody({ location: { ...station, gridsquare: '' } });
  await page.route('**/services/license/**', (route) => route.fulfill({ json }));
  await page.goto('/station/K9ZZQ');
  await expect(page.getByRole('button', { name: /full-screen map.*in grid square/ })).toBeVisible();
}

/** Returns the share of the element's pixels that have each of `colors`, given as `#RRGGBB`. */
async function measureColorShares(locator, colors) {
  const screenshot = await locator.screenshot();
  return locator.page().evaluate(
    async ({ base64, colors }) => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]),
      );
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new Uint32Array(context.getImageData(0, 0, image.width, image.height).data.buffer);
      return colors.map((color) => {
        const [expectedPixel] = new Uint32Array(
          Uint8Array.from(`${color}FF`.match(/\w\w/g), (hex) => parseInt(hex, 16)).buffer,
        );
        return pixels.filter((pixel) => pixel === expectedPixel).length / pixels.length;
      });
    },
    { base64: screenshot.toString('base64'), colors },
  );
}

test('both maps draw Los Angeles to Tokyo offline, without a request', async ({ page, context }) => {
  await page.clock.setSystemTime(new Date('2027-06-21T00:00Z'));
  await openStation(
    page,
    { latitude: 34.0522, longitude: -118.2437 },
    { latitude: '35.6762', longitude: '139.6503' },
  );
  await expect(page.getByTestId('map-ready')).toBeAttached();
  await context.setOffline(true);
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));

  async function expectLandAndPath(map) {
    await expect(map).toBeVisible();
    const [landShare, pathShare] = await measureColorShares(map, [mapColors.land, accentColors.US]);
    expect(landShare).toBeGreaterThan(0.02);
    expect(pathShare).toBeGreaterThan(0.001);
    await expectNoAccessibilityViolations(page);
  }

  await page.getByRole('button', { name: 'Open full-screen map' }).click();
  await expect(page.getByRole('img', { name: 'At the station: Day. At your end: Day.' })).toBeVisible();
  await expect(getVisibleText(page, '306° NW')).toBeVisible();
  await expect(getVisibleText(page, '8,819 km')).toBeVisible();
  await expectLandAndPath(page.getByTestId('map-ready').filter({ visible: true }));

  await page.getByRole('radio', { name: 'Azimuthal' }).click();
  const azimuthalMap = page.getByTestId('azimuthal-map');
  await expectLandAndPath(azimuthalMap);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect(azimuthalMap).toContainText('15,000 km');
  await expect(azimuthalMap).toContainText('AUSTRALIA');
  expect(requestUrls.filter((url) => url.startsWith('http'))).toEqual([]);
});

test('the dial follows the compass to 067° magnetic for 090° true at a declination of 23° E', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date('2027-01-07T12:00Z'));
  await openStation(page, { latitude: -40.82, longitude: 175 }, { latitude: '0', longitude: '-95' });
  await expect(page.getByRole('radio', { name: /Short path 090° true 067° magnetic/i })).toBeChecked();
  const dial = page.getByRole('img', { name: 'Heading dial' });
  await dial.scrollIntoViewIfNeeded();
  await expect(page.getByText(/This phone has no compass|No compass reading/)).toBeVisible();

  for (const [heading, expectedText] of [
    [90, 'Turn left 23°'],
    [67, 'On target'],
  ]) {
    await page.evaluate(
      (alpha) => window.dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha })),
      360 - heading,
    );
    await expect(dial).toContainText(expectedText);
  }
  await expectNoAccessibilityViolations(page);
});

test('the map opens on the path that is selected for aiming', async ({ page }) => {
  await openStation(
    page,
    { latitude: 34.0522, longitude: -118.2437 },
    { latitude: '35.6762', longitude: '139.6503' },
  );
  await page.getByRole('radio', { name: 'Long path' }).click();
  await page.getByRole('button', { name: 'Open full-screen map' }).click();
  await expect(getVisibleText(page, '126° SE')).toBeVisible();
});
