import { listEmbeddedCallsigns } from './listEmbeddedCallsigns';
import { normalizeCallsignText } from './normalizeCallsignText';
import { MAX_CALLSIGN_LENGTH, parseCallsign } from './parseCallsign';

const MAX_CORRECTION_COUNT = 5;
const LOOK_ALIKES: Readonly<Record<string, string>> = { O: '0', 0: 'O', I: '1', 1: 'I' };

/**
 * Lists the callsigns that rejected input may stand for: without other words, a packet SSID or punctuation
 * ("de W1AW", W1AW-7, "W1AW,"), or else with one look-alike character replaced (WIAW, KOABC, 0H2BH).
 */
export function listInputCorrections(text: string): string[] {
  const embeddedCallsigns = listEmbeddedCallsigns(text);
  if (embeddedCallsigns.length > 0) return embeddedCallsigns.slice(0, MAX_CORRECTION_COUNT);
  const strippedText = normalizeCallsignText(text).replace(/[^A-Z0-9/?*]/g, '');
  if (strippedText.length > MAX_CALLSIGN_LENGTH) return [];
  const parsed = parseCallsign(text) ?? parseCallsign(strippedText);
  if (parsed) return [parsed.callsign];
  return Array.from(strippedText).flatMap((character, index) => {
    const lookAlike = LOOK_ALIKES[character];
    if (lookAlike === undefined) return [];
    return (
      parseCallsign(strippedText.slice(0, index) + lookAlike + strippedText.slice(index + 1))?.callsign ?? []
    );
  });
}
