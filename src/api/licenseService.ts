import { fetchText } from './fetchText';
import { parseLicenseResponse, type LicenseAnswer } from './licenseResponse';

const TIMEOUT_MS = 5_000;

interface LicenseRequestOptions {
  /** The time to store in the record, in epoch milliseconds. */
  fetchedAt: number;
  signal?: AbortSignal;
}

/**
 * Asks the US license service for `baseCallsign`, which has no portable prefix or suffix. Rejects on a network
 * error, a timeout, an HTTP error and a malformed body, so that a failure is never reported as `notFound`.
 */
export async function fetchLicense(
  licenseServiceUrl: string,
  baseCallsign: string,
  { fetchedAt, signal }: LicenseRequestOptions,
): Promise<LicenseAnswer> {
  const url = `${licenseServiceUrl}/${encodeURIComponent(baseCallsign)}/json`;
  const { status, body } = await fetchText(url, { timeoutMs: TIMEOUT_MS, signal });
  const answer = parseLicenseResponse(body, fetchedAt);
  // The service does not document the HTTP status of an UPDATING body.
  if (status !== 200 && answer.status !== 'updating')
    throw new Error(`The license service returned HTTP status ${status}`);
  return answer;
}
