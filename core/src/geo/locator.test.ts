import fc from 'fast-check';
import vectors from '../../../test/fixtures/vectors/maidenhead.json';
import { positionArbitrary } from '../../../test/support/geoArbitraries';
import { createGridPosition, decodeLocator, decodeLocatorBounds, encodeLocator } from './locator';
import { parseLocatorInput } from './locatorInput';

const SEED = 73;

test.each(vectors.cases.filter(({ input }) => !input.locator))(
  'encodeLocator matches $input',
  ({ input, expected }) => {
    const locator = encodeLocator({ lat: input.latitude, lon: input.longitude }, input.length);
    expect(locator.toUpperCase()).toBe(expected.locator);
  },
);

test.each(vectors.cases.filter(({ input }) => input.locator))(
  'decodeLocator matches $input',
  ({ input, expected }) => {
    expect(decodeLocator(input.locator)).toEqual(
      expected && { lat: expect.closeTo(expected.latitude, 5), lon: expect.closeTo(expected.longitude, 5) },
    );
  },
);

test('encodeLocator returns six characters in the conventional case by default', () => {
  expect(encodeLocator({ lat: 39.78, lon: -89.65 })).toBe('EM59es');
});

test('encodeLocator treats longitude 180 as -180', () => {
  expect(encodeLocator({ lat: 0, lon: 180 })).toBe('AJ00aa');
});

test('a position lies in the cell of its locator, and the center of that cell has the same locator', () => {
  fc.assert(
    fc.property(positionArbitrary, fc.constantFrom(2, 4, 6, 8), ({ lat, lon }, length) => {
      fc.pre(lon < 180);
      const locator = encodeLocator({ lat, lon }, length);
      const { south, west, north, east } = decodeLocatorBounds(locator);
      expect(Math.min(lat - south, north - lat, lon - west, east - lon)).toBeGreaterThan(-1e-9);
      expect(encodeLocator(decodeLocator(locator), length)).toBe(locator);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('createGridPosition normalises the locator and reports its radius', () => {
  expect(createGridPosition('fn31')).toEqual({
    position: { lat: 41.5, lon: -73 },
    precision: 'grid',
    grid: 'FN31',
    radiusKm: expect.closeTo(Math.hypot(55.6, 83.6), 1),
  });
  expect(createGridPosition('')).toBeNull();
});

describe('parseLocatorInput', () => {
  test.each([
    ['fn31', 'FN31'],
    [' FN 31 PR\n', 'FN31pr'],
    ['fn-31-pr.', 'FN31pr'],
    ['ＦＮ３１ｐｒ', 'FN31pr'],
    ['\ufeffFN31\u200bpr\u00a0', 'FN31pr'],
    ['J022', 'JO22'],
    ['FN2O', 'FN20'],
    ['fn2ø', 'FN20'],
    ['FN3l0r', 'FN31or'],
    ['FN31pr21', 'FN31pr21'],
    ['FN31pr21ab', 'FN31pr21'],
  ])('reads %j as %s', (text, locator) => {
    expect(parseLocatorInput(text)).toEqual({ isValid: true, locator });
  });

  test.each([
    ['', '4, 6 or 8 characters'],
    ['FN', '4, 6 or 8 characters'],
    ['FN31p', '4, 6 or 8 characters'],
    ['FN31pr21ab00', '4, 6 or 8 characters'],
    ['W1AW', 'two letters from A to R'],
    ['1O91', 'two letters from A to R'],
    ['FNAA', '3rd and 4th characters are digits'],
    ['FN31zz', 'letters from A to X'],
  ])('rejects %j and names the cause', (text, cause) => {
    expect(parseLocatorInput(text)).toEqual({ isValid: false, message: expect.stringContaining(cause) });
  });

  test('returns a decodable locator or a message for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[a-s0]{2}[0-9oil]{2}[a-y0-9 ]{0,7}$/),
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseLocatorInput(text);
        expect(result.isValid ? decodeLocator(result.locator) : result.message).toBeTruthy();
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});
