import { normalizeCallsignText } from './normalizeCallsignText';

const DIGIT_WORDS = 'Zero One Two Three Four Five Six Seven Eight Nine';
const LETTER_WORDS =
  'Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike November Oscar Papa Quebec ' +
  'Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu';
/** Indexed by the character's value in base 36. */
const PHONETIC_WORDS = `${DIGIT_WORDS} ${LETTER_WORDS}`.split(' ');

/** Screen readers skip punctuation by default. */
const SYMBOL_NAMES: Readonly<Record<string, string>> = { '/': 'stroke', '?': 'question mark', '*': 'star' };

function getPhoneticWord(character: string): string {
  return character === '/' ? 'Stroke' : (PHONETIC_WORDS[parseInt(character, 36)] ?? character);
}

/** Formats "W1AW/P" as "Whiskey One Alfa Whiskey Stroke Papa". */
export function formatPhonetics(callsign: string): string {
  return Array.from(normalizeCallsignText(callsign), getPhoneticWord).join(' ');
}

/** Formats "W1AW/P" as "W 1 A W stroke P", so that a screen reader does not pronounce it as a word. */
export function spellCallsign(callsign: string): string {
  return Array.from(
    normalizeCallsignText(callsign),
    (character) => SYMBOL_NAMES[character] ?? character,
  ).join(' ');
}
