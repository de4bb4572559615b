const USER_AGENT = 'CallsignLookup/1.0';

export interface LimitedRequest extends RequestInit {
  headers?: Record<string, string>;
  /** Covers the whole body. */
  timeoutMs: number;
  /** Counted after decompression. */
  maxBodyBytes: number;
  /** `fraction` is the received part of the body, or 0 without a `Content-Length`. */
  onProgress?: (fraction: number) => void;
}

async function* readBody(
  response: Response,
  { maxBodyBytes, onProgress }: LimitedRequest,
): AsyncGenerator<Uint8Array> {
  const declaredByteCount = Number(response.headers.get('Content-Length'));
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (Math.max(byteCount, declaredByteCount) > maxBodyBytes)
      throw new RangeError(`the response exceeds the limit of ${maxBodyBytes} bytes`);
    onProgress?.(declaredByteCount && byteCount / declaredByteCount);
    yield chunk;
  }
}

/** Sends `request` and returns the result of `readResponse`, which must read `body` and not `response.body`. */
export async function fetchWithLimits<Result>(
  url: string,
  request: LimitedRequest,
  readResponse: (response: Response, body: AsyncIterable<Uint8Array>) => Promise<Result>,
): Promise<Result> {
  const { timeoutMs, headers, signal } = request;
  // Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`timeout: the response took more than ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    const response = await fetch(url, {
      ...request,
      headers: { 'User-Agent': USER_AGENT, ...headers },
      signal: signal ? AbortSignal.any([signal, controller.signal]) : controller.signal,
    });
    return await readResponse(response, readBody(response, request));
  } finally {
    clearTimeout(timer);
    // Closes the connection of a response whose body was not read.
    controller.abort();
  }
}
