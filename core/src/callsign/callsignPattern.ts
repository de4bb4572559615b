import { normalizeCallsignText } from './normalizeCallsignText';

const MAX_PATTERN_LENGTH = 12;
const MIN_LITERAL_COUNT = 2;

type PatternValidation = { isValid: true; pattern: string } | { isValid: false; message: string };

/** Whether `text` has a wildcard: `?` for one character or `*` for any number of them. */
export function isCallsignPattern(text: string): boolean {
  return /[?*]/.test(normalizeCallsignText(text));
}

/** Normalizes a wildcard pattern. A pattern without a wildcard is valid and matches one callsign. */
export function validateCallsignPattern(text: string): PatternValidation {
  const pattern = normalizeCallsignText(text).replace(/\*+/g, '*');
  if (/[^A-Z0-9?*]/.test(pattern)) {
    return { isValid: false, message: 'A pattern takes only letters, digits, ? and *' };
  }
  if (pattern.length > MAX_PATTERN_LENGTH) {
    return { isValid: false, message: `A pattern takes at most ${MAX_PATTERN_LENGTH} characters` };
  }
  if (pattern.replace(/[?*]/g, '').length < MIN_LITERAL_COUNT) {
    return { isValid: false, message: 'A pattern needs at least two letters or digits' };
  }
  return { isValid: true, pattern };
}

/** `pattern` must come from `validateCallsignPattern`. */
export function compileCallsignPattern(pattern: string): RegExp {
  return new RegExp(`^${pattern.replace(/\?/g, '.').replace(/\*/g, '.*')}$`);
}
