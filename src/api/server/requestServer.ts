import { apiErrorSchema, type ApiErrorCode } from '@callsign-lookup/core';
import type { z } from 'zod';
import { fetchText, type FetchOptions } from '../fetchText';

const DEFAULT_TIMEOUT_MS = 5_000;

/** An error body of the app's own server. Network errors and malformed bodies throw other error types. */
export class ServerError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

interface ServerRequest<Body> extends Partial<FetchOptions> {
  /** Starts with a slash. The caller percent-encodes variable segments. */
  path: string;
  query?: Record<string, string | number | undefined>;
  schema: z.ZodType<Body>;
}

export async function requestServer<Body>(
  serverUrl: string,
  { path, query = {}, schema, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }: ServerRequest<Body>,
): Promise<Body> {
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const response = await fetchText(`${serverUrl}${path}${queryString && `?${queryString}`}`, {
    timeoutMs,
    ...options,
  });
  const body: unknown = JSON.parse(response.body);
  if (response.status === 200) return schema.parse(body);
  const { error, message } = apiErrorSchema.parse(body);
  throw new ServerError(error, message);
}
