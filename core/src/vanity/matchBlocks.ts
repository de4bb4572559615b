import { classifyBlock, findExclusionRules, type CallsignBlock } from './classifyCallsign';

/** The assignable callsigns of one block that fit a mask: `stem` followed by each of `suffixes`. */
export interface BlockMatch extends CallsignBlock {
  stem: string;
  suffixes: readonly string[];
}

interface BlockRules {
  block: CallsignBlock;
  /** The source of a regular expression that matches the block's excluded suffixes. */
  exclusions: string;
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DIGITS = '0123456789';
const STEM_ALPHABETS = [
  ['KNW', DIGITS],
  ['AKNW', LETTERS, DIGITS],
];
const MAX_SUFFIX_LENGTH = 3;

// Lazily computed constants: at most 3,210 blocks, and one list of three-letter suffixes for each set of rules.
const blockRulesCache = new Map<string, BlockRules | null>();
const fullSuffixCache = new Map<string, string[]>();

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

function getCachedValue<Value>(cache: Map<string, Value>, key: string, computeValue: () => Value): Value {
  if (!cache.has(key)) cache.set(key, computeValue());
  return cache.get(key)!;
}

/** Returns `null` for a block that is excluded entirely. */
function findBlockRules(stem: string, suffixLength: number): BlockRules | null {
  const block = classifyBlock(stem, suffixLength);
  const excludedSuffixes = findExclusionRules(stem, block.format).map((rule) => rule.suffix?.source);
  return excludedSuffixes.includes(undefined) ? null : { block, exclusions: excludedSuffixes.join('|') };
}

/**
 * Returns the blocks with an assignable callsign that fits `mask`, in which `?` is any one character. Blocks under
 * the same rules share one `suffixes` array, so the cost does not grow with the number of callsigns.
 */
export function matchBlocks(mask: string): BlockMatch[] {
  const matches: BlockMatch[] = [];
  for (const stemAlphabets of STEM_ALPHABETS) {
    const suffixMask = mask.slice(stemAlphabets.length);
    if (suffixMask.length === 0 || suffixMask.length > MAX_SUFFIX_LENGTH) continue;
    const suffixCache = suffixMask === '???' ? fullSuffixCache : new Map<string, string[]>();
    let allSuffixes: string[] | undefined;

    for (const stem of expandMask(mask, stemAlphabets)) {
      const rules = getCachedValue(blockRulesCache, `${stem}${suffixMask.length}`, () =>
        findBlockRules(stem, suffixMask.length),
      );
      if (!rules) continue;
      const suffixes = getCachedValue(suffixCache, rules.exclusions, () => {
        const exclusionPattern = new RegExp(rules.exclusions);
        allSuffixes ??= expandMask(suffixMask, Array<string>(suffixMask.length).fill(LETTERS));
        return allSuffixes.filter((suffix) => !exclusionPattern.test(suffix));
      });
      if (suffixes.length > 0) matches.push({ stem, suffixes, ...rules.block });
    }
  }
  return matches;
}
