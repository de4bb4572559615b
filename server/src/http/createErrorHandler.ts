import { API_ERROR_STATUS } from '@callsign-lookup/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from '../logger';
import { UpstreamError } from '../upstream/UpstreamError';
import { ApiError } from './ApiError';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof UpstreamError) return new ApiError('upstream');
  // The router throws URIError when it cannot decode a path parameter.
  if (error instanceof URIError) return new ApiError('invalid_request', 'path: invalid percent-encoding');
  return new ApiError('unavailable');
}

/** Sends an `ApiError` as its error body. Any other error, such as a failed query, is a 503. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message, retryAfterSeconds } = toApiError(error);
    const status = API_ERROR_STATUS[code];
    if (status >= 500) logger.error({ error }, 'request failed');
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: code, message: message || undefined });
  };
}
