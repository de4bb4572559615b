import { isVanityPattern, validateCallsignInput, validateVanityPattern } from '@callsign-lookup/core';
import fc from 'fast-check';
import { insertText } from '../../../test/support/insertText';
import { parseVanityInput } from './parseVanityInput';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'KwAO014x×?*/ '), maxLength: 3 }),
);
const inputArbitrary = fc
  .tuple(fc.constantFrom('', 'W1AW', 'WIAW', 'K1??', '1x3 in area 4'), textArbitrary, fc.nat(13))
  .map(([input, text, index]) => insertText(input, index, text));

test('arbitrary text gives a normalized callsign or pattern, or a message with valid suggestions', () => {
  const property = fc.property(inputArbitrary, (text) => {
    const input = parseVanityInput(text);
    if (input.kind === 'invalid') {
      expect(input.message).not.toMatch(/^$|undefined/);
      const validateText = isVanityPattern(text) ? validateVanityPattern : validateCallsignInput;
      expect(input.suggestions.filter((suggestion) => !validateText(suggestion).isValid)).toEqual([]);
    } else if (input.kind === 'callsign') {
      expect(input.callsign).toMatch(/^[A-Z\d]+$/);
    } else {
      expect(parseVanityInput(input.pattern)).toEqual(input);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
