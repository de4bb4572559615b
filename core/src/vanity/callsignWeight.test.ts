import vectors from '../../../test/fixtures/vectors/callsign-weight.json';
import { computeMorseWeight, countPhoneticSyllables } from './callsignWeight';

test.each(vectors.cases)('computes the weights of $input', ({ input, expected }) => {
  expect({
    morseWeight: computeMorseWeight(input),
    phoneticWeight: countPhoneticSyllables(input),
  }).toMatchObject(expected);
});
