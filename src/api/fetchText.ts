export interface FetchOptions {
  timeoutMs: number;
  signal?: AbortSignal;
  headers?: Record<string, string>;
}

interface TextResponse {
  status: number;
  headers: Headers;
  body: string;
}

/**
 * Sends a GET request and reads the whole body within `timeoutMs`. Rejects on a network error, a timeout or an
 * abort. React Native has neither `AbortSignal.timeout` nor `AbortSignal.any`.
 */
export async function fetchText(
  url: string,
  { timeoutMs, signal, headers }: FetchOptions,
): Promise<TextResponse> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await fetch(url, { signal: controller.signal, headers, credentials: 'omit' });
    return { status: response.status, headers: response.headers, body: await response.text() };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
