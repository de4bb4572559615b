import { US_CALLSIGN } from './callsignGrammar';
import { computeSubstitutionCost, EDIT_COSTS } from './confusionCost';
import { normalizeCallsignText } from './normalizeCallsignText';
import { parseCallsign } from './parseCallsign';

const CHARACTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789');
/** A US callsign has 3 to 6 characters, so no other text is one edit away from one. */
const EDITABLE_TEXT = /^[A-Z0-9]{2,7}$/;

/** Returns the cost of missing, or of imagining, the character at `index` of `text`. */
function computeOmissionCost(text: string, index: number): number {
  if (text[index] === text[index - 1] || text[index] === text[index + 1]) return EDIT_COSTS.repeatedCharacter;
  return index === text.length - 1 ? EDIT_COSTS.lastCharacter : EDIT_COSTS.innerCharacter;
}

/**
 * Lists every callsign in a US format that is one substitution, insertion, deletion or transposition away from
 * the base callsign of `text`, the most easily confused first. `text` need not be a valid callsign.
 */
export function listNearMissCandidates(text: string): string[] {
  const callsign = parseCallsign(text)?.baseCallsign ?? normalizeCallsignText(text);
  if (!EDITABLE_TEXT.test(callsign)) return [];

  const costByCandidate = new Map<string, number>();
  const addCandidate = (candidate: string, computeCost: () => number) => {
    if (candidate !== callsign && US_CALLSIGN.test(candidate)) costByCandidate.set(candidate, computeCost());
  };

  for (let index = 0; index <= callsign.length; index++) {
    const head = callsign.slice(0, index);
    const current = callsign.charAt(index);
    const tail = callsign.slice(index + 1);
    addCandidate(head + tail, () => computeOmissionCost(callsign, index));
    addCandidate(head + tail.charAt(0) + current + tail.slice(1), () => EDIT_COSTS.transposition);
    for (const character of CHARACTERS) {
      const longerCallsign = head + character + current + tail;
      addCandidate(longerCallsign, () => computeOmissionCost(longerCallsign, index));
      if (current) addCandidate(head + character + tail, () => computeSubstitutionCost(current, character));
    }
  }
  return Array.from(costByCandidate)
    .sort(([first, firstCost], [second, secondCost]) => firstCost - secondCost || (first < second ? -1 : 1))
    .map(([candidate]) => candidate);
}
