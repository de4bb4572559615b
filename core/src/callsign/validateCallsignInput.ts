import { listEmbeddedCallsigns } from './listEmbeddedCallsigns';
import { normalizeCallsignText } from './normalizeCallsignText';
import { parseCallsign, type ParsedCallsign } from './parseCallsign';

type CallsignValidation = { isValid: true; parsed: ParsedCallsign } | { isValid: false; message: string };

/** The rule of every callsign field: after normalization, 3 to 20 of `A-Z`, `0-9` and `/` that hold a callsign. */
export function validateCallsignInput(text: string): CallsignValidation {
  if (listEmbeddedCallsigns(text).length > 0)
    return { isValid: false, message: 'Enter one callsign, without other words' };
  const normalizedText = normalizeCallsignText(text);
  // An empty part, as in "W1AW//P", is a typing error and does not change the callsign.
  const parsed = /^[A-Z0-9/]{3,20}$/.test(normalizedText)
    ? parseCallsign(normalizedText.split('/').filter(Boolean).join('/'))
    : null;
  return parsed ? { isValid: true, parsed } : { isValid: false, message: 'Not a valid callsign' };
}
