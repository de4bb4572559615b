import { z } from 'zod';
import { formatIssues } from './formatIssues';
import { StartupError } from './StartupError';

export const databaseUrlSchema = z
  .string('required; expected postgres://user:password@host:port/database')
  .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host:port/database');

export const portSchema = z.coerce.number('expected a port number').int().min(0).max(65_535);

const serviceUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));

/** The environment variables of the production commands. docs/production.md describes each. */
export const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PORT: portSchema.default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  HAMQTH_CALLSIGN: z.string().trim().optional(),
  HAMQTH_PASSWORD: z.string().optional(),
  HAMQTH_URL: serviceUrlSchema.default('https://www.hamqth.com/api/v2'),
  FCC_URL: serviceUrlSchema.default('https://data.fcc.gov/download/pub/uls'),
  LOTW_URL: serviceUrlSchema.default('https://lotw.arrl.org'),
  COUNTRY_FILE_URL: serviceUrlSchema.default('https://www.country-files.com'),
});

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new StartupError(`Invalid setting ${formatIssues(result.error)}`);
  return result.data;
}
