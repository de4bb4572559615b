import { normalizeCallsignText } from '../callsign/normalizeCallsignText';
import { formatCount } from '../formatCount';
import type { OperatorClass } from '../records/operatorClass';
import { listEligibleClasses } from './classifyCallsign';
import { matchBlocks, type BlockMatch } from './matchBlocks';

export const MAX_VANITY_CALLSIGN_COUNT = 50_000;

interface VanityPattern {
  /** The normalized input, which parses to the same pattern. */
  text: string;
  blocks: BlockMatch[];
}

type VanityPatternValidation =
  { isValid: true; pattern: VanityPattern } | { isValid: false; message: string; narrowerPatterns: string[] };

const CALLSIGN_LENGTHS = [4, 5, 6];
const MAX_NARROWER_PATTERN_COUNT = 4;

/** Matches normalized text that starts with a format, such as "1×2" or "2BY1". No US callsign starts with a digit. */
const FORMAT_QUERY = /^(\d)(?:[X×]|-?BY-?)(\d)(?:S|CALL(?:SIGN)?S?)?(.*)$/;
/** Matches the rest, such as "", ",4", "INAREA4", "IN4LAND" or "INTHEPACIFIC". The FCC's region 10 has digit 0. */
const AREA_QUERY =
  /^(?:[,:/-]?(?:IN)?(?:THE)?(?:CALL)?(?:AREA|DISTRICT|REGION)?(?:(?:1(?=0))?(\d)(?:-?LAND)?|(ALASKA|CARIBBEAN|PACIFIC)))?$/;

/** Whether `text` is meant as a pattern: it has a wildcard, or names a format. */
export function isVanityPattern(text: string): boolean {
  const normalizedText = normalizeCallsignText(text);
  return /[?*×]/.test(normalizedText) || FORMAT_QUERY.test(normalizedText);
}

function createRefusal(message: string, narrowerPatterns: string[] = []): VanityPatternValidation {
  return { isValid: false, message, narrowerPatterns };
}

/** Fills in the fewest leading characters of `mask`, taken from `stems`, that bring it within the limit. */
function listNarrowerPatterns(
  mask: string,
  maskBlocks: readonly BlockMatch[],
  stems: readonly string[],
): string[] {
  for (const headLength of [1, 2, 3]) {
    const countsByHead = new Map<string, number>();
    for (const { stem, suffixes } of maskBlocks) {
      const head = stem.slice(0, headLength);
      countsByHead.set(head, (countsByHead.get(head) ?? 0) + suffixes.length);
    }
    const heads = [...new Set(stems.map((stem) => stem.slice(0, headLength)))].filter(
      (head) => countsByHead.get(head)! <= MAX_VANITY_CALLSIGN_COUNT,
    );
    if (heads.length > 0) return heads.map((head) => head + mask.slice(head.length));
  }
  return [];
}

function validateMasks(
  text: string,
  masks: readonly string[],
  isBlockIncluded: (block: BlockMatch) => boolean = () => true,
): VanityPatternValidation {
  const blocksByMask = masks.map(matchBlocks);
  const blocks = blocksByMask.flat().filter(isBlockIncluded);
  const callsignCount = blocks.reduce((count, { suffixes }) => count + suffixes.length, 0);
  if (callsignCount === 0) return createRefusal('The FCC assigns no vanity call that fits this pattern');
  if (callsignCount <= MAX_VANITY_CALLSIGN_COUNT) return { isValid: true, pattern: { text, blocks } };
  const narrowerPatterns = blocksByMask
    .flatMap((maskBlocks, index) => {
      const stems = maskBlocks.filter(isBlockIncluded).map(({ stem }) => stem);
      return listNarrowerPatterns(masks[index]!, maskBlocks, stems);
    })
    .slice(0, MAX_NARROWER_PATTERN_COUNT);
  return createRefusal(
    `That covers ${formatCount(callsignCount)} calls, and the limit is ${formatCount(MAX_VANITY_CALLSIGN_COUNT)}. ` +
      `Fill in more characters, as in ${narrowerPatterns[0]!}`,
    narrowerPatterns,
  );
}

function validateFormatQuery(
  text: string,
  prefixLength: number,
  suffixLength: number,
  areaText: string,
): VanityPatternValidation {
  const areaMatch = AREA_QUERY.exec(areaText);
  if (!areaMatch)
    return createRefusal('Name an area from 0 to 9, Alaska, Caribbean or Pacific, as in 1×2 in area 4');
  const [, digit, regionName] = areaMatch;
  const region = digit ? 'contiguous' : regionName?.toLowerCase();
  return validateMasks(
    text,
    ['?'.repeat(prefixLength) + (digit ?? '?') + '?'.repeat(suffixLength)],
    (block) =>
      block.format === `${prefixLength}×${suffixLength}` && block.region === (region ?? block.region),
  );
}

/** Reads a wildcard pattern (`K1??`, `W?ABC`, `*1AW`) or a format and call area ("1×2 in area 4"). */
export function validateVanityPattern(input: string): VanityPatternValidation {
  const text = normalizeCallsignText(input);
  const [, prefixLength, suffixLength, areaText] = FORMAT_QUERY.exec(text) ?? [];
  if (areaText !== undefined)
    return validateFormatQuery(text, Number(prefixLength), Number(suffixLength), areaText);
  if (/[^A-Z0-9?*]/.test(text)) {
    return createRefusal('Use letters, digits and ?, as in K1??, or a format, as in 1×2 in area 4');
  }
  const [head = '', tail, ...otherParts] = text.split('*');
  if (otherParts.length > 0) return createRefusal('Use one * at most, and ? for each single character');
  if (tail === undefined) return validateMasks(text, [text]);
  const masks = CALLSIGN_LENGTHS.filter((length) => length >= head.length + tail.length).map(
    (length) => head.padEnd(length - tail.length, '?') + tail,
  );
  return validateMasks(text, masks);
}

/** Lists, in ascending order, the callsigns of `pattern` that a holder of `operClass` may request. */
export function listPatternCallsigns(
  { blocks }: VanityPattern,
  operClass: OperatorClass = 'Extra',
): string[] {
  const callsigns: string[] = [];
  for (const { group, stem, suffixes } of blocks) {
    if (listEligibleClasses(group).includes(operClass))
      for (const suffix of suffixes) callsigns.push(stem + suffix);
  }
  return callsigns.sort();
}
