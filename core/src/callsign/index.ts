export { compileCallsignPattern, isCallsignPattern, validateCallsignPattern } from './callsignPattern';
export { isOnLand } from './callsignSuffixes';
export { listInputCorrections } from './listInputCorrections';
export { MORSE_CODES } from './morseCodes';
export { listNearMissCandidates } from './nearMisses';
export { normalizeCallsignText } from './normalizeCallsignText';
export { isUsCallsign, MAX_CALLSIGN_LENGTH, parseCallsign, type ParsedCallsign } from './parseCallsign';
export { formatPhonetics, spellCallsign } from './phonetics';
export { validateCallsignInput } from './validateCallsignInput';
