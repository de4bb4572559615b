import { z } from 'zod';
import { formatIssues } from './formatIssues';
import { StartupError } from './StartupError';

export const databaseUrlSchema = z
  .string('required; expected postgres://user:password@host:port/database')
  .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host:port/database')
  // The host is empty in the URL of a Unix socket.
  .refine((url) => URL.canParse(url.replace('@/', '@localhost/')), 'not a URL; percent-encode the password');

export const portSchema = z.coerce.number('expected a port number').int().min(0).max(65_535);

const serviceUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http or https URL' })
  .refine((url) => !/^\w+:\/\/[^/]*@/.test(url), 'expected a URL without credentials')
  .transform((url) => url.replace(/\/+$/, ''));

const limitSchema = z.coerce.number('expected a positive integer').int().min(1);

const proxyAddressSchema = z
  .union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith('/0'), 'a /0 subnet would let every client choose its own address');

/** The forms of express's `trust proxy` setting, except `true`, which would trust every client. */
const trustProxySchema = z
  .string()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : text.split(',').map((address) => address.trim())))
  .pipe(
    z.union([z.number(), z.array(proxyAddressSchema)], 'expected a hop count or a list of proxy addresses'),
  );

/** The environment variables of the production commands. docs/production.md describes each. */
export const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: limitSchema.default(10),
  HOST: z.string().trim().optional(),
  PORT: portSchema.default(3000),
  TRUST_PROXY: trustProxySchema.default(['loopback', 'linklocal', 'uniquelocal']),
  RATE_LIMIT_PER_MINUTE: limitSchema.default(6000),
  VANITY_LIMIT_PER_SECOND: limitSchema.default(25),
  DX_LOOKUP_LIMIT: limitSchema.default(150),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  HAMQTH_CALLSIGN: z.string().trim().optional(),
  HAMQTH_PASSWORD: z.string().optional(),
  HAMQTH_URL: serviceUrlSchema.default('https://www.hamqth.com/api/v2'),
  FCC_URL: serviceUrlSchema.default('https://data.fcc.gov/download/pub/uls'),
  LOTW_URL: serviceUrlSchema.default('https://lotw.arrl.org'),
  COUNTRY_FILE_URL: serviceUrlSchema.default('https://www.country-files.com'),
});

export type Settings = z.output<typeof settingsSchema>;

/**
 * Validates `environment` against `schema`. An empty variable counts as unset. A trailing line break, which secret
 * files and CRLF environment files leave, is dropped.
 */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.replace(/[\r\n]+$/, '')]);
  const result = schema.safeParse(Object.fromEntries(entries.filter(([, value]) => value)));
  if (!result.success) throw new StartupError(`Invalid setting ${formatIssues(result.error)}`);
  return result.data;
}
