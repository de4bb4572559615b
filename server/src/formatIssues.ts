import type { z } from 'zod';

/** Formats validation issues on one line, as `name: problem; name: problem`, without the rejected values. */
export function formatIssues({ issues }: z.ZodError): string {
  return issues
    .map(({ path, message }) => (path.length === 0 ? message : `${path.join('.')}: ${message}`))
    .join('; ');
}
