import { fetchText } from '../fetchText';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Returns the server's cty.csv, or `null` when the server has no release newer than `releaseDate`. */
export async function fetchCountryFile(
  serverUrl: string,
  releaseDate: string,
  signal: AbortSignal,
): Promise<string | null> {
  const { status, body } = await fetchText(`${serverUrl}/country-file`, {
    headers: { 'If-None-Match': `"${releaseDate}"` },
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  if (status === 304 || status === 404) return null;
  if (status !== 200) throw new Error(`GET /country-file returned HTTP status ${status}`);
  return body;
}
