import { MINUTE_MS } from '@callsign-lookup/core';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from './ApiError';
import { getClientKey } from './getClientKey';

const MAX_URL_LENGTH = 2048;

export const validateUrl: RequestHandler = ({ url }, _response, next) => {
  if (url.length > MAX_URL_LENGTH)
    throw new ApiError('invalid_request', `url: longer than ${MAX_URL_LENGTH} characters`);
  // PostgreSQL rejects NUL in a text parameter.
  if (url.includes('%00')) throw new ApiError('invalid_request', 'url: contains a NUL character');
  next();
};

export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    keyGenerator: getClientKey,
    handler(_request, _response, next) {
      next(
        new ApiError(
          'rate_limited',
          `limit of ${requestsPerMinute} requests per minute per client address exceeded`,
        ),
      );
    },
  });
}
