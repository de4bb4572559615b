import { compileCallsignPattern, isCallsignPattern, validateCallsignPattern } from '.';

test('isCallsignPattern recognizes both wildcards, in full width too', () => {
  expect(['K1?BC', '*1AW', 'K1？BC', 'W1AW'].map(isCallsignPattern)).toEqual([true, true, true, false]);
});

test.each([
  [' k1?bc ', 'K1?BC'],
  ['W***XYZ', 'W*XYZ'],
  ['＊ØA', '*0A'],
])('validateCallsignPattern normalizes %j to %s', (text, pattern) => {
  expect(validateCallsignPattern(text)).toEqual({ isValid: true, pattern });
});

test.each([
  ['*', /at least two/],
  ['K????', /at least two/],
  ['K1%B?', /only letters/],
  ['K1?BC/P', /only letters/],
  ['K1???????????', /at most 12/],
])('validateCallsignPattern rejects %j with its cause', (text, message) => {
  expect(validateCallsignPattern(text)).toEqual({ isValid: false, message: expect.stringMatching(message) });
});

test.each([
  ['K1?BC', ['K1ABC']],
  ['K1*BC', ['K1ABC', 'K1BC']],
  ['*1AW', ['W1AW', 'KA1AW']],
])('%s matches %j', (pattern, expected) => {
  const callsigns = ['K1ABC', 'K1BC', 'W1AW', 'KA1AW', 'W1AWX'];
  expect(callsigns.filter((callsign) => compileCallsignPattern(pattern).test(callsign))).toEqual(expected);
});
