import { STANDARD_CALLSIGN } from './callsignGrammar';
import { normalizeCallsignText } from './normalizeCallsignText';
import { parseCallsign } from './parseCallsign';

const WORD_SEPARATORS = /[\s,;:.!"'()“”‘’]+/;

/** A space beside a slash does not separate words. */
function splitWords(text: string): string[] {
  const words = text.split(WORD_SEPARATORS).map(normalizeCallsignText).filter(Boolean);
  return words
    .join(' ')
    .replace(/ ?\/ ?/g, '/')
    .split(' ');
}

/**
 * Lists the callsigns in a `text` that also has other words, such as "de W1AW" or "W1AW 599". The list is empty when the
 * words concatenate to one standard callsign, as in "K1A BC".
 */
export function listEmbeddedCallsigns(text: string): string[] {
  const words = splitWords(text);
  if (words.length === 1) return [];
  const parsedWords = words.flatMap((word) => parseCallsign(word) ?? []);
  const joinedCallsign = parseCallsign(words.join(''))?.baseCallsign ?? '';
  const isSplitCallsign =
    parsedWords.length === 1 &&
    parsedWords[0]!.baseCallsign !== joinedCallsign &&
    STANDARD_CALLSIGN.test(joinedCallsign);
  return isSplitCallsign ? [] : [...new Set(parsedWords.map((word) => word.callsign))];
}
