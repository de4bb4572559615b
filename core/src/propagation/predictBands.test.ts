import path from 'node:path';
import fc from 'fast-check';
import { readReferenceCsv } from '../../../tools/bandModel/referenceCsv';
import { scoreModel } from '../../../tools/bandModel/scoreModel';
import { BAND_MODEL_LAYERS } from './generated/bandModelLayers';
import {
  ANTENNA_TYPES,
  computeBandOutlooks,
  HF_BANDS,
  OPERATING_MODES,
  predictBands,
  recommendBands,
} from './index';
import { decodeLayer, encodeLayer } from './layerEncoding';

const VALIDATION_SAMPLE_PATH = path.join(__dirname, '../../../test/fixtures/voacap-validation-sample.csv');
const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const CONNECTICUT = { lat: 41.71, lon: -72.73 };
const CONNECTICUT_TO_GERMANY = {
  from: CONNECTICUT,
  to: { lat: 51, lon: 10 },
  pathType: 'short',
  month: 6,
  smoothedSunspotNumber: 100,
};

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10),
  lon: fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10),
});
const circuitArbitrary = fc.record({
  from: positionArbitrary,
  to: positionArbitrary,
  pathType: fc.constantFrom('short', 'long'),
  month: fc.integer({ min: 1, max: 12 }),
  smoothedSunspotNumber: fc.integer({ min: 0, max: 250 }),
});
const setupArbitrary = fc.record({
  mode: fc.constantFrom(...OPERATING_MODES),
  powerWatts: fc.integer({ min: 1, max: 1500 }),
  antenna: fc.constantFrom(...ANTENNA_TYPES),
});

function listMargins(predictions, setup) {
  return computeBandOutlooks(predictions, setup).flatMap(
    ({ marginsDb }) => marginsDb ?? Array(24).fill(-Infinity),
  );
}

function expectNoLowerMargin(circuit, weakerSetup, strongerSetup) {
  const predictions = predictBands(circuit);
  const weakerMargins = listMargins(predictions, weakerSetup);
  expect(
    listMargins(predictions, strongerSetup).every((margin, index) => margin >= weakerMargins[index]),
  ).toBe(true);
}

test('returns 24 hours with a ratio for each of the nine bands', () => {
  const predictions = predictBands(CONNECTICUT_TO_GERMANY);
  expect(predictions.map(({ hourUtc }) => hourUtc)).toEqual([...Array(24).keys()]);
  expect(Object.keys(predictions[0].snrByBand).join(' ')).toBe('80m 60m 40m 30m 20m 17m 15m 12m 10m');
});

test.each([1, 100, 190])(
  "closes 80 m from Connecticut to Germany at Connecticut's noon in June, sunspot number %d",
  (smoothedSunspotNumber) => {
    const predictions = predictBands({ ...CONNECTICUT_TO_GERMANY, smoothedSunspotNumber });
    const [{ band, marginsDb }] = computeBandOutlooks(predictions, {
      mode: 'FT8',
      powerWatts: 1500,
      antenna: 'beam',
    });
    expect(band).toBe('80m');
    // Noon is 16:00 UTC by the clock and 17:00 UTC by the sun.
    expect(Math.max(marginsDb[16], marginsDb[17])).toBeLessThan(0);
  },
);

test('opens 80 m from Connecticut to Germany on a January night', () => {
  expect(predictBands({ ...CONNECTICUT_TO_GERMANY, month: 1 })[4].snrByBand['80m']).toBeGreaterThan(13);
});

test('more power never closes a band', () => {
  fc.assert(
    fc.property(circuitArbitrary, setupArbitrary, fc.nat(1500), (circuit, setup, addedWatts) =>
      expectNoLowerMargin(circuit, setup, { ...setup, powerWatts: setup.powerWatts + addedWatts }),
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [{ mode: 'FT8' }, { mode: 'SSB' }],
  [{ mode: 'FT8' }, { mode: 'CW' }],
  [{ antenna: 'beam' }, { antenna: 'wire' }],
  [{ antenna: 'wire' }, { antenna: 'compromise' }],
])('%j is never worse than %j', (stronger, weaker) => {
  fc.assert(
    fc.property(circuitArbitrary, setupArbitrary, (circuit, setup) =>
      expectNoLowerMargin(circuit, { ...setup, ...weaker }, { ...setup, ...stronger }),
    ),
    PROPERTY_OPTIONS,
  );
});

test('never recommends SSB on 30 m', () => {
  fc.assert(
    fc.property(circuitArbitrary, setupArbitrary, (circuit, setup) => {
      const predictions = predictBands(circuit);
      const outlooks = computeBandOutlooks(predictions, { ...setup, mode: 'SSB' });
      expect(
        JSON.stringify(predictions.map(({ hourUtc }) => recommendBands(outlooks, hourUtc))),
      ).not.toContain('30m');
    }),
    PROPERTY_OPTIONS,
  );
});

test('matches a sample of validation rows within tolerance', async () => {
  const references = await readReferenceCsv(VALIDATION_SAMPLE_PATH);
  const { modes, mufRmsErrorMhz, snrMeanAbsoluteErrorDb } = scoreModel(predictBands, references);
  expect(references).toHaveLength(200);
  expect(mufRmsErrorMhz).toBeLessThanOrEqual(1.4);
  expect(snrMeanAbsoluteErrorDb).toBeLessThanOrEqual(4);
  for (const { agreement, precision, recall } of modes) {
    expect(agreement).toBeGreaterThanOrEqual(0.95);
    expect(Math.min(precision, recall)).toBeGreaterThanOrEqual(0.9);
  }
});

test.each([
  [{ smoothedSunspotNumber: -20 }, { smoothedSunspotNumber: 1 }],
  [{ smoothedSunspotNumber: 400 }, { smoothedSunspotNumber: 190 }],
  [{ month: 0 }, { month: 1 }],
  [{ month: 13 }, { month: 12 }],
])('clamps %j to %j', (input, clampedInput) => {
  expect(predictBands({ ...CONNECTICUT_TO_GERMANY, ...input })).toEqual(
    predictBands({ ...CONNECTICUT_TO_GERMANY, ...clampedInput }),
  );
});

test.each([
  ['coincident points', CONNECTICUT, CONNECTICUT],
  ['antipodes', CONNECTICUT, { lat: -41.71, lon: 107.27 }],
  ['the poles', { lat: 90, lon: 0 }, { lat: -90, lon: 0 }],
  ['the antimeridian', { lat: 0, lon: 180 }, { lat: 10, lon: -180 }],
])('gives plausible values on both paths for %s', (_name, from, to) => {
  for (const pathType of ['short', 'long']) {
    for (const { mufMhz, snrByBand } of predictBands({ ...CONNECTICUT_TO_GERMANY, from, to, pathType })) {
      expect(mufMhz).toBeGreaterThan(2);
      expect(mufMhz).toBeLessThan(60);
      expect(HF_BANDS.filter((band) => !(snrByBand[band] >= -30 && snrByBand[band] < 90))).toEqual([]);
    }
  }
});

test('the weights take at most 200 KB', () => {
  expect(JSON.stringify(BAND_MODEL_LAYERS).length).toBeLessThanOrEqual(200_000);
});

test('a layer survives encoding to within half a fixed-point step', () => {
  const rowArbitrary = fc
    .array(fc.integer({ min: -5000, max: 5000 }), { minLength: 3, maxLength: 3 })
    .map((row) => Float64Array.from(row, (value) => value / 1000));
  fc.assert(
    fc.property(rowArbitrary, fc.array(rowArbitrary, { minLength: 1 }), (biases, weightRows) => {
      const encoded = encodeLayer({ biases, weightRows });
      const decoded = decodeLayer(encoded);
      const actual = [decoded.biases, ...decoded.weightRows].flatMap((row) => [...row]);
      const errors = [biases, ...weightRows]
        .flatMap((row) => [...row])
        .map((expected, index) => Math.abs(actual[index] - expected));
      expect(Math.max(...errors)).toBeLessThanOrEqual(encoded.scale * 0.5001);
    }),
    PROPERTY_OPTIONS,
  );
});
