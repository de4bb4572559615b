import { text } from 'node:stream/consumers';
import { fetchWithLimits, type LimitedRequest } from './fetchWithLimits';
import { UpstreamError } from './UpstreamError';

export interface UpstreamResponse {
  status: number;
  headers: Headers;
  body: string;
}

/** Sends a request and reads its body as UTF-8. Every failure, an abort included, is an `UpstreamError`. */
export async function fetchUpstream(url: string, request: LimitedRequest): Promise<UpstreamResponse> {
  try {
    return await fetchWithLimits(url, request, async ({ status, headers }, body) => ({
      status,
      headers,
      body: await text(body),
    }));
  } catch (error) {
    throw new UpstreamError(`request to ${new URL(url).host} failed: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
