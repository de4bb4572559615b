import fc from 'fast-check';
import vectors from '../../../test/fixtures/vectors/base-callsign.json';
import { insertText } from '../../../test/support/insertText';
import {
  formatPhonetics,
  isUsCallsign,
  listInputCorrections,
  parseCallsign,
  spellCallsign,
  validateCallsignInput,
} from '.';

const callsignLikeText = fc.string({ unit: fc.constantFrom(...'AKWVPMQ0179//-ø '), maxLength: 24 });

describe('parseCallsign', () => {
  test.each(vectors.cases)('the base callsign of $input is $expected', ({ input, expected }) => {
    expect(parseCallsign(input)?.baseCallsign ?? null).toBe(expected);
  });

  test.each([
    ['W1AW', null, null, 'home'],
    ['W1AW/', null, null, 'home'],
    ['W1AW/QRP', null, null, 'home'],
    ['KD9XYZ/AG', null, null, 'home'],
    ['OE5DI/500', null, null, 'home'],
    ['DL1ABC/YL', null, null, 'home'],
    ['A41AA/ND', null, null, 'home'],
    ['W1AW/P', null, null, 'portable'],
    ['SM1K/LH', null, null, 'portable'],
    ['W1AW/7', null, '7', 'portable'],
    ['LA/HB9HJQ', 'LA', null, 'portable'],
    ['KH6XX/W0', 'W0', null, 'portable'],
    ['K1ABC/OH', 'W', null, 'portable'],
    ['G4ABC/OH', 'OH', null, 'portable'],
    ['MM/DL1ABC', 'MM', null, 'portable'],
    ['DL1ABC/K1TT', null, null, 'portable'],
    ['W8LR/R', null, null, 'mobile'],
    ['M/DL1ABC/M', 'M', null, 'mobile'],
    ['G4ABC/MM/P', null, null, 'maritimeMobile'],
    ['K1KW/AM', null, null, 'aeronauticalMobile'],
  ])(
    '%s has location prefix %s, call area %s and operation %s',
    (text, locationPrefix, callArea, operation) => {
      const isAwayFromHome = operation !== 'home';
      expect(parseCallsign(text)).toMatchObject({ locationPrefix, callArea, operation, isAwayFromHome });
    },
  );

  test('reads its own output unchanged, and throws for no text', () => {
    const property = fc.property(fc.oneof(callsignLikeText, fc.string({ unit: 'binary' })), (text) => {
      const parsed = parseCallsign(text);
      if (!parsed) return;
      expect(parsed.callsign).toMatch(/^[A-Z0-9/]{3,20}$/);
      expect(parsed.callsign.split('/')).toContain(parsed.baseCallsign);
      expect(parseCallsign(parsed.callsign)).toEqual(parsed);
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

describe('validateCallsignInput', () => {
  test.each([
    ['  w1aw\n', 'W1AW'],
    ['W 1 A W', 'W1AW'],
    ['køabc', 'K0ABC'],
    ['Ｗ１ＡＷ／ｐ', 'W1AW/P'],
    ['\u200BW1AW\u00A0', 'W1AW'],
    ['/W1AW//P', 'W1AW/P'],
    ['K1A', 'K1A'],
    ['K1A BC', 'K1ABC'],
    ['W1AW / P', 'W1AW/P'],
    ['VP2E/ W1AW', 'VP2E/W1AW'],
    ['DL60 DARC', 'DL60DARC'],
    ['W1AW\\P', 'W1AW/P'],
    ['OE/OK1MLG/QRP', 'OE/OK1MLG/QRP'],
    ['VP2V/DL2025ABC/P/QRP', 'VP2V/DL2025ABC/P/QRP'],
  ])('accepts %j as %s', (text, callsign) => {
    expect(validateCallsignInput(text)).toMatchObject({ isValid: true, parsed: { callsign } });
  });

  test.each(['', 'W1', 'KH6', '///', '123', 'HELLO', 'W1@W', 'W1AW-7', 'K1?BC', 'VP2V/DL2025ABCD/P/QRP'])(
    'rejects %j',
    (text) => {
      expect(validateCallsignInput(text)).toEqual({ isValid: false, message: 'Not a valid callsign' });
    },
  );

  test.each([
    ['W1AW 599', ['W1AW']],
    ['w1aw qrp', ['W1AW']],
    ['W1AW/P 599', ['W1AW/P']],
    ['de EA8/W1AW', ['EA8/W1AW']],
    ['EA8 W1AW', ['W1AW']],
    ['cq de W1AW/P, W1AW/P k', ['W1AW/P']],
    ['W1AW K9ZZQ', ['W1AW', 'K9ZZQ']],
    ['W1AW,K9ZZQ', ['W1AW', 'K9ZZQ']],
    ['DX de K9ZZQ: 14025.0 JA1XQQ 1200Z', ['K9ZZQ', 'JA1XQQ']],
  ])('does not join the words of %j, and offers %j', (text, expectedCallsigns) => {
    expect(validateCallsignInput(text).message).toBe('Enter one callsign, without other words');
    expect(listInputCorrections(text)).toEqual(expectedCallsigns);
  });

  test('ignores a space at any index of a standard callsign', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[2-9]?[A-Z]{1,2}\d[A-Z]{1,4}$/), fc.nat(8), (callsign, index) => {
        const text = insertText(callsign, index, ' ');
        expect(validateCallsignInput(text)).toMatchObject({ parsed: { callsign } });
      }),
      { seed: 73, numRuns: 500 },
    );
  });
});

test.each([
  ['wiaw', ['W1AW']],
  ['KOABC', ['K0ABC']],
  ['0H2BH', ['OH2BH']],
  ['W1AW-7', ['W1AW']],
  ['"W1AW",', ['W1AW']],
  ['K1?BC', []],
  ['HELLO', []],
  ['123', []],
])('listInputCorrections(%j) is %j', (text, expected) => {
  expect(listInputCorrections(text)).toEqual(expected);
});

test.each([
  ['w1aw', true],
  ['AL7AB', true],
  ['KP4JM', true],
  ['KG4ABC', true],
  ['F/W1AW', true],
  ['KG4AB', false],
  ['AM1AB', false],
  ['A61AB', false],
  ['W1/G4ABC', false],
  ['WORD', false],
])('isUsCallsign(%j) is %s', (text, expected) => {
  expect(isUsCallsign(text)).toBe(expected);
});

test('formatPhonetics uses the NATO alphabet and Stroke', () => {
  expect(formatPhonetics('w1aw')).toBe('Whiskey One Alfa Whiskey');
  expect(formatPhonetics('JX9/Z0')).toBe('Juliett X-ray Nine Stroke Zulu Zero');
});

test('spellCallsign separates the characters', () => {
  expect(spellCallsign('W1AW/P')).toBe('W 1 A W stroke P');
  expect(spellCallsign('K?*')).toBe('K question mark star');
});
