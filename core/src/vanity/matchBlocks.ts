import { classifyBlock, findExclusionRules, type CallsignBlock } from './classifyCallsign';

/** The assignable callsigns of one block that fit a mask: `stem` followed by each of `suffixes`. */
export interface BlockMatch extends CallsignBlock {
  stem: string;
  suffixes: readonly string[];
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DIGITS = '0123456789';
const STEM_ALPHABETS = [
  ['KNW', DIGITS],
  ['AKNW', LETTERS, DIGITS],
];
const MAX_SUFFIX_LENGTH = 3;

/** Lists, in ascending order, the strings that fit `mask` and take each character from its alphabet. */
function expandMask(mask: string, alphabets: readonly string[]): string[] {
  let heads = [''];
  alphabets.forEach((alphabet, index) => {
    const characters = Array.from(alphabet).filter((character) => [character, '?'].includes(mask[index]!));
    const longerHeads: string[] = [];
    for (const head of heads) for (const character of characters) longerHeads.push(head + character);
    heads = longerHeads;
  });
  return heads;
}

/**
 * Returns the blocks with an assignable callsign that fits `mask`, in which `?` is any one character. Blocks under
 * the same rules share one `suffixes` array, so the cost does not grow with the number of callsigns.
 */
export function matchBlocks(mask: string): BlockMatch[] {
  return STEM_ALPHABETS.flatMap((stemAlphabets) => {
    const suffixMask = mask.slice(stemAlphabets.length);
    if (suffixMask.length === 0 || suffixMask.length > MAX_SUFFIX_LENGTH) return [];
    const suffixesByExclusions = new Map<string, string[]>();
    let allSuffixes: string[] | undefined;

    return expandMask(mask, stemAlphabets).flatMap((stem) => {
      const block = classifyBlock(stem, suffixMask.length);
      const excludedSuffixes = findExclusionRules(stem, block.format).map((rule) => rule.suffix?.source);
      if (excludedSuffixes.includes(undefined)) return [];

      const exclusions = excludedSuffixes.join('|');
      let suffixes = suffixesByExclusions.get(exclusions);
      if (!suffixes) {
        const exclusionPattern = new RegExp(exclusions);
        allSuffixes ??= expandMask(suffixMask, Array<string>(suffixMask.length).fill(LETTERS));
        suffixes = allSuffixes.filter((suffix) => !exclusionPattern.test(suffix));
        suffixesByExclusions.set(exclusions, suffixes);
      }
      return suffixes.length > 0 ? { ...block, stem, suffixes } : [];
    });
  });
}
