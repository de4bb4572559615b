export { addYears } from './addYears';
export * from './assignment';
export * from './callsignWeight';
export { classifyCallsign, listEligibleClasses, type CallsignBlock } from './classifyCallsign';
export * from './licenseTerm';
export { isVanityPattern, listPatternCallsigns, validateVanityPattern } from './vanityPattern';
