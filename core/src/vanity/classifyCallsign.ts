import { OPERATOR_CLASSES, type OperatorClass } from '../records/operatorClass';
import { EXCLUSION_RULES, type CallsignFormat, type ExclusionRule } from './exclusionRules';

type CallsignGroup = 'A' | 'B' | 'C' | 'D';

/** The FCC's regions 1 to 10, 11, 12 and 13. */
type CallsignRegion = 'contiguous' | 'alaska' | 'caribbean' | 'pacific';

/** The properties shared by all callsigns with one prefix, digit and suffix length. */
export interface CallsignBlock {
  format: CallsignFormat;
  group: CallsignGroup;
  region: CallsignRegion;
  /** The state or territory that the applicant's mailing address must be in; `null` when any will do. */
  requiredAddress: string | null;
}

type CallsignClassification =
  ({ isAssignable: true } & CallsignBlock) | { isAssignable: false; reason: string };

const US_CALLSIGN_PATTERN = /^((?:[KNW][A-Z]?|A[A-Z])\d)([A-Z]{1,3})$/;

const NOT_US_FORMAT_REASON =
  'A US call starts with K, N, W or AA to AL, has one digit and ends with one to three letters.';

const REGIONS_BY_SECOND_LETTER: Partial<Record<string, CallsignRegion>> = {
  L: 'alaska',
  P: 'caribbean',
  H: 'pacific',
};

/** Keyed by the second letter of the prefix and the digit. */
const ISLAND_ADDRESSES: Partial<Record<string, string>> = {
  P2: 'the US Virgin Islands',
  P3: 'Puerto Rico',
  P4: 'Puerto Rico',
  H0: 'the Northern Mariana Islands',
  H2: 'Guam',
  H6: 'Hawaii',
  H7: 'Hawaii',
  H8: 'American Samoa',
};

const LOWEST_CLASS_BY_GROUP: Record<CallsignGroup, OperatorClass> = {
  A: 'Extra',
  B: 'Advanced',
  C: 'Technician',
  D: 'Novice',
};

function computeGroup(stem: string, format: CallsignFormat, region: CallsignRegion): CallsignGroup {
  if (format === '2×3') return 'D';
  if (format === '1×3') return 'C';
  if (format !== '2×2') return 'A';
  if (region === 'contiguous') return stem.startsWith('A') ? 'A' : 'B';
  return stem.startsWith('A') || stem.startsWith('KP') ? 'B' : 'C';
}

/** `stem` is a US prefix and its digit, such as "KC4". */
export function classifyBlock(stem: string, suffixLength: number): CallsignBlock {
  const format = `${stem.length - 1}×${suffixLength}` as CallsignFormat;
  const region = REGIONS_BY_SECOND_LETTER[stem.charAt(1)] ?? 'contiguous';
  const requiredAddress = region === 'alaska' ? 'Alaska' : (ISLAND_ADDRESSES[stem.slice(1)] ?? null);
  return { format, group: computeGroup(stem, format, region), region, requiredAddress };
}

/** Returns the rules that exclude all or part of a block. A rule without `suffix` excludes all of it. */
export function findExclusionRules(stem: string, format: CallsignFormat): ExclusionRule[] {
  return EXCLUSION_RULES.filter(
    (rule) => (rule.format ?? format) === format && (rule.stem?.test(stem) ?? true),
  );
}

/** Classifies an upper-case base callsign by its format alone. */
export function classifyCallsign(callsign: string): CallsignClassification {
  const [, stem, suffix] = US_CALLSIGN_PATTERN.exec(callsign) ?? [];
  if (!stem || !suffix) return { isAssignable: false, reason: NOT_US_FORMAT_REASON };
  const block = classifyBlock(stem, suffix.length);
  const exclusion = findExclusionRules(stem, block.format).find((rule) => rule.suffix?.test(suffix) ?? true);
  return exclusion ? { isAssignable: false, reason: exclusion.reason } : { isAssignable: true, ...block };
}

/** Returns the classes that may request a callsign of `group`, in ascending order. */
export function listEligibleClasses(group: CallsignGroup): OperatorClass[] {
  return OPERATOR_CLASSES.slice(OPERATOR_CLASSES.indexOf(LOWEST_CLASS_BY_GROUP[group]));
}
