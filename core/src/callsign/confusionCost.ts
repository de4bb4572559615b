import { MORSE_CODES } from './morseCodes';

/** Edits in ascending order of cost. A lower cost means that the two callsigns are more easily confused. */
export const EDIT_COSTS = {
  lookAlike: 1,
  transposition: 2,
  morseRunLength: 3,
  soundAlike: 4,
  morseElement: 5,
  repeatedCharacter: 6,
  lastCharacter: 7,
  innerCharacter: 8,
  unrelatedSubstitution: 9,
} as const;

const LOOK_ALIKE_GROUPS = ['O0', 'I1'];
/** Characters whose Morse codes differ only in the length of one run of dits or dahs. */
const MORSE_RUN_GROUPS = ['IS', 'SH5', 'DB', 'B6', 'UV', 'V4', 'Z7', 'WJ', 'J1', 'MO', 'G8', '89'];
/** Characters whose English names rhyme, or differ in a consonant that a voice channel attenuates. */
const SOUND_ALIKE_GROUPS = ['BCDEGPTVZ3', 'MN', 'FSX', 'AJK', 'AH8', 'IY', 'QU2', '59'];

function areInSameGroup(groups: readonly string[], first: string, second: string): boolean {
  return groups.some((group) => group.includes(first) && group.includes(second));
}

/** Whether removing one element from `longCode` gives `shortCode`, as from L to R. */
function hasOneExtraElement(longCode: string, shortCode: string): boolean {
  return (
    longCode.length === shortCode.length + 1 &&
    Array.from(longCode).some(
      (_, index) => longCode.slice(0, index) + longCode.slice(index + 1) === shortCode,
    )
  );
}

/** Whether one dit is a dah in the other code, as in S and U. */
function hasOneChangedElement(firstCode: string, secondCode: string): boolean {
  return (
    firstCode.length === secondCode.length &&
    Array.from(firstCode).filter((element, index) => element !== secondCode[index]).length === 1
  );
}

/** Returns the cost of copying `first` for `second`, two different letters or digits. It is symmetric. */
export function computeSubstitutionCost(first: string, second: string): number {
  if (areInSameGroup(LOOK_ALIKE_GROUPS, first, second)) return EDIT_COSTS.lookAlike;
  if (areInSameGroup(MORSE_RUN_GROUPS, first, second)) return EDIT_COSTS.morseRunLength;
  if (areInSameGroup(SOUND_ALIKE_GROUPS, first, second)) return EDIT_COSTS.soundAlike;
  const firstCode = MORSE_CODES[first]!;
  const secondCode = MORSE_CODES[second]!;
  const isOneElementApart =
    hasOneExtraElement(firstCode, secondCode) ||
    hasOneExtraElement(secondCode, firstCode) ||
    hasOneChangedElement(firstCode, secondCode);
  return isOneElementApart ? EDIT_COSTS.morseElement : EDIT_COSTS.unrelatedSubstitution;
}
