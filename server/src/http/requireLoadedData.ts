import { ApiError } from './ApiError';

/** Throws a 503 if `value` is `null`, because an empty table would report every callsign as absent. */
export function requireLoadedData<Value>(value: Value | null, dataName: string): Value {
  if (value === null) throw new ApiError('unavailable', `no ${dataName} has been loaded yet`);
  return value;
}
