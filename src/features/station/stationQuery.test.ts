import fc from 'fast-check';
import { insertText } from '../../../test/support/insertText';
import { parseStationQuery } from './stationQuery';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'KwP01Ø/-%?. '), maxLength: 3 }),
);
const callsignArbitrary = fc
  .tuple(fc.constantFrom('', 'w1aw', 'LA/HB9HJQ'), textArbitrary, fc.nat(9))
  .map(([callsign, text, index]) => insertText(callsign, index, text));
const modeArbitrary = fc.oneof(
  textArbitrary,
  fc.array(textArbitrary),
  fc.constantFrom('us', 'DX', undefined, null),
);

test('arbitrary route parameters give null or a normalized query', () => {
  const property = fc.property(callsignArbitrary, modeArbitrary, (callsignText, modeText) => {
    const query = parseStationQuery(callsignText, modeText);
    expect(query === null).toBe(parseStationQuery(callsignText, 'US') === null);
    if (query === null) return;
    expect(query.callsign).toMatch(/^[A-Z\d/]+$/);
    expect(query.callsign).toContain(query.baseCallsign);
    expect(['US', 'DX']).toContain(query.mode);
    expect(parseStationQuery(query.callsign, query.mode)).toEqual(query);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
