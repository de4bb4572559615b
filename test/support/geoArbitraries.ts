import fc from 'fast-check';

const UNITS_PER_DEGREE = 10_000;

/** `fc.double` clusters around zero. Integers are uniform, with a bias toward both limits. */
function createDegreesArbitrary(limit: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: -limit * UNITS_PER_DEGREE, max: limit * UNITS_PER_DEGREE })
    .map((units) => units / UNITS_PER_DEGREE);
}

export const positionArbitrary = fc.record({
  lat: createDegreesArbitrary(90),
  lon: createDegreesArbitrary(180),
});

export const dateArbitrary = fc.date({
  min: new Date('2025-01-01'),
  max: new Date('2029-12-31'),
  noInvalidDate: true,
});
