import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { OPERATOR_CLASSES } from '../records/operatorClass';
import { ASSIGNMENT_STATES } from '../vanity/assignment';
import { MAX_VANITY_CALLSIGN_COUNT } from '../vanity/vanityPattern';
import { createChoiceField, createPageField, singleValueSchema } from './queryFields';

export const VANITY_PAGE_SIZE = 50;
export const VANITY_SORT_KEYS = ['callsign', 'date', 'morseWeight'] as const;

const MAX_PATTERN_LENGTH = 40;

const assignmentStateSchema = z.enum(ASSIGNMENT_STATES);

/** The parameters of `GET /vanity/search`. */
export const vanitySearchQuerySchema = z.object({
  /** Text for `validateVanityPattern`. */
  pattern: singleValueSchema.max(MAX_PATTERN_LENGTH, `Use at most ${MAX_PATTERN_LENGTH} characters`),
  state: createChoiceField(ASSIGNMENT_STATES),
  /** The applicant's class, not the holder's. */
  operClass: createChoiceField(OPERATOR_CLASSES),
  sort: createChoiceField(VANITY_SORT_KEYS).default('callsign'),
  page: createPageField(MAX_VANITY_CALLSIGN_COUNT / VANITY_PAGE_SIZE),
});

const vanityCallsignSchema = z.object({
  callsign: z.string(),
  state: assignmentStateSchema,
  /** `null` unless `state` is `assigned`. */
  expiryDate: calendarDateSchema.nullable(),
  /** An estimate, and never in the past. */
  reassignmentDate: calendarDateSchema.nullable(),
  morseWeight: z.number().int(),
  pendingApplicationCount: z.number().int(),
});

export const vanitySearchResponseSchema = z.object({
  results: z.array(vanityCallsignSchema),
  page: z.number().int(),
  hasMore: z.boolean(),
  /** Counted after the `operClass` filter and before the `state` filter. */
  stateCounts: z.record(assignmentStateSchema, z.number().int()),
  updatedAt: z.iso.datetime(),
  /** `null` when no application archive is loaded, so that a count of 0 means unknown. */
  applicationsUpdatedAt: z.iso.datetime().nullable(),
});

/** The body of `GET /vanity/applications/:call`. */
export const vanityApplicationsResponseSchema = z.object({
  /** The pending applications that request the callsign, grouped by receipt date in ascending order. */
  receipts: z.array(z.object({ receiptDate: calendarDateSchema, applicationCount: z.number().int() })),
  updatedAt: z.iso.datetime(),
});

export type VanitySearchQuery = z.output<typeof vanitySearchQuerySchema>;
export type VanityCallsign = z.infer<typeof vanityCallsignSchema>;
export type VanitySearchResponse = z.infer<typeof vanitySearchResponseSchema>;
export type VanityApplicationsResponse = z.infer<typeof vanityApplicationsResponseSchema>;
