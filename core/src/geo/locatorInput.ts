import { normalizeLocator } from './locator';

export type LocatorInputResult = { isValid: true; locator: string } | { isValid: false; message: string };

/** Whitespace, invisible formatting characters and the punctuation that people put between pairs. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060.,-]/g;

const PAIR_RULES = [
  { pattern: /^[A-R]+$/, message: 'A grid square starts with two letters from A to R, like FN31' },
  { pattern: /^\d+$/, message: 'The 3rd and 4th characters are digits, like FN31' },
  { pattern: /^[A-X]+$/, message: 'The 5th and 6th characters are letters from A to X, like FN31pr' },
  { pattern: /^\d+$/, message: 'The 7th and 8th characters are digits, like FN31pr21' },
  { pattern: /^[A-X]+$/, message: 'The 9th and 10th characters are letters from A to X' },
];
const LENGTH_MESSAGE = 'Enter 4, 6 or 8 characters, like FN31 or FN31pr';

/** A pair's index fixes whether it holds letters or digits. A "1" among letters could be I or L, so it stays. */
function replaceHomoglyphs(pair: string, pairIndex: number): string {
  return pairIndex % 2 === 0 ? pair.replace(/0/g, 'O') : pair.replace(/[OØ]/g, '0').replace(/[IL]/g, '1');
}

/** Reads a typed or pasted grid square of 4 to 10 characters, and keeps at most 8 of them. */
export function parseLocatorInput(text: string): LocatorInputResult {
  const characters = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  if (characters.length > 2 * PAIR_RULES.length) return { isValid: false, message: LENGTH_MESSAGE };

  const pairs = (characters.match(/..?/g) ?? []).map(replaceHomoglyphs);
  const invalidIndex = pairs.findIndex((pair, pairIndex) => !PAIR_RULES[pairIndex]!.pattern.test(pair));
  if (invalidIndex >= 0) return { isValid: false, message: PAIR_RULES[invalidIndex]!.message };

  const hasValidLength = characters.length >= 4 && characters.length % 2 === 0;
  const locator = hasValidLength ? normalizeLocator(pairs.slice(0, 4).join('')) : null;
  return locator === null ? { isValid: false, message: LENGTH_MESSAGE } : { isValid: true, locator };
}
