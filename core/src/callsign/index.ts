export { compileCallsignPattern, isCallsignPattern, validateCallsignPattern } from './callsignPattern';
export { listInputCorrections } from './listInputCorrections';
export { MORSE_CODES } from './morseCodes';
export { listNearMissCandidates } from './nearMisses';
export { normalizeCallsignText } from './normalizeCallsignText';
export {
  isOnLand,
  isUsCallsign,
  MAX_CALLSIGN_LENGTH,
  parseCallsign,
  type ParsedCallsign,
  type StationOperation,
} from './parseCallsign';
export { formatPhonetics, spellCallsign } from './phonetics';
export { validateCallsignInput } from './validateCallsignInput';
