import type { ApiErrorCode } from '@callsign-lookup/core';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** Thrown by a route to send the error body of `code`. A non-empty `message` is sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message?: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
