import fc from 'fast-check';
import { classifyCallsign } from './classifyCallsign';
import { isVanityPattern, listPatternCallsigns, validateVanityPattern } from './vanityPattern';

const CHARACTERS = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

function listCallsigns(text, operClass) {
  return listPatternCallsigns(validateVanityPattern(text).pattern, operClass);
}

test.each([
  ['K1??', 676],
  ['W?ABC', 10],
  ['1×2 in area 4', 2_028],
  ['1×2', 20_280],
  ['2×1 in area 4', 79 * 26],
  ['2×1 in Alaska', 4 * 10 * 26],
  ['2×1 in the Caribbean', 3 * 3 * 26],
  ['2×2 Pacific', 4 * 5 * 676],
  ['K1???', 26 ** 3 - 4 * 26 - 1],
  ['KC4AA?', 20],
  ['*1AW', 3 + 79 + 4],
  ['K1AB*', 27],
])('%s covers %d callsigns', (text, expectedCount) => {
  const callsigns = listCallsigns(text);
  expect(new Set(callsigns).size).toBe(expectedCount);
  expect(callsigns).toHaveLength(expectedCount);
  expect(callsigns.filter((callsign) => !classifyCallsign(callsign).isAssignable)).toEqual([]);
});

test.each([
  '1x2 4',
  ' 1 X 2, area 4 ',
  '1-by-2 in call area 4',
  '1 by 2 district 4',
  '1x2 region 4',
  '1x2s in 4-land',
  '1x2 calls in area 4',
  '1x2 call area 4',
  '?4??',
  '？４？？',
])('reads %p as 1×2 in area 4', (text) => {
  expect(isVanityPattern(text)).toBe(true);
  expect(listCallsigns(text)).toEqual(listCallsigns('1×2 in area 4'));
});

test.each(['W1AW', 'k1abc/p', '', '2E1ABC'])('%p is not a pattern', (text) => {
  expect(isVanityPattern(text)).toBe(false);
});

test('reads region 10 as area 0', () => {
  expect(listCallsigns('1x2 in region 10')).toEqual(listCallsigns('?0??'));
});

test.each(['2x1 Hawaii', '2x2 Puerto Rico', '1x2 TX', '1x2 zone 4', '2x1 in region 13'])(
  'names the accepted areas for %p instead of reading it as a callsign',
  (text) => {
    expect(isVanityPattern(text)).toBe(true);
    expect(validateVanityPattern(text).message).toMatch(/^Name an area from 0 to 9/);
  },
);

test('filters by the class of the applicant', () => {
  expect(listCallsigns('K*7AA', 'Novice')).toEqual([]);
  expect(listCallsigns('K*7AA', 'General')).toEqual(['KH7AA', 'KL7AA']);
  expect(listCallsigns('K*7AA', 'Advanced')).toEqual(listCallsigns('K?7AA'));
  expect(listCallsigns('K*7AA', 'Extra')).toEqual(['K7AA', ...listCallsigns('K?7AA')]);
});

test('refuses more than 50,000 callsigns and offers narrower patterns', () => {
  expect(validateVanityPattern('1x3 in area 4')).toEqual({
    isValid: false,
    message: 'That covers 52,413 calls, and the limit is 50,000. Fill in more characters, as in K4???',
    narrowerPatterns: ['K4???', 'N4???', 'W4???'],
  });
});

test.each(['*', '??????', '?????', 'K*', '*A', '2x3 in Alaska', '2x2 in area 0', 'KA????'])(
  'every narrower pattern of %s is valid',
  (text) => {
    const { narrowerPatterns } = validateVanityPattern(text);
    expect(narrowerPatterns).not.toEqual([]);
    expect(narrowerPatterns.filter((pattern) => !validateVanityPattern(pattern).isValid)).toEqual([]);
  },
);

test('a refusal does not evaluate the exclusion rules that an earlier pattern has evaluated', () => {
  validateVanityPattern('*');
  const testSpy = jest.spyOn(RegExp.prototype, 'test');
  const { isValid } = validateVanityPattern('??????');
  const evaluationCount = testSpy.mock.calls.length;
  testSpy.mockRestore();
  expect(isValid).toBe(false);
  expect(evaluationCount).toBeLessThan(100);
});

test.each([
  ['DL1???', /assigns no vanity call/],
  ['K1?', /assigns no vanity call/],
  ['???X??', /assigns no vanity call/],
  ['1x2 in Alaska', /assigns no vanity call/],
  ['1x4', /assigns no vanity call/],
  ['???????', /assigns no vanity call/],
  ['K1%?', /Use letters, digits/],
  ['*1*', /one \* at most/],
])('refuses %s', (text, expectedMessage) => {
  expect(validateVanityPattern(text).message).toMatch(expectedMessage);
});

test('a mask lists exactly the assignable callsigns that fit it', () => {
  const callsign = fc.stringMatching(/^[AKNW][ACFGHLPX]?[0-9][AEKMQRSUX]{1,3}$/);
  fc.assert(
    fc.property(callsign, fc.nat(5), fc.nat(5), (text, ...wildcardIndexes) => {
      const mask = [...text].map((character, index) => (wildcardIndexes.includes(index) ? '?' : character));
      const expected = mask
        .map((character) => (character === '?' ? CHARACTERS : [character]))
        .reduce((heads, characters) =>
          heads.flatMap((head) => characters.map((character) => head + character)),
        )
        .filter((candidate) => classifyCallsign(candidate).isAssignable);
      const { pattern } = validateVanityPattern(mask.join(''));
      expect(pattern ? listPatternCallsigns(pattern) : []).toEqual(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('arbitrary text gives a message, or a pattern whose text parses to the same pattern', () => {
  const patternText = fc.string({ unit: fc.constantFrom(...'KWAx×124?* '), maxLength: 6 });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), patternText), (text) => {
      const { pattern, message } = validateVanityPattern(text);
      if (pattern)
        expect(validateVanityPattern(pattern.text).pattern.blocks.length).toBe(pattern.blocks.length);
      else expect(message).not.toMatch(/^$|undefined/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
