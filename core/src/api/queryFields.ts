import { z } from 'zod';

/** A repeated query parameter is parsed as an array. */
export const singleValueSchema = z.string('Expected one value');

/** Trims a form field or query parameter, and treats a blank one as absent. */
export function createOptionalField<Output>(schema: z.ZodType<Output, string>) {
  return singleValueSchema
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional())
    .optional();
}

/** Creates an optional field that accepts one of `choices` in any letter case. */
export function createChoiceField<const Choices extends readonly string[]>(choices: Choices) {
  return createOptionalField(
    z
      .string()
      .transform((text): unknown => choices.find((choice) => choice.toUpperCase() === text.toUpperCase()))
      .pipe(z.enum(choices, `Choose one of ${choices.join(', ')}`)),
  );
}

export function createPageField(maxPage: number) {
  return z.preprocess(
    (page) => (page === '' ? undefined : page),
    z.coerce.number(`Expected a page from 1 to ${maxPage}`).int().min(1).max(maxPage).default(1),
  );
}
