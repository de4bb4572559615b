import { z } from 'zod';
import { MAX_CALLSIGN_LENGTH, normalizeCallsignText, validateCallsignPattern } from '../callsign';
import { calendarDateSchema } from '../dates/calendarDate';
import { OPERATOR_CLASSES, operatorClassSchema } from '../records/operatorClass';
import { createChoiceField, createOptionalField, createPageField, singleValueSchema } from './queryFields';
import { US_STATES } from './usStates';

export { US_STATES };

export const SUGGESTION_LIMIT = 10;
export const SEARCH_PAGE_SIZE = 25;
export const MAX_SEARCH_PAGE = 200;
export const MAX_SEARCH_TEXT_LENGTH = 100;
export const MATCH_LIMIT = 50;
export const NEAR_MISS_LIMIT = 10;

/**
 * The FCC's `license_status` codes: active, expired, canceled, terminated, pending legal status, parent station
 * canceled and termination pending. A license stays active during its grace period.
 */
export const licenseStatusSchema = z.enum(['A', 'E', 'C', 'T', 'L', 'P', 'X']);

/** Text that the FCC leaves empty is the empty string. `zip` has five digits. */
const licenseSummarySchema = z.object({
  callsign: z.string(),
  name: z.string(),
  city: z.string(),
  state: z.string(),
  zip: z.string(),
  operClass: operatorClassSchema.nullable(),
  status: licenseStatusSchema,
  expiryDate: calendarDateSchema.nullable(),
});

const licenseDetailSchema = licenseSummarySchema.extend({
  /** The FCC's `unique_system_identifier`. */
  id: z.number().int(),
  type: z.enum(['PERSON', 'CLUB', 'MILITARY', 'RACES']),
  street: z.string(),
  /** Usually the bare number. */
  poBox: z.string(),
  attentionLine: z.string(),
  frn: z.string(),
  grantDate: calendarDateSchema.nullable(),
  cancellationDate: calendarDateSchema.nullable(),
  lastActionDate: calendarDateSchema.nullable(),
  previousCallsign: z.string().nullable(),
  /** The callsign that the same holder received in exchange for this one. */
  successorCallsign: z.string().nullable(),
  trusteeCallsign: z.string().nullable(),
  trusteeName: z.string().nullable(),
});

const searchTextSchema = z
  .string()
  .max(MAX_SEARCH_TEXT_LENGTH, `Use at most ${MAX_SEARCH_TEXT_LENGTH} characters`);

export function findStateCode(text: string): string | undefined {
  const upperCaseText = text.replace(/\./g, '').toUpperCase();
  return US_STATES.find(({ code, name }) => code === upperCaseText || name.toUpperCase() === upperCaseText)
    ?.code;
}

const stateInputSchema = z.string().transform(findStateCode).pipe(z.string('Choose a US state or territory'));

const zipInputSchema = z
  .string()
  .regex(/^\d{5}(\s*[-+–]?\s*\d{4})?$/, 'Enter a 5-digit ZIP code, with its leading zero')
  .transform((zip) => zip.slice(0, 5));

/** Validates both the Advanced Search form and the parameters of `GET /search`. */
export const searchQuerySchema = z
  .object({
    name: createOptionalField(searchTextSchema),
    city: createOptionalField(searchTextSchema),
    state: createOptionalField(stateInputSchema),
    zip: createOptionalField(zipInputSchema),
    operClass: createChoiceField(OPERATOR_CLASSES),
    page: createPageField(MAX_SEARCH_PAGE),
  })
  .refine(
    ({ name, city, state, zip, operClass }) => name ?? city ?? state ?? zip ?? operClass,
    'Fill in at least one field',
  );

/** Part of a callsign, or a miscopied one. Text that no callsign contains matches nothing. */
const callsignTextSchema = singleValueSchema
  .transform(normalizeCallsignText)
  .pipe(z.string(`Expected 1 to ${MAX_CALLSIGN_LENGTH} characters`).min(1).max(MAX_CALLSIGN_LENGTH));

export const suggestQuerySchema = z.object({ prefix: callsignTextSchema });

export const nearMissesParametersSchema = z.object({ call: callsignTextSchema });

export const matchQuerySchema = z.object({
  pattern: singleValueSchema.transform((text, context) => {
    const validation = validateCallsignPattern(text);
    if (validation.isValid) return validation.pattern;
    context.addIssue(validation.message);
    return text;
  }),
});

export const suggestResponseSchema = z.object({ results: z.array(licenseSummarySchema) });

export const searchResponseSchema = z.object({
  results: z.array(licenseSummarySchema),
  page: z.number().int(),
  /** Can be true on `MAX_SEARCH_PAGE`, where only a narrower search reaches the rest. */
  hasMore: z.boolean(),
});

export const matchResponseSchema = z.object({ results: z.array(licenseSummarySchema), hasMore: z.boolean() });

/** The most easily confused callsign is first. */
export const nearMissesResponseSchema = z.object({ results: z.array(licenseSummarySchema) });

export const licensesResponseSchema = z.object({
  /** The active license, then by latest grant date. Empty for a callsign that no license carried. */
  licenses: z.array(licenseDetailSchema),
  /** The time at which the FCC created the newest loaded archive. */
  updatedAt: z.iso.datetime(),
});

export type LicenseStatus = z.infer<typeof licenseStatusSchema>;
export type LicenseSummary = z.infer<typeof licenseSummarySchema>;
export type LicenseDetail = z.infer<typeof licenseDetailSchema>;
export type SearchQuery = z.output<typeof searchQuerySchema>;
export type SearchResponse = z.infer<typeof searchResponseSchema>;
export type MatchResponse = z.infer<typeof matchResponseSchema>;
export type LicensesResponse = z.infer<typeof licensesResponseSchema>;
