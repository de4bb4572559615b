import { MORSE_CODES } from '../callsign/morseCodes';

/** Each duration, in dit units, includes the one-unit gap that follows the element. */
const DIT_WEIGHT = 2;
const DAH_WEIGHT = 4;
/** Extends the gap after a character's last element to three units. */
const CHARACTER_GAP_WEIGHT = 2;

const ONE_SYLLABLE_CHARACTERS = 'GM12345689';
const THREE_SYLLABLE_CHARACTERS = 'IJNRSU';

/** Returns the time to send an upper-case base callsign in dit units, with the gap after its last character. */
export function computeMorseWeight(callsign: string): number {
  let weight = 0;
  for (const character of callsign) {
    weight += CHARACTER_GAP_WEIGHT;
    for (const element of MORSE_CODES[character]!) weight += element === '.' ? DIT_WEIGHT : DAH_WEIGHT;
  }
  return weight;
}

/** Returns the number of syllables in the phonetic readout of an upper-case base callsign. */
export function countPhoneticSyllables(callsign: string): number {
  let syllableCount = 0;
  for (const character of callsign) {
    if (ONE_SYLLABLE_CHARACTERS.includes(character)) syllableCount += 1;
    else syllableCount += THREE_SYLLABLE_CHARACTERS.includes(character) ? 3 : 2;
  }
  return syllableCount;
}
