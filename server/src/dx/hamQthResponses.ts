import { parseCallsign, parseLocatorInput } from '@callsign-lookup/core';
import { z } from 'zod';
import type { UpstreamResponse } from '../upstream/fetchUpstream';
import { UpstreamError } from '../upstream/UpstreamError';
import type { CallbookEntry } from './DxProvider';

const CREDIT = 'Data provided by HamQTH.com';
const DEFAULT_TOKEN_LIFETIME_SECONDS = 3600;

/** Operators edit their own entries, so one unusable field must not invalidate the others. */
function toOptionalField<Value>(schema: z.ZodType<Value>) {
  return schema.nullable().catch(null);
}

function createCodeSchema(maxValue: number) {
  const integerSchema = z.int().min(1).max(maxValue);
  return toOptionalField(integerSchema.or(z.string().transform(Number).pipe(integerSchema)));
}

/** PostgreSQL's `jsonb` rejects NUL and unpaired surrogates. */
const textSchema = toOptionalField(
  z.string().transform((text) => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim() || null),
);
const flagSchema = toOptionalField(z.boolean());
const gridSchema = z.string().transform((text) => {
  const result = parseLocatorInput(text);
  return result.isValid ? result.locator : null;
});

const callbookSchema = z.object({
  callsign: z
    .string()
    .transform((text) => parseCallsign(text)?.callsign)
    .pipe(z.string()),
  name: textSchema,
  nick: textSchema,
  qth: textSchema,
  country: textSchema,
  dxcc: createCodeSchema(999),
  cq: createCodeSchema(40),
  itu: createCodeSchema(90),
  location: toOptionalField(z.object({ grid: toOptionalField(gridSchema) })),
  address: toOptionalField(z.object({ name: textSchema })),
  qsl: toOptionalField(
    z.object({ via: textSchema, bureau: flagSchema, direct: flagSchema, eqsl: flagSchema }),
  ),
});

const notFoundSchema = z.object({ status: z.literal(404) });

const loginSchema = z.object({
  token: z.string().regex(/^[\x21-\x7e]+$/),
  expiresIn: z.number().positive().catch(DEFAULT_TOKEN_LIFETIME_SECONDS),
});

function parseBody<Body>(schema: z.ZodType<Body>, { status, body }: UpstreamResponse): Body {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    // The cause is omitted because JSON.parse quotes its input, which can hold the token.
    throw new UpstreamError(`HamQTH sent a malformed body with HTTP ${status}`);
  }
}

export function parseLoginResponse(response: UpstreamResponse): z.infer<typeof loginSchema> {
  if (response.status !== 200) throw new UpstreamError(`HamQTH login returned HTTP ${response.status}`);
  return parseBody(loginSchema, response);
}

/** Returns `null` for the API's own 404 problem document. A gateway's 404 page is an `UpstreamError`. */
export function parseCallbookResponse(response: UpstreamResponse, fetchedAt: number): CallbookEntry | null {
  if (response.status === 404) {
    parseBody(notFoundSchema, response);
    return null;
  }
  if (response.status !== 200) throw new UpstreamError(`HamQTH lookup returned HTTP ${response.status}`);
  const { callsign, name, nick, qth, country, dxcc, cq, itu, location, address, qsl } = parseBody(
    callbookSchema,
    response,
  );
  return {
    callsign,
    name: name ?? address?.name ?? nick,
    qth,
    country,
    dxcc,
    cqZone: cq,
    ituZone: itu,
    grid: location?.grid ?? null,
    qslManager: qsl?.via ?? null,
    qslRoutes: { bureau: qsl?.bureau ?? null, direct: qsl?.direct ?? null, eqsl: qsl?.eqsl ?? null },
    source: 'hamqth',
    credit: CREDIT,
    fetchedAt,
  };
}
