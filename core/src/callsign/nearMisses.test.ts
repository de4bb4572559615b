import fc from 'fast-check';
import { listNearMissCandidates } from '.';
import { US_CALLSIGN } from './callsignGrammar';

const usCallsign = fc.stringMatching(US_CALLSIGN);

test('ranks a transposition, a Morse run, a sound-alike, a Morse element, a lost character, then the rest', () => {
  const expectedOrder = ['K1SAB', 'K1AHB', 'K1ASP', 'K1ASX', 'K1AS', 'K1SB', 'K1ASQ'];
  const candidates = listNearMissCandidates('K1ASB');
  expect(candidates.filter((candidate) => expectedOrder.includes(candidate))).toEqual(expectedOrder);
});

test.each([
  ['KOABC', 'K0ABC'],
  ['WIAW', 'W1AW'],
  ['K1AB0', 'K1ABO'],
  ['W5A1M', 'W5AIM'],
])('the first candidate for %s replaces the look-alike: %s', (text, expected) => {
  expect(listNearMissCandidates(text)[0]).toBe(expected);
});

test.each([
  ['KHQQQ', 'K5QQQ', 'K2QQQ'],
  ['KSQQQ', 'K5QQQ', 'K2QQQ'],
  ['KBQQQ', 'K6QQQ', 'K2QQQ'],
  ['K1QQM', 'K1QQN', 'K1QQA'],
  ['K1QQD', 'K1QQE', 'K1QQA'],
])('for %s, %s precedes %s', (text, closeCallsign, distantCallsign) => {
  const expectedOrder = [closeCallsign, distantCallsign];
  expect(listNearMissCandidates(text).filter((candidate) => expectedOrder.includes(candidate))).toEqual(
    expectedOrder,
  );
});

test('uses the base callsign of a compound callsign', () => {
  expect(listNearMissCandidates('w1aw/p')).toEqual(listNearMissCandidates('W1AW'));
});

test.each(['', 'W', 'K1%BC', 'VE1SPECIAL2000'])('%j has no candidates', (text) => {
  expect(listNearMissCandidates(text)).toEqual([]);
});

test('candidates are distinct US callsigns, and each lists the original in turn', () => {
  const property = fc.property(usCallsign, fc.nat(), (callsign, index) => {
    const candidates = listNearMissCandidates(callsign);
    expect(new Set(candidates).size).toBe(candidates.length);
    expect(candidates.filter((candidate) => candidate === callsign || !US_CALLSIGN.test(candidate))).toEqual(
      [],
    );
    expect(listNearMissCandidates(candidates[index % candidates.length])).toContain(callsign);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
