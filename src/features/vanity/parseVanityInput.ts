import {
  isVanityPattern,
  listInputCorrections,
  validateCallsignInput,
  validateVanityPattern,
} from '@callsign-lookup/core';

export interface InvalidInput {
  kind: 'invalid';
  message: string;
  /** Valid alternatives to the rejected text. */
  suggestions: string[];
}

export type VanityInput =
  { kind: 'callsign'; callsign: string } | { kind: 'pattern'; pattern: string } | InvalidInput;

export function parseVanityInput(text: string): VanityInput {
  if (isVanityPattern(text)) {
    const validation = validateVanityPattern(text);
    return validation.isValid
      ? { kind: 'pattern', pattern: validation.pattern.text }
      : { kind: 'invalid', message: validation.message, suggestions: validation.narrowerPatterns };
  }
  const validation = validateCallsignInput(text);
  return validation.isValid
    ? { kind: 'callsign', callsign: validation.parsed.baseCallsign }
    : { kind: 'invalid', message: validation.message, suggestions: listInputCorrections(text) };
}
