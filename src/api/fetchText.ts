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

/** Sends a GET request and reads the whole body within `timeoutMs`. Rejects on a network error, timeout or abort. */
export async function fetchText(
  url: string,
  { timeoutMs, signal, headers }: FetchOptions,
): Promise<TextResponse> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, {
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    headers,
    credentials: 'omit',
  });
  return { status: response.status, headers: response.headers, body: await response.text() };
}
