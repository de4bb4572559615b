const NORMALIZED_TEXT = /^[A-Z0-9/]*$/;
const SLASHED_ZEROS = /[Øø∅]/g;
/** White space, and the zero-width and direction marks that text copied from a web page carries. */
const INVISIBLE_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E\u2060]/g;

/** Converts to upper case, replaces full-width characters, the slashed zero and the backslash, and removes white space. */
export function normalizeCallsignText(text: string): string {
  if (NORMALIZED_TEXT.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(SLASHED_ZEROS, '0')
    .replaceAll('\\', '/')
    .replace(INVISIBLE_CHARACTERS, '')
    .toUpperCase();
}
