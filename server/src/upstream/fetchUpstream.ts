import { UpstreamError } from './UpstreamError';

export const USER_AGENT = 'CallsignLookup/1.0';

interface UpstreamRequest extends RequestInit {
  headers?: Record<string, string>;
  /** Covers the whole body. */
  timeoutMs: number;
  /** Counted after decompression. */
  maxBodyBytes: number;
}

export interface UpstreamResponse {
  status: number;
  headers: Headers;
  body: string;
}

function createSizeLimiter(maxBodyBytes: number): TransformStream<Uint8Array, Uint8Array> {
  let byteCount = 0;
  return new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.length;
      if (byteCount > maxBodyBytes) throw new RangeError(`response body exceeds ${maxBodyBytes} bytes`);
      controller.enqueue(chunk);
    },
  });
}

/** Sends a request and reads its body as UTF-8. Every failure, an abort included, is an `UpstreamError`. */
export async function fetchUpstream(
  url: string,
  { timeoutMs, maxBodyBytes, headers, signal, ...init }: UpstreamRequest,
): Promise<UpstreamResponse> {
  // Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(new Error(`timeout after ${timeoutMs} ms`)), timeoutMs);
  try {
    const response = await fetch(url, {
      ...init,
      headers: { 'User-Agent': USER_AGENT, ...headers },
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
    });
    const body = await new Response(response.body?.pipeThrough(createSizeLimiter(maxBodyBytes))).text();
    return { status: response.status, headers: response.headers, body };
  } catch (error) {
    throw new UpstreamError(`request to ${new URL(url).host} failed: ${(error as Error).message}`, {
      cause: error,
    });
  } finally {
    clearTimeout(timer);
  }
}
