import { z } from 'zod';

export const API_ERROR_STATUS = {
  invalid_request: 400,
  not_found: 404,
  rate_limited: 429,
  upstream: 502,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  error: z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
  message: z.string().optional(),
});
