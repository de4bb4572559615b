import type { PropagationSnapshot } from '@callsign-lookup/core';
import { fetchText } from './fetchText';
import { parseSolarReport } from './solarReport';

const TIMEOUT_MS = 10_000;

/** Rejects on any failure, including an unusable body. */
export async function fetchPropagationSnapshot(
  solarFeedUrl: string,
  fetchedAt: number,
): Promise<PropagationSnapshot> {
  const { status, body } = await fetchText(`${solarFeedUrl}/solarxml.php`, { timeoutMs: TIMEOUT_MS });
  if (status !== 200) throw new Error(`solar feed request failed: status=${status}`);
  return parseSolarReport(body, fetchedAt);
}
