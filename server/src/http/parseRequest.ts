import type { z } from 'zod';
import { formatIssues } from '../formatIssues';
import { ApiError } from './ApiError';

/** Validates `request.query` or `request.params`. Throws a 400 whose message names each invalid parameter. */
export function parseRequest<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error));
  return result.data;
}
