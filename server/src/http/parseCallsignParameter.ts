import { MAX_CALLSIGN_LENGTH, parseCallsign, type ParsedCallsign } from '@callsign-lookup/core';
import { ApiError } from './ApiError';

/** Parses the `:call` path parameter. Throws a 400 if it holds no callsign. */
export function parseCallsignParameter(call: string): ParsedCallsign {
  const parsedCallsign = parseCallsign(call);
  if (parsedCallsign === null)
    throw new ApiError(
      'invalid_request',
      `call: expected a callsign of at most ${MAX_CALLSIGN_LENGTH} characters`,
    );
  return parsedCallsign;
}
